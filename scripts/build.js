// Builds the 3D page and the web app, when their sources have changed.
import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { root, run, runExpo } from './run.js';
import { addServiceWorker } from './serviceWorker.js';

const NOT_SOURCE = /^(node_modules|dist|test|android|ios|\.expo)$/;

function filesIn(folder, skip) {
  return readdirSync(folder)
    .filter((name) => !skip?.test(name))
    .map((name) => join(folder, name))
    .flatMap((path) => (statSync(path).isDirectory() ? filesIn(path, skip) : path));
}

/** Keeps what only later screens need out of Sign-in's download. See app/src/libs/sharedScript.web.js. */
function deferSharedScript(page) {
  const tag = /<script src="([^"]*__common-[^"]*)" defer><\/script>/;
  writeFileSync(page, readFileSync(page, 'utf8').replace(tag, '<meta name="shared-script" content="$1">'));
}

/** pdf.js, with its worker and fonts, is served as published. See app/src/libs/pdfPages.web.js. */
function copyPdfReader(dist) {
  const from = `${root}node_modules/pdfjs-dist`;
  const to = `${dist}/pdfjs-${JSON.parse(readFileSync(`${from}/package.json`)).version}`;
  const parts = ['legacy/build/pdf.min.mjs', 'legacy/build/pdf.worker.min.mjs', 'cmaps', 'standard_fonts'];
  for (const part of [...parts, 'LICENSE'])
    cpSync(join(from, part), join(to, basename(part)), { recursive: true });
}

function precompress(folder) {
  // Quality 11 saves a few percent more and takes ten times as long.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const path of filesIn(folder).filter((name) => /\.(m?js|html|css|wasm|json)$/.test(name))) {
    const bytes = readFileSync(path);
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, { params }));
    writeFileSync(`${path}.gz`, gzipSync(bytes));
  }
}

const sources = [
  `${root}package-lock.json`,
  ...['app', 'rules', 'viewer'].flatMap((name) => filesIn(root + name, NOT_SOURCE)),
];

const hash = createHash('sha256');
for (const file of sources) hash.update(file.slice(root.length)).update(readFileSync(file));
const digest = hash.digest('hex');
const stamp = `${root}app/dist/.built`;

if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== digest) {
  run('node', ['viewer/build.js']);
  runExpo(['export', '--platform', 'web']);
  deferSharedScript(`${root}app/dist/index.html`);
  copyPdfReader(`${root}app/dist`);
  addServiceWorker(`${root}app/dist`, digest);
  precompress(`${root}app/dist`);
  writeFileSync(stamp, digest);
}
