// Matches are merged, not replaced: a list read over HTTP may be older than an event that the
// socket has already brought. Everything about a match moves one way, so the later fact wins.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { chatsApi } from '../api/chats';
import { request } from '../session/request';
import { restored } from '../session/session';
import { messageArrived, messageHidden } from './threads';

const STAGES = ['unstarted', 'active', 'closed'];

const stageOf = (match) => STAGES.indexOf(match.state);

export const lastSeq = (match) => match.lastMessage?.seq ?? 0;

function merge(state, match) {
  const known = state.byId[match.id] ?? match;
  const { lastMessage, unread, waitingForReply } = lastSeq(known) > lastSeq(match) ? known : match;
  const later = stageOf(known) > stageOf(match) ? known : match;
  state.byId[match.id] = { ...later, seen: match.seen, lastMessage, unread, waitingForReply };
}

export const matchesSlice = createSlice({
  name: 'matches',
  // `readHere` is how far this device has read each match, which the server may not know yet.
  initialState: { byId: {}, readHere: {}, loaded: false },
  reducers: {
    matchArrived: (state, { payload }) => merge(state, payload),
    matchClosed(state, { payload: matchId }) {
      if (state.byId[matchId]) state.byId[matchId].state = 'closed';
    },
    readHere(state, { payload: { matchId, seq } }) {
      state.readHere[matchId] = seq;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(restored, (state, { payload }) => payload.matches ?? state)
      .addCase(messageArrived, (state, { payload: message }) => {
        const match = state.byId[message.matchId];
        if (!match || message.seq <= lastSeq(match)) return;
        match.lastMessage = message;
        match.unread = message.senderId === match.person.id;
        match.waitingForReply = false;
        if (match.state !== 'closed')
          match.state = message.kind === 'farewell' ? 'closed' : 'active';
      })
      .addCase(messageHidden, (state, { payload: { matchId, messageId } }) => {
        const last = state.byId[matchId]?.lastMessage;
        if (last?.id === messageId) Object.assign(last, { removed: true, text: '' });
      })
      .addMatcher(chatsApi.endpoints.match.matchFulfilled, (state, { payload }) =>
        merge(state, payload),
      )
      .addMatcher(chatsApi.endpoints.matches.matchFulfilled, (state, { payload }) => {
        payload.pages.flatMap((page) => page.items).forEach((match) => merge(state, match));
        state.loaded = true;
      }),
});

export const { matchArrived, matchClosed } = matchesSlice.actions;

export const latestActivity = (match) => match.lastMessage?.sentAt ?? match.createdAt;

/** Every known match as the member should see it: unstarted, active, closed, each latest first. */
export const selectMatches = createSelector([(state) => state.matches], ({ byId, readHere }) =>
  Object.values(byId)
    .map((match) => ({
      ...match,
      seen: match.seen || match.id in readHere,
      unread: match.unread && lastSeq(match) > (readHere[match.id] ?? 0),
      waitingForReply: match.waitingForReply && match.state === 'active',
    }))
    .sort(
      (a, b) =>
        stageOf(a) - stageOf(b) || Date.parse(latestActivity(b)) - Date.parse(latestActivity(a)),
    ),
);

export const selectMatch = (state, id) => selectMatches(state).find((match) => match.id === id);

const postRead = (matchId, seq) =>
  request({ method: 'POST', path: `/matches/${matchId}/read`, body: { seq } });

/** Marks a match as seen, and as read up to `seq`. */
export const markRead =
  (matchId, seq = 0) =>
  async (dispatch, getState) => {
    const { byId, readHere } = getState().matches;
    if (!byId[matchId] || readHere[matchId] >= seq) return;
    dispatch(matchesSlice.actions.readHere({ matchId, seq }));
    if (byId[matchId].unread || !byId[matchId].seen) await dispatch(postRead(matchId, seq));
  };

/** Tells the server what was read while it could not be reached. `listed` is the server's view. */
export const repeatReads = (listed) => (dispatch, getState) => {
  for (const match of listed) {
    const seq = getState().matches.readHere[match.id];
    if (seq === undefined) continue;
    if (!match.seen || (match.unread && seq >= lastSeq(match))) dispatch(postRead(match.id, seq));
  }
};

/** A match that moved down the list while the app was away may now be on a page not yet read. */
export const recheckUnlisted = (listed) => (dispatch, getState) => {
  const ids = new Set(listed.map(({ id }) => id));
  const lastStage = listed.length ? stageOf(listed.at(-1)) : 0;
  for (const match of Object.values(getState().matches.byId)) {
    if (ids.has(match.id) || stageOf(match) >= lastStage) continue;
    dispatch(chatsApi.endpoints.match.initiate(match.id, { subscribe: false, forceRefetch: true }));
  }
};
