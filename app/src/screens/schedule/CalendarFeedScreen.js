import { setStringAsync } from 'expo-clipboard';
import { CalendarPlus, Copy, PowerOff, RefreshCw } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/dialogs';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServerAddress } from '../../hooks/accounts/useServerAddress';
import { useFeed, useSetFeed } from '../../hooks/schedule/useEvents';
import { showError, showToast } from '../../libs/toast';

export default function CalendarFeedScreen() {
  const { t } = useTranslation();
  const { address } = useServerAddress();
  const query = useFeed();
  const setFeed = useSetFeed();
  const url = query.data?.path && `${address}${query.data.path}`;
  const turn = (isOn) => setFeed.mutate(isOn, { onError: showError });
  const copy = () =>
    setStringAsync(url).then((copied) => copied && showToast(t('schedule.feed.copied')), showError);

  const ending = (icon, title, isRenewed) => (
    <Row
      {...{ icon, title }}
      danger={!isRenewed}
      tone="neutral"
      chevron={false}
      onPress={async () =>
        (await confirm({ title, message: t('schedule.feed.endHint'), confirmLabel: title, danger: true })) &&
        turn(isRenewed)
      }
    />
  );

  const action = url ? (
    <Button icon={Copy} title={t('schedule.feed.copy')} onPress={copy} />
  ) : (
    <Button title={t('schedule.feed.make')} loading={setFeed.isPending} onPress={() => turn(true)} />
  );

  return (
    <Screen title={t('schedule.feed.title')} footer={query.data && action}>
      <QueryState query={query}>
        {url ? (
          <>
            <Text color="muted">{t('schedule.feed.about')}</Text>
            <Card>
              <Text variant="label">{t('schedule.feed.address')}</Text>
              <Text selectable>{url}</Text>
            </Card>
            <Banner tone="warning" message={t('schedule.feed.warning')} />
            <RowGroup>
              <Row
                icon={CalendarPlus}
                tone="info"
                title={t('schedule.feed.subscribe')}
                onPress={() => Linking.openURL(url.replace(/^https?/, 'webcal')).catch(showError)}
              />
              {ending(RefreshCw, t('schedule.feed.renew'), true)}
              {ending(PowerOff, t('schedule.feed.revoke'), false)}
            </RowGroup>
          </>
        ) : (
          <EmptyState
            icon={CalendarPlus}
            tone="info"
            title={t('schedule.feed.menuHint')}
            message={t('schedule.feed.about')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
