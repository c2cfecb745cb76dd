import { AppState } from 'react-native';
import { ApiError } from '../api/ApiError';
import { sessionApi } from '../api/sessionApi';
import { contact, serverAddress } from '../api/transport';
import { singleFlight } from '../helpers/concurrency';
import { builtInServer } from '../libs/device';
import { readValue, writeValue } from '../libs/keyValue';
import { onNetworkChange } from '../libs/network';
import { reachabilityChanged, serverChosen } from '../redux/slice/connectionSlice';
import { store } from '../redux/store';

const ADDRESS_KEY = 'serverAddress';
const RECHECK_MS = [1000, 2000, 4000, 8000, 15_000];

let watching = false;
let misses = 0;
let recheck;

function setOnline(online) {
  clearTimeout(recheck);
  if (online) misses = 0;
  else if (watching) recheck = setTimeout(checkServer, RECHECK_MS[Math.min(misses++, RECHECK_MS.length - 1)]);
  store.dispatch(reachabilityChanged(online));
}

/** Online means that the server answers: a phone can show full bars on a network that leads nowhere. */
export const checkServer = singleFlight(async () => {
  if (!serverAddress()) return false;
  const online = await sessionApi.health().then(
    () => true,
    (error) => error.status > 0 && error.status < 500,
  );
  setOnline(online);
  return online;
});

export function watchConnection() {
  watching = true;
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && checkServer());
  const stops = [
    contact.on((answered) => (answered ? setOnline(true) : checkServer())),
    onNetworkChange(() => checkServer()),
    () => foreground?.remove(),
  ];
  return () => {
    watching = false;
    clearTimeout(recheck);
    stops.forEach((stop) => stop());
  };
}

export async function loadServerAddress() {
  const chosen = builtInServer.fixed ? null : await readValue(ADDRESS_KEY);
  store.dispatch(serverChosen(chosen ?? builtInServer.address));
}

/** Takes an address as people type or paste it, and keeps it once a server has answered there. */
export async function chooseServer(typed) {
  const [, scheme = 'https://', rest] = typed.trim().match(/^(https?:\/\/)?([^]*)$/i);
  const place = rest.replace(/\/app(\/.*)?$|\/+$/, '');
  if (!/^[^\s/?#@]+(\/[^\s?#]+)?$/.test(place)) {
    throw new ApiError({ code: 'bad_address', message: 'This is not a server address.' });
  }
  const address = scheme.toLowerCase() + place;
  await sessionApi.health(address).catch((error) => {
    // A release build may not use plain HTTP, and the system's refusal looks like no answer.
    if (error.code !== 'network' || address.startsWith('https:')) throw error;
    throw new ApiError({ code: 'plain_http', message: 'The installed app needs an https address.' });
  });
  await writeValue(ADDRESS_KEY, address);
  store.dispatch(serverChosen(address));
  setOnline(true);
  return address;
}
