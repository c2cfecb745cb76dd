import { ALERT_CATEGORIES } from '@portal/rules/alerts/categories.js';
import i18next from 'i18next';
import { systemAlerts } from '../../libs/systemAlerts';
import { alertReceived } from './delivery';
import { queueMuting } from './muting';
import { alertPermission } from './permission';

export function nameCategories() {
  const names = ALERT_CATEGORIES.map((category) => [category, i18next.t(`alerts.category.${category}`)]);
  return systemAlerts.nameCategories(Object.fromEntries(names));
}

/** Notifications with no vendor: the server's live events and a background check feed local ones. */
export const PushService = {
  /** Asks for permission if the system still allows asking. Resolves to whether notifications will show. */
  async register() {
    await nameCategories();
    if ((await alertPermission.check()) === 'askable') await alertPermission.ask();
    return alertPermission.get() === 'granted';
  },

  /** Calls `handler(alert)` once for each new alert, muted or not. Returns the way to stop. */
  onReceive: (handler) => alertReceived.on(handler),

  /** Calls `handler({id, category, link})` for a tapped notification. Returns the way to stop. */
  onOpen: (handler) => systemAlerts.onOpen(handler),

  /** Holds at once on this device, and on the person's others once it is sent. */
  async setCategoryMuted(category, muted) {
    if (!ALERT_CATEGORIES.includes(category)) throw new Error(`There is no alert category "${category}".`);
    await queueMuting(category, muted);
  },
};
