// Keeps the web app in the browser, so that it starts with no signal. scripts/build.js bundles this file.
import { ExpirationPlugin } from 'workbox-expiration';
import { addRoute, precache, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly } from 'workbox-strategies';

const PATIENCE_SECONDS = 3;
const NAMED_BY_VERSION = /^\/app\/(_expo\/|assets\/|pdfjs-)/;

// A proxy answers for a server that is down.
const failWithServer = {
  fetchDidSucceed: ({ response }) => (response.status >= 500 ? Promise.reject(response) : response),
};

precache(self.KEPT_FILES);

// The page names every script, and comes from the server whenever that answers, so an upgrade shows at once.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: PATIENCE_SECONDS,
      plugins: [failWithServer, new PrecacheFallbackPlugin({ fallbackURL: '/app/index.html' })],
    }),
  ),
);
addRoute({ directoryIndex: null });

// The viewer, the PDF reader, fonts and the rest are kept from their first use.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && NAMED_BY_VERSION.test(url.pathname),
  new CacheFirst({ cacheName: 'used', plugins: [new ExpirationPlugin({ maxEntries: 100 })] }),
);

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
