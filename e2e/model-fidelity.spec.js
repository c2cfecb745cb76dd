import { expect, test } from '@playwright/test';
import { TEST_MODELS } from '../viewer/test/kit/models.js';
import { PHONE, showModel } from '../viewer/test/kit/page.js';
import { membersNotShowing, shareDiffering } from '../viewer/test/kit/pictures.js';

const MEMBERS_TRIED = 80;

test.use(PHONE);

for (const { name, skip, load } of TEST_MODELS) {
  test(`At rest the picture matches the full geometry of ${name}`, async ({ page }) => {
    test.skip(Boolean(skip), skip || '');
    const viewer = await showModel(page, await load());
    const serials = [...viewer.model.serials].filter(Boolean);
    const look = async (frame) => {
      await viewer.send({ type: 'frame', ...frame });
      await viewer.settle();
    };

    for (const frame of [
      { view: 'top' },
      { view: 'front' },
      { view: 'home' },
      { serials: serials.slice(-1) },
    ]) {
      await look(frame);
      expect.soft(await shareDiffering(page), JSON.stringify(frame)).toBeLessThan(0.02);
    }

    // From above, columns are seen end-on and plates edge-on.
    await look({ view: 'top' });
    const stride = Math.ceil(serials.length / MEMBERS_TRIED);
    expect(
      await membersNotShowing(
        page,
        serials.filter((_, i) => i % stride === 0),
      ),
    ).toEqual([]);
  });
}

test('The comparison notices a picture with too little in it', async ({ page }) => {
  const viewer = await showModel(page, await TEST_MODELS[1].load());
  await viewer.send({ type: 'frame', serials: [1] });
  await viewer.settle();
  expect(await shareDiffering(page, { detail: 'crude' })).toBeGreaterThan(0.02);
});
