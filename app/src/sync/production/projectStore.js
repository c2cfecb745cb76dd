import { isUnavailable } from '../../api/ApiError';
import { coalesce } from '../../helpers/concurrency';
import { createSignal } from '../../helpers/signal';
import { currentUser, watchState } from '../../redux/store';
import { onAnswer } from '../outbox/answers';
import { queuedEntries } from '../outbox/entryStore';
import { currentUserId } from '../personal';
import { forgetProject, projectLost, projectsOnDevice } from '../projectCache';
import { sessionEnding } from '../session';
import { onTopic } from '../topics';
import { KIND_PREFIX } from './pendingChanges';
import { ProjectCopy } from './ProjectCopy';
import { viewOf } from './projectView';

const KEPT_IN_MEMORY = 3;
const MOST_ANSWERS = 20;
const LOST = { status: 403, code: 'forbidden' };

const stores = new Map();
const answeredAt = new Map();
const answers = new Map();

/** What the server said to one of the last few changes, if it has answered. */
export const answerTo = (entryId) => answers.get(entryId);

/** Whether a queued entry is one of this project's changes that should show. */
export const showsIn = (projectId) => (entry) =>
  entry.kind.startsWith(KIND_PREFIX) && entry.meta.projectId === projectId && entry.status !== 'refused';

function createStore(projectId) {
  const userId = currentUserId();
  const changed = createSignal();
  let state = { data: undefined, error: null, isFetching: false };
  let copy = new ProjectCopy(userId, projectId, redraw);

  function set(fields) {
    if (Object.keys(fields).every((name) => state[name] === fields[name])) return;
    state = { ...state, ...fields };
    changed.emit();
  }

  function redraw() {
    if (!copy.table || copy.closed || currentUser()?.id !== userId) return;
    const isNotInCopy = (entry) => !(answeredAt.get(entry.id) <= copy.head.version);
    set({ data: viewOf(copy, queuedEntries().filter(showsIn(projectId)).filter(isNotInCopy), state.data) });
  }

  /** Resolves to the error, if there was one. */
  const catchUp = coalesce(async () => {
    if (copy.closed) copy = new ProjectCopy(userId, projectId, redraw);
    // With members on screen there is nothing to wait for, and so no reason to draw them again.
    set({ isFetching: !state.data });
    try {
      await copy.catchUp();
      if (store.watchers > 0) await copy.load();
      set({ error: null, isFetching: false });
    } catch (error) {
      if (isUnavailable(error) && currentUser()?.id === userId) await forgetProject(projectId);
      set({ error, isFetching: false });
    }
    return state.error;
  });

  const store = {
    watchers: 0,
    redraw,
    catchUp,
    getState: () => state,
    readProject: () => copy.ready.then(() => copy.head?.project),
    version: () => copy.head?.version ?? -1,

    /** The view from the device alone, or undefined if the project was never opened here. */
    async read() {
      await copy.load();
      makeRoom(projectId);
      return state.data;
    },

    subscribe(listener) {
      store.watchers += 1;
      const stop = changed.on(listener);
      if (store.watchers === 1) store.read().then(() => currentUser()?.id === userId && catchUp());
      return () => {
        store.watchers -= 1;
        stop();
      };
    },

    release() {
      copy.inTurn(() => {
        if (store.watchers > 0) return;
        copy.table = null;
        set({ data: undefined });
      });
    },

    close(error = null) {
      set({ data: undefined, error });
      return copy.close();
    },
  };
  return store;
}

/** Keeps the members of the last few projects in memory, besides those on screen. */
function makeRoom(projectId) {
  const used = stores.get(projectId);
  if (stores.delete(projectId)) stores.set(projectId, used);
  const idle = [...stores.values()].filter((store) => store.watchers === 0 && store.getState().data);
  idle.slice(0, -KEPT_IN_MEMORY).forEach((store) => store.release());
}

export function projectStore(projectId) {
  if (!stores.has(projectId)) stores.set(projectId, createStore(projectId));
  return stores.get(projectId);
}

export async function keptProjects() {
  const projects = await Promise.all((await projectsOnDevice()).map((id) => projectStore(id).readProject()));
  return projects.filter(Boolean);
}

/** The views of every project that has been opened on this device, one at a time. */
export async function forEachProjectOnDevice(visit) {
  for (const projectId of await projectsOnDevice()) {
    const view = await projectStore(projectId).read();
    if (view && visit(view) === false) return;
  }
}

/** `{view, member}` from the projects on this device, or undefined. */
export async function findMemberOnDevice(memberId) {
  let found;
  await forEachProjectOnDevice((view) => {
    const member = view.byId(memberId);
    if (member) found = { view, member };
    return !member;
  });
  return found;
}

onTopic('projects', async ({ projectId, version, missed }) => {
  if (!currentUser()) return;
  const onScreen = [...stores].filter(([, store]) => store.watchers > 0).map(([id]) => id);
  const kept = [...new Set([...onScreen, ...(await projectsOnDevice())])];
  const behind = kept.filter(
    (id) => missed || (id === (projectId ?? id) && !(version <= projectStore(id).version())),
  );
  const [failure] = (await Promise.all(behind.map((id) => projectStore(id).catchUp()))).filter(Boolean);
  if (failure) throw failure;
});

onAnswer(KIND_PREFIX, (answer, entry) => {
  answers.set(entry.id, answer);
  if (answers.size > MOST_ANSWERS) answers.delete(answers.keys().next().value);
  answeredAt.set(entry.id, answer?.version);

  const results = answer?.results ?? [];
  const refusals = results.filter((result) => result.outcome === 'refused');
  if (answer?.shortBy > 0) return { code: 'pieces_short', details: { count: answer.shortBy } };
  if (refusals.length === 0) return undefined;
  const members = refusals.map(({ memberId, code }) => ({ memberId, code }));
  const details = { count: refusals.length, total: results.length, members: members.slice(0, 100) };
  return { code: 'members_refused', details };
});

watchState(
  (state) => state.queue.entries,
  () => stores.forEach((store) => store.redraw()),
);

projectLost.on((projectId) => stores.get(projectId)?.close(LOST));

sessionEnding.on(() => {
  const closing = [...stores.values()].map((store) => store.close());
  [stores, answers, answeredAt].forEach((map) => map.clear());
  return Promise.all(closing);
});
