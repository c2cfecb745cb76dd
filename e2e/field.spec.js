import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { needsSamples, samplePath } from '#testkit/samples.js';
import { drawingSheet } from '../server/src/demo/drawingSheet.js';
import { issueDrawing, phonePhoto } from '../server/test/field/kit.js';
import { addProject } from '../server/test/production/kit.js';
import { expectAccessible } from './kit/accessible.js';
import { expect, setOffline, signIn, test } from './kit/fixtures.js';
import { button, chooseFiles } from './kit/screen.js';

const text = (page, words) => page.getByText(words, { exact: true }).filter({ visible: true });
const sheet = (page) => page.locator('[role=img] canvas');

const choose = (page, source, files) =>
  chooseFiles(
    button(page, source),
    files.map(({ name, type, bytes }) => ({ name, mimeType: type, buffer: bytes })),
  );

async function startShop(company) {
  const project = await addProject(company, [{ mark: 'M1', drawingNo: 'S-101' }, { mark: 'M2' }]);
  const person = await company.addPerson({
    roles: ['production.view', 'field.write'],
    projectIds: [project.id],
  });
  return { project, person, memberPath: `/members/${project.ids[0]}` };
}

test('Acceptance check 7: Offline photos', async ({ company, page }) => {
  const { project, person, memberPath } = await startShop(company);
  await signIn(page, person, memberPath);
  await expect(text(page, 'No photos yet')).toBeVisible();

  setOffline(company, true);
  await button(page, 'Add photo').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Take or choose a photo.')).toBeVisible();
  await choose(page, 'Camera', [await phonePhoto(3000, 2000)]);
  await expect(text(page, 'Photo 1')).toBeVisible();
  await page.getByLabel('Caption').fill('Base plate');
  await button(page, 'Save').click();
  await expect(text(page, 'Queued')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(memberPath));
  await page.reload();
  await expect(text(page, 'Queued')).toBeVisible();

  setOffline(company, false);
  await button(page, /Base plate/).click({ timeout: 30_000 });
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalHeight', 2048);
  await button(page, 'Close').click();
  await expect(text(page, 'Queued')).toHaveCount(0);
  const { items } = await person.get(`${project.path}/photos`);
  expect(items).toMatchObject([{ memberId: project.ids[0], caption: 'Base plate' }]);

  await page.goto(`/app${project.path}`);
  await button(page, 'Photos').click();
  await button(page, 'Add photo').click();
  await choose(page, 'Gallery', [await phonePhoto(), await phonePhoto()]);
  await expect(text(page, 'Photo 2')).toBeVisible();
  await button(page, /^Member/).click();
  await page.getByRole('radio', { name: 'M2' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /M2/)).toHaveCount(2);
  await expectAccessible(page);
});

