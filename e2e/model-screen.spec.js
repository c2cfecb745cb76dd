import { dateIn } from '#rules/common/dates.js';
import { addDays } from '#rules/schedule/days.js';
import { addProject } from '../server/test/production/kit.js';
import { SERIALS, frameFile } from '../viewer/test/kit/frame.js';
import { expect, setOffline, signIn, test } from './kit/fixtures.js';
import { giveModel, pictureOn } from './kit/model.js';
import { huesAt } from './kit/pixels.js';
import { button } from './kit/screen.js';

const { column, beam, farColumn } = SERIALS;
const inDays = (days) => addDays(dateIn(Date.now(), 'Asia/Seoul'), days);

/** The test frame's four members, and one that a list added. */
async function addFrame(company) {
  const project = await addProject(company, [
    { mark: 'C-1', profile: 'H300x300', weightKg: 400, phase: '1' },
    { mark: 'B-7', profile: 'H400x200', weightKg: 350, phase: '2', plannedShipDate: inDays(9) },
    { mark: 'BR-2', weightKg: 2, phase: '2' },
    { mark: 'C-1', profile: 'H300x300', weightKg: 400, phase: '1', plannedShipDate: inDays(-3) },
    { mark: 'LADDER', weightKg: 60, phase: '2' },
  ]);
  await giveModel(company, project, frameFile());
  return { ...project, idOf: (serial) => project.ids[serial - 1], link: `${project.path}/model` };
}

test('Members are tapped, moved, gathered, found and coloured in the model', async ({ page, company }) => {
  const project = await addFrame(company);
  await signIn(page, company.admin, project.link);
  const picture = await pictureOn(page);
  await expect(button(page, 'Planned 5')).toBeVisible();

  await test.step('a tap shows the member and moves it, with Undo', async () => {
    await picture.tap(beam);
    await expect(page.getByText('H400x200 · 350 kg · Phase 2')).toBeVisible();
    await button(page, 'Mark fabricated').click();
    await picture.expectHue(beam, 'blue');
    await button(page, 'Undo').click();
    await picture.expectHue(beam, 'grey');
    await button(page, 'Clear selection').click();
  });

  await test.step("someone else's change recolours it, and the legend filters", async () => {
    await project.move([project.idOf(column)], 'inspected');
    await picture.expectHue(column, 'yellow');
    await button(page, 'Planned 4').click();
    await picture.expectHue(column, 'grey');
    await button(page, 'Planned 4').click();
  });

  await test.step('several are moved together', async () => {
    await picture.tap(beam);
    await button(page, 'Select several').click();
    await picture.tap(farColumn);
    await expect(page.getByText('2 selected')).toBeVisible();
    await expect(page.getByText('750 kg')).toBeVisible();
    await button(page, 'Mark fabricated').click();
    await expect(button(page, 'Fabricated 2')).toBeVisible();
  });

  await test.step('a mark is found, and a member hidden', async () => {
    await button(page, 'Find a mark').click();
    await page.getByRole('searchbox').fill('c1');
    await page.getByRole('searchbox').press('Enter');
    await picture.expectHue(beam, 'grey');
    await picture.expectHue(farColumn, 'blue');
    await button(page, 'Clear C-1 · 2 members').click();
    await picture.tap(column);
    await button(page, 'Actions').click();
    await button(page, 'Hide').click();
    await picture.expectHue(column, 'grey');
    await button(page, 'Clear 1 hidden').click();
  });

  await test.step('a section cuts the beam away', async () => {
    await picture.expectHue(beam, 'blue');
    await button(page, 'Section').click();
    await picture.expectHue(beam, 'grey');
    await button(page, 'Keep the other side').click();
    await picture.expectHue(beam, 'blue');
    await button(page, 'Remove the section').click();
  });

  await test.step('the replay shows yesterday and the plan', async () => {
    await button(page, 'Replay').click();
    await button(page, 'Date: one step back').click();
    await expect(button(page, 'Planned 5')).toBeVisible();
    await picture.expectHue(column, 'grey');
    await button(page, 'Play').click();
    await expect(button(page, 'Shipped 2')).toBeVisible();
    await picture.expectHue(beam, 'green');
    await button(page, 'Close the replay').click();
  });

  await test.step('several are put on a truck', async () => {
    await project.plan([]);
    await picture.tap(beam);
    await button(page, 'Select several').click();
    await picture.tap(column);
    await button(page, 'Actions').click();
    await button(page, /^Put on a truck/).click();
    await button(page, /^Load 1/).click();
    await expect(page.getByText('2 members planned for Load 1')).toBeVisible();
  });

  await test.step('colour shows lateness, phases and loads', async () => {
    for (const [colouring, chip, serial, hue] of [
      ['Late and held', 'Late 1', farColumn, 'yellow'],
      ['Phase', 'Phase 2 · 3', beam, 'yellow'],
      ['Shipment', 'Load 1 · 2', beam, 'blue'],
    ]) {
      await button(page, 'Colour by').click();
      await page.getByRole('radio', { name: colouring }).click();
      await expect(button(page, chip)).toBeVisible();
      await picture.expectHue(serial, hue);
    }
  });

  await button(page, '1 not in the model').click();
  await button(page, /LADDER/).click();
  await expect(page.getByText('Not in the model', { exact: true })).toBeVisible();
});

