import { placePart } from '../../src/format/placePart.js';

/**
 * The share of the model's pixels in which the picture at rest differs from the full geometry. A pixel
 * differs when the other picture has nothing like its colour there or one pixel away, either way round.
 */
export const shareDiffering = (page, detail = 'rest') =>
  page.evaluate((tested) => {
    const TOLERANCE = 32;
    const { pixels: drawn, width, height } = window.pixelsOf(tested);
    const { pixels: full } = window.pixelsOf('full');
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
        if (gap(full, at, empty, 0) <= 1 && gap(drawn, at, empty, 0) <= 1) continue;
        covered++;
        if (!matched(full, drawn, at) || !matched(drawn, full, at)) differing++;
      }
    }
    return differing / covered;
  }, detail);

/** The share that differs from above, from the front, in the overview, and close to one member. */
export async function sharesByView(page, viewer) {
  const frames = { top: { view: 'top' }, front: { view: 'front' }, home: { view: 'home' } };
  const shares = {};
  for (const [name, frame] of Object.entries({
    ...frames,
    close: { serials: [viewer.model.serials.at(-1)] },
  })) {
    await viewer.send({ type: 'frame', ...frame });
    await viewer.settle();
    shares[name] = await shareDiffering(page);
  }
  return shares;
}

function boundsBySerial(model) {
  const bounds = new Map();
  for (let part = 0; part < model.parts.count; part++) {
    const serial = model.serials[model.parts.member[part]];
    if (!serial) continue;
    if (!bounds.has(serial))
      bounds.set(
        serial,
        [0, 1, 2].map(() => [Infinity, -Infinity]),
      );
    placePart(model, part).forEach((value, i) => {
      const range = bounds.get(serial)[i % 3];
      range[0] = Math.min(range[0], value);
      range[1] = Math.max(range[1], value);
    });
  }
  return [...bounds];
}

/** The serials that leave no pixel with nothing in front of them. Members that lie apart share a frame. */
export const membersNotShowing = (page, model) =>
  page.evaluate((members) => {
    const MARGIN = 2;
    const rounds = [];
    for (const [serial, [xs, ys, zs]] of members) {
      const corners = xs.flatMap((x) => ys.flatMap((y) => zs.map((z) => window.viewer.project([x, y, z]))));
      const [[left, right], [top, bottom]] = ['x', 'y'].map((axis) => {
        const places = corners.map((corner) => Math.round(corner[axis] * devicePixelRatio));
        return [Math.min(...places) - MARGIN, Math.max(...places) + MARGIN];
      });
      const isApart = (other) =>
        other.left > right || other.right < left || other.top > bottom || other.bottom < top;
      const round = rounds.find((others) => others.every(isApart)) ?? rounds[rounds.push([]) - 1];
      round.push({ serial, left, right, top, bottom });
    }

    const palette = [{ color: '#000000', layer: 0 }, { color: '#000000' }];
    return rounds.flatMap((round) => {
      const classes = [];
      for (const { serial } of round) classes[serial] = 1;
      window.viewer.send({
        type: 'paint',
        palette,
        classes: Array.from(classes, (shown) => shown ?? 0).join(''),
      });
      const { pixels, width, height } = window.pixelsOf('rest');
      function hasInk({ left, right, top, bottom }) {
        for (let y = top; y <= bottom; y++) {
          for (let x = left; x <= right; x++)
            if (pixels[((height - 1 - y) * width + x) * 4] < 128) return true;
        }
        return false;
      }
      return round.filter((member) => !hasInk(member)).map(({ serial }) => serial);
    });
  }, boundsBySerial(model));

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
