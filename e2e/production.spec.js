import { addProject } from '../server/test/production/kit.js';
import { expectAccessible } from './kit/accessible.js';
import { storedPaths } from './kit/device.js';
import { expect, setOffline, signIn, test } from './kit/fixtures.js';
import { button, text } from './kit/screen.js';

const SHOP = ['production.view', 'field.write'];
const tick = (page, name) => page.getByRole('checkbox', { name: `Select ${name}`, exact: true }).click();
const search = (page, words) => page.getByRole('searchbox', { name: 'Mark, drawing or profile' }).fill(words);
const pieces = (count, row) => Array(count).fill(row);

async function giveReason(page, reason, confirmLabel) {
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await page.getByRole('dialog').getByRole('button', { name: confirmLabel, exact: true }).click();
}

const stageCounts = (project) => expect.poll(async () => (await project.read()).stageCounts);

test('Acceptance check 2: Partner access', async ({ company, page }) => {
  const partnerCompany = await company.admin.post('/partner-companies', { name: 'Coatings' });
  const a = await addProject(company, 2, { name: 'Project A', partnerCompanyIds: [partnerCompany.id] });
  const b = await addProject(company, 2, { name: 'Project B' });
  const partner = await company.addPerson({
    partnerCompanyId: partnerCompany.id,
    roles: SHOP,
    projectIds: [a.id],
  });

  await signIn(page, partner, 'production');
  await expect(button(page, /Project A/)).toBeVisible();
  await expect(text(page, 'Project B')).toHaveCount(0);
  await expect(page.getByRole('tab', { name: /Production/ })).toBeVisible();
  await expect(page.getByRole('tab', { name: /Approvals/ })).toHaveCount(0);
  expect((await partner.send('GET', b.path)).status).toBe(403);
  for (const path of [b.path, `/members/${b.ids[0]}`]) {
    await page.goto(`/app${path}`);
    await expect(text(page, 'No longer available')).toBeVisible();
  }

  await test.step('when access ends, the project leaves the screen and the device', async () => {
    await page.goto(`/app${a.path}`);
    await expect(text(page, 'B-2')).toBeVisible();
    await expect.poll(() => storedPaths(page)).toContain(a.id);
    await company.admin.patch(a.path, { partnerCompanyIds: [] });
    await expect(text(page, 'No longer available')).toBeVisible();
    await expect.poll(() => storedPaths(page)).not.toContain(a.id);
    await button(page, 'Back').click();
    await page.getByRole('tab', { name: /Production/ }).click();
    await expect(text(page, 'No projects assigned')).toBeVisible();
  });
});

