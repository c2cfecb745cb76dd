import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const BUZZES = {
  done: () => notificationAsync(NotificationFeedbackType.Success),
  already: () => impactAsync(ImpactFeedbackStyle.Light),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  wrong: () => notificationAsync(NotificationFeedbackType.Error),
};

/** A device that cannot buzz still shows the colour. */
export const buzz = (verdict) => BUZZES[verdict]().catch(() => {});
