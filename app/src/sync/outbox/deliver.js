import { ApiError } from '../../api/ApiError';
import { api } from '../../api/client';
import { fileStore } from '../../libs/fileStore';
import { sendingEnded, sendingProgressed } from '../../redux/slice/queueSlice';
import { store } from '../../redux/store';
import { checkServer } from '../connection';
import { refusalIn } from './answers';
import { filePath, keepAnswer, readAnswer, updateEntry } from './entryStore';
import { mapReferences, referredIds } from './references';

/** The waits before each of the five retries. */
export const BACKOFF_MS = [1000, 3000, 10_000, 30_000, 60_000];
const PAUSE_MS = 5000;

const cannotSend = (code, message) => new ApiError({ status: 400, code, message });

async function callFor({ id, userId, request, file }) {
  const answers = {};
  for (const earlier of referredIds(request)) answers[earlier] = await readAnswer(userId, earlier);
  const { method, path, body } = mapReferences(request, ({ $answerOf, field }) => {
    if (!answers[$answerOf]) throw cannotSend('needs_discarded', 'Something this needs was discarded.');
    return answers[$answerOf][field];
  });
  const kept = file && (await fileStore.open(filePath(userId, id)));
  if (file && !kept) throw cannotSend('file_missing', 'The file is no longer on this device.');
  return {
    method,
    path: [path].flat().join(''),
    body: method === 'DELETE' ? body : (body ?? {}),
    file: file && { ...file, ...kept },
    userId,
    idempotencyKey: id,
    onProgress: (fraction) => store.dispatch(sendingProgressed({ id, fraction })),
  };
}

async function changesAfter(error, entry) {
  const { status = 500, code = 'unknown', message, details } = error;
  const problem = { status, code, message, details };
  if (status === 401 || status === 429) return { notBefore: Date.now() + (error.retryAfterMs ?? PAUSE_MS) };
  if (status >= 400 && status < 500 && status !== 408) return { status: 'refused', problem };
  // Time without a signal costs no retry.
  if (status === 0 && !(await checkServer())) return null;
  if (entry.retries >= BACKOFF_MS.length) return { status: 'failed', problem };
  return { retries: entry.retries + 1, notBefore: Date.now() + BACKOFF_MS[entry.retries], problem };
}

/** Sends one entry and records how it went. */
export async function deliver(candidate) {
  // Marked first: once a request may have reached the server, Undo can no longer just drop it.
  const entry = await updateEntry(candidate, ({ status, notBefore }) =>
    status === 'waiting' && notBefore === candidate.notBefore ? { tried: true } : null,
  );
  if (!entry) return;
  store.dispatch(sendingProgressed({ id: entry.id, fraction: 0 }));
  let changes;
  try {
    const answer = await api.request(await callFor(entry));
    await keepAnswer(entry, answer);
    const problem = await refusalIn(answer, entry);
    changes = problem ? { status: 'refused', partly: true, problem } : { status: 'sent', problem: null };
  } catch (error) {
    changes = await changesAfter(error, entry);
  }
  await updateEntry(entry, () => changes).finally(() => store.dispatch(sendingEnded(entry.id)));
}
