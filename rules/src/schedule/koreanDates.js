import { addDays, addMonths, dayOfMonth, firstOfMonth, lastOfMonth, pad, weekdayOf } from './days.js';

const DAY_NAMES = '일월화수목금토';
const DAYS_AHEAD = { 오늘: 0, 금일: 0, 내일: 1, 명일: 1, 모레: 2, 내일모레: 2, 글피: 3 };
const HOUR_WORDS = ['한', '두', '세', '네', '다섯', '여섯', '일곱', '여덟', '아홉', '열', '열한', '열두'];
const REPEATS = {
  매일: 'day',
  평일마다: 'weekday',
  매주: 'week',
  격주: 'week',
  매월: 'month',
  매달: 'month',
  매년: 'year',
};

// A whole word, with the particle that follows a date: "금요일까지".
const word = (pattern) => new RegExp(`(^|\\s)(?:${pattern})(?:까지|에는|에|부터)?(?=\\s|$)`);

/** The first date with that day, from the month of `month` in steps of `months`, that is not before `today`. */
function nextDay(today, month, day, months) {
  for (let step = 0; step < 9; step += 1) {
    const first = addMonths(month, step * months);
    const date = `${first.slice(0, 8)}${pad(day)}`;
    if (day >= 1 && day <= dayOfMonth(lastOfMonth(first)) && date >= today) return { due: date };
  }
}

function weekday(today, week, name) {
  const wanted = DAY_NAMES.indexOf(name);
  if (!week) return addDays(today, (wanted - weekdayOf(today) + 7) % 7);
  const fromMonday = (day) => (day + 6) % 7;
  const weeks = ['이번', '금'].includes(week) ? 0 : week === '다다음' ? 2 : 1;
  return addDays(today, weeks * 7 + fromMonday(wanted) - fromMonday(weekdayOf(today)));
}

function clock(period, hourText, minuteText, half) {
  const said = Number(hourText) || HOUR_WORDS.indexOf(hourText) + 1;
  const minute = half ? 30 : Number(minuteText ?? 0);
  if (said > 23 || minute > 59) return undefined;
  // With no 오전 or 오후, one to six o'clock is in the working day.
  const isAfternoon = period
    ? !/오전|아침|새벽/.test(period) && !(period === '밤' && said === 12)
    : said <= 6 || said === 12;
  const hour = said > 12 || said === 0 ? said : (said % 12) + (isAfternoon ? 12 : 0);
  return { time: `${pad(hour)}:${pad(minute)}` };
}

/** `[pattern, (today, ...groups) => {due, time or repeat}]`. The first group of a pattern is the space before it. */
export const KOREAN_FORMS = [
  [
    word(`(${Object.keys(REPEATS).join('|')})`),
    (_today, said) => ({ repeat: { unit: REPEATS[said], every: said === '격주' ? 2 : 1 } }),
  ],
  [
    word(`(${Object.keys(DAYS_AHEAD).join('|')})`),
    (today, said) => ({ due: addDays(today, DAYS_AHEAD[said]) }),
  ],
  [
    word('(?:(\\d{4})년\\s*)?(1[0-2]|0?[1-9])월\\s*(\\d{1,2})일'),
    (today, year, month, day) => {
      const first = `${year ?? today.slice(0, 4)}-${pad(month)}-01`;
      return nextDay(year ? first : today, first, Number(day), year ? 0 : 12);
    },
  ],
  [
    word('(\\d{1,3})\\s*(일|주일?|개월|달)\\s*(?:후|뒤)'),
    (today, count, unit) => ({
      due: /개월|달/.test(unit)
        ? addMonths(today, Number(count))
        : addDays(today, count * (unit === '일' ? 1 : 7)),
    }),
  ],
  [
    word(`(?:(이번|다다음|다음|담|금|차)\\s*주\\s*)?([${DAY_NAMES}])요일`),
    (today, week, name) => ({ due: weekday(today, week, name) }),
  ],
  [word('(?:다음|담|차)\\s*주'), (today) => ({ due: weekday(today, '다음', '월') })],
  [word('월말|말일'), (today) => ({ due: lastOfMonth(today) })],
  [
    word('(다음\\s*달\\s*|이번\\s*달\\s*|\\d+월\\s*)?(\\d{1,2})일'),
    // With a month's number, it was an impossible date above.
    (today, month, day) =>
      !/\d/.test(month ?? '') &&
      nextDay(today, addMonths(firstOfMonth(today), month?.startsWith('다음') ? 1 : 0), Number(day), 1),
  ],
  [
    word(
      `(?:(오전|오후|아침|저녁|밤|새벽)\\s*)?(\\d{1,2}|${HOUR_WORDS.join('|')})\\s?시(?:\\s*(\\d{1,2})분|\\s*(반))?`,
    ),
    (_today, ...said) => clock(...said),
  ],
  [word('(오전|오후)\\s*(\\d{1,2}):(\\d\\d)'), (_today, ...said) => clock(...said)],
  [word('정오'), () => ({ time: '12:00' })],
];
