import { PASSWORD } from '#testkit/company.js';
import { expectAccessible } from './kit/accessible.js';
import { fillRequest, sendRequest, trySignIn } from './kit/accounts.js';
import { expect, signIn, test } from './kit/fixtures.js';
import { button, field, fill, tab, text } from './kit/screen.js';

const askFor = (company, loginId) =>
  company.anonymous.post('/signup-requests', {
    loginId,
    password: PASSWORD,
    name: 'New welder',
    kind: 'employee',
    departmentId: company.admin.departmentId,
    phone: '010-0000-0000',
    reason: 'Starting on Monday',
  });

test('Acceptance check 1: Pending account', async ({ page, company }) => {
  await askFor(company, 'E2001');
  const calls = new Set();
  page.on('request', (request) => calls.add(new URL(request.url()).pathname.split('/')[1]));
  page.on('websocket', () => calls.add('live events'));

  await page.goto('/app/');
  await trySignIn(page, 'E2001', PASSWORD);
  await expect(text(page, 'Awaiting approval')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expectAccessible(page);
  expect([...calls].filter((call) => !['app', 'setup', 'health'].includes(call))).toEqual(['auth']);
});

test('Acceptance check 3: Sign-up approval', async ({ page, newDevice, company }) => {
  const reviewer = await company.addPerson({ roles: ['signup.review'] });
  await company.admin.post('/departments', { name: 'Welding', adminUserIds: [reviewer.id] });
  const office = await newDevice();
  await signIn(office, reviewer, '/more');

  await fillRequest(page, { name: 'New welder', loginId: 'admin', department: 'Welding' });
  await fill(page, { Password: '12345678' });
  await button(page, 'Send request').click();
  await expect(text(page, 'This password is too easy to guess.')).toBeVisible();
  await fill(page, { Password: PASSWORD });
  await button(page, 'Send request').click();
  await expect(text(page, 'This ID is taken.')).toBeVisible();
  await expect(field(page, 'Reason')).toHaveValue('Starting on Monday');
  await expectAccessible(page);
  await fill(page, { 'Employee or partner ID': 'E2001' });
  await sendRequest(page);
  await expectAccessible(page);

  await expect(tab(office, 'More, 1')).toBeVisible();
  await button(office, /^Sign-up requests/).click();
  await button(office, /New welder/).click();
  await office.getByRole('checkbox', { name: /File requests/ }).click();
  await expectAccessible(office);
  await button(office, 'Approve').click();
  await expect(text(office, 'No requests waiting')).toBeVisible();

  await button(page, 'Check status').click();
  await expect(text(page, 'Approved')).toBeVisible();
  await button(page, 'Go to sign-in').click();
  await trySignIn(page, 'e2001', PASSWORD);
  await expect(tab(page, 'Production')).toBeVisible();
  expect((await company.signIn('E2001')).roles).toEqual(['production.view']);
});
