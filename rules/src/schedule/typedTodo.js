import { casual } from 'chrono-node/en';
import dayjs from 'dayjs';
import { plainDate } from '../common/fields.js';
import { addDays, pad, weekdayOf } from './days.js';
import { KOREAN_FORMS } from './koreanDates.js';

const DATE = 'YYYY-MM-DD';

const ENGLISH_REPEATS = [
  [/(^|\s)every (?:weekday|workday)(?=\s|$)/i, () => ({ repeat: { unit: 'weekday', every: 1 } })],
  [
    /(^|\s)every (?:([1-9]\d?|other) )?(day|week|month|year)s?(?=\s|$)/i,
    (_today, count = 1, unit) => ({ repeat: { unit: unit.toLowerCase(), every: Number(count) || 2 } }),
  ],
  // The weekday stays, to be read as the first date.
  [
    /(^|\s)every( other)?(?= (?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?\b)/i,
    (_today, other) => ({ repeat: { unit: 'week', every: other ? 2 : 1 } }),
  ],
];

// A scale or slope, a site acceptance test, and a day that the to-do is only about.
const NOT_DUE = [/^1:\d\d$/, /^SAT$/, /\b(yesterday|last|ago)\b/i];

/** Steel is full of what only looks like a date: B-204, 1-2, 3/4 bolts, 12 m, a second coat, a 1:50 scale. */
function isPlainlyADate({ text, index, start }, line) {
  const isWholeWords =
    /^\s?$/.test(line[index - 1] ?? '') && /^[\s,.]?$/.test(line[index + text.length] ?? '');
  const [, first, second] = /(?:^|\s)(\d{1,2})\/(\d{1,2})(?![\d/])/.exec(text) ?? [];
  const isFraction = first && ((first <= 12 && second <= 12) || ['16', '32'].includes(second));
  const isSpan =
    /^(now|for |within )|\d\s?[a-z]$/i.test(text) || (/\b(seconds?|sec)\b/i.test(text) && !/\d/.test(text));
  const hasDay = start.isCertain('day') || start.isCertain('weekday') || /^next (week|month)$/i.test(text);
  const isOther = isFraction || isSpan || NOT_DUE.some((pattern) => pattern.test(text));
  return isWholeWords && !isOther && (hasDay || hasTime({ text, start }));
}

const hasTime = ({ text, start }) =>
  start.isCertain('hour') && /\d\s?[ap]\.?m\b|\d:\d\d|noon|in \S+ (hour|min)/i.test(text);

/** With no am or pm, 1:00 to 5:59 is in the working day. */
function timeOf({ text, start }) {
  const isAfternoon = start.get('hour') < 12 && /(^|\s)[1-5]:\d\d(?!\s?a\.?m\b)/i.test(text);
  return `${pad(start.get('hour') + (isAfternoon ? 12 : 0))}:${pad(start.get('minute'))}`;
}

function readEnglish(line, now, found) {
  let rest = line;
  const results = casual
    .parse(line, now, { forwardDate: true })
    .filter((result) => isPlainlyADate(result, line));
  // From the end, so that the places of the earlier ones still hold.
  for (const { text, index, start } of results.reverse()) {
    const isTimeAlone = hasTime({ text, start }) && !start.isCertain('day') && !start.isCertain('weekday');
    const due = `${start.get('year')}-${pad(start.get('month'))}-${pad(start.get('day'))}`;
    if (found[isTimeAlone ? 'time' : 'due'] || !plainDate.safeParse(due).success || due < '2000') continue;
    if (!isTimeAlone) found.due = due;
    if (hasTime({ text, start })) found.time ??= timeOf({ text, start });
    rest = `${rest.slice(0, index).replace(/\s(by|on|at|due|until|before)\s*$/i, '')} ${rest.slice(index + text.length)}`;
  }
  return rest;
}

/** Splits a typed line, in English or Korean, into `{title, due, time, repeat}`. `now` is read on the device's clock. */
export function readTypedTodo(typed, now) {
  const line = typed.normalize().replace(/\s+/g, ' ').trim();
  const today = dayjs(now).format(DATE);
  const found = { due: null, time: null, repeat: null };
  let rest = line;
  for (const [pattern, read] of [...ENGLISH_REPEATS, ...KOREAN_FORMS]) {
    const match = pattern.exec(rest);
    const piece = match && read(today, ...match.slice(2));
    if (!piece || found[Object.keys(piece)[0]]) continue;
    Object.assign(found, piece);
    rest = rest.replace(pattern, ' ');
  }
  const title = readEnglish(rest, now, found)
    .replace(/\s+/g, ' ')
    .replace(/^[\s,]+|[\s,]+$/g, '');
  if (!title) return { title: line, due: null, time: null, repeat: null };

  if (!found.due && (found.time || found.repeat)) {
    found.due = found.time && found.time < dayjs(now).format('HH:mm') ? addDays(today, 1) : today;
    while (found.repeat?.unit === 'weekday' && [0, 6].includes(weekdayOf(found.due)))
      found.due = addDays(found.due, 1);
    found.dateIsGuessed = true;
  }
  return { title, ...found };
}
