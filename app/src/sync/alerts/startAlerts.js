import { AppState } from 'react-native';
import { heldTokens } from '../../api/tokens';
import { readValue, writeValue } from '../../libs/keyValue';
import { openLink } from '../../libs/links';
import { systemAlerts } from '../../libs/systemAlerts';
import { watchState, whileSignedIn } from '../../redux/store';
import { sessionEnding } from '../session';
import { alertArrived, onTopic, refreshTopic } from '../topics';
import { backgroundCheck } from './backgroundCheck';
import { deliverLive, deliverMissed } from './delivery';
import { isMuted } from './muting';
import { alertPermission } from './permission';
import { nameCategories, PushService } from './PushService';
import { readAlert } from './readAlerts';
import { cancelReminders, isReminder, refreshReminders } from './reminders';

const ASKED = 'alerts/asked';

// The inbox holds every alert, so a notification that the system refuses loses nothing.
const quietly = (task) => (value) => task(value).catch(() => {});

async function setUpDevice() {
  // Asked by itself only once; after that it is the person's move, in More.
  if (systemAlerts.asksAtSignIn && !(await readValue(ASKED))) {
    await writeValue(ASKED, true);
    await PushService.register();
  } else {
    await nameCategories();
  }
  await refreshReminders();
}

function open(alert) {
  openLink(alert.link);
  if (!isReminder(alert)) quietly(readAlert)(alert.id);
}

function listen() {
  quietly(backgroundCheck.start)();
  quietly(setUpDevice)();
  // The person may have changed the permission in the system's settings.
  const appState = AppState.addEventListener(
    'change',
    (state) => state === 'active' && quietly(refreshReminders)(),
  );
  const stops = [
    () => appState?.remove(),
    alertArrived.on(quietly(deliverLive)),
    alertArrived.on(() => refreshTopic('notifications')),
    onTopic('notifications', ({ missed }) => missed && quietly(deliverMissed)()),
    alertPermission.subscribe(quietly(refreshReminders)),
    watchState((state) => isMuted(state, 'schedule'), quietly(refreshReminders)),
    PushService.onOpen(open),
  ];
  quietly(alertPermission.check)();
  return () => stops.forEach((stop) => stop());
}

// The session also ends when Android destroys the screen; then the tokens stay, and so must the reminders.
async function clearDevice() {
  if (heldTokens()) return;
  await Promise.allSettled([
    cancelReminders(),
    systemAlerts.dismissAll(),
    systemAlerts.setBadge(0),
    backgroundCheck.stop(),
  ]);
}

// Also in the background, where no screen is mounted.
sessionEnding.on(clearDevice);

/** Delivers alerts to whoever is signed in. Returns the way to stop. */
export const startAlerts = () => whileSignedIn(listen);
