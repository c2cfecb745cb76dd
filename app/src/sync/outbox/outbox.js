import { ApiError } from '../../api/ApiError';
import { createTurns } from '../../helpers/concurrency';
import { fileStore } from '../../libs/fileStore';
import { newId } from '../../libs/ids';
import { currentUserId } from '../personal';
import { addEntry, filePath, queuedEntries, removeEntry, updateEntry } from './entryStore';
import { dependantsOf, isStuck } from './order';
import { answerOf, referredIds } from './references';

export { answerOf };

const inTurn = createTurns();
const own = (id) => ({ userId: currentUserId(), id });

async function save(
  userId,
  { kind, request, file, lane, dependsOn = [], subject, label, topics = [], meta },
) {
  const id = newId();
  try {
    if (file) await fileStore.keep(filePath(userId, id), file);
    return await addEntry({
      id,
      userId,
      kind,
      lane: lane ?? (file ? 'files' : 'records'),
      request,
      file: file && { name: file.name, mimeType: file.mimeType, size: file.size },
      dependsOn: [...dependsOn.map((entry) => entry.id ?? entry), ...referredIds(request)],
      subject,
      label,
      topics,
      meta,
      createdAt: new Date().toISOString(),
      order: Math.max(Date.now(), (queuedEntries().at(-1)?.order ?? 0) + 1),
      status: 'waiting',
      tried: false,
      retries: 0,
      notBefore: 0,
      problem: null,
    });
  } catch (error) {
    if (file) await fileStore.remove(filePath(userId, id));
    const message = 'This could not be saved on the device. Free some space and try again.';
    throw new ApiError({ code: 'storage_full', message, details: { cause: error.message } });
  }
}

/** Saves a write on the device and sends it when it can. Resolves to the entry once it is safely stored. */
export async function enqueue(write) {
  const userId = currentUserId();
  return inTurn('enqueue', () => save(userId, write));
}

async function removeWithDependants(id, allowed) {
  const dependants = dependantsOf(queuedEntries(), [id]);
  const { partly } = queuedEntries().find((entry) => entry.id === id) ?? {};
  // Dependants go first, or they would be sent the moment that nothing holds them back.
  if (!(await updateEntry(own(id), (stored) => (allowed(stored) ? { status: 'refused' } : null))))
    return false;
  if (!partly) for (const entry of dependants.reverse()) await removeEntry(entry);
  return removeEntry(own(id));
}

/** For Undo: drops an entry, and those that need it, if the server cannot have seen it. Says if it did. */
export const cancelIfUnsent = (id) => removeWithDependants(id, (entry) => !entry.tried);

/** Gives up a failed, refused or untried entry, and those that need it. */
export const discardEntry = (id) => removeWithDependants(id, (entry) => isStuck(entry) || !entry.tried);

export function retryEntry(id) {
  const fresh = { status: 'waiting', retries: 0, notBefore: 0, problem: null };
  return updateEntry(own(id), (entry) => (entry.status === 'sent' || entry.partly ? null : fresh));
}

/** The waiting copy of an entry's file, as `{uri}`, to show it before it is sent. */
export const queuedFile = (entry) => fileStore.open(filePath(entry.userId, entry.id));
