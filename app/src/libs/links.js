let follow = null;
let waiting = null;

/** Opens an in-app link such as `/notices/42`. A link that needs a sign-in waits for it. */
export function openLink(link) {
  waiting = follow?.(link) ? null : link;
}

/** The navigator's side of `openLink`: `handler` says whether it took the link. Returns the way to stop. */
export function followLinks(handler) {
  follow = handler;
  if (waiting) openLink(waiting);
  return () => {
    if (follow === handler) follow = null;
  };
}
