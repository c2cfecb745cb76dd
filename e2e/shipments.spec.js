import QRCode from 'qrcode';
import { labelTextOf } from '#rules/production/labels.js';
import { addProject } from '../server/test/production/kit.js';
import { expectAccessible } from './kit/accessible.js';
import { expect, setOffline, signIn, test } from './kit/fixtures.js';

const button = (page, name) => page.getByRole('button', { name }).last();
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const verdict = (page) => page.getByRole('status').filter({ visible: true, hasNotText: 'Offline' }).last();
const yardHand = (company, project) =>
  company.addPerson({ roles: ['production.view', 'field.write'], projectIds: [project.id] });

async function type(page, text) {
  // As a handheld scanner does: into whatever has the focus.
  await expect(page.getByLabel('Type a mark')).toBeFocused();
  await page.keyboard.type(`${text}\n`);
}

/** Gives the page a camera. The returned function holds a QR code in front of it. */
async function addCamera(page) {
  await page.addInitScript(() => {
    const canvas = Object.assign(globalThis.document.createElement('canvas'), { width: 640, height: 480 });
    const picture = (globalThis.heldUp = new globalThis.Image());
    setInterval(() => canvas.getContext('2d').drawImage(picture, 220, 140), 50);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  });
  return async (text) => {
    const source = await QRCode.toDataURL(text, { width: 200 });
    await page.evaluate((src) => Object.assign(globalThis.heldUp, { src }).decode(), source);
  };
}

test('Acceptance check 8: Shipment progress', async ({ company, page }) => {
  const ready = { stage: 'inspected', weightKg: 2140, profile: 'H-400×400' };
  const project = await addProject(
    company,
    [...Array(4).fill({ stage: 'shipped' }), ...Array(6).fill(ready)],
    { name: 'Harbour Logistics Centre' },
  );
  await signIn(page, company.admin, project.path);
  await expect(shown(page, '40%')).toBeVisible();

  await button(page, 'Shipments').click();
  await button(page, 'Plan a load').click();
  for (const mark of ['B-5', 'B-6'])
    await page.getByRole('checkbox', { name: new RegExp(`^${mark}`) }).click();
  await button(page, 'Next: the truck').click();
  await page.getByLabel('Destination').fill('Harbour site');
  await button(page, 'Back').click();
  await button(page, 'Next: the truck').click();
  await expect(page.getByLabel('Destination')).toHaveValue('Harbour site');
  await page.getByLabel('Truck number').fill('82-4417');
  await page.getByLabel('Truck capacity').fill('4000');
  await expect(shown(page, '280 kg over capacity')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Load 1' })).toBeVisible();

  await button(page, 'Mark loaded').click();
  await button(page, 'Mark departed').click();
  await button(page, 'Depart with 2 members').click();
  await expect.poll(async () => (await project.read()).progress).toBe(60);

  await expect(async () => {
    await button(page, 'Print').click();
    const download = page.waitForEvent('download', { timeout: 10_000 });
    await button(page, 'Delivery note').click();
    expect((await download).suggestedFilename()).toMatch(/Delivery note 1\.pdf$/);
  }).toPass();

  await button(page, 'Back').click();
  await page.getByText('Gone').click();
  await expect(shown(page, 'Truck 82-4417 to Harbour site')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, '60%')).toBeVisible();

  // One piece comes back, and then the departure turns out to be a mistake.
  const [load] = (await company.admin.get('/shipments')).items;
  await page.goto(`/app${project.path}/shipments/${load.id}`);
  await button(page, /^B-5/).click();
  await button(page, 'Record a return').click();
  await button(page, /painted/i).click();
  await page.getByLabel('Reason').fill('Dented');
  await button(page, 'Record a return').click();
  await expect.poll(async () => (await project.read()).progress).toBe(50);
  await button(page, 'More actions').click();
  await button(page, 'Back to loaded').click();
  await page.getByLabel('Reason').fill('Wrong truck');
  await button(page, 'Move back').click();
  await expect
    .poll(async () => (await project.read()).stageCounts)
    .toMatchObject({ shipped: 4, inspected: 5, painted: 1 });
  await button(page, 'More actions').click();
  await button(page, 'History').click();
  await expect(shown(page, 'Wrong truck')).toBeVisible();
});

