import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScanLine } from 'lucide-react-native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { GettingStarted } from '../../components/accounts/GettingStarted';
import { Figures } from '../../components/alerts/home/Figures';
import { Hero } from '../../components/alerts/home/Hero';
import { LatestNotices, ToConfirm } from '../../components/alerts/home/NoticeSections';
import { ProjectsSection } from '../../components/alerts/home/ProjectsSection';
import { TodaySection } from '../../components/alerts/home/TodaySection';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useHome } from '../../hooks/alerts/useHome';
import { useOpenTodoCount } from '../../hooks/schedule/useTodos';
import { useHasScreen } from '../../hooks/useScreens';

// Not drawn again each time another screen covers Home or leaves it.
const Sections = memo(function Sections({ home, now, outdated }) {
  // The device's own count includes changes that are not sent yet.
  const openTodos = useOpenTodoCount();
  return (
    <>
      <Figures home={{ ...home, openTodos: openTodos ?? home.openTodos }} />
      <GettingStarted />
      <ToConfirm home={home} />
      <TodaySection home={home} now={now} outdated={outdated} />
      <ProjectsSection home={home} />
      <LatestNotices home={home} />
    </>
  );
});

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const { query, now, outdated } = useHome(focused);
  const scan = useHasScreen('Scan') && {
    icon: ScanLine,
    label: t('home.scan'),
    onPress: () => navigation.navigate('Scan'),
  };
  return (
    <Screen
      title={t('home.title')}
      header={<Hero now={now} home={query.data} action={scan} />}
      onRefresh={query.refetch}
    >
      {focused && <StatusBar style="light" />}
      <QueryState query={query}>{(home) => <Sections {...{ home, now, outdated }} />}</QueryState>
    </Screen>
  );
}
