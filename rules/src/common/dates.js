const formats = new Map();

/** The plain date, YYYY-MM-DD, of an instant in a time zone. */
export function dateIn(instant, timeZone) {
  if (!formats.has(timeZone)) {
    const parts = { year: 'numeric', month: '2-digit', day: '2-digit' };
    formats.set(timeZone, new Intl.DateTimeFormat('en-US', { timeZone, ...parts }));
  }
  const [month, day, year] = formats.get(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}
