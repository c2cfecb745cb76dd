import { isOnMobileData } from '../libs/network';
import { downloadFile, downloadedFile, removeDownload } from './downloads';
import { personalCache } from './personal';

const MOBILE_DATA_BYTES = 10_000_000;

const noteOf = (projectId) => `model/${projectId}`;

/** The project's model on this device as `{key, revision, uri}`: the current one, an earlier one, or null. */
export async function keptModel({ id: projectId, modelFileKey, modelRevision }) {
  const noted = await personalCache.read(noteOf(projectId));
  for (const model of [{ key: modelFileKey, revision: modelRevision }, noted]) {
    const file = model?.key && (await downloadedFile(model.key, { projectId }));
    if (file) return { ...model, uri: file.uri };
  }
  return null;
}

export const shouldWaitForWifi = async ({ modelBytes }) => modelBytes > MOBILE_DATA_BYTES && isOnMobileData();

/** Fetches the current model, and only then removes the one that it replaces. */
export async function fetchModel({ id: projectId, modelFileKey: key, modelRevision: revision }, onProgress) {
  const download = () => downloadFile(key, { projectId, onProgress });
  // A link lasts 15 minutes, which a sleeping phone can outstay. Each try signs a new one.
  const { uri } = await download().catch((error) =>
    error.code === 'network' ? download() : Promise.reject(error),
  );
  const earlier = await personalCache.read(noteOf(projectId));
  await personalCache.write(noteOf(projectId), { key, revision });
  if (earlier && earlier.key !== key) await removeDownload(earlier.key, { projectId });
  return { key, revision, uri };
}

export const discardModel = (projectId, { key }) => removeDownload(key, { projectId });
