const files = require.context('./routes', false, /\.js$/);

/** The routes of every file in `routes/`. */
export const declaredRoutes = files.keys().flatMap((name) => files(name).default);
