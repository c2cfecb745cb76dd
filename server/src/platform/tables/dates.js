import { DATE_ORDERS } from '#rules/common/tables.js';
import { DAY_MS } from '#rules/schedule/days.js';
import { dateText } from './cells.js';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const TIME =
  /(?:T|,? )(?:오[전후] ?)?\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]\.?m\.?)? ?(?:Z|UTC|[+-]\d\d:?\d\d)?$/i;
const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\b|\([월화수목금토일]\)|[월화수목금토일]요일/gi;
const LONGEST = 60;

// A spreadsheet keeps a date as days since 1899-12-30, and shows that number once its format is lost.
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

function dayOf(yearText, month, day) {
  if (![2, 4].includes(yearText.length)) return undefined;
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const date = new Date(Date.UTC(year, month - 1, day));
  const isReal = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
  return isReal && year >= 1950 && year < 2200 ? dateText(date) : undefined;
}

const inAnyOrder = (day) => (day ? Object.fromEntries(DATE_ORDERS.map((order) => [order, day])) : {});

function withMonthName(parts) {
  const word = parts.find((part) => /^[a-z]/.test(part));
  const month = word.length >= 3 ? MONTHS.findIndex((name) => name.startsWith(word)) + 1 : 0;
  const [first, second] = parts.filter((part) => part !== word);
  if (!month || !second) return undefined;
  return first.length === 4 ? dayOf(first, month, second) : dayOf(second, month, first);
}

/**
 * The day that `text` means under each order of day, month and year that fits it.
 * @returns {{readings: Record<string, string>}}
 */
export function readDate(text) {
  if (text.length > LONGEST) return { readings: {} };
  const plain = text.normalize('NFKC').replace(WEEKDAY, '').replace(/\s+/g, ' ').trim().replace(TIME, '');
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(plain)) {
    return { readings: inAnyOrder(dateText(new Date(SERIAL_EPOCH + parseInt(plain) * DAY_MS))) };
  }
  const parts = plain
    .toLowerCase()
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .match(/\d+|[^\d\s.,/'년월일‐–-]+/g);
  if (parts?.length !== 3) return { readings: {} };
  if (parts.some((part) => /^[a-z]/.test(part))) return { readings: inAnyOrder(withMonthName(parts)) };

  const [a, b, c] = parts;
  if (a.length === 4 || plain.includes('년')) return { readings: inAnyOrder(dayOf(a, b, c)) };
  const days = Object.entries({ dmy: dayOf(c, b, a), mdy: dayOf(c, a, b), ymd: dayOf(a, b, c) });
  return { readings: Object.fromEntries(days.filter(([, day]) => day)) };
}
