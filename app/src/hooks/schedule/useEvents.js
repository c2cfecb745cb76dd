import { useQuery } from '@tanstack/react-query';
import { scheduleApi } from '../../api/scheduleApi';
import { useDirectWrite } from '../useDirectWrite';

const topics = ['events'];

export const useEvent = (id, occurrence) =>
  useQuery({
    queryKey: ['events', 'one', id, occurrence ?? null],
    queryFn: () => scheduleApi.event(id, occurrence),
    enabled: Boolean(id),
  });

export const useSaveEvent = () => useDirectWrite({ write: scheduleApi.saveEvent, topics });
export const useCancelEvent = () => useDirectWrite({ write: scheduleApi.cancelEvent, topics });

export const useImports = () => useQuery({ queryKey: ['events', 'imports'], queryFn: scheduleApi.imports });
export const useImportFile = () => useDirectWrite({ write: scheduleApi.importFile, topics });
export const useRemoveImport = () => useDirectWrite({ write: scheduleApi.removeImport, topics });

// The address is a secret, so it is not stored on the device.
export const useFeed = () =>
  useQuery({ queryKey: ['calendarFeed'], queryFn: scheduleApi.feed, meta: { persist: false }, gcTime: 0 });

export const useSetFeed = () =>
  useDirectWrite({
    write: (isOn) => (isOn ? scheduleApi.renewFeed() : scheduleApi.revokeFeed()),
    topics: ['calendarFeed'],
  });
