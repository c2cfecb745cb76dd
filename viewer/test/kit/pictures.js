/**
 * The share of the model's pixels in which the picture at rest differs from the full geometry. A pixel
 * differs when the other picture has nothing like its colour there or one pixel away, either way round.
 *
 * One render drops whatever falls between two pixel centres, which the viewer must still show. So a
 * pixel that the viewer adds is looked for in `samples` full renders, each a fraction of a pixel apart.
 */
export const shareDiffering = (page, { detail = 'rest', samples = 4 } = {}) =>
  page.evaluate(
    ([tested, count]) => {
      const TOLERANCE = 32;
      const { pixels: drawn, width, height } = window.pixelsOf(tested);
      const fulls = Array.from({ length: count }, (_, i) => {
        const [right, down] = [i / count, ((i * 3) % count) / count].map((at) => (at > 0.5 ? at - 1 : at));
        window.viewer.shift(right, down);
        const { pixels } = window.pixelsOf('full');
        window.viewer.shift(-right, -down);
        return pixels;
      });
      const gl = document.querySelector('canvas').getContext('webgl2');
      const empty = Uint8Array.from(gl.getParameter(gl.COLOR_CLEAR_VALUE), (channel) => channel * 255 + 0.5);
      const gap = (a, i, b, j) =>
        Math.max(Math.abs(a[i] - b[j]), Math.abs(a[i + 1] - b[j + 1]), Math.abs(a[i + 2] - b[j + 2]));
      const around = [0, -1, 1].flatMap((dy) => [0, -1, 1].map((dx) => (dy * width + dx) * 4));
      const matched = (a, b, at) => around.some((step) => gap(a, at, b, at + step) <= TOLERANCE);
      let covered = 0;
      let differing = 0;
      for (let y = 1; y < height - 1; y++) {
        for (let x = 1, at = (y * width + 1) * 4; x < width - 1; x++, at += 4) {
          if (gap(fulls[0], at, empty, 0) <= 1 && gap(drawn, at, empty, 0) <= 1) continue;
          covered++;
          if (!matched(fulls[0], drawn, at) || !fulls.some((full) => matched(drawn, full, at))) differing++;
        }
      }
      return differing / covered;
    },
    [detail, samples],
  );

/** Which of these members leave no pixel when each is shown alone. */
export const membersNotShowing = (page, serials) =>
  page.evaluate((tested) => {
    const gl = document.querySelector('canvas').getContext('webgl2');
    const palette = [{ color: '#000000', layer: 0 }, { color: '#000000' }];
    const SIDE = 16;
    const pixels = new Uint8Array(SIDE * SIDE * 4);
    const hasInk = () => pixels.some((channel) => channel < 128);
    return tested.filter((serial) => {
      window.viewer.send({ type: 'paint', palette, classes: `${'0'.repeat(serial)}1` });
      window.viewer.draw('rest');
      // Looking at its middle is quick, and is enough for most.
      const { x, y } = window.viewer.locate(serial);
      const [left, bottom] = [x * devicePixelRatio, gl.drawingBufferHeight - y * devicePixelRatio];
      gl.readPixels(left - SIDE / 2, bottom - SIDE / 2, SIDE, SIDE, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
      return !hasInk() && !window.pixelsOf('rest').pixels.some((channel) => channel < 128);
    });
  }, serials);

const HUES = { red: [1, 0, 0], green: [0, 1, 0], blue: [0, 0, 1], yellow: [1, 1, 0], purple: [1, 0, 1] };

/** The plain name of a colour, however it is shaded; 'grey' for the backdrop too. */
function hueOf(channels) {
  const [low, high] = [Math.min(...channels), Math.max(...channels)];
  if (high - low < 45) return 'grey';
  const pure = channels.map((channel) => (channel - low) / (high - low));
  const distance = (name) => Math.hypot(...HUES[name].map((channel, i) => channel - pure[i]));
  return Object.keys(HUES).sort((a, b) => distance(a) - distance(b))[0];
}

/** How many pixels of each hue a decoded screenshot has. */
export function countHues({ data }) {
  const counts = { grey: 0, red: 0, green: 0, blue: 0, yellow: 0, purple: 0 };
  for (let at = 0; at < data.length; at += 4) counts[hueOf([data[at], data[at + 1], data[at + 2]])]++;
  return counts;
}
