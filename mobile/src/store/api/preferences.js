import { createSlice } from '@reduxjs/toolkit';
import { accountApi } from './account';
import { restored } from '../session/session';
import { unsentReturned } from '../session/unsent';

/** Small values that outlive a restart but not the session: the mode, hints seen, drafts. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    preferenceSet(state, { payload: { key, value } }) {
      if (value === undefined) delete state[key];
      else state[key] = value;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(restored, (state, { payload }) => payload.preferences ?? state)
      .addCase(unsentReturned, (state, { payload }) => ({ ...payload.drafts, ...state }))
      .addMatcher(accountApi.endpoints.account.matchFulfilled, (state, { payload }) => {
        state.ownerId = payload.id;
      }),
});

/** `next` is the value, or a function of the value so far. */
export const setPreference = (key, next, fallback) => (dispatch, getState) => {
  const { preferences, session } = getState();
  // A screen that saves its draft as it closes must leave nothing for the next member.
  if (!session.token) return;
  const value = typeof next === 'function' ? next(preferences[key] ?? fallback) : next;
  dispatch(preferencesSlice.actions.preferenceSet({ key, value }));
};
