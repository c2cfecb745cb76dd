import { once } from 'node:events';
import { createServer } from 'node:http';
import { declaredScreens } from '../scripts/screens.js';
import { expectKept } from './kit/device.js';
import { test as base, expect, signIn } from './kit/fixtures.js';
import { button, tab, text } from './kit/screen.js';

const NEXT_BUILD = 'f'.repeat(64);

/** A proxy before the server, which can lose the signal altogether or serve the app as another build. */
async function startRelay(company) {
  const relay = { state: 'up', nextBuild: null, hasNextWorker: false, asked: [] };
  const server = createServer(async (request, response) => {
    relay.asked.push(request.url);
    if (relay.state === 'cut') return request.socket.destroy();
    if (relay.state === 'silent') return undefined;
    if (relay.state === 'serverDown') return response.writeHead(502).end('Bad gateway');
    const { authorization = '', 'content-type': type } = request.headers;
    const sent = Buffer.concat(await request.toArray());
    const answer = await fetch(company.url + request.url, {
      method: request.method,
      headers: { authorization, ...(type && { 'content-type': type }) },
      body: sent.length > 0 ? sent : undefined,
    }).catch(() => Response.error());
    const contentType = answer.headers.get('content-type') ?? '';
    let body = Buffer.from(await answer.arrayBuffer());
    if (
      relay.nextBuild &&
      (contentType.includes('html') || (relay.hasNextWorker && request.url === '/app/sw.js'))
    )
      body = String(body).replace(/\b[0-9a-f]{64}\b/, relay.nextBuild);
    // Nothing enters the browser's own cache, so only the service worker can keep the app.
    return response
      .writeHead(answer.status || 502, { 'content-type': contentType, 'cache-control': 'no-store' })
      .end(body);
  });
  server.on('upgrade', (_request, socket) => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => server.close().closeAllConnections();
  return Object.assign(relay, { url: `http://127.0.0.1:${server.address().port}`, close });
}

const test = base.extend({
  async relay({ company }, use) {
    const relay = await startRelay(company);
    await use(relay);
    relay.close();
  },
  page: async ({ newDevice, relay }, use) =>
    use(await newDevice({ baseURL: relay.url, serviceWorkers: 'allow' })),
});

const buildMark = (page) => page.locator('meta[name=build]');
const untilKept = (page) =>
  expect
    .poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller)), { timeout: 90_000 })
    .toBe(true);

test('the app starts with no signal, and keeps only what everyone needs', async ({
  company,
  relay,
  page,
}) => {
  await company.admin.post('/projects', { code: 'P-1', name: 'River footbridge', client: 'Council' });
  await company.admin.post('/notices', { title: 'Gate 2 is closed', body: 'Use gate 1.', audience: 'all' });
  await signIn(page, company.admin);
  await untilKept(page);
  await expectKept(page, ['home'], 'River footbridge');
  await expectKept(page, ['notices', 'list', 'all', ''], 'Gate 2');

  const onDemand = declaredScreens().filter(({ isOnDemand }) => isOnDemand);
  const parts = [...onDemand.map(({ script }) => `/${script}-`), '/pdfjs-', '/viewer/'];
  expect(parts).toEqual(expect.arrayContaining(['/ModelScreen-', '/PeopleScreen-']));
  expect(relay.asked.filter((url) => parts.some((part) => url.includes(part)))).toEqual([]);

  for (const state of ['cut', 'serverDown', 'silent']) {
    relay.state = state;
    await page.reload({ waitUntil: 'commit' });
    await expect(text(page, 'River footbridge')).toBeVisible();
  }

  // None of these was ever opened. The list knows the project before its members have come.
  await tab(page, 'Production').click();
  await button(page, /^River footbridge/).click();
  await expect(page.getByRole('heading', { name: 'River footbridge' })).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'More').click();
  await button(page, /^Notices/).click();
  await expect(text(page, 'Gate 2 is closed')).toBeVisible();
});

test('after an upgrade, a reload and an open page both get the new app', async ({ company, relay, page }) => {
  await signIn(page, company.admin, 'production');
  await untilKept(page);

  const reloadsAs = (build) =>
    expect(async () => {
      await page.reload();
      expect(await buildMark(page).getAttribute('content')).toBe(build);
    }).toPass({ timeout: 90_000 });

  // Even while the old worker is still in charge.
  relay.nextBuild = NEXT_BUILD;
  await reloadsAs(NEXT_BUILD);

  // What is kept follows, and the old page goes.
  relay.hasNextWorker = true;
  await reloadsAs(NEXT_BUILD);
  const keptPages = async () => {
    const kept = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return kept.flat().flatMap(({ url }) => (url.includes('index.html') ? url.slice(-64) : []));
  };
  await expect.poll(() => page.evaluate(keptPages), { timeout: 90_000 }).toEqual([NEXT_BUILD]);

  // Upgraded again while this page is out of reach.
  relay.state = 'cut';
  await page.reload();
  await expect(buildMark(page)).toHaveAttribute('content', NEXT_BUILD);
  await expect(text(page, /^Offline/)).toBeVisible();
  Object.assign(relay, { state: 'up', nextBuild: 'e'.repeat(64) });
  await expect(async () => {
    for (const name of ['More', 'Home']) await tab(page, name).click({ timeout: 2000 });
    expect(await buildMark(page).getAttribute('content')).toBe(relay.nextBuild);
  }).toPass({ timeout: 90_000 });
});
