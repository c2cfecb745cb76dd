import { readFile } from 'node:fs/promises';
import { writeBuilding } from '../server/src/demo/building/writeBuilding.js';
import { importFile } from '../server/src/demo/importing.js';
import { expectAccessible } from './kit/accessible.js';
import { expect, signIn, test } from './kit/fixtures.js';
import { chooseFiles } from './kit/screen.js';

test.describe.configure({ timeout: 180_000 });
const SLOW = { timeout: 60_000 };

const press = (page, name) => page.getByRole('button', { name }).last().click();

const pick = (page, name, buffer) =>
  chooseFiles(page.getByRole('button', { name: 'Choose a file' }).last(), {
    name,
    buffer: Buffer.from(buffer),
    mimeType: 'application/octet-stream',
  });

test('a list is corrected in its preview, applied, and exported', async ({ company: { admin }, page }) => {
  const { id } = await admin.post('/projects', { code: 'P-1', name: 'Warehouse' });
  await signIn(page, admin, `projects/${id}`);
  await press(page, 'Import model or list');

  await pick(page, 'bad.csv', 'Mark,Qty,Weight kg\nB-1,two,10\n,1,10');
  await expect(page.getByText('Line 2: Qty “two” is not a number.')).toBeVisible(SLOW);
  await expect(page.getByText('Line 3: Mark is empty.')).toBeVisible();
  await press(page, 'Choose another file');

  await pick(page, 'list.csv', 'Kennung;Qty;Unit weight\n=1+1;2;1,5\n<b>;1;0,25');
  await expect(page.getByText(/no column was found for Mark/)).toBeVisible(SLOW);
  await press(page, /^Mark/);
  await page.getByText('Kennung', { exact: true }).click();
  await expect(page.getByText(/names no unit, and is read as kg/)).toBeVisible(SLOW);
  await press(page, /^Unit of Weight of one/);
  await page.getByText('t', { exact: true }).click();
  await expect(page.getByText('3,250 kg', { exact: true })).toBeVisible(SLOW);
  await expect(page.getByText('=1+1 × 2')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Apply');
  await press(page, 'Open the project');
  await expect(page.getByText('<b>', { exact: true }).first()).toBeVisible();
  await press(page, 'Options');
  const download = page.waitForEvent('download');
  await press(page, 'Export members to Excel');
  const exported = await download;
  expect(exported.suggestedFilename()).toBe('P-1 members.xlsx');

  await press(page, 'Options');
  await press(page, 'Import model or list');
  await pick(page, 'again.xlsx', await readFile(await exported.path()));
  await expect(page.getByText(/The project already matches this file/)).toBeVisible(SLOW);
});

test('a revision shows what it costs, goes stale, and replaces the model', async ({
  company: { admin },
  page,
}, info) => {
  async function issue(revision) {
    const path = info.outputPath(`rev-${revision}.ifc`);
    return {
      ...(await writeBuilding(path, { revision })),
      name: `rev-${revision}.ifc`,
      bytes: await readFile(path),
    };
  }
  const { id } = await admin.post('/projects', { code: 'P-2', name: 'Office frame' });
  await importFile(admin, id, await issue(0));
  const memberIds = (await admin.get(`/projects/${id}/members`, { limit: 1000 })).items.map(
    (member) => member.id,
  );
  const moveAll = (stage) => admin.post(`/projects/${id}/stage-changes`, { memberIds, stage });
  await moveAll('fabricated');

  const revised = await issue(2);
  await signIn(page, admin, `projects/${id}/imports`);
  await pick(page, revised.name, revised.bytes);

  await expect(page.getByText(/already fabricated is changed/)).toBeVisible(SLOW);
  await expect(page.getByText(/Shape changed/).first()).toBeVisible();

  await moveAll('painted');
  await press(page, 'Apply');
  await expect(page.getByText(/The project has changed since this preview/)).toBeVisible();

  await press(page, 'Preview again');
  await page.getByText('Replace', { exact: true }).click();
  await press(page, 'Apply and replace');
  await press(page, /^Replace$/);
  await expect(page.getByRole('button', { name: 'Open the project' })).toBeVisible(SLOW);

  const project = await admin.get(`/projects/${id}`);
  expect(project).toMatchObject({ memberTotal: revised.members, modelRevision: 2 });
  expect(project.heldCount).toBeGreaterThanOrEqual(revised.changed);
});
