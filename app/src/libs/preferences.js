import { createSignal } from '../helpers/signal';
import { readValue, writeValue } from './keyValue';

const KEY = 'preferences';
const DEFAULTS = { appearance: 'system', language: 'system' };
const changed = createSignal();
let current = null;

function publish(preferences) {
  current = preferences;
  changed.emit();
}

/** This device's appearance and language. `get` gives null until they are loaded. */
export const preferences = {
  get: () => current,
  subscribe: (listener) => changed.on(listener),
  load: async () => publish({ ...DEFAULTS, ...(await readValue(KEY).catch(() => null)) }),
  change(values) {
    publish({ ...current, ...values });
    return writeValue(KEY, current);
  },
};
