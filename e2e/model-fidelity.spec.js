import { expect, test } from '@playwright/test';
import { TEST_MODELS } from '../viewer/test/kit/models.js';
import { PHONE, showModel } from '../viewer/test/kit/page.js';
import { membersNotShowing, shareDiffering, sharesByView } from '../viewer/test/kit/pictures.js';

// With no flights, the frames drawn are the same on every run.
test.use({ ...PHONE, contextOptions: { reducedMotion: 'reduce' } });

for (const { name, skip, load } of TEST_MODELS) {
  test(`At rest the picture matches the full geometry of ${name}`, async ({ page }) => {
    test.skip(Boolean(skip), skip || '');
    const viewer = await showModel(page, await load());
    for (const [view, share] of Object.entries(await sharesByView(page, viewer))) {
      expect.soft(share, view).toBeLessThan(0.02);
    }

    // From above, columns are seen end-on and plates edge-on.
    await viewer.send({ type: 'frame', view: 'top' });
    await viewer.settle();
    expect(await membersNotShowing(page, viewer.model)).toEqual([]);
  });
}

test('The checks notice a picture with too little in it', async ({ page }) => {
  const viewer = await showModel(page, await TEST_MODELS[1].load());
  await viewer.send({ type: 'frame', serials: [1] });
  await viewer.settle();
  expect(await shareDiffering(page, 'crude')).toBeGreaterThan(0.02);
  await viewer.send({ type: 'section', cut: { axis: 'z', at: 0 } });
  expect(
    await membersNotShowing(page, { ...viewer.model, serials: viewer.model.serials.slice(0, 3) }),
  ).toEqual([1]);
});
