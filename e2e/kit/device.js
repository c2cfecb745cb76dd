import { expect } from '@playwright/test';

/** Every `[key, value]` of the app's `files` or `values` in this browser. A value that is no text is null. */
const stored = (page, name) =>
  page.evaluate(async (store) => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open(`portal-${store}`));
    const all = database.transaction(store).objectStore(store);
    const [keys, values] = await Promise.all([done(all.getAllKeys()), done(all.getAll())]);
    database.close();
    return keys.map((key, at) => [key, typeof values[at] === 'string' ? values[at] : null]);
  }, name);

/** The names under which this browser keeps files. */
export const storedPaths = async (page) => (await stored(page, 'files')).map(([path]) => path).join();

/** Waits until the device holds the answer to `queryKey` with `words` in it, so that a reload finds it. */
export const expectKept = (page, queryKey, words) =>
  expect
    .poll(
      async () =>
        (await stored(page, 'values')).find(([key]) => key.endsWith(JSON.stringify(queryKey)))?.[1] ?? '',
    )
    .toContain(words);

/** Headless Chromium has no notification centre, so this records what the page asks it to show. */
export const answerPermission = (page, permission) =>
  page.addInitScript((answer) => {
    window.shown = [];
    window.Notification = class {
      static permission = answer;
      static requestPermission = async () => answer;
      close() {}
      constructor(title, options) {
        window.shown.push(Object.assign(this, { title, ...options }));
      }
    };
  }, permission);

export const shownTitles = (page) => page.evaluate(() => window.shown.map(({ title }) => title));
