import path from 'node:path';
import { blankDevice, isNetworkIdle, nativeModules, networkAdapter } from './nativeModules';

const running = new Set();
afterEach(async () => {
  await Promise.all([...running].map((app) => app.quit()));
  // A call still under way holds its 30-second timer, which would keep Jest from exiting.
  await until(isNetworkIdle);
});

export async function until(check, patienceMs = 30_000) {
  for (const deadline = Date.now() + patienceMs; Date.now() < deadline;) {
    if (await check()) return;
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
  throw new Error(`Still not true: ${check}`);
}

const MODULES = [
  'api/client',
  'libs/keyValue',
  'redux/store',
  'sync/connection',
  'sync/downloads',
  'sync/field/draftPhotos',
  'sync/field/queueRecords',
  'sync/outbox/deliver',
  'sync/outbox/outbox',
  'sync/personal',
  'sync/production/findMembers',
  'sync/production/findScanned',
  'sync/production/memberChanges',
  'sync/production/projectStore',
  'sync/queryClient',
  'sync/session',
];

/** Starts the app's data layer afresh on `device`. The result has the exports of MODULES. */
export async function launch(device) {
  jest.resetModules();
  Object.entries(nativeModules(device)).forEach(([name, module]) => jest.doMock(name, () => module));
  // engine.io's Node build needs `ws`, which the phone presets replace with a stub.
  jest.doMock('ws', () => jest.requireActual(path.join(__dirname, '../../../../node_modules/ws/index.js')));
  global.FormData = require('react-native/Libraries/Network/FormData').default;
  const axios = require('axios');
  axios.defaults.adapter = networkAdapter(device, axios);

  const app = Object.assign({ device }, ...MODULES.map((name) => require(`../../../src/${name}`)));
  app.BACKOFF_MS.fill(5);
  const stop = app.startSession();
  running.add(app);
  await until(() => app.store.getState().session.status !== 'starting');

  return Object.assign(app, {
    session: () => app.store.getState().session,
    entries: () => app.store.getState().queue.entries,
    quit: () => running.delete(app) && stop(),
    async restart() {
      await app.quit();
      return launch(device);
    },
    /** A file in the system's cache folder, as a camera or picker leaves it. */
    pickedFile(name, content) {
      device.files.set(`file://cache/${name}`, Buffer.from(content));
      return { uri: `file://cache/${name}`, name, mimeType: 'application/octet-stream' };
    },
  });
}

export async function signedInPhone(server, person) {
  const app = await launch(blankDevice());
  await app.chooseServer(server.url);
  await app.signIn(person);
  return app;
}

export async function setSignal(server, app, online) {
  await server.setFaults({ offline: !online });
  await until(async () => (await app.checkServer()) === online);
}
