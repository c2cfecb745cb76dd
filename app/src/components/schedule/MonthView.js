import { addMonths, firstOfMonth } from '@portal/rules/schedule/days.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { formatLongDate, formatMonth } from '../../helpers/format';
import { itemsByDay } from '../../helpers/schedule/deviceDays';
import { weeksOf } from '../../helpers/schedule/layout';
import { Card } from '../Card';
import { RowGroup } from '../RowGroup';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';
import { CalendarItemRow } from './CalendarItemRow';
import { CalendarState } from './CalendarState';
import { DayTodos } from './DayTodos';
import { MonthGrid } from './MonthGrid';
import { Pager } from './Pager';
import { useSwipe } from './useSwipe';

function countByDue(todos = []) {
  const counts = new Map();
  for (const { due, done } of todos) if (!done) counts.set(due, (counts.get(due) ?? 0) + 1);
  return counts;
}

/** `todos` is undefined while their layer is hidden. */
export function MonthView({ calendar, items, todos, date, today, onDate }) {
  const { t } = useTranslation();
  const month = firstOfMonth(date);
  const weeks = useMemo(() => weeksOf(month), [month]);
  const days = useMemo(() => itemsByDay(items, weeks[0][0], weeks.at(-1)[6]), [items, weeks]);

  function step(months) {
    const first = addMonths(month, months);
    onDate(first === firstOfMonth(today) ? today : first);
  }
  const swipe = useSwipe((side) => step(-side));

  return (
    <>
      <Card flush>
        <Pager
          unit="month"
          title={formatMonth(date)}
          onStep={step}
          onToday={date !== today && (() => onDate(today))}
        />
        <View {...swipe.frame}>
          <Animated.View style={swipe.moving}>
            <MonthGrid {...{ weeks, days, date, today }} todoCounts={countByDue(todos)} onChoose={onDate} />
          </Animated.View>
        </View>
      </Card>
      <SectionTitle title={formatLongDate(date)} />
      <CalendarState calendar={calendar} />
      <RowGroup>
        {days.get(date).map((item) => (
          <CalendarItemRow key={item.key} item={item} date={date} />
        ))}
      </RowGroup>
      {calendar.data && days.get(date).length === 0 && <Text color="muted">{t('schedule.nothing')}</Text>}
      {todos && <DayTodos {...{ todos, date, today }} />}
    </>
  );
}
