import { blankDevice } from './kit/nativeModules';
import { launch, setSignal, signedInPhone, until } from './kit/phone';
import { realServer } from './kit/server';

const HOUR_MS = 3_600_000;
const server = realServer();
const newPhone = async () => signedInPhone(server, await server.addPerson());
const everythingStored = ({ values, files }) => JSON.stringify([...values, ...files].map(String));

test('five calls on an expired token all succeed though the first refresh reply is lost', async () => {
  const app = await newPhone();
  await server.passTime(HOUR_MS);
  await server.setFaults({ only: '/auth/refresh', lose: 1 });
  await server.takeRequests();

  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => app.api.get('/me')));

  expect(answers.map((user) => user.id)).toEqual(Array(5).fill(app.session().user.id));
  expect((await server.takeRequests()).filter((line) => line === 'POST /auth/refresh')).toHaveLength(2);
  expect(app.session().status).toBe('signedIn');
});

test.each([
  ['never answers', { lose: 100 }],
  ['fails', { refuse: 503 }],
  ['is rate limited', { refuse: 429 }],
])('a refresh that %s signs nobody out', async (_, faults) => {
  const app = await newPhone();
  await server.setFaults({ only: '/auth/refresh', ...faults });
  await server.passTime(HOUR_MS);
  await expect(app.api.get('/me')).rejects.toMatchObject({ name: 'ApiError' });

  await server.setFaults();
  await until(() => app.api.get('/me').catch(() => false));
  expect(app.session().status).toBe('signedIn');
});

test('a disabled account is signed out at once, keeping its drafts but not its cache', async () => {
  const app = await newPhone();
  await app.personalWork.write('draft', 'half a notice');
  await app.personalCache.write('list', 'cached list');
  await server.asAdmin('patch', `/users/${app.session().user.id}`, { status: 'disabled' });

  await until(
    () => app.session().status === 'signedOut' && !everythingStored(app.device).includes('cached list'),
  );
  expect(app.session().expired).toBe(true);
  expect(app.device.secrets.size).toBe(0);
  expect(everythingStored(app.device)).toContain('half a notice');
});

test('tokens are kept in the secure store only', async () => {
  const { device } = await newPhone();
  const { accessToken, refreshToken } = JSON.parse(device.secrets.get('tokens'));
  expect(everythingStored(device)).not.toContain(accessToken);
  expect(everythingStored(device)).not.toContain(refreshToken);
});

test('a start with no signal has the person and their cached answers at once', async () => {
  const first = await newPhone();
  const { user } = first.session();
  first.queryClient.setQueryData(['notices'], ['Crane inspection']);
  await first.queryClient.fetchQuery({ queryKey: ['search'], queryFn: () => 'x', meta: { persist: false } });
  await until(() => everythingStored(first.device).includes('Crane inspection'));
  await server.setFaults({ offline: true });

  const app = await first.restart();
  expect(app.session()).toMatchObject({ status: 'signedIn', user });
  expect(app.queryClient.getQueryData(['notices'])).toEqual(['Crane inspection']);
  expect(app.queryClient.getQueryData(['search'])).toBeUndefined();
});

test('an answer that the server now forbids leaves the cache', async () => {
  const app = await newPhone();
  app.queryClient.setQueryData(['secret'], 'once visible');
  await until(() => everythingStored(app.device).includes('once visible'));
  await server.setFaults({ refuse: 403 });
  await app.queryClient.prefetchQuery({
    queryKey: ['secret'],
    queryFn: () => app.api.get('/me'),
    staleTime: 0,
  });

  expect(app.queryClient.getQueryData(['secret'])).toBeUndefined();
  await until(() => !everythingStored(app.device).includes('once visible'));
});

test('the cache drops its oldest answers to stay within its budget', async () => {
  const first = await newPhone();
  for (let page = 0; page < 40; page += 1)
    first.queryClient.setQueryData(['page', page], '가'.repeat(200_000));
  first.queryClient.setQueryData(['last'], 'the last answer');
  await until(() => everythingStored(first.device).includes('the last answer'));
  await setSignal(server, first, false);

  const { queryClient } = await first.restart();
  expect(queryClient.getQueryData(['page', 39])).toBeDefined();
  expect(queryClient.getQueryData(['page', 0])).toBeUndefined();
});

test('a change of roles arrives without a refresh', async () => {
  const app = await newPhone();
  await server.asAdmin('patch', `/users/${app.session().user.id}`, { roles: ['notice.post'] });
  await until(() => app.session().user.roles.includes('notice.post'));
});

test('a server address is taken as it is pasted, and only if a server answers there', async () => {
  const app = await launch(blankDevice());
  await expect(app.chooseServer('not an address')).rejects.toMatchObject({ code: 'bad_address' });
  await server.setFaults({ offline: true });
  await expect(app.chooseServer(server.url)).rejects.toMatchObject({ code: 'plain_http' });
  await server.setFaults();

  expect(await app.chooseServer(` ${server.url}/app/sign-in `)).toBe(server.url);
  expect((await app.restart()).store.getState().connection.serverAddress).toBe(server.url);
});

test('a file goes up under its Korean name, comes down once, and opens offline until sign-out', async () => {
  const app = await newPhone();
  const { key, name } = await app.api.upload('/files', app.pickedFile("도면 (A'1) 50%.txt", 'roof plan'));
  expect(name).toBe("도면 (A'1) 50%.txt");

  const progress = [];
  const { uri } = await app.downloadFile(key, { onProgress: (share) => progress.push(share) });
  expect(String(app.device.files.get(uri))).toBe('roof plan');
  expect(progress.at(-1)).toBe(1);

  await setSignal(server, app, false);
  await app.shareStoredFile(key);
  expect(app.device.shared).toMatchObject([{ dialogTitle: name }]);
  expect(await app.cachedBytes()).toBeGreaterThan(0);

  await app.signOut();
  expect([...app.device.files.keys()]).toEqual([`file://cache/${name}`]);
});

test('on iOS the kept files are left out of iCloud backups', async () => {
  const app = await newPhone();
  await app.keepDraftPhotos([app.pickedFile('a.jpg', 'a'), app.pickedFile('b.jpg', 'b')]);
  const { calls } = require('react-native-blob-util').ios.excludeFromBackupKey.mock;
  expect(calls).toEqual(require('react-native').Platform.OS === 'ios' ? [['documents/portal']] : []);
});

test('a sign-out with no signal keeps no token, and ends the session once the server is reached', async () => {
  const person = await server.addPerson();
  const [first, other] = [await signedInPhone(server, person), await signedInPhone(server, person)];
  const { refreshToken, sessionId } = JSON.parse(first.device.secrets.get('tokens'));
  const isOpen = async () => (await other.api.get('/me/sessions')).items.some(({ id }) => id === sessionId);
  expect(await isOpen()).toBe(true);

  await setSignal(server, first, false);
  await first.signOut();
  expect(first.device.secrets.size).toBe(0);
  expect(everythingStored(first.device)).not.toContain(refreshToken);

  const app = await first.restart();
  await setSignal(server, app, false);
  await setSignal(server, app, true);
  await until(async () => !(await isOpen()) && !everythingStored(app.device).includes(sessionId));
});
