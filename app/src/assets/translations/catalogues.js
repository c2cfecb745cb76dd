const files = require.context('.', false, /\.(en|ko)\.json$/);

/** Every `<area>.<language>.json` beside this file, as `[name, texts]`. */
export const catalogues = files.keys().map((name) => [name, files(name)]);
