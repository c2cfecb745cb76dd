import { setTimeout as sleep } from 'node:timers/promises';

/**
 * The stand-in server's switches. They apply to API calls for which `only(request)` holds, and never to
 * the web build, which on a phone is installed rather than fetched.
 */
export function faultSwitches() {
  const calm = { only: () => true, delayMs: 0, offline: false, refuse: null, loseReply: () => false };
  const faults = { ...calm, reset: () => Object.assign(faults, calm) };
  const applies = (request) => !request.url.startsWith('/app/') && faults.only(request);

  function mount(api) {
    api.addHook('onRequest', async (request, reply) => {
      if (!applies(request)) return;
      if (faults.delayMs) await sleep(faults.delayMs);
      if (faults.offline) {
        reply.hijack();
        request.raw.socket.destroy();
      } else if (faults.refuse) {
        return reply
          .code(faults.refuse)
          .send({ code: 'refused', message: 'Refused by the stand-in server.' });
      }
    });
    // The write has happened; only its answer is lost.
    api.addHook('onSend', async (request) => {
      if (applies(request) && faults.loseReply(request)) request.raw.socket.destroy();
    });
    api.live.io.use((_socket, next) => next(faults.offline ? new Error('offline') : undefined));
  }

  return { faults, mount };
}
