/** A list of listeners. `emit` resolves to their results once all have finished. */
export function createSignal() {
  const listeners = new Set();
  return {
    on(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...args) => Promise.all([...listeners].map((listener) => listener(...args))),
  };
}
