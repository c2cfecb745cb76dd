import { sendAlert } from '#modules/alerts/sendAlert.js';
import { post } from '../server/test/notices/kit.js';
import { expectAccessible } from './kit/accessible.js';
import { answerPermission, expectKept, shownTitles } from './kit/device.js';
import { expect, setOffline, signIn, test } from './kit/fixtures.js';

const button = (page, name) => page.getByRole('button', { name });

async function signInLive(company, page, person) {
  const checked = page.waitForResponse(/\/notifications\?/);
  await signIn(page, person);
  await checked;
  await expect(button(page, /^0 Unread/)).toBeVisible();
}

test('Acceptance check 12: Notifications off', async ({ company, page }) => {
  await answerPermission(page, 'denied');
  await signInLive(company, page, await company.addPerson());

  await post(company.admin);
  await expect(button(page, /^1 Unread/)).toBeVisible();
  await expect(button(page, 'Alerts, 1 unread')).toBeVisible();
  expect(await shownTitles(page)).toEqual([]);

  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, /Notifications are off: badges only/).click();
  await expect(page.getByText(/Allow notifications in your browser/)).toBeVisible();
  await expectAccessible(page);
});

test('notifications open their item, can be muted, and come once after a gap in the signal', async ({
  company,
  page,
}) => {
  const person = await company.addPerson();
  await answerPermission(page, 'granted');
  await signInLive(company, page, person);

  await post(company.admin, { title: 'First' });
  await expect.poll(() => shownTitles(page)).toEqual(['First']);
  await page.evaluate(() => window.shown[0].onclick());
  await expect(page.getByRole('heading', { name: 'First' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^0 Unread/)).toBeVisible();

  setOffline(company, true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await company.api.asUser({ userId: company.admin.id }, async (ctx) => {
    await sendAlert(ctx, [person.id], {
      category: 'notice',
      kind: 'notice.posted',
      title: 'Missed',
      link: `/notices/${person.id}`,
    });
  });
  setOffline(company, false);
  await expect.poll(() => shownTitles(page), { timeout: 45_000 }).toEqual(['First', 'Missed']);

  await button(page, 'Alerts, 1 unread').click();
  await button(page, /Missed/).click();
  await expect(page.getByText('No longer available')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Notification settings').click();
  await page.getByRole('switch', { name: /^Notices/ }).click();
  await expect.poll(async () => (await person.get('/me')).pushEnabled.notice).toBe(false);
  await button(page, 'Back').click();
  await post(company.admin, { title: 'Muted' });
  await expect(button(page, /Muted.*Unread/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Mark all as read').click();
  await expect.poll(async () => (await person.get('/home')).unreadAlerts).toBe(0);
  expect(await shownTitles(page)).toEqual(['First', 'Missed']);
});

test('a link survives a sign-in and a cold start, and a forbidden one says so', async ({ company, page }) => {
  const open = await post(company.admin, { title: 'For everyone' });
  const closed = await post(company.admin, { title: 'For partners', audience: 'partners' });
  await signIn(page, await company.addPerson(), `/notices/${open.id}`);
  await expect(page.getByRole('heading', { name: 'For everyone' })).toBeVisible();

  await page.goto(`/app/notices/${closed.id}`);
  await expect(page.getByText('No longer available')).toBeVisible();
  await page.goto(`/app/notices/${open.id}`);
  await expect(page.getByRole('heading', { name: 'For everyone' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^0 Unread/)).toBeVisible();

  // Home never answers, so what shows is from the device.
  await expectKept(page, ['home'], 'For everyone');
  await page.route(
    (url) => url.pathname === '/home',
    () => {},
  );
  await page.reload();
  await expect(button(page, /For everyone/)).toBeVisible();
});
