import { ALERT_CATEGORIES } from '@portal/rules/alerts/categories.js';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { isMuted } from '../../sync/alerts/muting';
import { alertPermission } from '../../sync/alerts/permission';
import { useAbilities } from '../accounts/useSession';

export const useAlertPermission = () => useSyncExternalStore(alertPermission.subscribe, alertPermission.get);

export const useIsMuted = (category) => useSelector((state) => isMuted(state, category));

/** The line under the settings row in More. */
export function useAlertSettingsHint() {
  const { t } = useTranslation();
  const permission = useAlertPermission();
  return permission && permission !== 'granted' ? t('alerts.settings.offHint') : t('alerts.settings.hint');
}

/** The categories that can reach this person. */
export function useAlertCategories() {
  const { useApprovals: hasApprovals } = useAbilities();
  return ALERT_CATEGORIES.filter((category) => category !== 'approval' || hasApprovals);
}
