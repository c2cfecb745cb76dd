import { alertsApi } from '../../api/alertsApi';
import { alertLine } from '../../helpers/alertText';
import { createTurns } from '../../helpers/concurrency';
import { createSignal } from '../../helpers/signal';
import { systemAlerts } from '../../libs/systemAlerts';
import { currentUser, store } from '../../redux/store';
import { personalCache } from '../personal';
import { isMuted } from './muting';
import { alertPermission } from './permission';

const SEEN = 'alerts/seen';
const MOST_SEEN = 200;
const MOST_CHECKED = 40;
// After days away, the rest wait in the inbox. Only the newest are candidates, so that an old one never
// rings because newer ones were withdrawn.
const MOST_AT_ONCE = 10;

const inTurn = createTurns();

export const alertReceived = createSignal();

async function ring(alert) {
  if (isMuted(store.getState(), alert.category) || (await alertPermission.check()) !== 'granted') return;
  await systemAlerts.show({ ...alert, body: alertLine(alert) });
}

/** Each alert is delivered once, whether it comes live, after a gap in the signal or by the background check. */
function deliver(newestFirst, { skipFirstTime = false } = {}) {
  const userId = currentUser()?.id;
  return inTurn(SEEN, async () => {
    if (!userId || currentUser()?.id !== userId) return;
    const seen = await personalCache.read(SEEN);
    const ids = new Set([...newestFirst.map((alert) => alert.id), ...(seen ?? [])]);
    await personalCache.write(SEEN, [...ids].slice(0, MOST_SEEN));
    if (!seen && skipFirstTime) return;
    const fresh = newestFirst
      .slice(0, MOST_AT_ONCE)
      .filter(({ id, readAt }) => !readAt && !seen?.includes(id));
    for (const alert of fresh.reverse()) {
      alertReceived.emit(alert);
      await ring(alert);
    }
  });
}

export const deliverLive = (alert) => deliver([alert]);

/** Delivers what came while there was no connection. What was there before this sign-in stays silent. */
export async function deliverMissed() {
  const { items } = await alertsApi.list({ limit: MOST_CHECKED });
  await deliver(items, { skipFirstTime: true });
  return items;
}
