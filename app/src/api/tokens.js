import { singleFlight } from '../helpers/concurrency';
import { createSignal } from '../helpers/signal';
import { withLock } from '../libs/otherTabs';
import { readSecret, removeSecret, writeSecret } from '../libs/secureStore';
import { sessionEnded } from './ApiError';
import { transmit } from './transport';

const KEY = 'tokens';
let held = null;

/** Emits the person's id when the server refuses their refresh token: the only thing that ends a session. */
export const refreshRefused = createSignal();

export const heldTokens = () => held;

export async function loadTokens() {
  held = await readSecret(KEY);
  return held;
}

export async function keepTokens({ accessToken, refreshToken, sessionId, user }) {
  held = { accessToken, refreshToken, sessionId, userId: user.id };
  await writeSecret(KEY, held);
}

/** Forgets this person's tokens and returns them. Another tab may have stored someone else's by now. */
export async function dropTokens(userId) {
  held = null;
  const stored = await readSecret(KEY);
  if (stored?.userId !== userId) return null;
  await removeSecret(KEY);
  return stored;
}

async function exchange(stale) {
  const stored = await readSecret(KEY);
  if (stored?.userId !== stale.userId || held?.userId !== stale.userId) throw sessionEnded();
  if (stored.accessToken !== stale.accessToken) {
    // Another call or tab has renewed them already.
    held = stored;
    return;
  }
  const body = { refreshToken: stored.refreshToken };
  const { data } = await transmit({ method: 'POST', path: '/auth/refresh', body, repeatable: true }).catch(
    (error) => {
      if (error.status !== 401 && error.status !== 403) throw error;
      refreshRefused.emit(stale.userId);
      throw sessionEnded();
    },
  );
  if (held?.refreshToken !== stale.refreshToken) throw sessionEnded();
  await keepTokens(data);
}

const renew = singleFlight((stale) => withLock('tokens', () => exchange(stale)));

/** Replaces tokens that the server turned down. Calls that find out together share one refresh. */
export async function renewTokens(stale) {
  if (held?.accessToken === stale.accessToken) await renew(stale);
}
