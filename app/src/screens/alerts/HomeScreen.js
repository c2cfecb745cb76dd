import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { GettingStarted } from '../../components/accounts/GettingStarted';
import { Figures } from '../../components/alerts/home/Figures';
import { Hero } from '../../components/alerts/home/Hero';
import { LatestNotices, ToConfirm } from '../../components/alerts/home/NoticeSections';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useHome } from '../../hooks/alerts/useHome';

export default function HomeScreen() {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const { query, now } = useHome(focused);
  return (
    <Screen title={t('home.title')} header={<Hero now={now} home={query.data} />} onRefresh={query.refetch}>
      {focused && <StatusBar style="light" />}
      <QueryState query={query}>
        {(home) => (
          <>
            <Figures home={home} />
            <GettingStarted />
            <ToConfirm home={home} />
            <LatestNotices home={home} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
