import { addDays } from '#rules/schedule/days.js';
import { answerPermission, shownTitles } from './kit/device.js';
import { expect, signIn, test } from './kit/fixtures.js';
import { button } from './kit/screen.js';

async function startRequest(page, type) {
  await button(page, 'New approval').click();
  await button(page, type).click();
}

async function addApprover(page, { name }) {
  await button(page, 'Add approver').click();
  await page.getByRole('dialog').getByText(name).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function confirmed(page, action) {
  await button(page, action).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

async function leaveOffice(company) {
  const lead = await company.addPerson({ name: 'Team lead', roles: ['approval.admin'] });
  const welder = await company.addPerson({ name: 'Welder', roles: ['approval.use'] });
  await company.admin.put(`/leave-balances/${welder.id}/2030`, { granted: 2 });
  return { lead, welder };
}

test('Acceptance check 4: Approval routing', async ({ company, page, newDevice }) => {
  const lead = await company.addPerson({ name: 'Team lead', roles: ['approval.admin'] });
  const manager = await company.addPerson({ name: 'Plant manager', roles: ['approval.admin'] });
  const [leadPhone, managerPhone] = [await newDevice(), await newDevice()];
  await answerPermission(managerPhone, 'granted');
  const listening = managerPhone.waitForResponse(/\/notifications\?/);
  await signIn(managerPhone, manager);
  await listening;

  await signIn(page, company.admin, '/approvals');
  await startRequest(page, 'Material request');
  await page.getByLabel('Title').fill('Bolts for bay B');
  await page.getByLabel('Name', { exact: true }).fill('Bolts');
  await page.getByLabel('Quantity').fill('0');
  await page.getByLabel('Unit').fill('sets');
  await page.getByLabel('Needed by').fill(addDays(new Date().toISOString(), 7));
  await addApprover(page, lead);
  await addApprover(page, manager);
  await button(page, 'Submit').click();
  await expect(page.getByText('Enter more than 0.')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Your unsaved draft is back.')).toBeVisible();
  await page.getByLabel('Quantity').fill('120');
  await button(page, 'Submit').click();
  await expect(page.getByText('120 sets')).toBeVisible();

  await signIn(leadPhone, lead, '/approvals');
  await leadPhone.getByText('Bolts for bay B').click();
  expect(await shownTitles(managerPhone)).toEqual([]);
  await confirmed(leadPhone, 'Approve');

  await expect.poll(() => shownTitles(managerPhone)).toEqual(['Bolts for bay B']);
  const { items } = await company.admin.get('/approvals', { box: 'mine' });
  expect(items).toMatchObject([{ status: 'pending', steps: [{ state: 'approved' }, { state: 'pending' }] }]);
  await managerPhone.evaluate(() => window.shown[0].onclick());
  await expect(managerPhone.getByText('Pending', { exact: true })).toHaveCount(2);
  await expect(button(managerPhone, 'Reject')).toBeDisabled();
  await managerPhone.getByLabel('Comment').fill('We have these in stock');
  await confirmed(managerPhone, 'Reject');
  await expect(page.getByText('We have these in stock')).toBeVisible();
});

test('Acceptance check 5: Leave balance', async ({ company, page }) => {
  const { lead, welder } = await leaveOffice(company);
  await signIn(page, welder, '/approvals');
  await startRequest(page, 'Leave');
  await page.getByLabel('First day').fill('2030-04-05');
  await page.getByLabel('Last day').fill('2030-04-09');
  await expect(page.getByText('3 working days')).toBeVisible();
  await addApprover(page, lead);
  await button(page, 'Submit').click();
  await expect(page.getByText('Not enough leave for 2030: 3 asked, 2 remaining.')).toBeVisible();

  await page.getByLabel('Last day').fill('2030-04-08');
  await button(page, 'Submit').click();
  await expect(button(page, 'Withdraw')).toBeVisible();
});

test('an admin sets a leave balance on a screen that names its owner', async ({ company, page }) => {
  const { welder } = await leaveOffice(company);
  const year = new Date().getFullYear();
  await signIn(page, company.admin, `/leave-balance?userId=${welder.id}`);
  await expect(page.getByText('Welder', { exact: true })).toBeVisible();
  await page.getByRole('textbox').fill('12.5');
  await button(page, 'Save').click();
  await expect(page.getByText('12.5 days').first()).toBeVisible();
  expect((await welder.get(`/leave-balances/${welder.id}/${year}`)).remaining).toBe(12.5);
});

test('Acceptance check 6: Withdraw', async ({ company, page, newDevice }) => {
  const { lead, welder } = await leaveOffice(company);
  const fields = { startDate: '2030-04-05', endDate: '2030-04-05' };
  const { id } = await welder.post('/approvals', {
    type: 'leave',
    title: 'A day off',
    fields,
    approverIds: [lead.id],
  });
  const leadPhone = await newDevice();
  await signIn(leadPhone, lead, '/approvals');
  await expect(leadPhone.getByText('A day off')).toBeVisible();

  await signIn(page, welder, `/approvals/${id}`);
  await confirmed(page, 'Withdraw');
  await expect(page.getByText('Withdrawn', { exact: true })).toBeVisible();
  await expect(leadPhone.getByText('No approvals waiting')).toBeVisible();
  expect((await welder.get(`/approvals/${id}`)).status).toBe('withdrawn');
});
