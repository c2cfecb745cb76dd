import { createSignal } from '../../helpers/signal';
import { systemAlerts } from '../../libs/systemAlerts';

const changed = createSignal();
let known = null;

function publish(state) {
  if (state !== known) {
    known = state;
    changed.emit(state);
  }
  return state;
}

/** The system's permission to show notifications: 'granted', 'askable' or 'denied'; null until checked. */
export const alertPermission = {
  get: () => known,
  subscribe: changed.on,
  check: async () => publish(await systemAlerts.permission()),
  ask: async () => publish(await systemAlerts.askPermission()),
};