test('a failed inspection keeps its draft, holds the member, and a pass lifts the hold', async ({
  company,
  page,
}) => {
  const { project, person, memberPath } = await startShop(company);
  await signIn(page, person, memberPath);
  await button(page, 'Add inspection').click();
  await page.getByLabel('Item').fill('Weld');
  await page.getByRole('tab', { name: 'Fail' }).click();
  await button(page, 'Add a measured value').click();
  await page.getByRole('textbox', { name: 'Measured' }).fill('Leg');
  await page.getByRole('textbox', { name: 'Value' }).fill('4.5');
  await page.getByRole('textbox', { name: 'Unit' }).fill('mm');
  await choose(page, 'Gallery', [await phonePhoto()]);
  await expect(text(page, 'Photo 1')).toBeVisible();
  await page.getByLabel('Remarks').fill('Undersize');
  await expectAccessible(page);
  await page.reload();
  await expect(text(page, 'Photo 1')).toBeVisible();

  await company.admin.patch(project.path, { archived: true });
  await button(page, 'Save').click();
  await expect(text(page, 'Refused')).toBeVisible();
  await company.admin.patch(project.path, { archived: false });
  await button(page, 'Try again').click();
  await expect(text(page, 'On hold · Inspection')).toBeVisible();
  await expect(text(page, 'Leg: 4.5 mm')).toBeVisible();
  await expect(button(page, /^Weld/)).toHaveCount(1);

  await button(page, 'Add inspection').click();
  await button(page, 'Weld').click();
  await page.getByRole('tab', { name: 'Pass' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Inspections')).toBeVisible();
  await expect(text(page, 'On hold · Inspection')).toHaveCount(0);
  expect((await person.get(memberPath)).holds).toEqual([]);
});

test('Acceptance check 9: Offline drawing', async ({ company, page }) => {
  const { project, person, memberPath } = await startShop(company);
  await issueDrawing(company.admin, project, 'S-101', 'A');
  await signIn(page, person, memberPath);
  await button(page, /S-101.*Latest/).click();
  await expect(sheet(page)).toBeVisible();

  // The list was never seen, and still leads to what was opened.
  setOffline(company, true);
  await page.goto(`/app${project.path}/drawings`);
  await button(page, /S-101/).click();
  await expect(sheet(page)).toBeVisible();
  await expect(text(page, 'Outdated')).toHaveCount(0);
  const { width } = await sheet(page).boundingBox();
  await button(page, 'Zoom in').click();
  // A sharper canvas replaces this one at any moment.
  await expect.poll(async () => (await sheet(page).boundingBox())?.width).toBe(width * 2);

  company.faults.only = ({ method }) => method !== 'POST';
  await issueDrawing(company.admin, project, 'S-101', '0');
  setOffline(company, false);
  await expect(text(page, 'Outdated')).toBeVisible({ timeout: 30_000 });
  await expectAccessible(page);
  await button(page, 'Open latest').click();
  await expect(text(page, 'Outdated')).toHaveCount(0);
  await expect(sheet(page)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Rev 0.*Latest/)).toBeVisible();
  await expect(text(page, 'Latest')).toHaveCount(1);
});

test('a fail with no signal keeps its photo though saved at once, and stops the piece at the truck', async ({
  company,
  page,
}) => {
  const { project, person, memberPath } = await startShop(company);
  const load = await project.plan(project.ids);
  await signIn(page, person, memberPath);
  await expect(text(page, 'No inspections yet')).toBeVisible();
  setOffline(company, true);
  await button(page, 'Add inspection').click();
  await page.getByLabel('Item').fill('Weld');
  await page.getByRole('tab', { name: 'Fail' }).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Camera').click();
  const picking = await chooser;
  await button(page, 'Save').click();
  const { name, type, bytes } = await phonePhoto();
  await picking.setFiles({ name, mimeType: type, buffer: bytes });
  await expect(text(page, 'On hold · Inspection')).toBeVisible();

  await page.goto(`/app/scan?projectId=${project.id}&shipmentId=${load.id}`);
  await page.getByLabel('Type a mark').fill('M1');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Load it anyway')).toBeVisible();

  setOffline(company, false);
  await expect
    .poll(async () => (await person.get(`${memberPath}/inspections`)).items[0]?.photoIds.length, {
      timeout: 60_000,
    })
    .toBe(1);
});

test('a wrong drawing and a wrong photo are removed', async ({ company, page }) => {
  const { project, memberPath } = await startShop(company);
  await issueDrawing(company.admin, project, 'S-101', 'A');
  await issueDrawing(company.admin, project, 'S-101', 'B');
  await company.admin.upload(`${project.path}/photos`, await phonePhoto(), { memberId: project.ids[0] });
  await signIn(page, company.admin, memberPath);
  await button(page, 'Remove photo').click();
  await button(page, 'Remove').click();
  await expect(text(page, 'No photos yet')).toBeVisible();

  await button(page, /Rev B.*Latest/).click();
  await button(page, 'Remove this revision').click();
  await button(page, 'Remove').click();
  await expect(button(page, /Rev A.*Latest/)).toBeVisible();
});

test('several drawings upload at once, and a refused one stays with its reason', async ({
  company,
  page,
}) => {
  const { project } = await startShop(company);
  await signIn(page, company.admin, `${project.path}/drawings`);
  await button(page, 'Upload drawings').click();
  await choose(page, 'Choose PDFs', [
    await drawingSheet({ drawingNo: 'S-10', revision: 'B' }),
    { name: 'S-3 Rev A.pdf', type: 'application/pdf', bytes: Buffer.from('<html>') },
    await drawingSheet({ drawingNo: 'S-2', revision: 'A' }),
  ]);
  await button(page, 'Upload 3 drawings').click();
  await expect(text(page, 'S-3 Rev A.pdf is not a PDF.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Drawing number' })).toHaveValue('S-3');
  await button(page, 'Remove S-3 Rev A.pdf').click();
  await choose(page, 'Choose PDFs', [await drawingSheet({ drawingNo: 'S-3', revision: 'A' })]);
  await button(page, 'Upload 1 drawing').click();
  for (const name of [/^S-2 Rev A/, /^S-3 Rev A/, /^S-10 Rev B/])
    await expect(button(page, name)).toBeVisible();
});

test('a sheet that is stored turned shows the right way up', async ({ company, page }) => {
  test.skip(Boolean(needsSamples.skip), needsSamples.skip || '');
  const { project, person } = await startShop(company);
  const file = { name: 'roof.pdf', bytes: await readFile(samplePath('drawings/roof-plan-rotated.pdf')) };
  const { id } = await company.admin.upload(`${project.path}/drawings`, file, {
    drawingNo: 'A-1',
    revision: '0',
  });
  await signIn(page, person, `drawings/${id}`);
  await expect(sheet(page)).toBeVisible({ timeout: 30_000 });
  const picture = await sheet(page).screenshot();
  const { width, height } = await sharp(picture).metadata();
  expect(width).toBeGreaterThan(height);
  expect((await sharp(picture).stats()).channels[0].stdev).toBeGreaterThan(5);
});
