import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { root } from './run.js';
import { declaredScreens } from './screens.js';

const SCRIPTS = '_expo/static/js/web';

/** Marks the page with its `build`, and writes the worker that keeps it. See app/serviceWorker.web.js. */
export function addServiceWorker(dist, build) {
  const page = `${dist}/index.html`;
  const mark = `<meta name="build" content="${build}"></head>`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', mark));

  const onDemand = declaredScreens().filter(({ isOnDemand }) => isOnDemand);
  const scripts = readdirSync(`${dist}/${SCRIPTS}`)
    .filter((name) => name.endsWith('.js') && !onDemand.some(({ script }) => name.startsWith(`${script}-`)))
    .map((name) => ({ url: `/app/${SCRIPTS}/${name}`, revision: null }));
  const kept = [{ url: '/app/index.html', revision: build }, ...scripts];

  buildSync({
    entryPoints: [`${root}app/serviceWorker.web.js`],
    outfile: `${dist}/sw.js`,
    bundle: true,
    minify: true,
    define: { 'self.KEPT_FILES': JSON.stringify(kept) },
  });
}
