import { shallowEqual, useSelector } from 'react-redux';
import { isStuck } from '../sync/outbox/order';

/** The person's entries whose kind starts with `kindPrefix`, oldest first, whatever their status. */
export function useOutboxEntries(kindPrefix = '') {
  return useSelector(
    (state) => state.queue.entries.filter(({ kind }) => kind.startsWith(kindPrefix)),
    shallowEqual,
  );
}

/** How many entries are still to be sent, and how many have failed or were refused. */
export function useOutboxSummary() {
  return useSelector(
    ({ queue: { entries } }) => ({
      waiting: entries.filter((entry) => entry.status === 'waiting').length,
      stuck: entries.filter(isStuck).length,
    }),
    shallowEqual,
  );
}

/** From 0 to 1 while the entry is being sent, otherwise undefined. */
export const useSendingProgress = (entryId) => useSelector((state) => state.queue.sending[entryId]);

export function useUnsentCount() {
  const { waiting, stuck } = useOutboxSummary();
  return waiting + stuck;
}
