import { BellOff } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useAlertPermission } from '../../hooks/alerts/useAlertSettings';
import { systemAlerts } from '../../libs/systemAlerts';
import { showError } from '../../libs/toast';
import { PushService } from '../../sync/alerts/PushService';
import { Banner } from '../Banner';

/** While the system shows no notifications: what still works, and the way to turn them on. */
export function PermissionHint() {
  const { t } = useTranslation();
  const permission = useAlertPermission();
  if (!permission || permission === 'granted') return null;
  const { openSettings } = systemAlerts;
  const action =
    permission === 'askable'
      ? { label: t('alerts.permission.turnOn'), onPress: () => PushService.register().catch(showError) }
      : openSettings && { label: t('alerts.permission.openSettings'), onPress: openSettings };
  const message = [t('alerts.permission.badgesOnly'), !action && t('alerts.permission.inBrowser')]
    .filter(Boolean)
    .join(' ');
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('alerts.permission.off')}
      message={message}
      action={action}
    />
  );
}
