import { eventItem } from '@portal/rules/schedule/calendar.js';
import { Search, SearchX } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Loading } from '../../components/QueryState';
import { CalendarItemRow } from '../../components/schedule/CalendarItemRow';
import { SectionedList } from '../../components/schedule/SectionedList';
import { TodoRow } from '../../components/schedule/TodoRow';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { layerOf, titleOf } from '../../helpers/schedule/layers';
import { findTodos, hasWords } from '../../helpers/schedule/todoLists';
import { useEventSearch, useHeldItems, useToday } from '../../hooks/schedule/useCalendar';
import { useTodos } from '../../hooks/schedule/useTodos';
import { useDebounced } from '../../hooks/useDebounced';

const isEvent = ({ link }) => link.startsWith('/events/');

export default function ScheduleSearchScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const { todos } = useTodos();
  const events = useEventSearch(search);
  const held = useHeldItems().filter((item) =>
    hasWords([titleOf(item), layerOf(item).line?.(item.details)], search),
  );

  // The server searches every event. Other layers, and everything without a signal, come from the device.
  const items = events.error
    ? held
    : [...(events.data?.items.map(eventItem) ?? []), ...held.filter((item) => !isEvent(item))];
  const sections = [
    { id: 'todos', title: t('schedule.views.todos'), rows: findTodos(todos, search) },
    {
      id: 'calendar',
      title: t('schedule.search.events'),
      rows: items.sort((a, b) => a.start.localeCompare(b.start)),
    },
  ].filter(({ rows }) => search && rows.length > 0);

  const nothing = search
    ? { icon: SearchX, title: t('common.noMatches') }
    : { icon: Search, title: t('schedule.search.placeholder') };
  return (
    <Screen
      title={t('common.search')}
      scroll={false}
      top={
        <SearchBox
          autoFocus
          value={typed}
          onChangeText={setTyped}
          placeholder={t('schedule.search.placeholder')}
        />
      }
    >
      <SectionedList
        sections={sections}
        renderRow={(row) =>
          row.layer ? <CalendarItemRow item={row} /> : <TodoRow key={row.id} todo={row} today={today} />
        }
        header={events.error && <Banner message={t('schedule.search.onDevice')} />}
        empty={!events.isLoading && { ...nothing, tone: 'neutral', message: t('schedule.search.hint') }}
        footer={events.isLoading && <Loading compact />}
      />
    </Screen>
  );
}
