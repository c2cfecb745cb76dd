import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { CATEGORY_LOOKS } from '../../components/alerts/categories';
import { PermissionHint } from '../../components/alerts/PermissionHint';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { useAlertCategories, useIsMuted } from '../../hooks/alerts/useAlertSettings';
import { showError } from '../../libs/toast';
import { PushService } from '../../sync/alerts/PushService';

function CategoryToggle({ category }) {
  const { t } = useTranslation();
  return (
    <Toggle
      {...CATEGORY_LOOKS[category]}
      title={t(`alerts.category.${category}`)}
      subtitle={t(`alerts.settings.about.${category}`)}
      value={!useIsMuted(category)}
      onChange={(on) => PushService.setCategoryMuted(category, !on).catch(showError)}
    />
  );
}

export default function AlertSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('alerts.settings.title')}>
      <PermissionHint />
      <RowGroup label={t('alerts.settings.notifyMe')} note={t('alerts.settings.nothingLost')}>
        {useAlertCategories().map((category) => (
          <CategoryToggle key={category} category={category} />
        ))}
      </RowGroup>
      <RowGroup label={t('alerts.settings.whenClosed')}>
        <Text color="muted" style={{ padding: 14 }}>
          {Platform.OS === 'web' ? t('alerts.settings.closedBrowser') : t('alerts.settings.closedPhone')}
        </Text>
      </RowGroup>
    </Screen>
  );
}
