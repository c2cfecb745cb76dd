import onDemandFiles from './onDemand.json';

const files = require.context('./routes', false, /\.js$/);

/** The routes of every file in `routes/`. A browser fetches those that are `onDemand` only when they open. */
export const declaredRoutes = files
  .keys()
  .flatMap((name) =>
    files(name).default.map((route) => ({ ...route, onDemand: onDemandFiles.includes(name) })),
  );
