import { packBySerial } from '../../src/protocol.js';
import { readModel } from '../../src/format/readModel.js';
import { buildPage } from '../../build.js';

export const PHONE = { viewport: { width: 390, height: 700 }, deviceScaleFactor: 2, hasTouch: true };
export const FIVE_COLORS = ['#AEB5C0', '#2F7FD1', '#B45FC9', '#E8B004', '#0E8A5F'];

const ADDRESS = 'http://127.0.0.1/';
let built;

/** A paint command: `classOf(serial)` indexes `palette`. Context takes the first entry. */
export function paintOf(model, classOf, palette = FIVE_COLORS.map((color) => ({ color }))) {
  const last = model.serials.reduce((most, serial) => Math.max(most, serial), 0);
  return {
    type: 'paint',
    palette,
    classes: packBySerial(Array.from({ length: last + 1 }, (_, n) => classOf(n))),
  };
}

/** Loads the real page behind a stand-in for a phone's bridge, and asks it to open `file`. */
export async function startPage(page, file) {
  const { html } = await (built ??= buildPage());
  await page.route(ADDRESS, (route) => route.fulfill({ contentType: 'text/html', body: html }));
  await page.route(`${ADDRESS}model`, (route) => route.fulfill(file ? { body: file } : { status: 404 }));
  await page.addInitScript(() => {
    window.reports = [];
    window.ReactNativeWebView = { postMessage: (text) => window.reports.push(JSON.parse(text)) };
    window.pixelsOf = (detail) => {
      window.viewer.draw(detail);
      const gl = document.querySelector('canvas').getContext('webgl2');
      const pixels = new Uint8Array(gl.drawingBufferWidth * gl.drawingBufferHeight * 4);
      gl.readPixels(0, 0, gl.drawingBufferWidth, gl.drawingBufferHeight, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
      return { pixels, width: gl.drawingBufferWidth, height: gl.drawingBufferHeight };
    };
  });
  await page.goto(ADDRESS);

  const send = (command) => page.evaluate((sent) => window.viewer.send(sent), command);
  await send({ type: 'open', url: 'model' });
  return {
    send,
    state: () => page.evaluate(() => window.viewer.state()),
    /** Waits for the next report of this type, and takes it. */
    async next(type) {
      await page.waitForFunction((wanted) => window.reports.some((report) => report.type === wanted), type);
      return page.evaluate((wanted) => {
        const at = window.reports.findIndex((report) => report.type === wanted);
        return window.reports.splice(at, 1)[0];
      }, type);
    },
    async settle() {
      await page.waitForFunction(() => !window.viewer.state().busy);
    },
  };
}

/** The same with a sound file, shown and painted in five colours. */
export async function showModel(page, file) {
  const model = await readModel(file);
  const viewer = await startPage(page, file);
  await viewer.send(paintOf(model, (serial) => serial % FIVE_COLORS.length));
  const shown = await viewer.next('shown');
  await viewer.settle();
  return { ...viewer, model, shown };
}
