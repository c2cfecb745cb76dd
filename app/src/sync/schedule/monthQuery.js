import { addDays, firstOfMonth, lastOfMonth } from '@portal/rules/schedule/days.js';
import { scheduleApi } from '../../api/scheduleApi';
import { deviceZone } from '../../helpers/schedule/deviceDays';

/** The joined calendar of a date's month, and of the neighbouring days that its weeks show. */
export function monthQuery(date) {
  const first = firstOfMonth(date);
  const range = { from: addDays(first, -6), to: addDays(lastOfMonth(date), 6) };
  return {
    queryKey: ['events', 'month', first],
    queryFn: () => scheduleApi.calendar({ ...range, timeZone: deviceZone() }),
  };
}
