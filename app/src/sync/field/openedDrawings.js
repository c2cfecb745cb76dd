import { drawingKey, nameKey } from '@portal/rules/field/names.js';
import { isUnavailable } from '../../api/ApiError';
import { fieldApi } from '../../api/fieldApi';
import { fileStore } from '../../libs/fileStore';
import { downloadedFile } from '../downloads';
import { currentUserId, projectPlace } from '../personal';
import { projectsOnDevice } from '../projectCache';

// Stored answers are dropped when there are many, so an opened drawing keeps its record beside its file.
const folderOf = (projectId, userId = currentUserId()) => `${projectPlace(userId, projectId)}/drawings`;
const readRecord = async (projectId, id) =>
  JSON.parse(await fileStore.readText(`${folderOf(projectId)}/${id}`));

/** A revision that was removed as wrong must not open again with no signal. */
async function forgetDrawing(id) {
  for (const projectId of await projectsOnDevice()) {
    if (await readRecord(projectId, id)) await fileStore.remove(`${folderOf(projectId)}/${id}`);
  }
}

export async function readDrawing(id) {
  const userId = currentUserId();
  try {
    const drawing = await fieldApi.drawing(id);
    await fileStore.writeText(
      `${folderOf(drawing.projectId, userId)}/${drawing.id}`,
      JSON.stringify(drawing),
    );
    return drawing;
  } catch (error) {
    if (isUnavailable(error)) await forgetDrawing(id);
    if (error.code !== 'network') throw error;
    const records = await Promise.all(
      (await projectsOnDevice()).map((projectId) => readRecord(projectId, id)),
    );
    return records.find(Boolean) ?? Promise.reject(error);
  }
}

/** The project's drawings that open with no signal, narrowed and ordered as the server's list is. */
export async function openedDrawings(projectId, { drawingNo, q = '' }) {
  const found = [];
  for (const id of await fileStore.list(folderOf(projectId))) {
    const drawing = await readRecord(projectId, id);
    const name = nameKey(drawing.drawingNo);
    const isWanted = drawingNo ? name === nameKey(drawingNo) : name.includes(nameKey(q));
    if (isWanted && (await downloadedFile(drawing.fileKey, { projectId }))) found.push(drawing);
  }
  const order = (a, b) => (a < b ? -1 : Number(a > b));
  const issued = ({ issuedOn, uploadedAt }) => issuedOn + uploadedAt;
  found.sort(
    (a, b) => order(drawingKey(a.drawingNo), drawingKey(b.drawingNo)) || order(issued(b), issued(a)),
  );
  return found.map((drawing, place) => ({
    ...drawing,
    isLatest: drawing.isLatest && nameKey(found[place - 1]?.drawingNo ?? '') !== nameKey(drawing.drawingNo),
  }));
}
