import i18next from 'i18next';
import { noAnswer } from '../api/ApiError';
import { api } from '../api/client';
import { filesApi } from '../api/filesApi';
import { createTurns } from '../helpers/concurrency';
import { fileStore } from '../libs/fileStore';
import { shareFile } from '../libs/shareFile';
import { currentUser } from '../redux/store';
import { cachePlace, currentUserId, projectPlace } from './personal';

const inTurn = createTurns();

const folderOf = (userId, projectId) =>
  `${projectId ? projectPlace(userId, projectId) : cachePlace(userId)}/downloads`;
const pathOf = (key, projectId) => `${folderOf(currentUserId(), projectId)}/${key.replace(/[^\w-]/g, '_')}`;

async function openAt(path) {
  const about = await fileStore.readText(`${path}.json`);
  const file = about && (await fileStore.open(path));
  return file ? { ...JSON.parse(about), ...file } : null;
}

/** A file that is already on the device, as `{uri, name, contentType, size}`, or null. */
export const downloadedFile = async (key, { projectId } = {}) => openAt(pathOf(key, projectId));

/**
 * The same, fetched first if need be; a key's content never changes. A file with a `projectId` is
 * removed when access to that project ends. `onProgress` gets 0 to 1.
 */
export async function downloadFile(key, { projectId, onProgress, signal } = {}) {
  const userId = currentUserId();
  const path = pathOf(key, projectId);
  return inTurn(path, async () => {
    const kept = await openAt(path);
    if (kept) return kept;
    const { url, name, contentType, size } = await filesApi.link(key);
    const report = (bytes) => onProgress?.(Math.min(1, bytes / size));
    await fileStore.download(path, url, { signal, onProgress: report }).catch((error) => {
      throw signal?.aborted ? error : noAnswer({ cause: error.message });
    });
    if (currentUser()?.id !== userId) {
      await fileStore.remove(path);
      throw noAnswer();
    }
    await fileStore.writeText(`${path}.json`, JSON.stringify({ name, contentType }));
    return openAt(path);
  });
}

export async function removeDownload(key, { projectId } = {}) {
  const path = pathOf(key, projectId);
  await fileStore.remove(`${path}.json`);
  await fileStore.remove(path);
}

/** Bytes kept for one project, or for everything. */
export async function cachedBytes(projectId) {
  return fileStore.sizeOf(projectId ? projectPlace(currentUserId(), projectId) : cachePlace(currentUserId()));
}

/** Removes one project's downloads, or those of every project and all others. */
export async function removeDownloads(projectId) {
  const userId = currentUserId();
  const projects = projectId
    ? [projectId]
    : [null, ...(await fileStore.list(`${cachePlace(userId)}/projects`))];
  await Promise.all(projects.map((id) => fileStore.removeFolder(folderOf(userId, id))));
}

/** Hands a stored file to the share sheet, or to the browser's downloads. */
export const shareStoredFile = async (key, options) => shareFile(await downloadFile(key, options));

/** The same for a document that a route makes on demand, in the app's language. Options: `method`, `body`. */
export async function shareDocument(path, name, options) {
  const params = { language: i18next.language };
  await shareFile({ name, ...(await api.document(path, { ...options, params })) });
}
