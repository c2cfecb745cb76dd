import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';

// IndexedDB, because one tab's write to localStorage reaches another only some time later.
const values = createStore('portal-values', 'values');

export const textStore = {
  get: async (key) => (await get(key, values)) ?? null,
  getMany: async (wanted) => (await getMany(wanted, values)).map((text) => text ?? null),
  set: (key, text) => set(key, text, values),
  remove: (unwanted) => delMany(unwanted, values),
  keys: () => keys(values),
};
