import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

// The least that Android allows. Both systems treat it as a wish, and often wait much longer.
const MINUTES_APART = 15;

/** Work for when the app is closed. Call it as a module loads, since the system then mounts no screen. */
export function defineBackgroundTask(name, work) {
  defineTask(name, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return {
    start: () => registerTaskAsync(name, { minimumInterval: MINUTES_APART }),
    stop: () => unregisterTaskAsync(name),
  };
}
