import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { eventually } from '#testkit/live.js';
import { expectAccessible } from './kit/accessible.js';
import { expect, setOffline, signIn, test } from './kit/fixtures.js';
import { chooseFiles, field } from './kit/screen.js';

const TODOS = '/schedule?view=todos';
const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).filter({ visible: true });
const tick = (page, name) => page.getByRole('checkbox', { name, exact: true });
const titlesOf = async (person) => (await person.get('/todos')).items.map(({ title }) => title).sort();

async function addTodo(page, line, title = line) {
  await field(page, 'Add a to-do').fill(line);
  await field(page, 'Add a to-do').press('Enter');
  await expect(tick(page, title)).toBeVisible();
}

async function swipe(page, target, distance) {
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('Acceptance check 10: To-dos', async ({ page, company }) => {
  const person = await company.addPerson();
  await signIn(page, person, TODOS);
  await expect(page.getByText('No to-dos')).toBeVisible();

  for (const offline of [false, true]) {
    setOffline(company, offline);
    await addTodo(page, 'Order bolts');
    await page.reload();
    await expect(tick(page, 'Order bolts')).not.toBeChecked();

    await tick(page, 'Order bolts').click();
    await expect(tick(page, 'Order bolts')).toBeChecked();
    await page.reload();
    await expect(tick(page, 'Order bolts')).toBeChecked();

    await button(page, /^Open Order bolts/).click();
    await button(page, 'Delete').click();
    await expect(page.getByText('To-do deleted')).toBeVisible();
    await page.reload();
    await expect(page.getByText('No to-dos')).toBeVisible();
  }
});

test('a typed date is shown first, and swipes check and delete with Undo', async ({ page, company }) => {
  const { admin } = company;
  await signIn(page, admin, TODOS);
  await field(page, 'Add a to-do').fill('call site tomorrow 3pm every week');
  await expect(page.getByText('Tomorrow 15:00 · Every week')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add').click();

  await swipe(page, button(page, /^Open call site/), 120);
  await expect(page.getByText(/^Done\. Next:/)).toBeVisible();
  await expect(tick(page, 'call site')).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(tick(page, 'call site')).toHaveCount(1);

  await swipe(page, button(page, /^Open call site/), -120);
  await expect(page.getByText('No to-dos')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(tick(page, 'call site')).not.toBeChecked();
  await expect
    .poll(async () => (await admin.get('/todos')).items)
    .toMatchObject([{ time: '15:00', done: false }]);
});

test('offline edits merge by field, and a deleted to-do does not return', async ({ page, company }) => {
  const { admin } = company;
  const kept = await admin.post('/todos', { title: 'Check welds' });
  const gone = await admin.post('/todos', { title: 'Old task' });
  let signal = true;
  await page.route('**/todos/sync', async (route) => {
    const response = signal && (await route.fetch());
    // Asked again, since a read that is under way when the signal goes could bring the changes below.
    await (signal && response ? route.fulfill({ response }) : route.abort());
  });
  await signIn(page, admin, TODOS);
  await expect(tick(page, 'Old task')).toBeVisible();
  signal = false;

  await admin.patch(`/todos/${kept.id}`, { title: 'Check all welds' });
  await admin.delete(`/todos/${gone.id}`);
  await tick(page, 'Old task').click();
  await button(page, /^Open Check welds/).click();
  await field(page, 'Add a step').fill('Bay B');
  await field(page, 'Add a step').press('Enter');
  await field(page, 'Notes').fill('Use the new gauge');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await page.unrouteAll();

  const merged = { title: 'Check all welds', notes: 'Use the new gauge', checklist: [{ text: 'Bay B' }] };
  await expect
    .poll(async () => (await admin.get('/todos')).items, { timeout: 30_000 })
    .toMatchObject([merged]);
  await expect(tick(page, 'Check all welds')).toBeVisible();
  await expect(tick(page, 'Old task')).toBeHidden();
});

test('to-dos survive a server restored to yesterday', async ({ page, company }) => {
  const { admin } = company;
  await signIn(page, admin, TODOS);
  await addTodo(page, 'Sent after the backup');
  await eventually(async () => (await titlesOf(admin)).length === 1);
  await page.reload();
  await expect(tick(page, 'Sent after the backup')).toBeVisible();

  setOffline(company, true);
  for (const title of ['One', 'Three', 'Two']) await addTodo(page, title);
  for (const statement of [
    sql`truncate todos, idempotency_keys`,
    sql`update company set epoch = ${randomUUID()}`,
  ]) {
    await statement.execute(company.api.database.db);
  }
  setOffline(company, false);
  await expect
    .poll(() => titlesOf(admin), { timeout: 30_000 })
    .toEqual(['One', 'Sent after the backup', 'Three', 'Two']);
  await expect(page.getByRole('checkbox')).toHaveCount(4);
});

test('what is added at 00:30 in Seoul is on 2 March everywhere', async ({ newDevice, company }) => {
  const { admin } = company;
  const seoul = await newDevice({ timezoneId: 'Asia/Seoul' });
  await seoul.clock.install({ time: new Date('2027-03-02T00:30:00+09:00') });
  await signIn(seoul, admin, '/schedule');
  await addTodo(seoul, 'Count the stock');
  await button(seoul, 'Add an event or a to-do').click();
  await button(seoul, 'New event').click();
  await field(seoul, 'Title').fill('Stocktaking');
  await seoul.getByRole('switch', { name: 'All day' }).click();
  await button(seoul, 'Save').click();
  await expect(button(seoul, /^Tuesday, 2 March, Today, 2 items/)).toBeVisible();
  await admin.post('/events', {
    title: 'Call',
    start: '2027-03-10T08:00',
    end: '2027-03-10T08:30',
    audience: 'all',
  });

  for (const [timezoneId, callDay, callTime] of [
    ['America/Los_Angeles', 9, '15:00'],
    ['UTC', 9, '23:00'],
    ['Asia/Seoul', 10, '08:00'],
  ]) {
    const page = await newDevice({ timezoneId });
    await signIn(page, admin, '/schedule?date=2027-03-02');
    await expect(button(page, /, 2 March.*2 items/)).toBeVisible();
    await expect(button(page, /Stocktaking/)).toBeVisible();
    await expect(tick(page, 'Count the stock')).toBeVisible();
    await button(page, new RegExp(`, ${callDay} March.*1 item`)).click();
    await expect(button(page, /Call$/)).toContainText(callTime);
    await page.close();
  }
});

test('an admin makes a series, moves it, changes one and cancels the rest', async ({
  newDevice,
  company,
}) => {
  const { admin } = company;
  const page = await newDevice({ timezoneId: 'Asia/Seoul' });
  const days = async () =>
    (await admin.get('/events', { from: '2030-01-01', to: '2030-03-01' })).items.map(
      ({ start, title }) => `${start.slice(5, 10)} ${title}`,
    );
  await signIn(page, admin, '/write-event?date=2030-01-15');
  await field(page, 'Title').fill('<b>Safety</b>');
  await button(page, /^Repeat:/).click();
  await page.getByRole('radio', { name: 'Every week' }).click();
  await page.getByRole('tab', { name: 'After a count' }).click();
  await field(page, 'Number of times').fill('4');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('Event saved')).toBeVisible();

  await page.goto('/app/schedule?date=2029-12-12');
  await swipe(page, button(page, /, 12 December/), -120);
  await button(page, /^Tuesday, 22 January 2030, 1 item/).click();
  await expectAccessible(page);
  await button(page, /<b>Safety<\/b>/).click();
  await button(page, 'Edit').click();
  await field(page, 'Start date').fill('2030-01-21');
  await button(page, 'Save').click();
  await button(page, 'All events').click();
  await expect(page.getByText('Monday, 21 January 2030').filter({ visible: true })).toBeVisible();

  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Drill');
  await button(page, 'Save').click();
  await button(page, 'This event').click();
  await expect(page.getByRole('heading', { name: 'Drill' })).toBeVisible();
  expect(await days()).toEqual([
    '01-14 <b>Safety</b>',
    '01-21 Drill',
    '01-28 <b>Safety</b>',
    '02-04 <b>Safety</b>',
  ]);

  await button(page, 'Make a to-do').click();
  await button(page, 'Add').click();
  await button(page, 'Open').click();
  await button(page, 'Drill').click();
  await button(page, 'Cancel event').click();
  await button(page, 'This and following events').click();
  await expect.poll(days).toEqual(['01-14 <b>Safety</b>']);
});

test('holidays are imported, found, hidden as a layer, and reach the feed', async ({ page, company }) => {
  const lines = [
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
    'UID:1',
    'SUMMARY:설날',
    'DTSTART:20200207',
    'RRULE:FREQ=YEARLY',
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  async function importLines(content) {
    await chooseFiles(button(page, /Choose a file|^holidays/), {
      name: 'holidays.ics',
      mimeType: 'text/calendar',
      buffer: Buffer.from(content.join('\r\n')),
    });
    await expect(button(page, /^holidays/)).toBeVisible();
    await button(page, 'Import').click();
  }
  await signIn(page, company.admin, '/schedule?date=2030-02-07');
  await button(page, 'Calendar options').click();
  await button(page, /^Import a calendar/).click();
  await page.getByRole('switch', { name: /days off/ }).click();
  await importLines(lines.slice(0, -2));
  await expect(page.getByText(/Nothing was imported.*cut off/)).toBeVisible();
  await importLines(lines);
  await expect(page.getByText(/1 added/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /7 February 2030, Day off/)).toBeVisible();

  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('설날');
  await expect(button(page, /^7 Feb.*설날/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Calendar options').click();
  await page.getByRole('switch', { name: 'Days off' }).click();
  await button(page, /^Show in another calendar/).click();
  await button(page, 'Make my address').click();
  const address = await page.getByText(/\/feeds\/.*\.ics/).textContent();
  expect(await (await page.request.get(address)).text()).toContain('SUMMARY:설날');
  await page.goto('/app/schedule?date=2030-02-07');
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
  await expect(page.getByText('Some layers are hidden')).toBeVisible();
});
