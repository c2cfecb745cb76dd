export const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Returns `run(name, task)`, which runs tasks of the same name one after another. */
export function createTurns() {
  const tails = new Map();
  return (name, task) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(task);
    const tail = result
      .catch(() => {})
      .then(() => {
        if (tails.get(name) === tail) tails.delete(name);
      });
    tails.set(name, tail);
    return result;
  };
}

/** Calls made while `task` runs share its result. */
export function singleFlight(task) {
  let running = null;
  return (...args) =>
    (running ??= task(...args).finally(() => {
      running = null;
    }));
}

/** Calls made while `task` runs share one more run after it, so each caller's run starts after its call. */
export function coalesce(task) {
  let running = null;
  let next = null;
  const run = () => {
    if (!running) {
      running = task().finally(() => {
        running = null;
      });
      return running;
    }
    next ??= running
      .catch(() => {})
      .then(() => {
        next = null;
        return run();
      });
    return next;
  };
  return run;
}
