// The one queue for swipes and messages. An item is on the device's disk before it is shown, and
// leaves only when the server has stored it or the member discards it. ./sender.js sends.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { localError } from '../../language';
import { setPreference } from '../api/preferences';
import { lastSeq } from '../chats/matches';
import { draftKey, planKey, selectThread, threadKey } from '../chats/threads';
import { selectOffline } from '../session/connection';
import { ignoreFailure, ROWS } from '../session/storageKeys';
import { restored, unsentSettled } from '../session/session';
import { unsentReturned } from '../session/unsent';

const NOT_SAVED = localError('storage', 'outbox.notSaved');

// A refusal is stored, and may be read in another language than it came in.
const REFUSALS = {
  skipped: localError('skipped', 'outbox.skipped'),
  match_closed: localError('match_closed', 'chats.errors.closed'),
  not_found: localError('not_found', 'errors.notFound'),
};

const firstToGo = (items) => items.find(({ refusal }) => !refusal);

/** 1.0.0 did not store `tried`. Items go one at a time, so only the first can have left. */
const takeIn = (state, { payload: { outbox } }) => ({
  ...state,
  items: outbox.map((item) => ({ tried: item === firstToGo(outbox), ...item })),
});

export const outboxSlice = createSlice({
  name: 'outbox',
  // `stalled` is the passing error that holds up the queue. A final one is its item's `refusal`.
  // `stuckId` names the item that the server has failed on more than once.
  initialState: { items: [], stalled: null, stuckId: null },
  reducers: {
    itemQueued(state, { payload }) {
      state.items.push(payload);
    },
    itemChanged(state, { payload }) {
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
  extraReducers: (builder) => builder.addCase(restored, takeIn).addCase(unsentReturned, takeIn),
});

export const { itemStuck, outboxStalled, retryOutbox } = outboxSlice.actions;
const { itemQueued, itemChanged, itemRemoved } = outboxSlice.actions;

const rowOf = (clientId) => ROWS.outbox + clientId;

const enqueue = (fields) => (dispatch, getState, device) => {
  const { token } = getState().session;
  const sessionOver = () => !token || getState().session.token !== token;
  return device.inTurn('outbox', async () => {
    if (sessionOver()) return { error: NOT_SAVED };
    // Also the order of sending, so it must rise even where the clock is set back.
    const queuedAt = Math.max(Date.now(), (getState().outbox.items.at(-1)?.queuedAt ?? 0) + 1);
    const item = { ...fields, clientId: device.newId(), queuedAt, tried: false };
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

const rewrite = (item) => (dispatch, _, device) => {
  dispatch(itemChanged(item));
  return ignoreFailure(device.storage.write(rowOf(item.clientId), item));
};

/** From here on the server may have it, so it can no longer be cancelled, even after a restart. */
export const markTried = (item) => rewrite({ ...item, tried: true });

function newestSeqIn(state, target) {
  const match = state.matches.byId[target.matchId];
  return Math.max(
    selectThread(state, target).messages.at(-1)?.seq ?? 0,
    match ? lastSeq(match) : 0,
  );
}

/** A refused message keeps its place in the thread, after the message numbered `afterSeq`. */
export const refuseQueued = (item, refusal) => (dispatch, getState) => {
  const afterSeq = item.target && newestSeqIn(getState(), item.target);
  return dispatch(rewrite({ ...item, refusal, afterSeq }));
};

/** Whether a stored message came after this item was refused. 1.0.0's items have only their time. */
export const overtakes = (message, { refusal, afterSeq, queuedAt }) =>
  Boolean(message && refusal) &&
  (afterSeq === undefined ? Date.parse(message.sentAt) > queuedAt : message.seq > afterSeq);

/** Takes back an item that has never left the device, and gives it. Its text returns to the draft. */
export const cancelQueued = (clientId) => (dispatch, getState) => {
  const item = getState().outbox.items.find((it) => it.clientId === clientId && !it.tried);
  if (!item) return undefined;
  if (item.text) {
    const beforeDraft = (draft) => (draft ? `${item.text}\n${draft}` : item.text);
    dispatch(setPreference(draftKey(item.target), beforeDraft));
  }
  dispatch(discardQueued(clientId));
  return item;
};

export const isIn = (target) => (item) =>
  item.target && threadKey(item.target) === threadKey(target);

export const discardUnsentIn = (target) => (dispatch, getState) => {
  for (const key of [draftKey(target), planKey(target)]) dispatch(setPreference(key, undefined));
  for (const item of getState().outbox.items.filter(isIn(target)))
    dispatch(discardQueued(item.clientId));
};

export const selectNextToGo = (state) => firstToGo(state.outbox.items);

/** The item that the server keeps failing on, and that holds up any behind it. */
export const selectStuck = ({ outbox }) =>
  outbox.items.find(({ clientId, refusal }) => clientId === outbox.stuckId && !refusal);

/** Lets the rest go. The item stays, like a refused one, until it is discarded. */
export const skipStuck = () => (dispatch, getState) => {
  const item = selectStuck(getState());
  if (item) dispatch(refuseQueued(item, { code: 'skipped' }));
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

/**
 * The items, each with a `status`: `waiting` (never tried, and can be cancelled), `sending`,
 * `failed` (tried, and will be again) or `refused` (for good).
 */
export const selectQueued = createSelector(
  [(state) => state.outbox, selectOffline],
  ({ items, stalled }, offline) =>
    items.map((item) => {
      const { refusal, tried } = item;
      if (refusal) return { ...item, status: 'refused', error: REFUSALS[refusal.code] ?? refusal };
      const held = tried ? 'failed' : 'waiting';
      return { ...item, status: stalled || offline ? held : 'sending', error: stalled };
    }),
);
