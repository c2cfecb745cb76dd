// Stand-ins for the system's notifications and background tasks, written from their type definitions.

export const blankCentre = (permission) => ({
  permission,
  timesAsked: 0,
  channels: [],
  shown: [],
  waiting: new Map(),
  badge: 0,
  lastTap: null,
  tapListeners: new Set(),
  tasks: new Map(),
  registeredTasks: new Set(),
});

export function tap(centre, request) {
  centre.lastTap = { notification: { request } };
  centre.tapListeners.forEach((listener) => listener(centre.lastTap));
}

/** There is no way to get a push token here, so asking for one fails a test. */
export function centreModules(centre) {
  const permission = () => ({
    status: centre.permission,
    granted: centre.permission === 'granted',
    canAskAgain: centre.permission !== 'denied',
  });
  return {
    'expo-notifications': {
      AndroidImportance: { HIGH: 6 },
      SchedulableTriggerInputTypes: { DATE: 'date' },
      setNotificationHandler() {},
      getPermissionsAsync: async () => permission(),
      async requestPermissionsAsync() {
        centre.timesAsked += 1;
        centre.permission = centre.answer;
        return permission();
      },
      setNotificationChannelAsync: async (id) => centre.channels.push(id),
      async scheduleNotificationAsync(request) {
        if (request.trigger?.type === 'date') centre.waiting.set(request.identifier, request);
        else centre.shown.push(request);
      },
      getAllScheduledNotificationsAsync: async () => [...centre.waiting.values()],
      cancelScheduledNotificationAsync: async (identifier) => centre.waiting.delete(identifier),
      dismissAllNotificationsAsync: async () => centre.shown.splice(0),
      setBadgeCountAsync: async (count) => (centre.badge = count),
      getLastNotificationResponse: () => centre.lastTap,
      clearLastNotificationResponse: () => (centre.lastTap = null),
      addNotificationResponseReceivedListener(listener) {
        centre.tapListeners.add(listener);
        return { remove: () => centre.tapListeners.delete(listener) };
      },
    },
    'expo-task-manager': { defineTask: (name, task) => centre.tasks.set(name, task) },
    'expo-background-task': {
      BackgroundTaskResult: { Success: 1, Failed: 2 },
      registerTaskAsync: async (name) => centre.registeredTasks.add(name),
      unregisterTaskAsync: async (name) => centre.registeredTasks.delete(name),
    },
    'expo-localization': { getLocales: () => [{ languageCode: centre.language ?? 'en' }] },
  };
}
