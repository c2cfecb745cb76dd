import { useEffect } from 'react';
import { onTopic } from '../sync/topics';
import { WEB_BASE } from './paths';

const FIRST_SCREEN_MS = 1500;
const buildOf = (page) => page.querySelector('meta[name=build]')?.content;

async function keep(routes) {
  const worker = await navigator.serviceWorker?.register(`/${WEB_BASE}/sw.js`).catch(() => null);
  if (worker) return;
  // Without HTTPS there is no service worker. Screens fetched ahead at least open after the signal is lost.
  for (const { load, onDemand } of routes) if (!onDemand) await load().catch(() => {});
}

async function serverHasOtherBuild() {
  const html = await (await fetch(`/${WEB_BASE}/`)).text();
  const build = buildOf(new DOMParser().parseFromString(html, 'text/html'));
  return Boolean(build) && build !== buildOf(document);
}

/** Once someone is signed in, keeps the app in the browser, and replaces it when the server is upgraded. */
export function useKeptApp(navigation, routes, signedIn) {
  useEffect(() => {
    if (!signedIn) return undefined;
    const timer = setTimeout(() => keep(routes), FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [routes, signedIn]);

  useEffect(() => {
    let isOutdated = false;
    let place;
    const stops = [
      // An upgrade restarts the server, so it is always followed by a gap in the connection.
      onTopic('build', () => {
        serverHasOtherBuild().then(
          (differs) => (isOutdated ||= differs),
          () => {},
        );
      }),
      // On arriving at a tab, nothing is being typed and no screen lies behind.
      navigation.addListener('state', () => {
        const before = place;
        place = navigation.getCurrentRoute()?.key;
        const isAtTab = navigation.getRootState()?.routes.length === 1;
        // The address bar follows the same event.
        if (isOutdated && isAtTab && place !== before) setTimeout(() => location.reload(), 200);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
}
