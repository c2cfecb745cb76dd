import i18next from 'i18next';
import { formatDate, formatTime } from './format';

// Never "Today": a notification may be read tomorrow.
function readable(value) {
  if (/^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(value)) return `${formatDate(value)} ${formatTime(value)}`;
  return /^\d{4}-\d\d-\d\d$/.test(value) ? formatDate(value) : value;
}

/** The line under an alert's title: `alertKinds.<kind>` filled with its params, or else its category. */
export function alertLine({ kind, category, params = {} }) {
  const replace = Object.fromEntries(Object.entries(params).map(([name, value]) => [name, readable(value)]));
  return i18next.t([`alertKinds.${kind}`, `alerts.category.${category}`], { replace, count: params.count });
}
