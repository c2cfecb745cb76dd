/** A calendar file around the given lines. */
export const icsOf = (...lines) => ({
  name: 'calendar.ics',
  bytes: ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines.flat(), 'END:VCALENDAR', ''].join('\r\n'),
});

export const vevent = (uid, ...lines) => [
  'BEGIN:VEVENT',
  `UID:${uid}`,
  `SUMMARY:${uid}`,
  ...lines,
  'END:VEVENT',
];

export const importFile = (person, file, fields) =>
  person.upload('/events/import', file, { audience: 'all', ...fields });

export const occurrences = async (person, from, to) => (await person.get('/events', { from, to })).items;

const shortStart = ({ start }) => start.replace(':00.000Z', 'Z');

export const starts = async (person, from, to) => (await occurrences(person, from, to)).map(shortStart);

export const clearEvents = (company) => company.api.database.db.deleteFrom('events').execute();

/** An hour from 09:00 on the company's clock. */
export const meeting = (date, fields) => ({
  title: 'Safety meeting',
  start: `${date}T09:00`,
  end: `${date}T10:00`,
  allDay: false,
  audience: 'all',
  ...fields,
});

export const wholeDay = (date, fields) => meeting(date, { start: date, end: date, allDay: true, ...fields });

export const SERVER_ZONES = ['Asia/Seoul', 'UTC', 'America/Los_Angeles'];
