import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true, serverAddress: '' },
  reducers: {
    reachabilityChanged(state, { payload }) {
      state.online = payload;
    },
    serverChosen(state, { payload }) {
      state.serverAddress = payload;
    },
  },
});

export const { reachabilityChanged, serverChosen } = connectionSlice.actions;