test('Show in 3D opens from a member, a list, a phase and a shipment', async ({ page, company }) => {
  const project = await addFrame(company);
  await project.move(project.ids, 'fabricated');
  const load = await project.plan([project.idOf(column)]);
  await company.admin.post(`/shipments/${load.id}/status`, { status: 'departed' });

  await signIn(page, company.admin, `/members/${project.idOf(column)}`);
  await button(page, 'Show in 3D').click();
  let picture = await pictureOn(page);
  await expect(button(page, 'Isolate')).toBeVisible();
  await picture.expectHue(column, 'green');
  expect(Math.abs((await picture.placeOf(column)).x - 175)).toBeLessThan(30);

  const entries = [
    [`${project.path}/members?stage=fabricated`, 'Show in 3D', /Clear 4 members/, farColumn, 'blue'],
    [`${project.path}/overview`, 'Show Phase 1 in 3D', 'Clear Phase 1 · 1 not shipped', farColumn, 'blue'],
    [`${project.path}/shipments/${load.id}`, 'Show in 3D', 'Clear Load 1 · 1 member', column, 'green'],
  ];
  for (const [path, entry, chip, serial, hue] of entries) {
    await page.goto(`/app${path}`);
    await button(page, entry).click();
    picture = await pictureOn(page);
    await expect(button(page, chip)).toBeVisible();
    await picture.expectHue(serial, hue);
    expect((await huesAt(page, { x: 170, y: 480 }, 165))[hue === 'blue' ? 'green' : 'blue']).toBe(0);
  }
});

test('In the field a model waits for Wi-Fi, works offline, repairs itself and is renewed', async ({
  page,
  company,
}) => {
  const project = await addProject(company, 4);
  await project.move(project.ids, 'painted');
  await page.addInitScript(() => Object.defineProperty(navigator.connection, 'type', { value: 'cellular' }));
  await signIn(page, company.admin, `${project.path}/model`);
  await expect(page.getByText('No model yet')).toBeVisible();

  // The first link has expired, and the second brings a damaged file.
  const faults = [{ status: 403 }, { body: frameFile().subarray(0, 70) }];
  await page.route(/\/files\/.*signature/, (route) =>
    faults.length ? route.fulfill(faults.shift()) : route.continue(),
  );
  await giveModel(company, project, frameFile(), 12_000_000);
  await expect(page.getByText('Open on Wi-Fi')).toBeVisible();
  await button(page, 'Download anyway').click();
  await (await pictureOn(page)).expectHue(beam, 'purple');
  expect(faults).toEqual([]);

  setOffline(company, true);
  await page.reload();
  let picture = await pictureOn(page);
  await picture.turn(40);
  await picture.tap(beam);
  await button(page, 'Mark inspected').click();
  const pose = await picture.pose();

  await test.step('a page that has ended comes back as it was', async () => {
    await Promise.all([picture.frame.waitForNavigation(), picture.frame.evaluate(() => location.reload())]);
    await picture.frame.waitForFunction(() => window.viewer?.state().framesDrawn > 0);
    await picture.expectHue(beam, 'yellow');
    expect(await picture.pose()).toEqual(pose);
    expect((await huesAt(page, await picture.placeOf(beam), 25)).red).toBeGreaterThan(20);
  });

  setOffline(company, false);
  await giveModel(company, project, frameFile());
  await expect(page.getByText('Rev 1 · kept offline')).toBeVisible();
  await button(page, 'Update').click();
  await expect(page.getByText('Rev 2 · kept offline')).toBeVisible();
  picture = await pictureOn(page);
  await picture.expectHue(beam, 'yellow');

  await giveModel(company, project, frameFile().subarray(0, 70));
  await button(page, 'Update').click();
  await expect(page.getByText(/The model file is damaged/)).toBeVisible();
});
