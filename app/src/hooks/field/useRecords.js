import { useQuery } from '@tanstack/react-query';
import { fieldApi } from '../../api/fieldApi';
import { INSPECTION_KIND } from '../../sync/production/pendingChanges';
import { useDirectWrite } from '../useDirectWrite';
import { useOutboxEntries } from '../useOutbox';
import { usePagedList } from '../usePagedList';

/** Puts queued records first, each with its `entry`, unless the list has one made at the very same time. */
function withQueued(list, entries, time) {
  const saved = new Set(list.items.map((item) => item[time]));
  const queued = entries
    .map((entry) => ({ ...entry.request.body, id: entry.id, entry }))
    .filter((record) => !saved.has(record[time]));
  return { ...list, items: [...queued.reverse(), ...list.items] };
}

/** A project's photos, or with `memberId` that member's. */
export function usePhotos(projectId, memberId) {
  const list = usePagedList({
    queryKey: ['photos', projectId, memberId],
    fetchPage: (cursor) => fieldApi.photos(projectId, { memberId, cursor }),
  });
  const entries = useOutboxEntries('photo.').filter(
    ({ meta, request }) => meta.projectId === projectId && (!memberId || request.body.memberId === memberId),
  );
  return withQueued(list, entries, 'takenAt');
}

export const useRemovePhoto = () => useDirectWrite({ write: fieldApi.removePhoto, topics: ['photos'] });

export function useInspections(projectId, memberId) {
  const list = usePagedList({
    queryKey: ['inspections', projectId, memberId],
    fetchPage: (cursor) => fieldApi.inspections(memberId, { cursor }),
  });
  const entries = useOutboxEntries(INSPECTION_KIND).filter(
    ({ request }) => request.body?.memberId === memberId,
  );
  return withQueued(list, entries, 'at');
}

/** The address of a picture that is only on the device, which `open` resolves to. */
export const useLocalPicture = (id, open) =>
  useQuery({ queryKey: ['localPicture', id], queryFn: open, meta: { persist: false }, gcTime: 0 }).data?.uri;
