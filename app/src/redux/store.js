import { configureStore } from '@reduxjs/toolkit';
import { connectionSlice } from './slice/connectionSlice';
import { queueSlice } from './slice/queueSlice';
import { sessionSlice } from './slice/sessionSlice';

export const store = configureStore({
  reducer: {
    session: sessionSlice.reducer,
    connection: connectionSlice.reducer,
    queue: queueSlice.reducer,
  },
  // The development checks walk the whole state, and one queued change can name 100,000 members.
  middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
});

export const currentUser = () => store.getState().session.user;
export const isOnline = () => store.getState().connection.online;

/** Calls `listener(value, previous)` whenever the selected value changes. Returns the way to stop. */
export function watchState(select, listener) {
  let seen = select(store.getState());
  return store.subscribe(() => {
    const previous = seen;
    seen = select(store.getState());
    if (seen !== previous) listener(seen, previous);
  });
}

/** Runs `start` for each person who is signed in, and what it returns when they leave. Returns the way to stop. */
export function whileSignedIn(start) {
  let stop = currentUser() ? start() : null;
  const stopWatching = watchState(
    (state) => state.session.user?.id,
    (userId) => {
      stop?.();
      stop = userId ? start() : null;
    },
  );
  return () => {
    stopWatching();
    stop?.();
  };
}
