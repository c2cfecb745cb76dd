import { needsSamples, samplePath } from '#testkit/samples.js';
import { withBuilding } from '../viewer/test/kit/models.js';
import { expect, signIn, test } from './kit/fixtures.js';
import { pictureOn } from './kit/model.js';
import { button, chooseFiles } from './kit/screen.js';

test.use({ companyOptions: { onDisk: true } });

const withSteel = (use) =>
  needsSamples.skip
    ? withBuilding({ type: 'frame', members: 200 }, use)
    : use(samplePath('models/tekla-steel.ifc'), { members: 243, weightKg: 7411.59 });

/** The heaviest member whose middle nothing hides, clear of the screen's controls. */
async function beamInView(picture, members) {
  await picture.settle();
  const serial = await picture.frame.evaluate(
    (serials) =>
      serials.find((candidate) => {
        const { x, y } = window.viewer.locate(candidate);
        const isFree = x > 20 && x < 310 && y > 70 && y < 460;
        return isFree && [-1, 0, 1].every((dy) => window.viewer.pick(x, y + dy, 0) === candidate);
      }),
    members.toSorted((one, other) => other.weightKg - one.weightKg).map((member) => member.serial),
  );
  return members.find((member) => member.serial === serial);
}

test('A steel model goes in, and a beam marked in 3D stays marked after a restart', async ({
  newDevice,
  company,
}) => {
  const page = await newDevice({ deviceScaleFactor: 2 });
  await signIn(page, company.admin, '/production');
  await button(page, 'New project').first().click();
  await page.getByLabel('Name', { exact: true }).fill('Roof steel');
  await page.getByLabel('Code', { exact: true }).fill('P-2701');
  await button(page, 'Create project').click();

  const total = await withSteel(async (path, { members, weightKg }) => {
    await button(page, 'Import model or list').click();
    await chooseFiles(button(page, 'Choose a file'), path);
    const weight = `${weightKg.toLocaleString('en', { maximumFractionDigits: 1 })} kg`;
    await expect(page.getByText(weight, { exact: true }).filter({ visible: true })).toBeVisible({
      timeout: 60_000,
    });
    await expect(page.getByText(String(members), { exact: true }).filter({ visible: true })).toBeVisible();
    return members;
  });
  await button(page, 'Apply').click();
  await button(page, 'Open the project').click();
  await button(page, '3D model').click();

  const picture = await pictureOn(page);
  const { yaw } = await picture.pose();
  await picture.turn(50);
  expect((await picture.pose()).yaw).toBeLessThan(yaw - 0.2);

  const [project] = (await company.admin.get('/projects')).items;
  const { items } = await company.admin.get(`/projects/${project.id}/members?limit=1000`);
  const beam = await beamInView(picture, items);
  await picture.expectHue(beam.serial, 'grey');
  await picture.tap(beam.serial);
  await expect(page.getByRole('heading', { name: beam.mark })).toBeVisible();
  await button(page, 'Mark fabricated').click();

  async function expectFabricated(device, shown) {
    await shown.expectHue(beam.serial, 'blue');
    await expect(button(device, 'Fabricated 1')).toBeVisible();
    await expect(button(device, `Planned ${total - 1}`)).toBeVisible();
    await button(device, 'Open').click();
    await expect(
      device.getByRole('listitem').filter({ hasText: 'Fabricated' }).filter({ hasText: company.admin.name }),
    ).toBeVisible();
  }
  await expectFabricated(page, picture);
  await expect.poll(async () => (await company.admin.get(`/members/${beam.id}`)).stage).toBe('fabricated');

  await company.restart();
  const other = await newDevice({ deviceScaleFactor: 2 });
  await signIn(other, company.admin, `/projects/${project.id}/model?memberId=${beam.id}`);
  await expectFabricated(other, await pictureOn(other));
});
