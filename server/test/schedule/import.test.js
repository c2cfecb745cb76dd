import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, beforeEach, test } from 'node:test';
import { startCompany } from '#testkit/company.js';
import { needsSamples, samplePath } from '#testkit/samples.js';
import { clearEvents, icsOf, importFile, occurrences, SERVER_ZONES, starts, vevent } from './kit.js';

let company, admin;
before(async () => ({ admin } = company = await startCompany()));
beforeEach(() => clearEvents(company));
after(() => company.close());

const in2027 = () => starts(admin, '2027-01-01', '2027-12-31');

for (const zone of SERVER_ZONES) {
  test(
    `every sample calendar gives its expected starts with the server in ${zone}`,
    needsSamples,
    async () => {
      process.env.TZ = zone;
      const expected = JSON.parse(await readFile(samplePath('calendars/expected.json')));
      for (const [name, { from, to, starts: wanted }] of Object.entries(expected)) {
        await clearEvents(company);
        await importFile(admin, { name, bytes: await readFile(samplePath(`calendars/${name}`)) });
        const found = (await occurrences(admin, from, to)).map(({ start }) => start.replace('.000', ''));
        assert.deepEqual(found, wanted, name);
      }
    },
  );
}

test('importing again updates, removes what was cancelled and doubles nothing', async () => {
  const weekly = vevent('weekly', 'DTSTART;VALUE=DATE:20270112', 'RRULE:FREQ=WEEKLY;COUNT=3');
  const nameless = ['BEGIN:VEVENT', 'DTSTART:20270301', 'END:VEVENT'];
  await importFile(
    admin,
    icsOf(weekly, nameless, vevent('moves', 'DTSTART:20270401'), vevent('goes', 'DTSTART:20270501')),
  );
  const [{ id }] = await occurrences(admin, '2027-01-12', '2027-01-12');
  await admin.patch(`/events/${id}`, { scope: 'following', occurrence: '2027-01-19', title: 'Split here' });

  const again = icsOf(
    weekly,
    nameless,
    vevent('moves', 'DTSTART:20270402'),
    vevent('goes', 'STATUS:CANCELLED'),
  );
  const { added, changed, unchanged, removed } = await importFile(admin, again);
  assert.deepEqual(
    { added, changed, unchanged, removed },
    { added: 0, changed: 2, unchanged: 1, removed: 1 },
  );
  assert.deepEqual(await in2027(), ['2027-01-12', '2027-01-19', '2027-01-26', '2027-03-01', '2027-04-02']);
  assert.equal((await admin.get(`/events/${id}`)).title, 'weekly');

  assert.equal((await admin.get('/events/imports')).items[0].events, 3);
  await admin.delete('/events/imports?name=calendar.ics');
  assert.deepEqual(await in2027(), []);
});

test('reads zones by Windows name, by prefix, by their own rules, and floating', async () => {
  const change = (kind, from, to, rule) => [
    ...[`BEGIN:${kind}`, 'DTSTART:16010101T020000', `TZOFFSETFROM:${from}`, `TZOFFSETTO:${to}`],
    ...[`RRULE:FREQ=YEARLY;${rule}`, `END:${kind}`],
  ];
  await importFile(
    admin,
    icsOf(
      ['BEGIN:VTIMEZONE', 'TZID:Customized Time Zone'],
      change('STANDARD', '-0400', '-0500', 'BYDAY=1SU;BYMONTH=11'),
      change('DAYLIGHT', '-0500', '-0400', 'BYDAY=2SU;BYMONTH=3'),
      'END:VTIMEZONE',
      vevent('windows', 'DTSTART;TZID=Pacific Standard Time:20270101T090000'),
      vevent('prefix', 'DTSTART;TZID=/mozilla.org/20050126_1/Europe/Berlin:20270102T090000'),
      vevent('cities', 'DTSTART;TZID="(GMT+10:00) Canberra, Melbourne, Sydney":20270102T220000'),
      vevent('floating', 'DTSTART:20270103T090000'),
      vevent('own', 'DTSTART;TZID=Customized Time Zone:20270310T090000', 'RRULE:FREQ=WEEKLY;COUNT=2'),
    ),
  );
  const expected = [
    '01-01T17:00Z',
    '01-02T08:00Z',
    '01-02T11:00Z',
    '01-03T00:00Z',
    '03-10T14:00Z',
    '03-17T13:00Z',
  ];
  assert.deepEqual(
    await in2027(),
    expected.map((start) => `2027-${start}`),
  );
});

