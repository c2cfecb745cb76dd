import { sessionApi } from '../api/sessionApi';
import { dropTokens, keepTokens, loadTokens, refreshRefused } from '../api/tokens';
import { coalesce, createTurns } from '../helpers/concurrency';
import { createSignal } from '../helpers/signal';
import { deviceName } from '../libs/device';
import { fileStore } from '../libs/fileStore';
import { readValue, removeValuesUnder, writeValue } from '../libs/keyValue';
import { onOtherTab, tellOtherTabs } from '../libs/otherTabs';
import { clearSharedFiles } from '../libs/shareFile';
import { sessionClosed, sessionOpened } from '../redux/slice/sessionSlice';
import { currentUser, store, watchState } from '../redux/store';
import { loadServerAddress, watchConnection } from './connection';
import { listenLive } from './liveEvents';
import { loadOutbox, startSending } from './outbox/sender';
import { cachePlace, writeWork } from './personal';
import { keepOnlyProjects } from './projectCache';
import { queryClient } from './queryClient';
import { keepQueriesOnDevice } from './queryStorage';
import { queueSignOut, sendSignOuts } from './signOuts';
import { onTopic, refreshEverything } from './topics';

const KEY = 'session';
const turns = createTurns();
const inTurn = (task) => turns(KEY, task);
let stops = [];

/** Emits when the person leaves, so that whatever holds their data in memory lets it go. */
export const sessionEnding = createSignal();

const remember = (user) => writeWork(user.id, KEY, { user, lastLoginId: user.loginId });

/** Fetches the person's profile and access again. With no signal, the stored one stands. */
export const refreshUser = coalesce(async () => {
  const user = await sessionApi.me().catch(() => null);
  await inTurn(async () => {
    const before = currentUser();
    if (!user || user.id !== before?.id || JSON.stringify(user) === JSON.stringify(before)) return;
    store.dispatch(sessionOpened(user));
    await remember(user);
    await keepOnlyProjects(user.roles.includes('production.view') ? user.projectIds : [], before.projectIds);
    // After a restore or a change of roles, answers that nobody is looking at may be wrong or forbidden.
    if (
      user.company.epoch !== before.company.epoch ||
      before.roles.some((role) => !user.roles.includes(role))
    ) {
      queryClient.removeQueries({ type: 'inactive' });
    }
    refreshEverything();
  }).catch(() => {});
});

async function open(user) {
  stops.push(await keepQueriesOnDevice(user.id));
  await loadOutbox(user.id);
  store.dispatch(sessionOpened(user));
  stops.push(
    startSending(user.id),
    onTopic('me', refreshUser),
    listenLive({ catchUp: refreshEverything, checkAccess: refreshUser }),
    watchState(
      (state) => state.connection.online,
      (online) => online && refreshEverything(),
    ),
  );
  refreshUser();
}

async function close(details) {
  const stopping = stops.map((stop) => stop());
  stops = [];
  store.dispatch(sessionClosed(details));
  await Promise.all([...stopping, sessionEnding.emit()]);
  queryClient.clear();
}

async function clearCaches(userId) {
  await removeValuesUnder(`${cachePlace(userId)}/`);
  await fileStore.removeFolder(cachePlace(userId));
  clearSharedFiles();
}

/** Clears the person's cached data. Their outbox and drafts stay on the device until they sign in again. */
async function leave({ expired }) {
  const user = currentUser();
  if (!user) return;
  const tokens = await dropTokens(user.id);
  await close({ expired });
  await clearCaches(user.id);
  if (!tokens) return;
  await writeValue(KEY, { lastLoginId: user.loginId });
  tellOtherTabs(KEY);
  if (!expired) await queueSignOut(tokens);
}

/** Takes up the session stored on the device, with no need of a signal. */
export const resumeSession = () =>
  inTurn(async () => {
    await loadServerAddress();
    const [stored, tokens] = await Promise.all([readValue(KEY), loadTokens().catch(() => null)]);
    const user = stored?.user && stored.user.id === tokens?.userId ? stored.user : null;
    if (user && user.id === currentUser()?.id) return;
    if (currentUser() || !user) await close({ lastLoginId: stored?.lastLoginId });
    if (user) await open(user);
    else if (stored?.user && !tokens) await clearCaches(stored.user.id);
  });

export async function signIn({ loginId, password }) {
  const answer = await sessionApi.signIn({ loginId, password, deviceName });
  await inTurn(async () => {
    await leave({ expired: false });
    await keepTokens(answer);
    await remember(answer.user);
    await open(answer.user);
    tellOtherTabs(KEY);
  });
  return answer.user;
}

export const signOut = () => inTurn(() => leave({ expired: false }));

/** Starts the data layer. Returns the way to stop it, which leaves the stored session as it is. */
export function startSession() {
  const watchers = [
    watchConnection(),
    watchState(
      (state) => state.connection.online,
      (online) => online && sendSignOuts(),
    ),
    onOtherTab(KEY, resumeSession),
    refreshRefused.on((userId) => inTurn(() => userId === currentUser()?.id && leave({ expired: true }))),
  ];
  resumeSession().catch(() => inTurn(close));
  sendSignOuts();
  return () => {
    watchers.forEach((stop) => stop());
    return inTurn(close);
  };
}
