import { Platform } from 'react-native';
import { blankDevice } from '../sync/kit/nativeModules';
import { launch, setSignal, until } from '../sync/kit/phone';
import { realServer } from '../sync/kit/server';
import { blankCentre, centreModules, tap } from './notificationCentre';

const { OS } = Platform;
const server = realServer();
const stops = [];
afterEach(() => stops.splice(0).forEach((stop) => stop()));

const post = (title) => server.asAdmin('post', '/notices', { title, audience: 'all' });
const titlesIn = (centre) => centre.shown.map(({ content }) => content.title);
const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

/** Starts the app on a device. With `headless`, no screen is mounted, as in a background task. */
async function start(device, { headless } = {}) {
  const app = await launch(device);
  Object.entries(centreModules(device.centre)).forEach(([name, module]) => jest.doMock(name, () => module));
  const { startAlerts } = require('../../src/sync/alerts/startAlerts');
  const { PushService } = require('../../src/sync/alerts/PushService');
  const { setReminders } = require('../../src/sync/alerts/reminders');
  const [received, links] = [[], []];
  PushService.onReceive((alert) => received.push(alert.title));
  require('../../src/libs/links').followLinks((link) => links.push(link) > 0);
  const stopAlerts = headless ? () => {} : startAlerts();
  stops.push(stopAlerts);
  const close = () => Promise.all([stopAlerts(), app.quit()]);
  return { ...app, PushService, setReminders, received, links, close, centre: device.centre };
}

async function signedIn(answer = 'granted') {
  const person = await server.addPerson();
  const app = await start({ ...blankDevice(), centre: { ...blankCentre('undetermined'), answer } });
  await app.chooseServer(server.url);
  await app.signIn(person);
  await until(async () => app.centre.timesAsked > 0 && (await app.personalCache.read('alerts/seen')));
  return { ...app, person };
}

test('PushService has the four methods of its interface', async () => {
  const { PushService, centre } = await signedIn();
  expect(Object.keys(PushService)).toEqual(['register', 'onReceive', 'onOpen', 'setCategoryMuted']);
  expect(await PushService.register()).toBe(true);
  expect(centre.timesAsked).toBe(1);
  expect([...new Set(centre.channels)]).toEqual(OS === 'android' ? ['approval', 'notice', 'schedule'] : []);
});

test('a live alert becomes a notification, unless its category is muted', async () => {
  const app = await signedIn();
  await post('Loud');
  await until(() => app.centre.shown.length > 0);
  expect(app.centre.shown[0]).toMatchObject({
    content: { title: 'Loud', body: 'New notice' },
    trigger: OS === 'android' ? { channelId: 'notice' } : null,
  });

  await app.PushService.setCategoryMuted('notice', true);
  await post('Quiet');
  await post('Also quiet');
  await until(() => app.received.length === 3 && app.session().user.pushEnabled.notice === false);
  expect(titlesIn(app.centre)).toEqual(['Loud']);
});

test('with permission denied, alerts arrive and nothing is shown or scheduled', async () => {
  const app = await signedIn('denied');
  await post('One');
  await post('Two');
  await until(() => app.received.length === 2);
  await app.setReminders('todos', [{ id: 'a', at: inMinutes(5), title: 'Call', link: '/todos/a' }]);
  expect(await app.PushService.register()).toBe(false);
  expect([app.centre.shown, app.centre.waiting.size, app.centre.timesAsked]).toEqual([[], 0, 1]);
});

test("a closed app hears of an alert at the background check, once, in the phone's language", async () => {
  const app = await signedIn();
  const { device, centre } = app;
  await app.close();
  await post('While closed');

  centre.language = 'ko';
  await start(device, { headless: true });
  const check = centre.tasks.get([...centre.registeredTasks][0]);
  expect([await check(), await check()]).toEqual([1, 1]);
  expect(centre.shown.map(({ content }) => [content.title, content.body])).toEqual([
    ['While closed', '새 공지'],
  ]);
  expect(centre.badge).toBe(1);

  await server.setFaults({ offline: true });
  expect(await check()).toBe(2);
});

test('a tap opens its item after a cold start and a sign-in, and only once', async () => {
  const first = await signedIn();
  const { device, centre, person } = first;
  const notice = await post('Tap me');
  await until(() => centre.shown.length > 0);
  const [notification] = centre.shown;
  await first.signOut();
  await first.close();

  tap(centre, notification);
  const second = await start(device);
  expect(second.links).toEqual([]);
  await second.signIn(person);
  expect(second.links).toEqual([`/notices/${notice.id}`]);
  await until(async () => (await second.api.get('/home')).unreadAlerts === 0);
  await second.close();
  expect((await start(device)).links).toEqual([]);
});

test('the nearest 60 reminders wait on the device, follow the mute offline, and end with a sign-out', async () => {
  const app = await signedIn();
  const { device, centre } = app;
  const reminders = (minutes) =>
    minutes.map((minute) => ({
      id: minute,
      at: inMinutes(minute),
      title: `In ${minute}`,
      link: '/schedule',
    }));
  const waitingTitles = () => [...centre.waiting.values()].map(({ content }) => content.title);

  await setSignal(server, app, false);
  await app.setReminders('events', reminders(Array.from({ length: 100 }, (_, index) => 109 - index)));
  await app.setReminders('todos', reminders([-1, 5]));
  expect(centre.waiting.size).toBe(60);
  expect(waitingTitles()).toEqual(expect.arrayContaining(['In 5', 'In 10', 'In 68']));
  await app.setReminders('events', []);
  expect(waitingTitles()).toEqual(['In 5']);

  await app.PushService.setCategoryMuted('schedule', true);
  await until(() => centre.waiting.size === 0);
  await app.PushService.setCategoryMuted('schedule', false);
  await until(() => centre.waiting.size === 1);

  await app.close();
  expect(waitingTitles()).toEqual(['In 5']);
  await (await start(device)).signOut();
  expect([centre.waiting.size, centre.registeredTasks.size]).toEqual([0, 0]);
});
