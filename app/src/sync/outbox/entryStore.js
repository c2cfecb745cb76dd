import { fileStore } from '../../libs/fileStore';
import { keysUnder, readValue, readValuesUnder, removeValue } from '../../libs/keyValue';
import { tellOtherTabs, withLock } from '../../libs/otherTabs';
import { entryRemoved, entrySaved } from '../../redux/slice/queueSlice';
import { currentUser, store } from '../../redux/store';
import { workPlace, writeWork } from '../personal';

// One key for each entry, so that two tabs never overwrite each other's. A later format must still
// read this one: an update may arrive while work is waiting.
const FORMAT = 1;
const LARGEST_INLINE = 20_000;
const ANSWERS_KEPT_MS = 7 * 24 * 60 * 60 * 1000;

const keyOf = (userId, id) => `${workPlace(userId)}/outbox/${id}`;
const answerKey = (userId, id) => `${workPlace(userId)}/answers/${id}`;
const contentPath = (userId, id) => `${keyOf(userId, id)}.json`;
export const filePath = (userId, id) => `${keyOf(userId, id)}.file`;

export const queuedEntries = () => store.getState().queue.entries;
const show = (userId, action) => currentUser()?.id === userId && store.dispatch(action);

async function readEntry(userId, id) {
  const record = await readValue(keyOf(userId, id));
  if (record?.format !== FORMAT) return null;
  if (!record.large) return record;
  const known = queuedEntries().find((entry) => entry.id === id);
  const content = known ?? JSON.parse(await fileStore.readText(contentPath(userId, id)));
  if (content?.request) return { ...record, request: content.request, meta: content.meta };
  // Its author must hear of the loss, and the other entries must still load.
  return { ...record, meta: {}, status: 'refused', partly: true, problem: { code: 'file_missing' } };
}

async function writeEntry(entry) {
  const { request, meta, ...rest } = entry;
  await writeWork(entry.userId, keyOf(entry.userId, entry.id), entry.large ? rest : entry);
  show(entry.userId, entrySaved(entry));
  tellOtherTabs('outbox', { userId: entry.userId, id: entry.id });
  return entry;
}

export async function readEntries(userId) {
  const prefix = keyOf(userId, '');
  const ids = (await keysUnder(prefix)).map((key) => key.slice(prefix.length));
  return (await Promise.all(ids.map((id) => readEntry(userId, id)))).filter(Boolean);
}

/** Takes in what another tab did to an entry. */
export const rereadEntry = ({ userId, id }) =>
  withLock('outbox', async () => {
    const entry = await readEntry(userId, id);
    show(userId, entry ? entrySaved(entry) : entryRemoved(id));
  });

/** A change to thousands of members is too large for a value, so its content goes into a file. */
export async function addEntry(entry) {
  const content = JSON.stringify({ request: entry.request, meta: entry.meta });
  const large = content.length > LARGEST_INLINE;
  if (large) await fileStore.writeText(contentPath(entry.userId, entry.id), content);
  return writeEntry({ ...entry, format: FORMAT, large });
}

/** Applies `changesFor(stored)` to the entry as it is stored now. Null if it is gone or nothing changed. */
export const updateEntry = ({ userId, id }, changesFor) =>
  withLock('outbox', async () => {
    const stored = await readEntry(userId, id);
    show(userId, stored ? entrySaved(stored) : entryRemoved(id));
    const changes = stored && changesFor(stored);
    return changes ? writeEntry({ ...stored, ...changes }) : null;
  });

/** Removes the entry and its files if `allowed(stored)`, and says whether it did. */
export const removeEntry = ({ userId, id }, allowed = () => true) =>
  withLock('outbox', async () => {
    const stored = await readEntry(userId, id);
    if (stored && !allowed(stored)) return false;
    await removeValue(keyOf(userId, id));
    show(userId, entryRemoved(id));
    tellOtherTabs('outbox', { userId, id });
    if (stored?.large) await fileStore.remove(contentPath(userId, id));
    if (stored?.file) await fileStore.remove(filePath(userId, id));
    return stored !== null;
  });

/** Keeps the plain fields of an answer that made something, for entries that refer to it later. */
export async function keepAnswer({ userId, id }, answer) {
  if (!answer?.id && !answer?.key) return;
  const fields = Object.entries(answer).filter(
    ([, value]) => typeof value !== 'object' && `${value}`.length < 200,
  );
  await writeWork(userId, answerKey(userId, id), { at: Date.now(), fields: Object.fromEntries(fields) });
}

export const readAnswer = async (userId, id) => (await readValue(answerKey(userId, id)))?.fields;

export async function dropOldAnswers(userId) {
  const needed = new Set(
    queuedEntries().flatMap((entry) => entry.dependsOn.map((id) => answerKey(userId, id))),
  );
  for (const [key, { at }] of await readValuesUnder(answerKey(userId, ''))) {
    if (!needed.has(key) && Date.now() - at > ANSWERS_KEPT_MS) await removeValue(key);
  }
}
