import { createAction, createSlice } from '@reduxjs/toolkit';
import { ignoreFailure, ROWS } from './rows';

/** Empties the whole store: see createStore. */
export const sessionEnded = createAction('session/ended');

/** Carries what the device had stored; each slice takes its part. */
export const restored = createAction('session/restored');

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { phase: 'starting', token: null, expired: false },
  reducers: {
    sessionBegan: (_, { payload: { phase, token } }) => ({ phase, token, expired: false }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(restored, (state, { payload }) => ({ ...state, ...payload.session }))
      .addCase(sessionEnded, (_, { payload }) => ({ phase: 'visitor', token: null, ...payload })),
});

const { sessionBegan } = sessionSlice.actions;

export const selectIsMember = (state) => state.session.phase === 'member';

const PHASE_OF_STATUS = { member: 'member', new: 'signUp', blocked: 'blocked' };

const wipeDevice = ({ tokenVault, storage }) =>
  Promise.all([ignoreFailure(tokenVault.clear()), ignoreFailure(storage.clear())]);

/** Takes the answer of a sign-in route. */
export const beginSession =
  ({ status, token = null }) =>
  async (dispatch, _, device) => {
    const phase = PHASE_OF_STATUS[status];
    await wipeDevice(device);
    // Where the device cannot store it, the session still lasts until the app closes.
    if (token) {
      await ignoreFailure(
        device.tokenVault.write(token).then(() => device.storage.write(ROWS.session, phase)),
      );
    }
    dispatch(sessionBegan({ phase, token }));
  };

const isErasing = (state) =>
  Object.values(state.api.mutations).some(
    ({ endpointName, status }) => endpointName === 'eraseAccount' && status === 'pending',
  );

/** The one way out of a session: sign-out, deletion, a 401 and a refused socket all end here. */
export const endSession =
  ({ expired = false } = {}) =>
  async (dispatch, getState, device) => {
    // Deleting an account closes its socket before the answer comes, and that answer must be heard.
    if (expired && isErasing(getState())) return;
    dispatch(sessionEnded({ expired }));
    const chores = [wipeDevice(device), device.wipeFiles(), device.push.unregister()];
    await Promise.all(chores.map(ignoreFailure));
  };

/** Works offline too: the device forgets the session whether or not the server hears of it. */
export const signOut = () => async (dispatch, getState, device) => {
  const { phase, token } = getState().session;
  const told =
    phase === 'member' && device.http.request({ method: 'POST', path: '/auth/signout', token });
  await Promise.all([dispatch(endSession()), told]);
};

/** The stored session and its rows. One half without the other is dropped. */
export async function readDevice(device) {
  const [token, rows] = await Promise.all([
    ignoreFailure(device.tokenVault.read()),
    ignoreFailure(device.storage.readAll()),
  ]);
  const phase = rows?.[ROWS.session];
  if (token && ['member', 'signUp'].includes(phase)) return { session: { phase, token }, rows };
  // The iOS keychain outlives an uninstall, so a token alone may be a former owner's. A read that
  // failed proves nothing, and must not cost the queue.
  if (token !== undefined && rows) await wipeDevice(device);
  return { session: { phase: 'visitor' }, rows: {} };
}
