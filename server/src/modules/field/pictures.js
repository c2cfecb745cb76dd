import sharp from 'sharp';
import { contentTypeOf } from '#platform/files/openFiles.js';
import { invalid } from '#platform/refusals.js';
import { LONG_EDGE } from '#rules/field/schemas.js';

const THUMBNAIL_EDGE = 360;
const MOST_MEGAPIXELS = 250;

// Each picture is read once, so a cache would only hold memory and open files.
sharp.cache(false);

/** sharp writes no metadata unless asked, which is what drops the location. */
const jpegOf = (input, edge, fit) =>
  sharp(input, { autoOrient: true, failOn: 'error', limitInputPixels: MOST_MEGAPIXELS * 1e6 })
    .resize(edge, edge, { fit, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();

/** Stores an upright copy of at most 2048 px, and its thumbnail. Call it outside a transaction. */
export async function storePicture(files, { path, name }) {
  if (!(await contentTypeOf(path)).startsWith('image/'))
    throw invalid('not_an_image', `${name} is not a picture.`, { name });
  const bytes = await jpegOf(path, LONG_EDGE, 'inside').catch(() => {
    const details = { name, limit: MOST_MEGAPIXELS };
    throw invalid('bad_picture', `${name} is damaged, or over ${MOST_MEGAPIXELS} megapixels.`, details);
  });
  const jpegName = `${name.replace(/\.\w+$/, '')}.jpg`;
  return {
    full: await files.put({ name: jpegName, bytes }),
    thumbnail: await files.put({ name: jpegName, bytes: await jpegOf(bytes, THUMBNAIL_EDGE, 'cover') }),
  };
}
