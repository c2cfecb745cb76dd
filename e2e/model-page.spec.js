import { expect, test } from '@playwright/test';
import { LAYER, valueAtSerial } from '#viewer/protocol.js';
import { BRACE_CENTRE, PLATE_CENTRES, SERIALS, frameFile } from '../viewer/test/kit/frame.js';
import { PHONE, paintOf, showModel, startPage } from '../viewer/test/kit/page.js';
import { hueAt, huesAt } from './kit/pixels.js';

test.use(PHONE);

const placeOf = (page, point) => page.evaluate((at) => window.viewer.project(at), point);
const locate = (page, serial) => page.evaluate((wanted) => window.viewer.locate(wanted), serial);
const gap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** Real touches. Each step is where the fingers are; they rest before lifting, unless it is a flick. */
async function drag(page, steps, { flick = false } = {}) {
  const session = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  const touch = (type, fingers, seconds) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map((place, id) => ({ ...place, id })),
      timestamp: (timestamp += seconds),
    });
  for (const [i, fingers] of steps.entries())
    await touch(i === 0 ? 'touchStart' : 'touchMove', fingers, 0.016);
  await touch('touchEnd', [], flick ? 0.008 : 0.3);
}
const sweep = (from, dx, dy) =>
  [0, 1, 2, 3, 4].map((i) => [{ x: from.x + (dx * i) / 4, y: from.y + (dy * i) / 4 }]);

async function tapAt(page, viewer, { x, y }) {
  await page.touchscreen.tap(x, y);
  return (await viewer.next('tap')).serial;
}

test('A thumb turns, slides and pinches about what it touches, and a flick coasts', async ({ page }) => {
  const viewer = await showModel(page, frameFile());
  const start = (await viewer.state()).pose;
  const touched = await locate(page, SERIALS.column);

  await drag(page, sweep(touched, 60, 20));
  await viewer.settle();
  const turned = (await viewer.state()).pose;
  expect(turned.yaw).toBeLessThan(start.yaw - 0.3);
  expect(gap(await locate(page, SERIALS.column), touched)).toBeLessThan(6);

  const pinch = [20, 25, 30, 35, 40].map((half, i) =>
    [-half, half].map((dy) => ({ x: touched.x + i * 20, y: touched.y + dy })),
  );
  const heightOf = async () => gap(await placeOf(page, [0, 0, 1.8]), await placeOf(page, [0, 0, 2.2]));
  const before = await heightOf();
  await drag(page, pinch);
  await viewer.settle();
  expect((await viewer.state()).pose.yaw).toBe(turned.yaw);
  expect((await heightOf()) / before).toBeCloseTo(2, 0);
  expect(gap(await locate(page, SERIALS.column), { x: touched.x + 80, y: touched.y })).toBeLessThan(12);

  await drag(page, sweep({ x: 100, y: 600 }, 60, 0), { flick: true });
  await viewer.settle();
  expect((await viewer.state()).pose.yaw).toBeLessThan(turned.yaw - 1);
  expect(await page.evaluate(() => window.reports.filter(({ type }) => type === 'tap'))).toEqual([]);
});

test('Mouse and keyboard move the camera, and nothing is drawn while nothing changes', async ({ page }) => {
  const viewer = await showModel(page, frameFile());
  const poseAfter = async (act) => {
    const { framesDrawn } = await viewer.state();
    await act();
    await page.waitForFunction((count) => window.viewer.state().framesDrawn > count, framesDrawn);
    await viewer.settle();
    return (await viewer.state()).pose;
  };
  const start = (await viewer.state()).pose;
  await page.mouse.click(10, 10);
  expect((await poseAfter(() => page.mouse.wheel(0, -400))).span).toBeLessThan(start.span * 0.8);
  expect((await poseAfter(() => page.keyboard.press('ArrowLeft'))).yaw).toBeGreaterThan(start.yaw);
  expect((await poseAfter(() => page.keyboard.press('1'))).pitch).toBe(Math.PI / 2);
  expect(await poseAfter(() => page.keyboard.press('0'))).toEqual(start);

  const { framesDrawn } = await viewer.state();
  await page.mouse.move(200, 300, { steps: 10 });
  await page.waitForTimeout(600);
  expect(await viewer.state()).toMatchObject({ framesDrawn, busy: false });
});

test('An assembly of a column and two plates is framed, outlined and tapped as one member', async ({
  page,
}) => {
  const viewer = await showModel(page, frameFile());
  expect([1, 5, 4].map((serial) => valueAtSerial(viewer.shown.drawn, serial))).toEqual([1, 0, 1]);
  await viewer.send({ type: 'select', serials: [SERIALS.column] });
  await viewer.send({ type: 'frame', serials: [SERIALS.column] });
  await viewer.settle();

  const [foot, head] = [await placeOf(page, [0, 0, 0]), await placeOf(page, [0, 0, 4])];
  expect([head.y > 0, foot.y < 700, foot.y - head.y > 450]).toEqual([true, true, true]);
  const rims = [
    [0.35, -0.35, 0],
    [0, -0.74, PLATE_CENTRES[1][2]],
    [0.15, 0.15, 1.2],
  ];
  for (const rim of rims) expect((await huesAt(page, await placeOf(page, rim), 6)).red).toBeGreaterThan(10);
  expect(await tapAt(page, viewer, await placeOf(page, [0, -0.6, 3]))).toBe(SERIALS.column);
});

