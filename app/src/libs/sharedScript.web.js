// Metro puts all that two lazy screens share into one script, which the page would load before Sign-in.
// scripts/build.js names it in a meta tag instead, and here it is fetched ahead of the first lazy import.
const shared = document.querySelector('meta[name=shared-script]')?.content;
const LOADER = `${globalThis.__METRO_GLOBAL_PREFIX__ ?? ''}__loadBundleAsync`;

if (shared) {
  const load = globalThis[LOADER];
  globalThis[LOADER] = (path) => load(shared).then(() => load(path));
}
