import { readdirSync, readFileSync } from 'node:fs';

const navigators = new URL('../app/src/navigators/', import.meta.url);
const read = (path) => readFileSync(new URL(path, navigators), 'utf8');

/** Every screen that the app declares, so that a new one is built, toured and timed without being listed. */
export function declaredScreens() {
  const onDemand = JSON.parse(read('onDemand.json'));
  return readdirSync(new URL('routes', navigators)).flatMap((file) =>
    read(`routes/${file}`)
      .split(/\bname: '/)
      .slice(1)
      .map((text) => ({
        name: text.slice(0, text.indexOf("'")),
        pattern: text.match(/path: '([^']*)'/)[1],
        isPublic: text.includes('public: true'),
        isTab: text.includes('tab: {'),
        // Its script's name starts with this.
        script: text.match(/import\('[^']*\/(\w+)'\)/)?.[1],
        isOnDemand: onDemand.includes(`./${file}`),
      })),
  );
}
