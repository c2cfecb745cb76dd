import { io } from 'socket.io-client';
import { heldTokens } from '../api/tokens';
import { serverAddress } from '../api/transport';
import { coalesce, pause } from '../helpers/concurrency';
import { watchState } from '../redux/store';
import { checkServer } from './connection';
import { alertArrived, refreshTopic } from './topics';

const BURST_MS = 250;
const REJOIN_MS = [200, 2000, 5000, 15_000, 60_000];

/**
 * Keeps a socket open while someone is signed in. `catchUp` runs after every connection, since events
 * are not replayed; `checkAccess` makes a signed-in call, which renews the token or ends the session.
 */
export function listenLive({ catchUp, checkAccess }) {
  const [, origin, basePath] = serverAddress().match(/^(\w+:\/\/[^/]+)(.*)$/);
  const socket = io(origin, {
    path: `${basePath}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 15_000,
    auth: (give) => give({ token: heldTokens()?.accessToken }),
  });
  let stopped = false;
  let refusals = 0;
  let rejoinTimer;

  // Socket.io retries a dropped connection by itself, but not one that the server closed or refused.
  function rejoin() {
    if (socket.active || stopped) return;
    clearTimeout(rejoinTimer);
    const wait = REJOIN_MS[Math.min(refusals++, REJOIN_MS.length - 1)];
    rejoinTimer = setTimeout(() => checkAccess().then(() => stopped || socket.connect()), wait);
  }

  // A scanning gang raises many events a second; each distinct one is handled once for each burst.
  const arrived = new Map();
  const handleArrived = coalesce(async () => {
    const events = [...arrived.values()];
    arrived.clear();
    if (stopped) return;
    events.forEach((event) => refreshTopic(event));
    await pause(BURST_MS);
  });

  socket.on('connect', () => {
    refusals = 0;
    catchUp();
  });
  socket.on('connect_error', rejoin);
  socket.on('disconnect', () => {
    if (socket.active) checkServer();
    rejoin();
  });
  socket.on('changed', (event) => {
    arrived.set(JSON.stringify(event), event);
    handleArrived();
  });
  socket.on('alert', alertArrived.emit);

  const stopWatching = watchState(
    (state) => state.connection.online,
    (online) => online && !socket.connected && socket.disconnect().connect(),
  );

  return () => {
    stopped = true;
    stopWatching();
    clearTimeout(rejoinTimer);
    socket.disconnect();
  };
}
