const TAB_ORDER = ['Home', 'Production', 'Approvals', 'Schedule', 'More'];

function mayOpen(route, user) {
  if (!user || route.public) return !user && Boolean(route.public);
  return !route.roles || route.roles.some((role) => user.roles.includes(role));
}

/** A route exists only for those who may use it. With nobody signed in, that is the `public` ones. */
export const routesFor = (routes, user) => routes.filter((route) => mayOpen(route, user));

export const tabsOf = (routes) =>
  routes.filter(({ tab }) => tab).sort((a, b) => TAB_ORDER.indexOf(a.name) - TAB_ORDER.indexOf(b.name));
