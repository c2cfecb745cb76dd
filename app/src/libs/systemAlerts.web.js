import { createSignal } from '../helpers/signal';

// A longer delay overflows a timer, which then fires at once.
const LONGEST_DELAY_MS = 2 ** 31 - 1;
const STATES = { granted: 'granted', default: 'askable', denied: 'denied' };

const opened = createSignal();
const shown = new Set();
let timers = [];

const stateOf = (permission) => STATES[permission] ?? 'denied';

async function show({ id, category, title, body, link }) {
  // The tag makes several tabs show it once.
  const notification = new Notification(title, { body, tag: id });
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    opened.emit({ id, category, link });
  };
}

/** A browser shows these only while the app is open in a tab, and may ask only after a press. */
export const systemAlerts = {
  asksAtSignIn: false,
  openSettings: null,
  permission: async () => stateOf(window.Notification?.permission),
  askPermission: async () => stateOf(await window.Notification?.requestPermission()),
  nameCategories: async () => {},
  show,

  async schedule(reminders) {
    timers.forEach(clearTimeout);
    timers = reminders
      .map((reminder) => [reminder, new Date(reminder.at) - Date.now()])
      .filter(([, delay]) => delay <= LONGEST_DELAY_MS)
      .map(([reminder, delay]) => setTimeout(() => show(reminder).catch(() => {}), delay));
  },

  setBadge: async (count) => navigator.setAppBadge?.(count),
  dismissAll: async () => shown.forEach((notification) => notification.close()),
  onOpen: opened.on,
};
