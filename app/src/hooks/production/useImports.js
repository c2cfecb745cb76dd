import { MB } from '@portal/rules/common/files.js';
import { MAX_MODEL_BYTES } from '@portal/rules/production/imports.js';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { importsApi } from '../../api/importsApi';
import { shareStoredFile } from '../../sync/downloads';
import { refreshTopic } from '../../sync/topics';
import { UNKEPT } from '../accounts/unkept';
import { useDirectWrite } from '../useDirectWrite';
import { usePagedList } from '../usePagedList';

const POLL_MS = 700;

const keyOf = (importId) => ['imports', 'one', importId];

export const useImports = (projectId) =>
  usePagedList({
    queryKey: ['imports', 'list', projectId],
    fetchPage: (cursor) => importsApi.list(projectId, cursor),
  });

export const useImport = (importId) =>
  useQuery({
    ...UNKEPT,
    queryKey: keyOf(importId),
    queryFn: () => importsApi.read(importId),
    refetchInterval: ({ state }) => state.data?.status === 'working' && POLL_MS,
  });

export const useChangeLines = ({ id, previewNo }, params) =>
  useQuery({
    ...UNKEPT,
    staleTime: Infinity,
    queryKey: ['importLines', id, previewNo, params],
    queryFn: () => importsApi.changes(id, params),
  });

/** A mutation of the picked file, with its `progress` from 0 to 1. */
export function useUploadImport(projectId) {
  const [progress, onProgress] = useState(0);
  const upload = useDirectWrite({
    topics: ['imports'],
    write(file, options) {
      // Saves sending half a gigabyte only to hear this.
      if (file.size > MAX_MODEL_BYTES) {
        throw Object.assign(new Error(), { code: 'file_too_large', limitMb: MAX_MODEL_BYTES / MB });
      }
      onProgress(0);
      return importsApi.upload(projectId, file, { ...options, onProgress });
    },
  });
  return { ...upload, progress };
}

export function useImportActions(importId) {
  const queryClient = useQueryClient();
  const onSuccess = (answer) => queryClient.setQueryData(keyOf(importId), answer);
  return {
    choose: useDirectWrite({
      write: (choices, options) => importsApi.preview(importId, choices, options),
      onSuccess,
    }),
    apply: useDirectWrite({
      write: (approval, options) => importsApi.apply(importId, approval, options),
      onSuccess,
    }),
    discard: useMutation({
      mutationFn: () => importsApi.discard(importId),
      onSuccess: () => void refreshTopic('imports'),
    }),
    shareOriginal: useMutation({
      mutationFn: ({ fileKey, projectId }) => shareStoredFile(fileKey, { projectId }),
    }),
  };
}
