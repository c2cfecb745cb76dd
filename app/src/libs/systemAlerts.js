import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

// Only local notifications are used: no push token is ever asked for, so no vendor hears of this device.
// An alert is `{id, category, title, body, link}`; a reminder also has `at`.

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android can say "denied" before the first question, and `granted` while notifications are switched off.
function stateOf({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'askable' : 'denied';
}

const send = ({ id, category, title, body, link }, trigger) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { id, category, link } },
    trigger,
  });

export const systemAlerts = {
  asksAtSignIn: true,
  openSettings: () => Linking.openSettings(),

  /** 'granted', 'askable' or 'denied'. */
  permission: async () => stateOf(await Notifications.getPermissionsAsync()),
  askPermission: async () => stateOf(await Notifications.requestPermissionsAsync()),

  /** Android lists these in its own settings, and asks for permission only once one exists. */
  async nameCategories(names) {
    if (Platform.OS !== 'android') return;
    for (const [category, name] of Object.entries(names)) {
      await Notifications.setNotificationChannelAsync(category, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  },

  show: (alert) => send(alert, Platform.OS === 'android' ? { channelId: alert.category } : null),

  /** Makes these the only reminders that wait. One with a known id is replaced. */
  async schedule(reminders) {
    const wanted = new Set(reminders.map((reminder) => reminder.id));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const reminder of reminders) {
      const type = Notifications.SchedulableTriggerInputTypes.DATE;
      await send(reminder, { type, date: new Date(reminder.at), channelId: reminder.category });
    }
  },

  setBadge: (count) => Notifications.setBadgeCountAsync(count),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  /** Also hands over the tap that started the app, or that came while nobody listened. */
  onOpen(handler) {
    function handOver(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data);
    }
    const taps = Notifications.addNotificationResponseReceivedListener(handOver);
    handOver(Notifications.getLastNotificationResponse());
    return () => taps.remove();
  },
};
