import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { daysOffIn } from '#modules/schedule/events/readEvents.js';
import { startCompany } from '#testkit/company.js';
import { clearEvents, meeting, occurrences, SERVER_ZONES, starts, wholeDay } from './kit.js';

let company, admin;
before(async () => ({ admin } = company = await startCompany()));
beforeEach(() => clearEvents(company));
after(() => company.close());

const add = (event) => admin.post('/events', event);
const edit = ({ id }, changes) => admin.patch(`/events/${id}`, changes);
const dates = async (from = '2027-01-01', to = '2027-12-31') =>
  (await starts(admin, from, to)).map((start) => start.slice(5, 10));
const titles = async () => (await occurrences(admin, '2027-01-01', '2027-12-31')).map(({ title }) => title);
const fourTuesdays = (rrule = 'FREQ=WEEKLY;BYDAY=TU;COUNT=4') =>
  add(meeting('2027-01-12', { title: 'A', rrule }));

for (const zone of SERVER_ZONES) {
  describe(`with the server in ${zone}`, () => {
    before(() => (process.env.TZ = zone));

    test('a moved occurrence shows once, on its new day', async () => {
      await edit(await fourTuesdays(), { occurrence: '2027-01-19', start: '2027-03-04T14:00' });
      assert.deepEqual(await dates(), ['01-12', '01-26', '02-02', '03-04']);
      assert.deepEqual(await starts(admin, '2027-03-04', '2027-03-04'), ['2027-03-04T05:00Z']);
    });

    for (const rrule of [
      'FREQ=WEEKLY;BYDAY=TU;COUNT=4',
      'FREQ=WEEKLY;COUNT=4',
      'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270202',
    ]) {
      test(`${rrule} moves to Monday as a whole`, async () => {
        const series = await fourTuesdays(rrule);
        await edit(series, { start: '2027-01-11T09:00', end: '2027-01-11T10:00', rrule });
        assert.deepEqual(await dates(), ['01-11', '01-18', '01-25', '02-01']);
        await edit(series, { scope: 'all', occurrence: '2027-01-25', start: '2027-01-28T09:00' });
        assert.deepEqual(await dates(), ['01-14', '01-21', '01-28', '02-04']);
      });
    }

    test('an all-day event is on the same date in every zone', async () => {
      await add(wholeDay('2027-03-02'));
      for (const timeZone of SERVER_ZONES) {
        const on = async (date) =>
          (await admin.get('/events', { from: date, to: date, timeZone })).items.length;
        assert.deepEqual([await on('2027-03-01'), await on('2027-03-02'), await on('2027-03-03')], [0, 1, 0]);
      }
    });

    test("a series keeps its own zone's clock through a clock change", async () => {
      const night = { start: '2027-03-13T02:30', end: '2027-03-13T03:30', timeZone: 'America/Los_Angeles' };
      await add(meeting('', { ...night, rrule: 'FREQ=DAILY;COUNT=3' }));
      const expected = ['2027-03-13T10:30Z', '2027-03-14T10:30Z', '2027-03-15T09:30Z'];
      assert.deepEqual(await starts(admin, '2027-03-01', '2027-03-31'), expected);
    });

    test('an early meeting repeats on its weekday in Seoul, not in UTC', async () => {
      await add(
        meeting('', {
          start: '2027-01-11T22:00:00Z',
          end: '2027-01-11T23:00:00Z',
          rrule: 'FREQ=WEEKLY;BYDAY=TU',
        }),
      );
      assert.deepEqual(await starts(admin, '2027-01-19', '2027-01-19'), ['2027-01-18T22:00Z']);
    });
  });
}

test('monthly by date skips short months, and "last Friday" does not', async () => {
  await add(wholeDay('2027-01-31', { rrule: 'FREQ=MONTHLY;COUNT=3' }));
  await add(wholeDay('2027-01-29', { rrule: 'FREQ=MONTHLY;BYDAY=-1FR;UNTIL=20270430' }));
  assert.deepEqual(await dates(), ['01-29', '01-31', '02-26', '03-26', '03-31', '04-30', '05-31']);
});

test('"last Friday" moves to "last Thursday", and its cancelled month stays cancelled', async () => {
  const series = await add(wholeDay('2027-07-30', { rrule: 'FREQ=MONTHLY;BYDAY=-1FR;UNTIL=20271231' }));
  await admin.delete(`/events/${series.id}?occurrence=2027-09-24`);
  await edit(series, { scope: 'all', occurrence: '2027-08-27', start: '2027-08-26' });
  assert.deepEqual(await dates(), ['07-29', '08-26', '10-28', '11-25', '12-30']);
});

test('"this and following" splits a series and shares out its count and exceptions', async () => {
  const series = await fourTuesdays();
  await edit(series, { occurrence: '2027-02-02', title: 'Own title' });
  const tail = await edit(series, {
    scope: 'following',
    occurrence: '2027-01-26',
    title: 'B',
    start: '2027-01-27T09:00',
  });
  assert.deepEqual(await dates(), ['01-12', '01-19', '01-27', '02-03']);
  assert.deepEqual(await titles(), ['A', 'A', 'B', 'Own title']);
  assert.notEqual(tail.id, series.id);
});

