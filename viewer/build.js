import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const at = (path) => fileURLToPath(new URL(path, import.meta.url));

/** One file with one classic script: Android's web view loads no module from file://. */
export async function buildPage() {
  const { outputFiles } = await build({
    entryPoints: [at('src/page/main.js')],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome90'],
    write: false,
  });
  const script = outputFiles[0].text;
  const template = await readFile(at('src/page/page.html'), 'utf8');
  return {
    html: template.replace('<script></script>', () => `<script>${script}</script>`),
  };
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const { html } = await buildPage();
  await mkdir(at('dist'), { recursive: true });
  await writeFile(at('dist/page.html'), html);
}
