import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { io } from 'socket.io-client';

/** Polls until `read` gives something truthy, and returns that. */
export async function eventually(read, patienceMs = 120_000, everyMs = 25) {
  for (const deadline = Date.now() + patienceMs; Date.now() < deadline; await sleep(everyMs)) {
    const value = await read();
    if (value) return value;
  }
  throw new Error(`Still not true after ${patienceMs} ms: ${read}`);
}

/** A person's live connection. `events` collects `{event, ...payload}`. */
export async function listenAs(url, person) {
  const auth = { token: person.session.accessToken };
  const socket = io(url, { auth, transports: ['websocket'], reconnection: false, forceNew: true });
  const events = [];
  socket.onAny((event, payload) => events.push({ event, ...payload }));
  await Promise.race([
    once(socket, 'connect'),
    once(socket, 'connect_error').then(([error]) => Promise.reject(error)),
  ]);
  return { socket, events };
}
