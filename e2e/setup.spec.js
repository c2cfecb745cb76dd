import { PASSWORD, SETUP_CODE, startServer } from '#testkit/company.js';
import { expectAccessible } from './kit/accessible.js';
import { fillRequest, sendRequest } from './kit/accounts.js';
import { expect, signIn, test } from './kit/fixtures.js';
import { button, choose, fill, tab, text } from './kit/screen.js';

test.use({
  // eslint-disable-next-line no-empty-pattern
  async company({}, use) {
    const server = await startServer();
    await use(server);
    await server.close();
  },
});

test('an empty server becomes a working company from the screens alone', async ({ newDevice }) => {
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
