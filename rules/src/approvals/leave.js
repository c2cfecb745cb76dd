import { datesFrom, weekdayOf } from '../schedule/days.js';

/** The days of leave that a request takes from each year, as `{2027: 3}`. Empty if it has no working day. */
export function leaveCharges({ startDate, endDate, halfDay }, { workWeek, daysOff }) {
  const charges = {};
  for (const date of datesFrom(startDate, endDate)) {
    if (!workWeek.includes(weekdayOf(date)) || daysOff.includes(date)) continue;
    const year = date.slice(0, 4);
    charges[year] = (charges[year] ?? 0) + (halfDay ? 0.5 : 1);
  }
  return charges;
}
