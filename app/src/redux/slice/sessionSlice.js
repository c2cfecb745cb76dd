import { createSelector, createSlice } from '@reduxjs/toolkit';
import { abilitiesOf } from '../../helpers/abilities';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'starting', user: null, expired: false, lastLoginId: '' },
  reducers: {
    sessionOpened: (_state, { payload: user }) => ({
      status: 'signedIn',
      user,
      expired: false,
      lastLoginId: user.loginId,
    }),
    sessionClosed: (state, { payload }) => ({
      status: 'signedOut',
      user: null,
      expired: payload?.expired ?? false,
      lastLoginId: payload?.lastLoginId ?? state.lastLoginId,
    }),
  },
});

export const { sessionOpened, sessionClosed } = sessionSlice.actions;
export const selectAbilities = createSelector((state) => state.session.user, abilitiesOf);