test('a new rule replaces the pattern, and no rule leaves the open occurrence', async () => {
  const series = await fourTuesdays();
  await edit(series, { scope: 'all', occurrence: '2027-01-19', rrule: 'FREQ=WEEKLY;BYDAY=WE,FR;COUNT=3' });
  assert.deepEqual(await dates(), ['01-13', '01-15', '01-20']);
  await edit(series, { scope: 'all', occurrence: '2027-01-15', rrule: null });
  assert.deepEqual(await dates(), ['01-15']);
});

test('cancels one, the following, and the last one left', async () => {
  const { id } = await fourTuesdays();
  await admin.delete(`/events/${id}?occurrence=2027-01-12`);
  await admin.delete(`/events/${id}?occurrence=2027-01-26&scope=following`);
  assert.deepEqual(await dates(), ['01-19']);
  await assert.rejects(admin.get(`/events/${id}?occurrence=2027-01-12`), { status: 403 });
  await admin.delete(`/events/${id}?occurrence=2027-01-19`);
  await assert.rejects(admin.get(`/events/${id}`), { status: 403 });
});

test('an event of several days is found on each of them, and one that ends at midnight is not', async () => {
  await add(wholeDay('2027-05-01', { end: '2027-06-20' }));
  await add(wholeDay('2027-07-01', { end: '2027-07-03', rrule: 'FREQ=YEARLY' }));
  await add(meeting('2027-08-01', { end: '2027-08-02T00:00' }));
  assert.deepEqual(await dates('2027-06-20', '2027-06-20'), ['05-01']);
  assert.deepEqual(await starts(admin, '2040-07-03', '2040-07-03'), ['2040-07-01']);
  assert.deepEqual(await dates('2027-08-02', '2027-08-02'), []);
});

test('pages through a long range without a gap or a repeat', async () => {
  await add(meeting('2027-01-01', { rrule: 'FREQ=DAILY' }));
  await add(wholeDay('2026-12-20', { end: '2027-03-01', rrule: 'FREQ=MONTHLY' }));
  const range = { from: '2027-01-01', to: '2027-12-31' };
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await admin.get('/events', { ...range, limit: 37, cursor });
    paged.push(...page.items);
    cursor = page.nextCursor;
  }
  assert.equal(paged.length, 365 + 13);
  for (const cursor of ['junk', Buffer.from('2027-06-01').toString('base64url')]) {
    const { status, body } = await admin.send('GET', `/events?${new URLSearchParams({ ...range, cursor })}`);
    assert.deepEqual([status, body.issues[0].path], [400, 'cursor']);
  }
  assert.deepEqual(paged, await occurrences(admin, range.from, range.to));
});

test('search takes words as text, and finds a changed occurrence', async () => {
  await add(meeting('2027-01-20', { title: '안전 교육 100%', place: 'Shop 2' }));
  await edit(await fourTuesdays(), { occurrence: '2027-01-26', notes: 'Bring the crane log' });
  const found = async (q) =>
    (await admin.get('/events/search', { q })).items.map(({ start }) => start.slice(5, 10));
  assert.deepEqual(await found('교육 SHOP'), ['01-20']);
  assert.deepEqual(await found('%'), ['01-20']);
  assert.deepEqual(await found('crane'), ['01-26']);
  assert.deepEqual(await found('notes'), []);
});

test('days off are those of the caller, not those that they wrote for others', async () => {
  await add(wholeDay('2027-02-06', { end: '2027-02-09', dayOff: true }));
  await add(wholeDay('2027-02-10', { dayOff: true, audience: 'partners' }));
  await add(wholeDay('2027-02-11'));
  const daysOff = await company.api.asUser({ userId: admin.id }, (ctx) =>
    daysOffIn(ctx, '2027-02-08', '2027-02-28'),
  );
  assert.deepEqual(daysOff, ['2027-02-08', '2027-02-09']);
});

test('refuses what it cannot keep, and names the cause', async () => {
  const faults = [
    [{ rrule: 'FREQ=SECONDLY' }, /at most once a day/],
    [{ rrule: 'FREQ=DAILY;BYSECOND=1,2,3' }, /at most once a day/],
    [{ rrule: 'FREQ=DAILY;COUNT=999999999' }, /at most 5000/],
    [{ rrule: 'FREQ=DAILY;INTERVAL=0' }, /INTERVAL=0/],
    [{ rrule: 'FREQ=DAILY;UNTIL=20200101' }, /end before/],
    [{ end: '2027-01-12T08:00' }, /ends before it starts/],
    [{ allDay: true }, /takes dates/],
    [{ dayOff: true }, /all-day/],
    [{ timeZone: 'Mars/Olympus' }, /time zone/],
    [{ audience: 'department' }, /department/],
  ];
  for (const [fields, message] of faults)
    await assert.rejects(add(meeting('2027-01-12', fields)), { status: 400, message });
  await assert.rejects(occurrences(admin, '2027-01-01', '2028-02-05'), { status: 400, message: /400 days/ });
  assert.deepEqual(await dates(), []);
});

test('a rule that never matches gives its start and nothing more', async () => {
  await add(wholeDay('2027-01-12', { rrule: 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=5' }));
  assert.deepEqual(await dates(), ['01-12']);
});
