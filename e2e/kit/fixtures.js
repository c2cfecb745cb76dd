import { test as base, expect } from '@playwright/test';
import { startCompany } from '#testkit/company.js';

export { expect };

// Chromium itself logs every refused or failed request, and tests cause those on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

/** Collects what no test may cause: a console error, an uncaught error, a request to another host. */
function watch(context, faults) {
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) faults.push(message.text());
  });
  context.on('weberror', (event) => faults.push(event.error().stack));
  context.on(
    'response',
    (response) => response.status() === 500 && faults.push(`500 from ${response.url()}`),
  );
  const checkHost = (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (/^(http|ws)/.test(protocol) && hostname !== '127.0.0.1') faults.push(`Request to ${request.url()}`);
  };
  context.on('request', checkHost).on('page', (page) => page.on('websocket', checkHost));
}

export const test = base.extend({
  /** Options for `startCompany`, such as `test.use({ companyOptions: { onDisk: true } })`. */
  companyOptions: [{}, { option: true }],

  async company({ companyOptions }, use) {
    const company = await startCompany(companyOptions);
    await use(company);
    await company.close();
  },

  baseURL: ({ company }, use) => use(company.url),

  /** Opens one more device, with storage of its own: `await newDevice({ colorScheme: 'dark' })`. */
  async newDevice({ browser, company }, use) {
    const contexts = [];
    const faults = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL: company.url, ...options });
      contexts.push(context);
      watch(context, faults);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
    expect(faults).toEqual([]);
  },

  page: async ({ newDevice }, use) => use(await newDevice()),
});

/** Opens `path` in the app and signs in there, in any language. */
export async function signIn(page, { loginId, password }, path = '') {
  await page.goto(`/app/${path.replace(/^\//, '')}`);
  const passwordField = page.locator('input[type=password]');
  await page.locator('input[autocomplete=username]').fill(loginId);
  await passwordField.fill(password);
  await passwordField.press('Enter');
  await expect(passwordField).toBeHidden();
}

/** Cuts the signal. The app's own files stay reachable, as they are on a phone, so the page can reload. */
export function setOffline(company, offline) {
  company.faults.offline = offline;
  if (offline) for (const socket of company.api.live.io.sockets.sockets.values()) socket.conn.close();
}
