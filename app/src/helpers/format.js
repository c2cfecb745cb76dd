import dayjs from 'dayjs';
import i18next from 'i18next';

const numberFormats = new Map();

/** 1,180 or 7,411.6. English and Korean write numbers alike. */
export function formatNumber(value, decimals = 0) {
  if (!numberFormats.has(decimals)) {
    numberFormats.set(decimals, new Intl.NumberFormat('en', { maximumFractionDigits: decimals }));
  }
  return numberFormats.get(decimals).format(value);
}

export const formatKg = (kg) => `${formatNumber(kg, 1)} kg`;
export const formatTonnes = (kg) => `${formatNumber(kg / 1000, kg < 100_000 ? 1 : 0)} t`;

/** Kilograms for a piece or a few, tonnes from ten tonnes up. */
export const formatWeight = (kg) => (kg < 10_000 ? formatKg(kg) : formatTonnes(kg));

export function formatBytes(bytes) {
  if (bytes < 1e6) return `${formatNumber(Math.ceil(bytes / 1e3))} kB`;
  return bytes < 1e9 ? `${formatNumber(bytes / 1e6, 1)} MB` : `${formatNumber(bytes / 1e9, 1)} GB`;
}

/** Joins the parts that are there with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

// Dates take an instant, a `YYYY-MM-DD` date or a dayjs, and show it by the device's clock.
const inPattern = (value, pattern) =>
  dayjs(value)
    .locale(i18next.language)
    .format(i18next.t(`common.patterns.${pattern}`));
const isThisYear = (value) => dayjs(value).isSame(dayjs(), 'year');
const daysFromToday = (value) =>
  Math.round(dayjs(value).startOf('day').diff(dayjs().startOf('day'), 'day', true));

export const formatTime = (value) => dayjs(value).format('HH:mm');
export const formatMonth = (value) => inPattern(value, 'month');

/** 6 Jan, with the year when it is not this one. */
export const formatDate = (value) => inPattern(value, isThisYear(value) ? 'date' : 'dateWithYear');

/** Wednesday, 6 January */
export const formatLongDate = (value) => inPattern(value, isThisYear(value) ? 'long' : 'longWithYear');

/** Today, Yesterday, Tomorrow or the date. */
export function formatDay(value) {
  const name = ['yesterday', 'today', 'tomorrow'][daysFromToday(value) + 1];
  return name ? i18next.t(`common.${name}`) : formatDate(value);
}

export const formatDateTime = (value) => `${formatDay(value)} ${formatTime(value)}`;

/** Just now, 5 min ago, 2 hours ago, then the day. */
export function formatAgo(value) {
  const minutes = dayjs().diff(value, 'minute');
  if (minutes < 1) return i18next.t('common.justNow');
  if (minutes < 60) return i18next.t('common.minutesAgo', { count: minutes });
  if (daysFromToday(value) === 0) return i18next.t('common.hoursAgo', { count: Math.floor(minutes / 60) });
  return formatDay(value);
}
