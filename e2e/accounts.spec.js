import { PASSWORD, SETUP_CODE, startServer } from '#testkit/company.js';
import { expectAccessible } from './kit/accessible.js';
import { expect, signIn, test } from './kit/fixtures.js';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const tab = (page, name) => page.getByRole('tab', { name });
const text = (page, words) => page.getByText(words).filter({ visible: true });
const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });

async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

async function choose(page, name, option) {
  await button(page, new RegExp(`^${name}:`)).click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
}

async function trySignIn(page, loginId, password) {
  await fill(page, { 'Employee or partner ID': loginId, Password: password });
  const answered = page.waitForResponse('**/auth/login');
  await button(page, 'Sign in').click();
  await answered;
}

async function fillRequest(page, { name, loginId, department, partnerCompany }) {
  await page.goto('/app/');
  await button(page, 'Request account').click();
  if (partnerCompany) {
    await tab(page, 'Partner').click();
    await choose(page, 'Partner company', partnerCompany);
  }
  await choose(page, 'Department', department);
  await fill(page, { 'Your name': name, 'Work phone': '010-0000-0000', Reason: 'Starting on Monday' });
  await fill(page, { 'Employee or partner ID': loginId, Password: PASSWORD });
}

async function sendRequest(page) {
  await button(page, 'Send request').click();
  await expect(text(page, 'Your request was sent.')).toBeVisible();
}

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
  async function pick(name, lines) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, name).click();
    await (
      await chooser
    ).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
  }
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
  company.clock.advance(400 * 24 * 3600_000);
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

test.describe('an empty server', () => {
  test.use({
    // eslint-disable-next-line no-empty-pattern
    async company({}, use) {
      const server = await startServer();
      await use(server);
      await server.close();
    },
  });

  test('becomes a working company from the screens alone', async ({ newDevice }) => {
    const office = await newDevice({ viewport: { width: 1280, height: 800 } });
    await office.goto('/');
    await fill(office, {
      'Setup code': 'WRONG',
      'Company name': 'Harbour Steel',
      'Your name': 'Office admin',
    });
    await fill(office, { 'Your ID': 'admin', Password: PASSWORD });
    await button(office, 'Sat').click();
    await button(office, 'Set up the company').click();
    await expect(text(office, 'This is not the code that the server printed.')).toBeVisible();
    await expectAccessible(office);
    await fill(office, { 'Setup code': SETUP_CODE });
    await button(office, 'Set up the company').click();

    await expect(text(office, 'Getting started')).toBeVisible();
    await expectAccessible(office);
    await button(office, /^Add your departments/).click();
    await button(office, 'Add department').click();
    await fill(office, { Name: 'Production' });
    await expectAccessible(office);
    await button(office, 'Save').click();
    await expect(button(office, /^Production/)).toBeVisible();
    await tab(office, 'More').click();
    await button(office, /^Partner companies/).click();
    await button(office, 'Add partner company').click();
    await fill(office, { Name: 'Site Erectors' });
    await button(office, 'Save').click();
    await expect(button(office, 'Site Erectors')).toBeVisible();
    await tab(office, 'More').click();
    await expectAccessible(office);
    await button(office, /^Connect a phone/).click();
    await expect(office.getByRole('img', { name: /QR code/ })).toBeVisible();
    await expectAccessible(office);

    for (const [code, name] of [
      ['P-1', 'Footbridge'],
      ['P-2', 'Cold store'],
    ]) {
      await tab(office, 'Production').click();
      await button(office, 'New project').first().click();
      await fill(office, { Name: name, Code: code });
      if (code === 'P-1') {
        await choose(office, 'Partner companies', 'Site Erectors');
        await button(office, 'Done').click();
      }
      await button(office, 'Create project').click();
      await expect(office.getByRole('heading', { name })).toBeVisible();
    }

    const [employee, partner] = [await newDevice(), await newDevice()];
    await fillRequest(employee, { name: 'Shop fitter', loginId: 'E1', department: 'Production' });
    await sendRequest(employee);
    const contact = {
      name: 'Site foreman',
      loginId: 'X1',
      department: 'Production',
      partnerCompany: 'Site Erectors',
    };
    await fillRequest(partner, contact);
    await sendRequest(partner);

    await tab(office, 'More').click();
    await button(office, /^Sign-up requests/).click();
    await button(office, /Site foreman/).click();
    await button(office, 'Reject').click();
    await fill(office, { Reason: 'Give your own phone number' });
    await button(office.getByRole('dialog'), 'Reject').click();
    await expect(text(office, 'Request rejected')).toBeVisible();
    await button(partner, 'Check status').click();
    await expect(text(partner, 'Give your own phone number')).toBeVisible();
    await fillRequest(partner, contact);
    await sendRequest(partner);

    // Both are given both projects, but only the footbridge lists the partner's company.
    for (const name of [/Shop fitter/, /Site foreman/]) {
      await button(office, name).click();
      await choose(office, 'Projects', 'Footbridge');
      await office.getByRole('checkbox', { name: /Cold store/ }).click();
      await button(office, 'Done').click();
      await button(office, 'Approve').click();
      await expect(button(office, 'Approve')).toBeHidden();
    }
    await tab(office, 'Home').click();
    await expect(text(office, 'Getting started')).toHaveCount(0);

    await signIn(employee, { loginId: 'E1', password: PASSWORD }, '/production');
    await expect(text(employee, 'Footbridge')).toBeVisible();
    await expect(text(employee, 'Cold store')).toBeVisible();
    await signIn(partner, { loginId: 'X1', password: PASSWORD }, '/production');
    await expect(text(partner, 'Footbridge')).toBeVisible();
    await expect(text(partner, 'Cold store')).toHaveCount(0);
    await expect(tab(partner, 'Approvals')).toHaveCount(0);
    await expectAccessible(partner);
    for (const person of [employee, partner]) {
      await tab(person, 'More').click();
      await expect(button(person, 'Sign out')).toBeVisible();
      await expect(button(person, /^People/)).toHaveCount(0);
    }
  });
});
