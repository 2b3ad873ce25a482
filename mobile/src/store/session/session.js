import { createAction, createSlice } from '@reduxjs/toolkit';
import { connectionChanged } from './connection';
import { markRevoked, revokeLater } from './revocations';
import { ignoreFailure, ROWS } from './storageKeys';
import { setAside } from './unsent';

/** Empties the whole store: see createStore. */
export const sessionEnded = createAction('session/ended');

/** Carries what the device had stored; each slice takes its part. */
export const restored = createAction('session/restored');

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { phase: 'starting', token: null, expired: false, unsent: null },
  reducers: {
    sessionBegan: (state, { payload }) => ({ ...state, ...payload, expired: false }),
    unsentSettled: (state) => ({ ...state, unsent: null }),
    erasureDoubted: (state, { payload }) => ({ ...state, mayBeErased: payload }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(restored, (state, { payload }) => ({ ...state, ...payload.session }))
      .addCase(sessionEnded, (_, { payload }) => ({ phase: 'visitor', token: null, ...payload })),
});

const { sessionBegan } = sessionSlice.actions;
export const { erasureDoubted, unsentSettled } = sessionSlice.actions;

export const selectIsMember = (state) => state.session.phase === 'member';

const PHASES = { member: 'member', new: 'signUp', blocked: 'blocked' };

/** Removes all but `unsent`. The token goes last: rows without one are read as an expired session. */
export async function wipeDevice({ tokenVault, storage }, unsent, { save = true } = {}) {
  if (unsent && save) await ignoreFailure(storage.write(ROWS.unsent, unsent));
  await ignoreFailure(storage.clear(unsent && ROWS.unsent));
  await ignoreFailure(tokenVault.clear());
}

/** Takes the answer of a sign-in route. A refusal whose `cause` is not known is for the email. */
export const beginSession =
  ({ status, token = null, cause = 'email' }) =>
  async (dispatch, getState, device) => {
    const phase = PHASES[status];
    await wipeDevice(device, getState().session.unsent);
    // Where the device cannot store it, the session still lasts until the app closes.
    if (token) {
      await ignoreFailure(
        device.tokenVault.write(token).then(() => device.storage.write(ROWS.session, phase)),
      );
    }
    dispatch(sessionBegan({ phase, token, ...(!token && { cause }) }));
  };

const isErasing = (state) =>
  Object.values(state.api.mutations).some(
    ({ endpointName, status }) => endpointName === 'eraseAccount' && status === 'pending',
  );

/** The one way out of a session: sign-out, deletion, a 401 and a refused socket all end here. */
export const endSession =
  ({ refused = false } = {}) =>
  async (dispatch, getState, device) => {
    // Deleting an account closes its socket before the answer comes, and that answer must be heard.
    if (refused && isErasing(getState())) return;
    const { session, outbox, preferences } = getState();
    const expired = refused && !session.mayBeErased;
    const unsent = expired ? (session.unsent ?? setAside(outbox.items, preferences)) : null;
    dispatch(sessionEnded({ expired, unsent }));
    // With the token gone already, another tab has ended the session and chosen what stays.
    const save = unsent && (await ignoreFailure(device.tokenVault.read())) !== null;
    const chores = [
      wipeDevice(device, unsent, { save }),
      device.wipeFiles(),
      device.push.unregister(),
    ];
    await Promise.all(chores.map(ignoreFailure));
  };

/** Works offline too: the device forgets the session at once, and the server when it next hears from it. */
export const signOut = () => async (dispatch, getState, device) => {
  const { phase, token } = getState().session;
  const digest = phase === 'member' && (await revokeLater(device, token));
  const told =
    phase === 'member' && device.http.request({ method: 'POST', path: '/auth/signout', token });
  const [{ error }] = await Promise.all([told, dispatch(endSession())]);
  // The app then asks after the server until it answers, which is the moment to try again.
  if (error?.code === 'offline') dispatch(connectionChanged({ reachable: false }));
  else if (digest && !error) await markRevoked(device, digest);
};
