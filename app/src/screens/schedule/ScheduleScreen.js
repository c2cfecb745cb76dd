import { calendarDate } from '@portal/rules/schedule/events.js';
import { CalendarPlus, ListPlus, Plus, Search, SlidersHorizontal } from 'lucide-react-native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showActions } from '../../components/dialogs';
import { AgendaView } from '../../components/schedule/AgendaView';
import { CalendarOptions } from '../../components/schedule/CalendarOptions';
import { DayView } from '../../components/schedule/DayView';
import { MonthView } from '../../components/schedule/MonthView';
import { QuickAdd } from '../../components/schedule/QuickAdd';
import { TodoList } from '../../components/schedule/TodoList';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useCalendar, useHiddenLayers, useToday } from '../../hooks/schedule/useCalendar';
import { useTodos } from '../../hooks/schedule/useTodos';
import { useHasScreen } from '../../hooks/useScreens';

const VIEWS = ['month', 'day', 'agenda', 'todos'];

export default function ScheduleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const view = VIEWS.includes(route.params?.view) ? route.params.view : 'month';
  const date = calendarDate.safeParse(route.params?.date).data ?? today;
  const [months, setMonths] = useState(2);
  const [showsOptions, setShowsOptions] = useState(false);
  const canPost = useHasScreen('EditEvent');
  const layers = useHiddenLayers();
  const calendar = useCalendar(date, view === 'agenda' ? months : 1);
  const { todos, query: todoQuery } = useTodos();
  const items = useMemo(
    () => calendar.items.filter(({ layer }) => !layers.hidden.includes(layer)),
    [calendar.items, layers.hidden],
  );

  const onDate = (chosen) => navigation.setParams({ date: chosen === today ? undefined : chosen });
  const shown = {
    calendar,
    items,
    date,
    today,
    onDate,
    todos: layers.hidden.includes('todos') ? undefined : todos,
  };

  function add() {
    const addTodo = () => navigation.navigate('NewTodo', { due: view === 'todos' ? undefined : date });
    if (!canPost || view === 'todos') return addTodo();
    const actions = [
      {
        icon: CalendarPlus,
        tone: 'info',
        label: t('schedule.event.new'),
        onPress: () => navigation.navigate('EditEvent', { date }),
      },
      { icon: ListPlus, label: t('todos.new'), onPress: addTodo },
    ];
    return showActions({ title: t('common.add'), actions });
  }

  return (
    <Screen
      title={t('schedule.title')}
      subtitle={view !== 'todos' && layers.hidden.length > 0 && t('schedule.someHidden')}
      start={{ icon: SlidersHorizontal, label: t('schedule.options'), onPress: () => setShowsOptions(true) }}
      actions={[
        { icon: Search, label: t('common.search'), onPress: () => navigation.navigate('ScheduleSearch') },
        { icon: Plus, label: t(canPost && view !== 'todos' ? 'schedule.addAny' : 'todos.new'), onPress: add },
      ]}
      top={
        <Segments
          label={t('schedule.title')}
          options={VIEWS.map((value) => ({ value, label: t(`schedule.views.${value}`) }))}
          value={view}
          onChange={(chosen) => navigation.setParams({ view: chosen })}
        />
      }
      scroll={view === 'month' || view === 'day'}
      onRefresh={() => Promise.all([calendar.refetch(), todoQuery.refetch()])}
      footer={
        view === 'todos' && (
          <View style={styles.edgeToEdge}>
            <QuickAdd today={today} />
          </View>
        )
      }
    >
      {view === 'month' && <MonthView {...shown} />}
      {view === 'day' && <DayView {...shown} />}
      {view === 'agenda' && <AgendaView {...shown} months={months} onMore={() => setMonths(months + 1)} />}
      {view === 'todos' && <TodoList today={today} />}
      {showsOptions && (
        <CalendarOptions {...{ layers, date, onDate }} onClose={() => setShowsOptions(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -12, marginVertical: -12 } });
