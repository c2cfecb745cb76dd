import { LONG_EDGE } from '@portal/rules/field/schemas.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

/** Lends `work` a decoded picture, and frees it at once: the garbage collector may come several photos later. */
async function withRendered(context, work) {
  let image;
  try {
    image = await context.renderAsync();
    return await work(image);
  } finally {
    context.release();
    image?.release();
  }
}

const save = (image) => image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });

/** A JPEG of at most 2048 px, which also turns HEIC into something every device shows, and drops the location. */
async function shrink({ uri, fileName }) {
  // Measured after decoding, since a picker's own figures may ignore how the camera was held.
  const saved = await withRendered(ImageManipulator.manipulate(uri), (image) => {
    const { width, height } = image;
    if (Math.max(width, height) <= LONG_EDGE) return save(image);
    const edge = width >= height ? { width: LONG_EDGE } : { height: LONG_EDGE };
    return withRendered(ImageManipulator.manipulate(image).resize(edge), save);
  });
  const name = `${(fileName ?? 'photo').replace(/\.\w+$/, '')}.jpg`;
  return { uri: saved.uri, name, mimeType: 'image/jpeg' };
}

async function shrinkAll({ assets }) {
  const photos = [];
  // One at a time: a decoded photo can take 200 MB.
  for (const asset of assets ?? []) photos.push(await shrink(asset));
  return photos;
}

/** Resolves to `[{uri, name, mimeType}]`, empty when cancelled. The system's picker needs no permission. */
export async function pickPhotos({ limit = 0 } = {}) {
  return shrinkAll(
    await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: limit,
    }),
  );
}

/** Whether the person has turned photo access off. It never asks. */
export async function isLibraryDenied() {
  return (await getMediaLibraryPermissionsAsync()).status === 'denied';
}

/** Like `pickPhotos`, from the camera. Rejects with the code `camera_denied` without permission. */
export async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw Object.assign(new Error('The camera is not allowed.'), { code: 'camera_denied' });
  return shrinkAll(await launchCameraAsync({ mediaTypes: ['images'] }));
}

/** Android may close the app while its camera or gallery is open. This gives, once, what was picked then. */
export async function interruptedPhotos() {
  return shrinkAll((await getPendingResultAsync()) ?? {});
}
