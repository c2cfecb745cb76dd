import { createSignal } from '../helpers/signal';
import { queryClient } from './queryClient';

const announcements = createSignal();

/** Listens for a topic's changes. After a gap in the connection the details are `{topic, missed: true}`. */
export function onTopic(topic, listener) {
  return announcements.on((details) => {
    if (details.missed) return listener({ ...details, topic });
    return details.topic === topic ? listener(details) : undefined;
  });
}

/** Stored alerts, as they arrive. */
export const alertArrived = createSignal();

const canRefetch = (query) => query.isActive() || (query.options.queryFn && query.meta?.persist !== false);

/**
 * Refreshes the queries whose key starts with the topic, and tells its listeners. `topic` is a name or
 * `{topic, ...details}`. `offScreen` also fetches what is not shown now, for use without a signal later.
 */
export async function refreshTopic(topic, { offScreen = false } = {}) {
  const details = typeof topic === 'string' ? { topic } : topic;
  const queryKey = [details.topic];
  // A first fetch that is still under way may have been answered before the change.
  await queryClient.cancelQueries({ queryKey }, { revert: true });
  await queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  await Promise.allSettled([
    queryClient.refetchQueries(
      offScreen ? { queryKey, predicate: canRefetch } : { queryKey, type: 'active' },
    ),
    announcements.emit(details),
  ]);
}

export async function refreshEverything() {
  await Promise.allSettled([
    queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
    announcements.emit({ missed: true }),
  ]);
}
