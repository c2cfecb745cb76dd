import { getLocales } from 'expo-localization';
import { languageFor, showLanguage } from '../../helpers/i18n';
import { defineBackgroundTask } from '../../libs/backgroundTask';
import { preferences } from '../../libs/preferences';
import { systemAlerts } from '../../libs/systemAlerts';
import { currentUser } from '../../redux/store';
import { refreshSchedule } from '../schedule/startSchedule';
import { refreshUser, resumeSession } from '../session';
import { deliverMissed } from './delivery';
import { refreshReminders } from './reminders';

/** With no push vendor, this is how a closed app hears of alerts. */
export const backgroundCheck = defineBackgroundTask('check-alerts', async () => {
  await Promise.all([resumeSession(), preferences.load()]);
  if (!currentUser()) return;
  showLanguage(languageFor(preferences.get().language, getLocales()));
  // A category may have been muted on another device.
  await refreshUser();
  await refreshSchedule();
  await refreshReminders();
  const alerts = await deliverMissed();
  await systemAlerts.setBadge(alerts.filter((alert) => !alert.readAt).length);
});
