import { fileStore } from '../../libs/fileStore';
import { newId } from '../../libs/ids';
import { currentUserId, workPlace } from '../personal';

const pathOf = ({ id }) => `${workPlace(currentUserId())}/draft-photos/${id}`;

/** Moves picked photos out of the system's cache, so that a form's draft still has them after a restart. */
export async function keepDraftPhotos(picked) {
  const now = Date.now();
  const photos = [];
  for (const [place, file] of picked.entries()) {
    // No two share a time: it orders them, and tells which queued photo the server already has.
    const takenAt = new Date(now - picked.length + place).toISOString();
    const photo = { id: newId(), name: file.name, mimeType: file.mimeType, takenAt };
    await fileStore.keep(pathOf(photo), file);
    photos.push(photo);
  }
  return photos;
}

export const openDraftPhoto = (photo) => fileStore.open(pathOf(photo));

export const dropDraftPhotos = (photos) =>
  Promise.allSettled(photos.map((photo) => fileStore.remove(pathOf(photo))));
