import { addMonths, lastOfMonth } from '@portal/rules/schedule/days.js';
import { CalendarDays } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { formatDate, formatLongDate, formatMonth, joinParts } from '../../helpers/format';
import { itemsByDay } from '../../helpers/schedule/deviceDays';
import { todosOn } from '../../helpers/schedule/todoLists';
import { Button } from '../Button';
import { CalendarItemRow } from './CalendarItemRow';
import { CalendarState } from './CalendarState';
import { SectionedList } from './SectionedList';
import { TodoRow } from './TodoRow';

/** Every day with something on it, from `date` through `months` months. */
export function AgendaView({ calendar, items, todos = [], date, today, months, onDate, onMore }) {
  const { t } = useTranslation();
  const last = lastOfMonth(addMonths(date, months - 1));
  const open = todos.filter(({ done, due }) => due && !done);
  const sections = [...itemsByDay(items, date, last)]
    .map(([day, dayItems]) => ({
      id: day,
      title: joinParts(day === today && t('common.today'), formatLongDate(day)),
      rows: [...dayItems, ...todosOn(open, day, today)],
    }))
    .filter(({ rows }) => rows.length > 0);

  const more = t('schedule.showMonth', { month: formatMonth(addMonths(date, months)) });
  return (
    <SectionedList
      sections={sections}
      renderRow={(row, day) =>
        row.layer ? (
          <CalendarItemRow item={row} date={day} />
        ) : (
          <TodoRow key={row.id} todo={row} today={today} onDay={day} />
        )
      }
      onRefresh={calendar.refetch}
      header={
        date !== today && (
          <Button compact variant="neutral" title={t('common.today')} onPress={() => onDate(today)} />
        )
      }
      empty={
        calendar.data && {
          icon: CalendarDays,
          title: t('schedule.nothingAhead', { date: formatDate(last) }),
          message: t('schedule.nothingAheadHint'),
        }
      }
      footer={
        <>
          <CalendarState calendar={calendar} />
          {calendar.data && <Button variant="secondary" title={more} onPress={onMore} />}
        </>
      }
    />
  );
}
