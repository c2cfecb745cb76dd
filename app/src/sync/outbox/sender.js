import { coalesce } from '../../helpers/concurrency';
import { onOtherTab, withLock } from '../../libs/otherTabs';
import { queueLoaded } from '../../redux/slice/queueSlice';
import { isOnline, store, watchState } from '../../redux/store';
import { refreshTopic } from '../topics';
import { deliver } from './deliver';
import { dropOldAnswers, queuedEntries, readEntries, removeEntry, rereadEntry } from './entryStore';
import { nextInLane } from './order';

const LANES = ['records', 'files'];
// No wait is longer, so a later time means that the clock was set back.
const LONGEST_WAIT_MS = 15 * 60_000;
const TRY_AGAIN_MS = 3000;

let running = false;
const timers = {};

function wakeIn(lane, ms) {
  clearTimeout(timers[lane]);
  if (running) timers[lane] = setTimeout(sendWaiting, ms);
}

async function drain(lane) {
  while (running && isOnline()) {
    const entry = nextInLane(queuedEntries(), lane);
    if (!entry) return;
    const wait = entry.notBefore - Date.now();
    if (wait > 0 && wait <= LONGEST_WAIT_MS) return wakeIn(lane, wait);
    await deliver(entry);
    // A refusal refreshes too: it means that the device's picture was out of date.
    const outcome = queuedEntries().find(({ id }) => id === entry.id);
    if (outcome?.status === 'refused') entry.topics.forEach((topic) => refreshTopic(topic));
  }
}

/** A sent entry stays until its topics are fresh, so that its change never blinks off the screen. */
async function retireSent() {
  const sent = queuedEntries().filter((entry) => entry.status === 'sent');
  if (!running || !sent.length || !isOnline()) return;
  const topics = new Map(
    sent.flatMap((entry) => entry.topics).map((topic) => [JSON.stringify(topic), topic]),
  );
  const fresh = await Promise.all(
    [...topics.values()].map((topic) => refreshTopic(topic, { offScreen: !topic.shownOnly })),
  );
  if (fresh.includes(false) || !isOnline()) return wakeIn('sent', TRY_AGAIN_MS);
  for (const entry of sent) await removeEntry(entry);
}

const jobs = [
  ...LANES.map((lane) => [lane, () => withLock(`outbox-${lane}`, () => drain(lane))]),
  ['sent', retireSent],
].map(([name, job]) => coalesce(() => job().catch(() => wakeIn(name, TRY_AGAIN_MS))));

/** Sends whatever can go now. It runs by itself; a background task can also wait for it. */
async function sendWaiting() {
  await Promise.all(jobs.map((job) => job()));
}

export async function loadOutbox(userId) {
  store.dispatch(queueLoaded(await readEntries(userId)));
}

export function startSending(userId) {
  running = true;
  const stops = [
    watchState((state) => state.queue.entries, sendWaiting),
    watchState((state) => state.connection.online, sendWaiting),
    onOtherTab('outbox', rereadEntry),
  ];
  sendWaiting();
  dropOldAnswers(userId).catch(() => {});
  return () => {
    running = false;
    stops.forEach((stop) => stop());
    Object.values(timers).forEach(clearTimeout);
  };
}
