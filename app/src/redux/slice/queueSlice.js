import { createSlice, original } from '@reduxjs/toolkit';
import { sessionClosed } from './sessionSlice';

const EMPTY = { entries: [], sending: {} };
const inOrder = (entries) => [...entries].sort((a, b) => a.order - b.order);
const without = (state, id) => original(state).entries.filter((entry) => entry.id !== id);

/** The signed-in person's outbox, oldest first. `sending` maps an entry's id to its progress, 0 to 1. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: EMPTY,
  reducers: {
    queueLoaded: (_state, { payload }) => ({ entries: inOrder(payload), sending: {} }),
    entrySaved(state, { payload: entry }) {
      state.entries = inOrder([...without(state, entry.id), entry]);
    },
    entryRemoved(state, { payload: id }) {
      state.entries = without(state, id);
    },
    sendingProgressed(state, { payload: { id, fraction } }) {
      state.sending[id] = fraction;
    },
    sendingEnded(state, { payload: id }) {
      delete state.sending[id];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => EMPTY),
});

export const { queueLoaded, entrySaved, entryRemoved, sendingProgressed, sendingEnded } = queueSlice.actions;
