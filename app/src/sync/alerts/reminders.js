import { createTurns } from '../../helpers/concurrency';
import { systemAlerts } from '../../libs/systemAlerts';
import { currentUser, store } from '../../redux/store';
import { personalCache } from '../personal';
import { isMuted } from './muting';
import { alertPermission } from './permission';

const STORED = 'alerts/reminders';
// iOS keeps 64 waiting notifications for an app, and drops the rest in silence.
const MOST_WAITING = 60;
// Kept beyond those, so that the background check can top them up.
const MOST_STORED = 200;

const turns = createTurns();
const inTurn = (task) => turns(STORED, task);
let applied = null;

const nearest = (reminders, count) =>
  reminders
    .filter(({ at }) => new Date(at) > Date.now())
    .sort((a, b) => new Date(a.at) - new Date(b.at))
    .slice(0, count);

async function apply(reminders) {
  const plan = JSON.stringify(reminders);
  if (plan === applied) return;
  applied = null;
  await systemAlerts.schedule(reminders);
  applied = plan;
}

async function reschedule(groups) {
  const silent = isMuted(store.getState(), 'schedule') || (await alertPermission.check()) !== 'granted';
  const all = Object.entries(groups).flatMap(([group, reminders]) =>
    reminders.map((reminder) => ({
      ...reminder,
      id: `reminder:${group}:${reminder.id}`,
      category: 'schedule',
    })),
  );
  await apply(silent ? [] : nearest(all, MOST_WAITING));
}

/**
 * Replaces one group's reminders, each `{id, at, title, body, link}`. The device rings them by itself,
 * with no signal and with the app closed, unless the schedule category is muted.
 */
export function setReminders(group, reminders) {
  const userId = currentUser()?.id;
  return inTurn(async () => {
    if (!userId || currentUser()?.id !== userId) return;
    const groups = { ...(await personalCache.read(STORED)), [group]: nearest(reminders, MOST_STORED) };
    await personalCache.write(STORED, groups);
    await reschedule(groups);
  });
}

export const refreshReminders = () =>
  inTurn(async () => currentUser() && reschedule((await personalCache.read(STORED)) ?? {}));

export const cancelReminders = () => inTurn(() => apply([]));

export const isReminder = ({ id }) => id.startsWith('reminder:');
