import { PASSWORD } from '#testkit/company.js';
import { expectAccessible } from './kit/accessible.js';
import { trySignIn } from './kit/accounts.js';
import { expect, signIn, test } from './kit/fixtures.js';
import { button, chooseFiles, field, fill, tab, text } from './kit/screen.js';

test('a lock is lifted, a password reset and an account disabled from the screens', async ({
  page,
  newDevice,
  company,
}) => {
  const welder = await company.addPerson({ name: 'Night welder', roles: ['production.view'] });
  await page.goto('/app/');
  for (let tries = 0; tries < 5; tries += 1) {
    await trySignIn(page, welder.loginId, 'wrong');
    await expect(text(page, 'The ID or password is wrong.')).toBeVisible();
  }
  await trySignIn(page, welder.loginId, PASSWORD);
  await expect(text(page, 'Account locked')).toBeVisible();

  const office = await newDevice({ colorScheme: 'dark' });
  await signIn(office, company.admin, '/people');
  await expectAccessible(office);
  await office.getByRole('searchbox').fill('night');
  await expect(button(office, /Company admin/)).toBeHidden();
  await button(office, /Night welder.*Locked/).click();
  await expectAccessible(office);
  await button(office, 'Unlock').click();
  await expect(button(office, 'Unlock')).toBeHidden();
  await button(office, /^Reset password/).click();
  await button(office, 'Issue a code').click();
  const code = await text(office, /^\w{4}-\w{4}-\w{4}$/).textContent();
  await expectAccessible(office);
  await button(office, 'Done').click();

  await button(page, 'Forgot password?').click();
  await fill(page, {
    'One-time code': code,
    'Employee or partner ID': welder.loginId,
    'New password': 'a new horse',
  });
  await button(page, 'Save and sign in').click();
  await expect(tab(page, 'More')).toBeVisible();

  await button(office, 'Disable account').click();
  await button(office.getByRole('dialog'), 'Disable account').click();
  await expect(button(page, 'Request account')).toBeVisible();
  await trySignIn(page, welder.loginId, 'a new horse');
  await expect(text(page, 'Account not active')).toBeVisible();

  await office.goto('/app/audit-log');
  await expect(text(office, `Password reset · ${welder.loginId}`)).toBeVisible();
  await expectAccessible(office);
});

test('a staff list is previewed, mended and imported', async ({ page, company }) => {
  const pick = (name, lines) =>
    chooseFiles(button(page, name), {
      name: 'staff.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\n')),
    });
  const lines = [
    'ID,Name,Department,Access',
    '007,Shop foreman,Production,Approver',
    '008,Inspector,Quality,QC',
  ];
  await signIn(page, company.admin, '/people');
  await button(page, 'Add people').click();
  await button(page, /^Import a staff list/).click();

  await pick('Choose a file', [...lines, '007,Crane driver,Yard,']);
  await expect(text(page, /007 is also on line 2/)).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  await expectAccessible(page);
  await pick('Choose another file', lines);
  await expect(button(page, 'Import')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Import').click();
  await expect(text(page, '2 added, 0 updated')).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Download unused codes').click();
  expect((await download).suggestedFilename()).toBe('one-time-codes.xlsx');
  await button(page, 'Back').click();
  await expect(button(page, /Shop foreman.*007.*Approver.*No password yet/)).toBeVisible();
});

test('an expired sign-in returns to Sign-in, and then to the form with its draft', async ({
  page,
  company,
}) => {
  await signIn(page, company.admin, '/company');
  await fill(page, { 'Company name': 'Half-typed Ste' });
  // Only as the save leaves, or a read in the background could end the sign-in before the tap.
  await page.route('**/company', (route) => {
    if (route.request().method() !== 'GET') company.clock.advance(400 * 24 * 3600_000);
    return route.continue();
  });
  await button(page, 'Save').click();
  await expect(text(page, 'Your sign-in has expired.')).toBeVisible();

  await trySignIn(page, 'admin', PASSWORD);
  await expect(field(page, 'Company name')).toHaveValue('Half-typed Ste');
  await page.reload();
  await expect(field(page, 'Company name')).toHaveValue('Half-typed Ste');
  await expectAccessible(page);
  await button(page, 'Discard').click();
  await expect(field(page, 'Company name')).toHaveValue('Test Steel');
});

test('More: password, devices, language, appearance and sign-out', async ({ page, company }) => {
  const person = await company.addPerson({ name: 'Crane driver' });
  await signIn(page, person, '/audit-log');
  await expect(text(page, 'No longer available')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'More').click();
  await expect(text(page, 'Sign-up requests')).toHaveCount(0);

  await button(page, /^Crane driver/).click();
  await button(page, /^Signed-in devices/).click();
  await expectAccessible(page);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(text(page, 'Unnamed device')).toHaveCount(0);
  await expect(person.get('/me')).rejects.toMatchObject({ status: 401 });
  await button(page, 'Back').click();

  await button(page, /^Change password/).click();
  await fill(page, { 'Current password': 'wrong', 'New password': 'a new horse' });
  await button(page, 'Save').click();
  await expect(text(page, 'This is not your current password.')).toBeVisible();
  await expectAccessible(page);
  await fill(page, { 'Current password': PASSWORD });
  await button(page, 'Save').click();
  await expect(text(page, 'Password changed')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Appearance/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await expect(tab(page, '더보기')).toBeVisible();
  await expectAccessible(page);

  await button(page, '로그아웃').click();
  await button(page.getByRole('dialog'), '로그아웃').click();
  await expect(button(page, '가입 신청')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/sign-in$/);
});
