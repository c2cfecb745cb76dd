import { createTurns } from '../helpers/concurrency';

const channel = new BroadcastChannel('portal');

// Web Locks need https. Without them two tabs may both send an entry, which its idempotency key absorbs.
export const withLock = navigator.locks ? (name, task) => navigator.locks.request(name, task) : createTurns();

export const tellOtherTabs = (subject, detail) => channel.postMessage({ subject, detail });

export function onOtherTab(subject, listener) {
  const receive = ({ data }) => data.subject === subject && listener(data.detail);
  channel.addEventListener('message', receive);
  return () => channel.removeEventListener('message', receive);
}
