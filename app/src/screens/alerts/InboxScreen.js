import { Bell, CheckCheck, Settings } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_LOOKS } from '../../components/alerts/categories';
import { UnreadDot } from '../../components/alerts/UnreadDot';
import { ChipBar } from '../../components/ChipBar';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { alertLine } from '../../helpers/alertText';
import { formatAgo, joinParts } from '../../helpers/format';
import { useAlertCategories } from '../../hooks/alerts/useAlertSettings';
import { useHomeFigure } from '../../hooks/alerts/useHome';
import { useInbox } from '../../hooks/alerts/useInbox';
import { useTheme } from '../../hooks/useTheme';
import { openLink } from '../../libs/links';
import { showError } from '../../libs/toast';
import { readAlert, readAlertsUntil } from '../../sync/alerts/readAlerts';

function AlertRow({ alert }) {
  const { tones } = useTheme();
  function open() {
    if (alert.unread) readAlert(alert.id).catch(showError);
    openLink(alert.link);
  }
  return (
    <Row
      {...CATEGORY_LOOKS[alert.category]}
      title={alert.title}
      subtitle={joinParts(alertLine(alert), formatAgo(alert.createdAt))}
      end={alert.unread && <UnreadDot />}
      chevron={false}
      onPress={open}
      style={alert.unread && { backgroundColor: `${tones.accent.solid}12` }}
    />
  );
}

export default function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const [category, setCategory] = useState(null);
  const inbox = useInbox(category);
  const anyUnread = useHomeFigure('unreadAlerts') > 0 || inbox.items.some((alert) => alert.unread);
  const filters = useAlertCategories().map((value) => ({ value, label: t(`alerts.category.${value}`) }));

  const readAll = () => readAlertsUntil(inbox.items[0].createdAt).catch(showError);
  const actions = [
    !category &&
      anyUnread &&
      inbox.items.length > 0 && { icon: CheckCheck, label: t('alerts.readAll'), onPress: readAll },
    {
      icon: Settings,
      label: t('alerts.settings.title'),
      onPress: () => navigation.navigate('AlertSettings'),
    },
  ];

  return (
    <Screen
      title={t('alerts.title')}
      actions={actions}
      scroll={false}
      top={
        <ChipBar
          options={[{ value: null, label: t('common.all') }, ...filters]}
          value={category}
          onChange={setCategory}
        />
      }
    >
      <QueryList
        grouped
        query={inbox}
        renderItem={({ item }) => <AlertRow alert={item} />}
        empty={{ icon: Bell, title: t('alerts.empty'), message: t('alerts.emptyHint') }}
      />
    </Screen>
  );
}
