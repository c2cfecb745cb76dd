import { sessionApi } from '../api/sessionApi';
import { serverAddress } from '../api/transport';
import { coalesce, createTurns } from '../helpers/concurrency';
import { readValue, writeValue } from '../libs/keyValue';

const KEY = 'unsentSignOuts';
const turns = createTurns();
const unsent = async () => (await readValue(KEY)) ?? [];
const change = (edit) => turns(KEY, async () => writeValue(KEY, edit(await unsent())));

/** Tells the server of the sign-outs that it has not heard of. One that fails waits for the next call. */
export const sendSignOuts = coalesce(async () => {
  for (const signOut of await unsent().catch(() => [])) {
    await sessionApi
      .signOut(signOut)
      .then(() => change((all) => all.filter(({ sessionId }) => sessionId !== signOut.sessionId)))
      .catch(() => {});
  }
});

/** Only the session's id waits for a signal, so that nothing left on the device can sign anyone in. */
export async function queueSignOut({ sessionId }) {
  await change((all) => [...all, { sessionId, server: serverAddress() }]);
  sendSignOuts();
}
