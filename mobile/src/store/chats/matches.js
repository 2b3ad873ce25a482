// Matches are merged, not replaced: a list read over HTTP may be older than an event that the
// socket has already brought. Everything about a match moves one way, so the later fact wins.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { chatsApi } from '../api/chats';
import { request } from '../session/request';
import { restored } from '../session/session';
import { matchForgotten, messageArrived, messageHidden } from './threads';

const STAGES = ['unstarted', 'active', 'closed'];

const stageOf = (match) => STAGES.indexOf(match.state);

export const lastSeq = (match) => match.lastMessage?.seq ?? 0;

function merge(state, match) {
  if (state.removed[match.id]) return;
  const known = state.byId[match.id] ?? match;
  const { lastMessage, waitingForReply } = lastSeq(known) > lastSeq(match) ? known : match;
  state.heardOf[match.id] = true;
  state.byId[match.id] = {
    ...(stageOf(known) > stageOf(match) ? known : match),
    lastMessage,
    waitingForReply,
    seen: known.seen || match.seen,
    readSeq: Math.max(known.readSeq, match.readSeq),
    receivedSeq: Math.max(known.receivedSeq, match.receivedSeq),
  };
}

/** 1.0.0 stored only whether a match was unread. */
const withMarks = ([id, match]) => [
  id,
  { readSeq: 0, receivedSeq: match.unread ? lastSeq(match) : 0, ...match },
];

const { matches: list, match: one } = chatsApi.endpoints;

export const matchesSlice = createSlice({
  name: 'matches',
  initialState: {
    byId: {},
    // How far this device has read each match, which the server may not know yet.
    readHere: {},
    loaded: false,
    // Those that the server has spoken of since the list was last asked for.
    heardOf: {},
    // Taken off the list for good. An answer that was already on its way must not bring one back.
    removed: {},
  },
  reducers: {
    matchArrived: (state, { payload }) => merge(state, payload),
    matchClosed(state, { payload: matchId }) {
      if (state.byId[matchId]) state.byId[matchId].state = 'closed';
    },
    readHere(state, { payload: { matchId, seq } }) {
      state.readHere[matchId] = seq;
    },
    readStored(state, { payload: { matchId, seq } }) {
      const match = state.byId[matchId];
      if (match) Object.assign(match, { seen: true, readSeq: Math.max(match.readSeq, seq) });
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(restored, (state, { payload: { matches } }) => {
        if (!matches) return state;
        const byId = Object.fromEntries(Object.entries(matches.byId).map(withMarks));
        return { ...state, ...matches, byId };
      })
      .addCase(messageArrived, (state, { payload: message }) => {
        const match = state.byId[message.matchId];
        if (!match) return;
        state.heardOf[match.id] = true;
        if (message.senderId !== match.person.id) match.seen = true;
        else match.receivedSeq = Math.max(match.receivedSeq, message.seq);
        if (message.seq <= lastSeq(match)) return;
        match.lastMessage = message;
        match.waitingForReply = false;
        if (match.state !== 'closed')
          match.state = message.kind === 'farewell' ? 'closed' : 'active';
      })
      .addCase(messageHidden, (state, { payload: { matchId, messageId } }) => {
        const last = state.byId[matchId]?.lastMessage;
        if (last?.id === messageId) Object.assign(last, { removed: true, text: '' });
      })
      .addCase(matchForgotten, (state, { payload: { matchId, removed } }) => {
        delete state.byId[matchId];
        delete state.readHere[matchId];
        if (removed) state.removed[matchId] = true;
      })
      .addMatcher(one.matchFulfilled, (state, { payload }) => merge(state, payload))
      .addMatcher(list.matchPending, (state, { meta }) => {
        if (!meta.arg.direction) state.heardOf = {};
      })
      .addMatcher(list.matchFulfilled, (state, { payload, meta }) => {
        // With a direction, only the last page is new.
        const pages = meta.arg.direction ? payload.pages.slice(-1) : payload.pages;
        pages.flatMap((page) => page.items).forEach((match) => merge(state, match));
        state.loaded = true;
      }),
});

export const { matchArrived, matchClosed, readStored } = matchesSlice.actions;

export const latestActivity = (match) => match.lastMessage?.sentAt ?? match.createdAt;

/** Every known match as the member should see it: unstarted, active, closed, each latest first. */
export const selectMatches = createSelector(
  [(state) => state.matches.byId, (state) => state.matches.readHere],
  (byId, here) =>
    Object.values(byId)
      .map((match) => ({
        ...match,
        seen: match.seen || match.id in here,
        unread: !match.blocked && match.receivedSeq > Math.max(match.readSeq, here[match.id] ?? 0),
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

const serverIsBehind = (match, seq) => !match.seen || match.readSeq < seq;

/** Marks a match as seen, and as read up to `seq`. */
export const markRead =
  (matchId, seq = 0) =>
  async (dispatch, getState) => {
    const { byId, readHere } = getState().matches;
    if (!byId[matchId] || readHere[matchId] >= seq) return;
    dispatch(matchesSlice.actions.readHere({ matchId, seq }));
    if (serverIsBehind(byId[matchId], seq)) await dispatch(postRead(matchId, seq));
  };

/** Opening a conversation also answers a reminder of it, which only the server can take back. */
export const markOpened = (matchId) => (dispatch, getState) => {
  const match = getState().matches.byId[matchId];
  const reminded = match?.seen && (match.waitingForReply || match.state === 'unstarted');
  return dispatch(reminded ? postRead(matchId, match.readSeq) : markRead(matchId));
};

/** Tells the server what was read while it could not be reached. */
export const repeatReads = () => (dispatch, getState) => {
  const { byId, readHere } = getState().matches;
  for (const [matchId, seq] of Object.entries(readHere))
    if (serverIsBehind(byId[matchId], seq)) dispatch(postRead(matchId, seq));
};
