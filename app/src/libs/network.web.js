// NetInfo's web side listens to navigator.connection alone where it exists, and misses going offline.
export function onNetworkChange(listener) {
  const events = ['online', 'offline'];
  events.forEach((name) => window.addEventListener(name, listener));
  return () => events.forEach((name) => window.removeEventListener(name, listener));
}

export const isOnMobileData = async () => navigator.connection?.type === 'cellular';
