import { addMonths } from '@portal/rules/schedule/days.js';
import { AppState } from 'react-native';
import { coalesce } from '../../helpers/concurrency';
import { deviceToday } from '../../helpers/schedule/deviceDays';
import { eventReminders, todoReminders } from '../../helpers/schedule/reminderTimes';
import { currentUser, whileSignedIn } from '../../redux/store';
import { setReminders } from '../alerts/reminders';
import { queryClient } from '../queryClient';
import { onTopic } from '../topics';
import { monthQuery } from './monthQuery';
import { refreshTodos, todosNow, watchTodos, withTodos } from './todoStore';

const MONTHS_AHEAD = [0, 1];

/** Keeps this month and the next on the device, with their reminders. With no signal the old ones stand. */
const refreshEvents = coalesce(async () => {
  const userId = currentUser()?.id;
  try {
    const queries = MONTHS_AHEAD.map((ahead) => monthQuery(addMonths(deviceToday(), ahead)));
    const months = await Promise.all(queries.map((query) => queryClient.fetchQuery(query)));
    const reminders = eventReminders(months.flatMap(({ items }) => items));
    if (userId === currentUser()?.id) await setReminders('events', reminders);
  } catch {
    // The next change or reconnection tries again.
  }
});

/** Brings to-dos and event reminders up to date; also for the background check of a closed app. */
export async function refreshSchedule() {
  await Promise.all([refreshTodos(), refreshEvents()]);
  await remindOfTodos();
}

const remindOfTodos = coalesce(() =>
  withTodos(() => todosNow().todos)
    .then((todos) => todos && setReminders('todos', todoReminders(todos)))
    .catch(() => {}),
);

function follow() {
  let seen;
  const appState = AppState.addEventListener('change', (state) => state === 'active' && refreshSchedule());
  const stops = [
    () => appState?.remove(),
    onTopic('todos', refreshTodos),
    onTopic('events', () => void refreshEvents()),
    watchTodos(() => {
      if (seen === todosNow()) return;
      seen = todosNow();
      remindOfTodos();
    }),
  ];
  remindOfTodos();
  refreshSchedule();
  return () => stops.forEach((stop) => stop());
}

/** Keeps the schedule of whoever is signed in ready for use without a signal. Returns the way to stop. */
export const startSchedule = () => whileSignedIn(follow);
