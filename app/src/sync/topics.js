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

async function refreshQuery(query, offScreen) {
  // A fetch under way may have been answered before the change. It is left to finish, because on a
  // slow line a stream of changes would cancel every fetch and nothing would ever arrive.
  if (query.state.fetchStatus === 'fetching') await query.promise?.catch(() => {});
  query.invalidate();
  const isKept = query.options.queryFn && query.meta?.persist !== false && !query.isDisabled();
  if (query.isActive() || (offScreen && isKept)) await query.fetch();
}

/**
 * Refreshes the queries whose key starts with the topic, and tells its listeners. `topic` is a name or
 * `{topic, ...details}`. `offScreen` also fetches what is not shown now, for use without a signal later.
 * Resolves to false if a fetch or a listener got no answer.
 */
export async function refreshTopic(topic, { offScreen = false } = {}) {
  const details = typeof topic === 'string' ? { topic } : topic;
  const queries = queryClient.getQueryCache().findAll({ queryKey: [details.topic] });
  const outcomes = await Promise.allSettled([
    ...queries.map((query) => refreshQuery(query, offScreen)),
    announcements.emit(details),
  ]);
  return !outcomes.some(({ reason }) => reason?.code === 'network');
}

export async function refreshEverything() {
  await Promise.allSettled([
    queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
    announcements.emit({ missed: true }),
  ]);
}