test('reads added dates, durations, reminders and a line folded inside a character', async () => {
  const alarm = ['BEGIN:VALARM', 'TRIGGER:-PT15M', 'END:VALARM'];
  const lines = [
    'DTSTART:20270105T010000Z',
    'DURATION:PT90M',
    'RDATE:20270105T050000Z,20270107T010000Z',
    'LOCATION:공장\\, 2동',
  ];
  const bytes = Buffer.from(icsOf(vevent('a', ...lines, ...alarm)).bytes);
  const inside = bytes.indexOf('공') + 1;
  await importFile(admin, {
    name: 'a.ics',
    bytes: Buffer.concat([bytes.subarray(0, inside), Buffer.from('\r\n '), bytes.subarray(inside)]),
  });
  assert.deepEqual(await in2027(), ['2027-01-05T01:00Z', '2027-01-05T05:00Z', '2027-01-07T01:00Z']);
  const [{ end, place, reminderMinutes }] = await occurrences(admin, '2027-01-07', '2027-01-07');
  assert.deepEqual([end, place, reminderMinutes], ['2027-01-07T02:30:00.000Z', '공장, 2동', 15]);
});

test('leaves out private appointments, and marks only all-day events as days off', async () => {
  const secret = vevent('doctor', 'DTSTART:20270104T010000Z', 'CLASS:PRIVATE');
  const file = icsOf(
    secret,
    vevent('holiday', 'DTSTART:20270101'),
    vevent('party', 'DTSTART:20270102T010000Z'),
  );
  assert.equal((await importFile(admin, file, { dayOff: true })).privateCount, 1);
  const found = await occurrences(admin, '2027-01-01', '2027-01-31');
  assert.deepEqual(
    found.map(({ title, dayOff }) => `${title} ${dayOff}`),
    ['holiday true', 'party false'],
  );
});

test('a broken file names its fault and imports nothing', async () => {
  const good = vevent('good', 'DTSTART:20270101');
  const withBad = (...lines) => icsOf(good, vevent('bad', ...lines)).bytes;
  const faults = [
    ['Mark,Weight\nB-1,20', /not an iCalendar file/],
    ['PK\x03\x04', /zip file/],
    [icsOf(good).bytes.slice(0, -30), /cut off/],
    [icsOf().bytes, /no events/],
    [withBad('no colon here'), /no colon here/],
    [withBad(), /"bad.*no start/],
    [withBad('DTSTART:20270230'), /"bad.*DTSTART is not a real date/],
    [withBad('DTSTART;TZID=Nowhere:20270101T090000'), /Nowhere/],
    [withBad('DTSTART:20270101T090000Z', 'RRULE:FREQ=SECONDLY'), /"bad.*at most once a day/],
  ];
  for (const [bytes, message] of faults) {
    await assert.rejects(importFile(admin, { name: 'x.ics', bytes }), { status: 400, message });
  }
  assert.deepEqual(await in2027(), []);
});

test('the same calendar for a second department leaves the first its days off', async () => {
  const lines = [
    'BEGIN:VEVENT',
    'UID:shutdown',
    'SUMMARY:Shutdown',
    'DTSTART;VALUE=DATE:20330502',
    'END:VEVENT',
  ];
  const file = { name: 'shutdown.ics', bytes: ['BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR'].join('\r\n') };
  const people = [];
  for (const name of ['Cutting', 'Painting']) {
    const { id: departmentId } = await admin.post('/departments', { name });
    people.push(await company.addPerson({ departmentId }));
    await admin.upload('/events/import', file, { audience: 'department', departmentId, dayOff: true });
  }
  for (const person of people) {
    const { items } = await person.get('/events', { from: '2033-05-02', to: '2033-05-02' });
    assert.equal(items.filter(({ title }) => title === 'Shutdown').length, 1);
  }
});