test('a truck is loaded offline, the app restarts and reconnects, and a second user sees the percentage', async ({
  company,
  page,
  newDevice,
}) => {
  const marks = ['C-12', 'B-204', 'B-204', 'C-13', 'C-14', 'G-1', 'B-188', 'P-1', 'P-2', 'P-3'];
  const rows = marks.map((mark) => ({
    mark,
    weightKg: 2140,
    stage: mark === 'C-14' ? 'painted' : 'inspected',
  }));
  const project = await addProject(company, rows, { name: 'Harbour Logistics Centre' });
  const [column, beam, twin, held, painted, girder, forgotten] = project.ids;
  const load = await project.plan([column, beam, held, painted, forgotten], { capacityKg: 25_000 });
  await project.plan([girder]);
  await company.admin.post(`${project.path}/holds`, { memberIds: [held], reason: 'Weld check' });

  const office = await newDevice();
  await signIn(office, company.admin, '/production');
  await expect(shown(office, '0%')).toBeVisible();
  const holdUp = await addCamera(page);
  await signIn(page, await yardHand(company, project), `${project.path}/shipments/${load.id}`);
  await expect(button(page, 'Scan onto truck · 0 of 5')).toBeVisible();

  setOffline(company, true);
  await button(page, 'Scan onto truck').click();
  await holdUp(labelTextOf(column));
  await expect(verdict(page)).toContainText('C-12On the truck');
  await type(page, labelTextOf(column));
  await expect(verdict(page)).toContainText('Already on the truck');
  await holdUp(labelTextOf(twin));
  await expect(verdict(page)).toContainText('in place of another piece');
  await holdUp(labelTextOf(girder));
  await expect(verdict(page)).toContainText('Meant for Load 2');
  await type(page, 'c 13');
  await expect(verdict(page)).toContainText('Not loaded: On hold');
  await button(page, 'Load it anyway').click();
  await verdict(page).getByRole('button', { name: 'Undo' }).click();
  await expect(verdict(page)).toContainText('Undone');
  await type(page, 'C14');
  await expect(verdict(page)).toContainText('On the truck · Not inspected yet');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(button(page, 'Scan onto truck · 3 of 5')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Mark loaded').click();
  await button(page, 'Mark departed').click();
  await expect(shown(page, '2 members were not scanned')).toBeVisible();
  await button(page, 'Depart with 3 members').click();
  await expect(button(page, 'Mark delivered')).toBeVisible();

  await page.goto('/app/shipments');
  await page.getByText('Gone').click();
  await expect(shown(page, '3 members')).toBeVisible();
  expect(
    (
      await company.queryAs(company.admin, (db) => db.selectFrom('members').select('scannedAt').execute())
    ).some((member) => member.scannedAt),
  ).toBe(false);

  setOffline(company, false);
  await expect(shown(office, '30%')).toBeVisible({ timeout: 60_000 });
  const { memberIds } = await company.admin.get(`/shipments/${load.id}`);
  expect(memberIds.sort()).toEqual([column, twin, painted].sort());
});

test('scanning opens a member, or moves each one to a stage', async ({ company, page }) => {
  const project = await addProject(company, [{ mark: '<b>' }, { mark: 'B-204' }, { mark: 'B-204' }]);
  const holdUp = await addCamera(page);
  await signIn(page, await yardHand(company, project), '/scan');
  await page.getByText('Painted').click();
  await holdUp('https://example.com');
  await expect(verdict(page)).toContainText('This is not a member label');
  await holdUp(labelTextOf(project.ids[0]));
  await expect(verdict(page)).toContainText('<b>Painted');
  for (const answer of ['1 of 2', '2 of 2', 'Already painted']) {
    await type(page, 'b204');
    await expect(verdict(page)).toContainText(answer);
  }
  await type(page, 'X-1');
  await expect(verdict(page)).toContainText('No member has this mark');
  await expect.poll(async () => (await project.read()).stageCounts.painted).toBe(3);

  await page.getByText('Open', { exact: true }).click();
  await holdUp(labelTextOf(project.ids[1]));
  await expect(page).toHaveURL(new RegExp(`/members/${project.ids[1]}`));
});

test('a load is planned offline from a selection, then edited, labelled and cancelled', async ({
  company,
  page,
}) => {
  const project = await addProject(company, 3);
  const loads = async () => (await company.admin.get('/shipments')).items;
  const putOnTruck = async (mark) => {
    await page
      .getByRole('checkbox', { name: `Select ${mark}` })
      .filter({ visible: true })
      .click();
    await button(page, /^Actions$/).click();
    await button(page, 'Put on a truck').click();
  };
  await signIn(page, company.admin, project.path);
  await expect(shown(page, 'B-1')).toBeVisible();

  setOffline(company, true);
  await putOnTruck('B-1');
  await button(page, 'Plan a new load').click();
  await page.getByLabel('Destination').fill('North gate');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'New load' })).toBeVisible();
  await button(page, 'Back').click();
  await putOnTruck('B-2');
  await expect(shown(page, 'With these: 200 kg')).toBeVisible();
  await button(page, /^New load/).click();
  setOffline(company, false);
  await expect
    .poll(loads, { timeout: 60_000 })
    .toMatchObject([{ loadNo: 1, memberIds: project.ids.slice(0, 2) }]);

  await button(page, 'Shipments').click();
  await button(page, /^Load 1/).click();
  await button(page, 'Add members').click();
  await button(page, 'Show all unshipped').click();
  await page.getByRole('checkbox', { name: /^B-3/ }).click();
  await button(page, 'Add to the load').click();
  await button(page, 'More actions').click();
  await button(page, 'Edit truck and date').click();
  await page.getByLabel('Truck number').fill('11-2030');
  await button(page, 'Save').click();
  await expect
    .poll(loads)
    .toMatchObject([{ truckNo: '11-2030', destination: 'North gate', memberIds: project.ids }]);

  await button(page, 'Print').click();
  await button(page, 'Print labels').click();
  const download = page.waitForEvent('download');
  await button(page, 'A4 sheet').click();
  expect((await download).suggestedFilename()).toBe(`${project.code} labels.pdf`);

  await button(page, 'More actions').click();
  await button(page, 'Cancel shipment').click();
  await button(page, 'Cancel shipment').click();
  await expect(shown(page, 'No shipments planned')).toBeVisible();
  await expect.poll(loads).toEqual([]);
});
