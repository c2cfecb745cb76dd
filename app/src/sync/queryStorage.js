import { hydrate } from '@tanstack/react-query';
import { createTurns } from '../helpers/concurrency';
import { readValuesUnder, removeValue, writeValue } from '../libs/keyValue';
import { cachePlace } from './personal';
import { queryClient } from './queryClient';

// In characters, of up to three bytes each: the cache stays well inside Android's 2 MB and 6 MB.
const LARGEST_ANSWER = 300_000;
const BUDGET = 1_500_000;
const FORMAT = 1;

const inTurn = createTurns();

/**
 * Restores a person's cached answers and keeps saving new ones, each under its own key, dropping the
 * longest unused when over budget. Resolves to the way to stop.
 */
export async function keepQueriesOnDevice(userId) {
  const prefix = `${cachePlace(userId)}/queries/`;
  const sizes = new Map();
  let stopped = false;

  const saved = (await readValuesUnder(prefix).catch(() => []))
    .map(([, query]) => query)
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt);
  saved.forEach((query) => sizes.set(query.queryHash, query.size));
  hydrate(queryClient, { mutations: [], queries: saved.filter((query) => query.format === FORMAT) });

  async function forget(queryHash) {
    if (sizes.delete(queryHash)) await removeValue(prefix + queryHash);
  }

  async function save({ queryHash, queryKey, queryType, state }) {
    if (stopped) return;
    const size = state.data === undefined ? Infinity : JSON.stringify(state.data).length + queryHash.length;
    if (size > LARGEST_ANSWER) return forget(queryHash);
    sizes.delete(queryHash);
    let used = [...sizes.values()].reduce((sum, each) => sum + each, size);
    for (const [oldest, oldestSize] of sizes) {
      if (used <= BUDGET) break;
      used -= oldestSize;
      await forget(oldest);
    }
    sizes.set(queryHash, size);
    // Stored as invalidated: it is shown at once after a restart, and checked in the background.
    const kept = { ...state, status: 'success', error: null, fetchStatus: 'idle', isInvalidated: true };
    await writeValue(prefix + queryHash, {
      format: FORMAT,
      size,
      queryHash,
      queryKey,
      queryType,
      state: kept,
    });
  }

  // The cache is a convenience: a write that fails costs only a fetch later.
  const later = (task) => inTurn('queries', task).catch(() => {});
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (query.meta?.persist === false) return;
    if (type === 'removed') later(() => forget(query.queryHash));
    else if (action?.type === 'success' || action?.type === 'setState') later(() => save(query));
  });

  return () => {
    stopped = true;
    unsubscribe();
    return later(() => {});
  };
}
