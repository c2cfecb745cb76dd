import { addDays, weekdayOf } from '@portal/rules/schedule/days.js';
import { WEEKDAYS } from '@portal/rules/schedule/repeatRule.js';
import { Fragment } from 'react';
import { Animated, View } from 'react-native';
import { formatDate } from '../../helpers/format';
import { itemsByDay } from '../../helpers/schedule/deviceDays';
import { blocksOf } from '../../helpers/schedule/layout';
import { weekdayName } from '../../helpers/schedule/wording';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { CalendarItemRow } from './CalendarItemRow';
import { CalendarState } from './CalendarState';
import { DayTodos } from './DayTodos';
import { HourGrid } from './HourGrid';
import { Pager } from './Pager';
import { useSwipe } from './useSwipe';

export function DayView({ calendar, items, todos, date, today, onDate }) {
  const step = (days) => onDate(addDays(date, days));
  const swipe = useSwipe((side) => step(-side));
  const { whole, blocks } = blocksOf(itemsByDay(items, date, date).get(date), date);
  return (
    <>
      <CalendarState calendar={calendar} />
      <Card flush>
        <Pager
          unit="day"
          title={`${formatDate(date)} · ${weekdayName(WEEKDAYS[weekdayOf(date)], 'short')}`}
          onStep={step}
          onToday={date !== today && (() => onDate(today))}
        />
        <Divider />
        <View {...swipe.frame}>
          <Animated.View style={swipe.moving}>
            {whole.map((item) => (
              <Fragment key={item.key}>
                <CalendarItemRow item={item} date={date} />
                <Divider />
              </Fragment>
            ))}
            <HourGrid blocks={blocks} isToday={date === today} />
          </Animated.View>
        </View>
      </Card>
      {todos && <DayTodos {...{ todos, date, today }} />}
    </>
  );
}