test('A panel that opens during a flight does not cover the member, and one after it moves nothing', async ({
  page,
}) => {
  const viewer = await showModel(page, frameFile());
  await page.evaluate((serial) => {
    window.viewer.send({ type: 'frame', serials: [serial] });
    window.viewer.send({ type: 'insets', insets: { bottom: 300 } });
  }, SERIALS.column);
  await viewer.settle();
  expect((await placeOf(page, [0, 0, 0])).y).toBeLessThan(400);

  const { pose } = await viewer.state();
  await viewer.send({ type: 'insets', insets: { bottom: 0 } });
  await viewer.settle();
  expect((await viewer.state()).pose).toEqual(pose);
});

test('A tap near a thin brace is enough, a long press says so, and a double tap flies there', async ({
  page,
}) => {
  const viewer = await showModel(page, frameFile());
  const brace = await placeOf(page, BRACE_CENTRE);
  const near = { x: brace.x, y: brace.y + 15 };
  expect(await page.evaluate(({ x, y }) => window.viewer.pick(x, y, 0), near)).toBeNull();
  expect(await tapAt(page, viewer, near)).toBe(SERIALS.brace);
  expect(await tapAt(page, viewer, { x: brace.x, y: brace.y + 60 })).toBeNull();

  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [near] });
  expect(await viewer.next('tap')).toMatchObject({ serial: SERIALS.brace, gesture: 'long' });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  const { x, y } = await locate(page, SERIALS.column);
  await page.mouse.dblclick(x, y);
  await viewer.settle();
  expect(Math.abs((await locate(page, SERIALS.column)).x - 195)).toBeLessThan(30);
});

test('Hidden, ghosted and cut-away members neither show their colour nor take a tap', async ({ page }) => {
  const viewer = await showModel(page, frameFile());
  const beam = await locate(page, SERIALS.beam);
  const paintBeam = (layer) =>
    viewer.send(
      paintOf(viewer.model, (serial) => Number(serial === SERIALS.beam), [
        { color: '#888888' },
        { color: '#2F7FD1', layer },
      ]),
    );
  const look = async () => {
    await viewer.settle();
    return [await hueAt(page, beam), await page.evaluate(({ x, y }) => window.viewer.pick(x, y), beam)];
  };
  for (const layer of [LAYER.hidden, LAYER.ghost]) {
    await paintBeam(layer);
    expect(await look()).toEqual(['grey', null]);
  }
  await paintBeam(LAYER.solid);
  await viewer.send({ type: 'section', cut: { axis: 'z', at: 0.8 } });
  expect(await look()).toEqual(['grey', null]);
  await viewer.send({ type: 'section', cut: { axis: 'z', at: 0.8, flipped: true } });
  expect(await look()).toEqual(['blue', SERIALS.beam]);
});

test('After the graphics context is lost, model, colours, camera and selection come back', async ({
  page,
}) => {
  const viewer = await showModel(page, frameFile());
  await viewer.send({ type: 'select', serials: [SERIALS.beam] });
  await viewer.send({ type: 'frame', serials: [SERIALS.beam] });
  await viewer.settle();
  const before = await huesAt(page);
  const isAsBefore = async () =>
    Object.entries(await huesAt(page)).every(
      ([hue, count]) => Math.abs(count - before[hue]) <= before[hue] / 100,
    );
  const lose = () =>
    page.evaluate(async () => {
      const canvas = document.querySelector('canvas');
      window.losing = canvas.getContext('webgl2').getExtension('WEBGL_lose_context');
      window.losing.loseContext();
      await new Promise((resolve) => canvas.addEventListener('webglcontextlost', resolve));
    });

  await lose();
  expect(await isAsBefore()).toBe(false);
  await page.evaluate(() => window.losing.restoreContext());
  await expect.poll(isAsBefore).toBe(true);

  await lose();
  expect(await viewer.next('error')).toMatchObject({ code: 'context-lost' });
});

test('A missing file, a damaged one and a lack of WebGL are each reported by name', async ({ context }) => {
  const codeFor = async (file, prepare) => {
    const page = await context.newPage();
    if (prepare) await page.addInitScript(prepare);
    return (await (await startPage(page, file)).next('error')).code;
  };
  expect(await codeFor(null)).toBe('unreadable');
  expect(await codeFor(frameFile().subarray(0, 60))).toBe('damaged');
  expect(await codeFor(frameFile(), () => (HTMLCanvasElement.prototype.getContext = () => null))).toBe(
    'no-webgl',
  );
});
