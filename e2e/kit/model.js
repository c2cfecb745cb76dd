import { recordFile } from '#platform/files/records.js';
import { underLock } from '../../server/test/production/kit.js';
import { expect } from './fixtures.js';
import { hueAt } from './pixels.js';

/** Makes `bytes` the project's next model, with no import in between. `size` is the size that it announces. */
export async function giveModel(company, project, bytes, size = bytes.length) {
  const file = await company.api.files.put({ name: 'model.bin', bytes });
  await underLock(company, project.id, async (ctx) => {
    const { key } = await recordFile(ctx, file);
    await ctx.db
      .updateTable('projects')
      .set((eb) => ({ modelFileKey: key, modelBytes: size, modelRevision: eb('modelRevision', '+', 1) }))
      .where('id', '=', project.id)
      .execute();
  });
}

/** The picture on the model screen, once it shows. Members go by serial. */
export async function pictureOn(page) {
  const element = page.locator('iframe').last();
  await page.getByTestId('model-controls').last().waitFor();
  const frame = await (await element.elementHandle()).contentFrame();

  async function settle() {
    // A command is on its way for a frame or two before the page knows of it.
    await page.waitForTimeout(150);
    await frame.waitForFunction(() => !window.viewer.state().busy);
  }
  async function placeOf(serial) {
    await settle();
    const { x, y } = await frame.evaluate((wanted) => window.viewer.locate(wanted), serial);
    const box = await element.boundingBox();
    return { x: box.x + x, y: box.y + y };
  }
  return {
    frame,
    settle,
    placeOf,
    pose: async () => (await settle(), frame.evaluate(() => window.viewer.state().pose)),
    async tap(serial) {
      const { x, y } = await placeOf(serial);
      await page.touchscreen.tap(x, y);
    },
    expectHue: (serial, hue) => expect.poll(async () => hueAt(page, await placeOf(serial), 1)).toBe(hue),
    async turn(dx) {
      await page.mouse.move(60, 520);
      await page.mouse.down();
      await page.mouse.move(60 + dx, 520, { steps: 6 });
      await page.waitForTimeout(150);
      await page.mouse.up();
    },
  };
}
