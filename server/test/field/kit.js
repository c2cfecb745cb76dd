import sharp from 'sharp';
import { drawingSheet } from '../../src/demo/drawingSheet.js';

/** As a phone held upright saves it: on its side, with a location. Shown properly, its top half is red. */
export async function phonePhoto(width = 300, height = 200) {
  const red = { create: { width: width / 2, height, channels: 3, background: 'red' } };
  const bytes = await sharp({ create: { width, height, channels: 3, background: 'blue' } })
    .composite([{ input: red, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 6/1 0/1' } })
    .jpeg()
    .toBuffer();
  return { name: 'site.jpg', type: 'image/jpeg', bytes };
}

export async function issueDrawing(person, project, drawingNo, revision, more) {
  const sheet = await drawingSheet({ drawingNo, revision });
  return person.upload(`${project.path}/drawings`, sheet, { drawingNo, revision, ...more });
}
