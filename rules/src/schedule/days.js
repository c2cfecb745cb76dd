// Plain dates, 'YYYY-MM-DD'. They are counted in UTC, so the machine's own zone never matters.

export const DAY_MS = 86_400_000;
export const DAY_MINUTES = 24 * 60;

/** A month, day, hour or minute as two digits. */
export const pad = (number) => String(number).padStart(2, '0');

export const dateAt = (ms) => new Date(ms).toISOString().slice(0, 10);
export const addDays = (date, days) => dateAt(Date.parse(date) + days * DAY_MS);
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();

export const dayOfMonth = (date) => Number(date.slice(8, 10));
export const monthOf = (date) => Number(date.slice(5, 7));
export const firstOfMonth = (date) => `${date.slice(0, 7)}-01`;

export const earlierOf = (a, b) => (a < b ? a : b);
export const laterOf = (a, b) => (a > b ? a : b);

/** A day that the target month lacks becomes its last. */
export function addMonths(date, months) {
  const lastOfTarget = Date.UTC(Number(date.slice(0, 4)), monthOf(date) + months, 0);
  const last = dateAt(lastOfTarget);
  return earlierOf(last, `${last.slice(0, 8)}${date.slice(8, 10)}`);
}

export const lastOfMonth = (date) => addDays(addMonths(firstOfMonth(date), 1), -1);

export const datesFrom = (from, to) =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) => addDays(from, index));
