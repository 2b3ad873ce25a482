// The one queue for swipes and messages. An item is on the device's disk before it is shown, and
// leaves only when the server has stored it or the member discards it. ./courier.js sends.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectOffline } from '../session/connection';
import { ignoreFailure, ROWS } from '../session/storageKeys';
import { restored, unsentSettled } from '../session/session';
import { unsentReturned } from '../session/unsent';

const NOT_SAVED = {
  code: 'storage',
  message: "We couldn't save that on this device. Free some space and try again.",
};

const SKIPPED = { code: 'skipped', message: 'You chose to skip it.' };

export const outboxSlice = createSlice({
  name: 'outbox',
  // `stalled` is the passing error that holds up the queue. A final one is its item's `refusal`.
  // `stuckId` names the item that the server has failed on more than once.
  initialState: { items: [], stalled: null, stuckId: null },
  reducers: {
    itemQueued(state, { payload }) {
      state.items.push(payload);
    },
    itemRefused(state, { payload }) {
      state.items = state.items.map((item) =>
        item.clientId === payload.clientId ? payload : item,
      );
    },
    itemRemoved(state, { payload: clientId }) {
      state.items = state.items.filter((item) => item.clientId !== clientId);
    },
    outboxStalled(state, { payload: error }) {
      state.stalled = error;
    },
    itemStuck(state, { payload: clientId }) {
      state.stuckId = clientId;
    },
    retryOutbox(state) {
      state.stalled = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(restored, (state, { payload }) => ({ ...state, items: payload.outbox }))
      .addCase(unsentReturned, (state, { payload }) => ({ ...state, items: payload.outbox })),
});

export const { itemStuck, outboxStalled, retryOutbox } = outboxSlice.actions;
const { itemQueued, itemRefused, itemRemoved } = outboxSlice.actions;

const rowOf = (clientId) => ROWS.outbox + clientId;

const enqueue = (fields) => (dispatch, getState, device) => {
  const { token } = getState().session;
  const sessionOver = () => !token || getState().session.token !== token;
  return device.inTurn('outbox', async () => {
    if (sessionOver()) return { error: NOT_SAVED };
    // Also the order of sending, so it must rise even where the clock is set back.
    const queuedAt = Math.max(Date.now(), (getState().outbox.items.at(-1)?.queuedAt ?? 0) + 1);
    const item = { ...fields, clientId: device.newId(), queuedAt };
    try {
      await device.storage.write(rowOf(item.clientId), item);
    } catch {
      return { error: NOT_SAVED };
    }
    if (sessionOver()) return { error: NOT_SAVED };
    dispatch(itemQueued(item));
    return { data: item };
  });
};

export const queueSwipe = ({ person: { id, displayName }, mode, action }) =>
  enqueue({ type: 'swipe', person: { id, displayName }, mode, action });

/** `target` is `{matchId}` or `{roomId}`. */
export const queueMessage = (target, text) => enqueue({ type: 'message', target, text });

export const queueFarewell = (matchId) =>
  enqueue({ type: 'message', target: { matchId }, kind: 'farewell' });

// If either write is lost, the item is sent again after a restart and gets the same answer.

export const discardQueued = (clientId) => (dispatch, _, device) => {
  dispatch(itemRemoved(clientId));
  return ignoreFailure(device.storage.remove(rowOf(clientId)));
};

export const refuseQueued = (item, refusal) => (dispatch, _, device) => {
  const refused = { ...item, refusal };
  dispatch(itemRefused(refused));
  return ignoreFailure(device.storage.write(rowOf(item.clientId), refused));
};

/** The item that the server keeps failing on, and that holds up any behind it. */
export const selectStuck = ({ outbox }) =>
  outbox.items.find(({ clientId, refusal }) => clientId === outbox.stuckId && !refusal);

/** Lets the rest go. The item stays, like a refused one, until it is discarded. */
export const skipStuck = () => (dispatch, getState) => {
  const item = selectStuck(getState());
  if (item) dispatch(refuseQueued(item, SKIPPED));
  dispatch(retryOutbox());
};

/** Gives `memberId` what their last session left unsent, and erases anyone else's. */
export const settleUnsent = (memberId) => async (dispatch, getState, device) => {
  const { unsent } = getState().session;
  if (!unsent) return;
  const own = unsent.ownerId === memberId;
  const items = own ? unsent.outbox : [];
  const writes = items.map((item) => device.storage.write(rowOf(item.clientId), item));
  if (own) dispatch(unsentReturned(unsent));
  dispatch(unsentSettled());
  await ignoreFailure(Promise.all([...writes, device.storage.remove(ROWS.unsent)]));
};

/** The items, each with a `status` of `sending`, `failed` (for now) or `refused` (for good). */
export const selectQueued = createSelector(
  [(state) => state.outbox, selectOffline],
  ({ items, stalled }, offline) =>
    items.map((item) => {
      if (item.refusal) return { ...item, status: 'refused', error: item.refusal };
      return { ...item, status: stalled || offline ? 'failed' : 'sending', error: stalled };
    }),
);