test('a manager sets a project up by hand, plans it and archives it', async ({ company, page }) => {
  await addProject(company, 1, { code: 'TAKEN' });
  await signIn(page, company.admin, 'production');
  await button(page, 'New project').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('River Footbridge');
  await page.getByRole('textbox', { name: 'Code' }).fill('taken');
  await button(page, 'Create project').click();
  await expect(text(page, 'Another project has this code.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill('P-2609');
  await button(page, 'Create project').click();

  await button(page, 'Add members').click();
  await page.getByRole('textbox', { name: 'Mark' }).fill('<b>=1+1');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('3');
  await page.getByRole('textbox', { name: 'Weight' }).fill('412.5');
  await button(page, 'Save').click();
  await expect(text(page, '3 members · 1,237.5 kg')).toBeVisible();

  await button(page, 'Select all').click();
  await button(page, 'Actions').click();
  await button(page, 'Set phase').click();
  await page.getByRole('textbox', { name: 'Phase' }).fill('North span');
  await button(page, 'Save').click();
  await button(page, 'Select all').click();
  await button(page, 'Actions').click();
  await button(page, 'Set planned ship date').click();
  await page.locator('input[type=date]').fill('2020-03-02');
  await button(page, 'Save').click();
  await expect(text(page, 'Late, due 2 Mar 2020')).toHaveCount(3);

  await button(page, /^<b>=1\+1 · 3 of 3/).click();
  await expect(text(page, 'North span')).toBeVisible();
  await button(page, 'Options').click();
  await button(page, 'Edit member').click();
  await page.getByRole('textbox', { name: 'Mark' }).fill('007');
  await button(page, 'Save').click();
  await expect(text(page, 'Changed: Mark')).toBeVisible();

  await button(page, 'Options').click();
  await button(page, 'Retire').click();
  await giveReason(page, 'Not in the contract', 'Retire');
  await expect(button(page, 'Bring back')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, '2 members · 825 kg')).toBeVisible();

  await button(page, 'Options').click();
  await button(page, 'Archive project').click();
  await expect(text(page, 'It can be read but not changed')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, 'Show 1 archived project').click();
  await expect(button(page, /River Footbridge.*Archived/)).toBeVisible();
});

test('a foreman finds members, moves them, undoes, goes back and holds', async ({ company, page }) => {
  const project = await addProject(company, [
    { mark: 'B-10', profile: 'H-500×200' },
    { mark: 'B-2', plannedShipDate: '2020-01-06' },
    ...pieces(6, { mark: 'B-204', phase: '2' }),
    { mark: '기둥-1', stage: 'shipped' },
  ]);
  const foreman = await company.addPerson({ name: 'Shop foreman', roles: SHOP, projectIds: [project.id] });
  await signIn(page, foreman, 'production');

  await test.step('a mark is found across projects', async () => {
    await page.getByRole('searchbox').fill('b 204');
    await button(page, /^B-204/).click();
    await expect(text(page, '6 members · 600 kg')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Clear search').click();
    await button(page, new RegExp(project.name)).click();
  });

  await test.step('a selection is gathered over two searches, moved, and undone', async () => {
    await search(page, 'h500x200');
    await tick(page, 'B-10');
    await search(page, 'b2');
    await tick(page, 'B-2');
    await expectAccessible(page);
    await button(page, 'Mark fabricated').click();
    await stageCounts(project).toMatchObject({ fabricated: 2 });
    await button(page, 'Undo').click();
    await stageCounts(project).toMatchObject({ fabricated: 0 });
    await button(page, 'Clear search').click();
  });

  await test.step('four more of a mark are painted', async () => {
    await button(page, 'By mark').click();
    await button(page, /^B-204/).click();
    await page.getByRole('tab', { name: 'Painted' }).click();
    await page.getByRole('textbox', { name: 'How many' }).fill('4');
    await button(page, 'Mark 4 more painted').click();
    await expect(text(page, '4 of 6 painted')).toBeVisible();
    await stageCounts(project).toMatchObject({ painted: 4 });
    await button(page, 'By mark').click();
  });

  await test.step('going back needs a reason, and history shows who and why', async () => {
    await button(page, 'Painted 4').click();
    await button(page, /^B-204 · 1 of 6/).click();
    await button(page, 'Change stage').click();
    await button(page, 'Back to fabricated').click();
    await expect(button(page, 'Move back')).toBeDisabled();
    await giveReason(page, 'Runs in the top coat', 'Move back');
    await expect(page.getByRole('listitem').first()).toContainText(
      /back to fabricated.*Runs in the top coat.*Shop foreman/,
    );
  });

  await test.step('a hold shows in the overview, whose figures open their members', async () => {
    await button(page, 'Options').click();
    await button(page, 'Put on hold').click();
    await giveReason(page, 'Wrong primer', 'Put on hold');
    await button(page, 'Back').click();
    await expectAccessible(page);
    await button(page, /shipped by count/).click();
    await expect(text(page, 'Wrong primer')).toBeVisible();
    await expectAccessible(page);
    for (const [figure, members] of [
      [/^1 ?Late/, '1 member · 100 kg'],
      [/^Fabricated ?4/, '4 members · 400 kg'],
      [/^Phase 2/, '6 members · 600 kg'],
    ]) {
      await button(page, figure).click();
      await expect(text(page, members)).toBeVisible();
      await button(page, 'Back').click();
    }
    await button(page, /^1 ?On hold/).click();
    await button(page, /^B-204 · 1 of 6/).click();
    await expectAccessible(page);
    await button(page, 'Lift').click();
    await giveReason(page, '', 'Lift hold');
    await expect.poll(async () => (await project.read()).heldCount).toBe(0);
  });
});

test('work with no signal outlasts a restart, reaches others live, and a refusal says why', async ({
  company,
  page,
  newDevice,
}) => {
  const project = await addProject(company, 4);
  const foreman = await company.addPerson({ roles: SHOP, projectIds: [project.id] });
  await signIn(page, foreman, project.path);
  await expect(text(page, 'B-4')).toBeVisible();
  await expect.poll(() => storedPaths(page)).toContain('head');

  const office = await newDevice();
  await signIn(office, company.admin, project.path);
  await project.move([project.ids[3]], 'inspected');
  for (const device of [page, office]) await expect(button(device, 'Inspected 1')).toBeVisible();

  setOffline(company, true);
  await expect(text(page, 'Offline')).toBeVisible();
  await tick(page, 'B-3');
  await button(page, 'Mark fabricated').click();
  await button(page, 'Undo').click();
  await expect(button(page, 'Fabricated 0')).toBeVisible();
  await tick(page, 'B-1');
  await tick(page, 'B-2');
  await button(page, 'Mark fabricated').click();
  await expect(button(page, 'Fabricated 2')).toBeVisible();

  await page.reload();
  await expect(text(page, 'Offline · 1 change will be sent later')).toBeVisible();
  await expect(button(page, 'Fabricated 2')).toBeVisible();
  const secondTab = await page.context().newPage();
  await secondTab.goto('/app/production');
  await secondTab.getByRole('searchbox').fill('b2');
  await expect(button(secondTab, /^B-2.*Fabricated/)).toBeVisible();

  // Meanwhile the office moves B-2 on and back again.
  company.faults.only = (request) => !request.headers['user-agent'].startsWith('node');
  await project.move([project.ids[1]], 'painted');
  await project.move([project.ids[1]], 'planned', { reason: 'Cut too short' });
  setOffline(company, false);

  await expect(button(office, 'Fabricated 1')).toBeVisible();
  await expect(button(page, 'Fabricated 1')).toBeVisible();
  await button(page, /1 change was not accepted/).click();
  await expect(text(page, 'B-2: Someone moved this back after you last saw it.')).toBeVisible();
  await expect(button(secondTab, /1 change was not accepted/)).toBeVisible();
  await button(page, 'Got it').click();
  await expect(text(page, 'Everything has been sent')).toBeVisible();
  await expect(button(secondTab, /not accepted/)).toHaveCount(0);

  const historyOf = async (id) => (await company.admin.get(`/members/${id}`)).stageHistory;
  expect(await historyOf(project.ids[0])).toMatchObject([{ stage: 'fabricated', byUserId: foreman.id }]);
  expect(await historyOf(project.ids[2])).toEqual([]);
});

test('a line of recent activity opens its members', async ({ company, page }) => {
  const project = await addProject(company, 5);
  await project.move(project.ids.slice(0, 2), 'fabricated');
  await project.move(project.ids.slice(4), 'painted');
  await signIn(page, company.admin, `${project.path}/overview`);
  const lines = page.getByRole('listitem');
  await lines.getByRole('button', { name: /^Fabricated/ }).click();
  await expect(page.getByRole('heading', { name: /^2 members/ })).toBeVisible();
  await button(page, 'Back').click();
  await lines.getByRole('button', { name: /^Painted/ }).click();
  await expect(page).toHaveURL(new RegExp(`/members/${project.ids[4]}`));
});
