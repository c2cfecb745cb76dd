import { PNG } from 'pngjs';
import { countHues } from '../../viewer/test/kit/pictures.js';

/** Pixels of each hue that the screen shows within `reach` of a place, or all over. */
export async function huesAt(page, place, reach = 3) {
  const clip = place && { x: place.x - reach, y: place.y - reach, width: reach * 2, height: reach * 2 };
  return countHues(PNG.sync.read(await page.screenshot({ clip })));
}

/** The commonest of them. */
export async function hueAt(page, place, reach) {
  return Object.entries(await huesAt(page, place, reach)).sort(([, a], [, b]) => b - a)[0][0];
}
