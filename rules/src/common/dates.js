const zones = new Map();

/** The plain date, YYYY-MM-DD, of an instant in a time zone. */
export function dateIn(instant, timeZone) {
  if (!zones.has(timeZone)) {
    const parts = { year: 'numeric', month: '2-digit', day: '2-digit' };
    zones.set(timeZone, { format: new Intl.DateTimeFormat('en-US', { timeZone, ...parts }) });
  }
  const zone = zones.get(timeZone);
  const second = Math.floor(new Date(instant).getTime() / 1000);
  // Intl is slow, and most calls ask about now.
  if (zone.second !== second) {
    const [month, day, year] = zone.format.format(new Date(instant)).split('/');
    Object.assign(zone, { second, date: `${year}-${month}-${day}` });
  }
  return zone.date;
}
