import { expectAccessible } from './kit/accessible.js';
import { test as base, expect, signIn } from './kit/fixtures.js';
import { declaredScreens, isSettled, linkTo, startDemo } from './kit/tour.js';

const test = base.extend({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const demo = await startDemo();
      await use(demo);
      await demo.close();
    },
    { scope: 'worker', timeout: 600_000 },
  ],
  company: ({ demo }, use) => use(demo),
});

test.describe.configure({ mode: 'default', timeout: 1_200_000 });

const DEVICES = {
  phone: {},
  'small-dark-korean': { viewport: { width: 360, height: 740 }, colorScheme: 'dark', locale: 'ko-KR' },
};

for (const [name, device] of Object.entries(DEVICES)) {
  // With SCREENSHOTS set to a folder, this also leaves a picture of each screen there.
  test(`every screen of the demo opens, fits and is accessible: ${name}`, async ({ demo, newDevice }) => {
    const page = await newDevice(device);
    const faults = [];

    async function visit(screen) {
      await page.goto(linkTo(screen, demo.things));
      await page.waitForFunction(isSettled);
      if (await page.evaluate(() => document.documentElement.scrollWidth > innerWidth))
        throw new Error('Too wide');
      await expectAccessible(page);
    }

    for (const isPublic of [true, false]) {
      if (!isPublic) await signIn(page, demo.admin);
      for (const screen of declaredScreens().filter((each) => each.isPublic === isPublic)) {
        await visit(screen).catch((error) => faults.push(`${screen.name}: ${error.message}`));
        const { SCREENSHOTS } = process.env;
        if (SCREENSHOTS) await page.screenshot({ path: `${SCREENSHOTS}/${name}/${screen.name}.png` });
      }
    }
    expect(faults).toEqual([]);
  });
}
