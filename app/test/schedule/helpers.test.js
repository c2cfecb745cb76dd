import fc from 'fast-check';
import { itemsByDay } from '../../src/helpers/schedule/deviceDays';
import { blankEvent, eventRequest, ruleOf, valuesOfEvent } from '../../src/helpers/schedule/eventForm';
import { barsOf, blocksOf, inLanes, weeksOf } from '../../src/helpers/schedule/layout';
import { eventReminders, todoReminders } from '../../src/helpers/schedule/reminderTimes';

const at = (local) => new Date(local).toISOString();
const timed = (key, start, end, more) => ({
  key,
  layer: 'events',
  allDay: false,
  start: at(start),
  end: at(end),
  details: {},
  ...more,
});

test('blocks that overlap never share a lane', () => {
  const spans = fc.array(
    fc.tuple(fc.nat(50), fc.nat(15)).map(([from, length]) => ({ from, to: from + length + 1 })),
  );
  fc.assert(
    fc.property(spans, (list) => {
      const placed = inLanes(list);
      const fits = (a, b) =>
        a === b || a.to <= b.from || b.to <= a.from || (a.lane !== b.lane && a.lanes === b.lanes);
      return (
        placed.length === list.length &&
        placed.every((a) => a.lane < a.lanes && placed.every((b) => fits(a, b)))
      );
    }),
    { seed: 5 },
  );
});

test('a night shift spans two days, and an event that ends at midnight only one', () => {
  const items = [
    timed('night', '2027-01-09T22:00', '2027-01-10T06:00'),
    timed('late', '2027-01-09T23:00', '2027-01-10T00:00'),
  ];
  const weeks = weeksOf('2027-01-09');
  const days = itemsByDay(items, weeks[0][0], weeks.at(-1)[6]);
  const minutesOn = (date) => blocksOf(days.get(date), date).blocks.map(({ from, to }) => [from, to]);
  expect(minutesOn('2027-01-09')).toEqual([
    [1320, 1440],
    [1380, 1440],
  ]);
  expect(minutesOn('2027-01-10')).toEqual([[0, 360]]);
  expect([1, 2].flatMap((week) => barsOf(weeks[week], days))).toMatchObject([
    { from: 6, to: 7 },
    { from: 0, to: 1 },
  ]);
});

test('reminders ring before the time, or at nine for a date, and not for what is done', () => {
  const todo = { id: 'a', title: 'Call', due: '2027-03-15', time: null, reminderMinutes: 2880, done: false };
  const todos = [
    todo,
    { ...todo, time: '15:00', reminderMinutes: 10 },
    { ...todo, done: true },
    { ...todo, due: null },
  ];
  expect(todoReminders(todos).map((reminder) => reminder.at)).toEqual([
    at('2027-03-13T09:00'),
    at('2027-03-15T14:50'),
  ]);
  const event = timed('e', '2027-01-31T09:00', '2027-01-31T10:00', { reminderMinutes: 30 });
  expect(eventReminders([event, { ...event }])).toMatchObject([{ at: at('2027-01-31T08:30') }]);
});

describe('the event form', () => {
  const stored = (rrule) => ({
    title: 'A',
    allDay: true,
    localStart: '2027-01-29',
    localEnd: '2027-01-29',
    occurrence: '2027-01-29',
    rrule,
  });

  test.each([
    ['FREQ=MONTHLY;BYDAY=-1FR;COUNT=3', { freq: 'MONTHLY', monthlyBy: 'last', ends: 'after', count: 3 }],
    ['FREQ=MONTHLY;BYMONTHDAY=29', { freq: 'MONTHLY', monthlyBy: 'date' }],
    ['FREQ=WEEKLY;BYDAY=MO,FR', { freq: 'WEEKLY', weekdays: ['MO', 'FR'] }],
    ['FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=29', { freq: 'YEARLY' }],
  ])('writes and reads %s', (rrule, fields) => {
    expect(ruleOf({ ...blankEvent('2027-01-29'), ...fields })).toBe(rrule);
    expect(valuesOfEvent(stored(rrule))).toMatchObject(fields);
  });

  test('sends only what changed, and leaves alone a rule that it cannot show', () => {
    const initial = valuesOfEvent(stored('FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1'));
    expect(initial.freq).toBe('imported');
    expect(eventRequest({ ...initial, title: 'B' }, initial)).toEqual({ title: 'B' });
  });
});
