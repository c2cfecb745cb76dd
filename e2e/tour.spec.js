import { expectAccessible } from './kit/accessible.js';
import { test as base, expect, setOffline, signIn } from './kit/fixtures.js';
import { brokenWords, declaredScreens, isSettled, linkTo, otherViews, startDemo } from './kit/tour.js';

// With this set to a folder, the tour runs in every condition and leaves a picture of each screen there.
const { SCREENSHOTS } = process.env;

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

const STOPS = [...declaredScreens(), ...(SCREENSHOTS ? otherViews : [])];
const SMALL = { viewport: { width: 360, height: 740 } };
const DESKTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };
const CONDITIONS = {
  phone: {},
  'small-dark-korean': { ...SMALL, colorScheme: 'dark', locale: 'ko-KR' },
  ...(SCREENSHOTS && {
    desktop: DESKTOP,
    'desktop-dark': { ...DESKTOP, colorScheme: 'dark' },
    'large-text': { textSize: 32 },
    'large-text-korean': { textSize: 32, locale: 'ko-KR' },
    offline: { ...SMALL, offline: true },
  }),
};

/** Opens every screen that `things` can fill, and gives the faults found. */
async function tour(page, company, { name, things, offline }) {
  const faults = [];

  async function visit(link) {
    await page.goto(link);
    await page.waitForFunction(isSettled);
    if (await page.evaluate(() => document.documentElement.scrollWidth > innerWidth))
      throw new Error('Too wide');
    if (SCREENSHOTS) await expect.poll(() => page.evaluate(brokenWords)).toEqual([]);
    await expectAccessible(page);
  }

  for (const isPublic of [true, false]) {
    if (!isPublic) await signIn(page, company.admin);
    if (!isPublic && offline) setOffline(company, true);
    for (const stop of STOPS.filter((each) => each.isPublic === isPublic)) {
      const link = linkTo(stop, things);
      if (!link) continue;
      await visit(link).catch((error) => faults.push(`${stop.name}: ${error.message}`));
      if (SCREENSHOTS) await page.screenshot({ path: `${SCREENSHOTS}/${name}/${stop.name}.png` });
    }
  }
  setOffline(company, false);
  return faults;
}

for (const [name, { textSize, offline, ...device }] of Object.entries(CONDITIONS)) {
  test(`every screen of the demo opens, fits and is accessible: ${name}`, async ({ demo, newDevice }) => {
    const { things } = demo;
    expect(STOPS.filter((stop) => !linkTo(stop, things))).toEqual([]);
    const page = await newDevice(device);
    if (textSize) {
      // The browser's own setting, of which 16 is the usual. As on a phone, text grows and the layout does not.
      const browser = await page.context().newCDPSession(page);
      await browser.send('Page.setFontSizes', { fontSizes: { standard: textSize } });
    }
    expect(await tour(page, demo, { name, things, offline })).toEqual([]);
  });
}

if (SCREENSHOTS) {
  base('every screen of a new company opens, fits and is accessible', async ({ company, newDevice }) => {
    const { id: projectId } = await company.admin.post('/projects', { code: 'P-1', name: 'Warehouse' });
    const page = await newDevice(SMALL);
    expect(await tour(page, company, { name: 'empty', things: { projectId } })).toEqual([]);
  });
}
