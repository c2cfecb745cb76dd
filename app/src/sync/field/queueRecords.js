import { ApiError } from '../../api/ApiError';
import { answerOf, cancelIfUnsent, enqueue } from '../outbox/outbox';
import { INSPECTION_KIND } from '../production/pendingChanges';
import { dropDraftPhotos, openDraftPhoto } from './draftPhotos';

async function queuePhoto(photo, { projectId, memberId, caption }, name) {
  const file = await openDraftPhoto(photo);
  if (!file) throw new ApiError({ code: 'file_missing', message: 'The file is no longer on this device.' });
  const body = { ...(memberId && { memberId }), caption, takenAt: photo.takenAt };
  return enqueue({
    kind: 'photo.add',
    request: { method: 'POST', path: `/projects/${projectId}/photos`, body },
    file: { ...photo, ...file },
    label: { key: 'field.queuedPhoto', values: { name } },
    topics: [{ topic: 'photos', projectId }],
    meta: { projectId },
  });
}

/** Queues `photos`, then whatever `finish(entries)` does. If the device runs out of room, it takes them back. */
async function queueWithPhotos({ photos, ...about }, name, finish) {
  const entries = [];
  try {
    for (const photo of photos) entries.push(await queuePhoto(photo, about, name));
    await finish?.(entries);
  } catch (error) {
    await Promise.allSettled(entries.map(({ id }) => cancelIfUnsent(id)));
    throw error;
  }
  await dropDraftPhotos(photos);
}

/** `name` says what the photos are of, under Waiting uploads. */
export const queuePhotos = (values, name) => queueWithPhotos(values, name);

export function queueInspection(store, { photos, ...inspection }, name) {
  const { memberId, item } = inspection;
  const projectId = store.project.id;
  const made = { at: new Date().toISOString(), seenVersion: store.version };
  return queueWithPhotos({ photos, projectId, memberId, caption: item }, name, (entries) => {
    const photoIds = entries.map((entry) => answerOf(entry, 'id'));
    return enqueue({
      kind: INSPECTION_KIND,
      request: { method: 'POST', path: '/inspections', body: { ...inspection, ...made, photoIds } },
      subject: `inspections/${memberId}`,
      label: { key: 'field.queuedInspection', values: { name, item } },
      topics: ['inspections', { topic: 'projects', projectId, shownOnly: true }],
      meta: { projectId },
    });
  });
}
