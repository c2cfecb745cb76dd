import { useQuery } from '@tanstack/react-query';
import { downloadFile } from '../sync/downloads';

/** A stored file on the device, fetched once and then there without a signal: a query of `{uri}`. */
export const useStoredFile = (key, { projectId, enabled = true } = {}) =>
  useQuery({
    queryKey: ['storedFile', key],
    queryFn: () => downloadFile(key, { projectId }),
    enabled: enabled && Boolean(key),
    meta: { persist: false },
    gcTime: 0,
  });
