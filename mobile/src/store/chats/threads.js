// A thread is the history of one conversation or room, named by `{matchId}` or `{roomId}`.
import { createAction, createSlice, current, isDraft } from '@reduxjs/toolkit';
import { LIMITS } from '@left-leaning-dating/rules';
import { restored } from '../session/session';

export const threadKey = ({ matchId, roomId }) =>
  matchId ? `matches/${matchId}` : `rooms/${roomId}`;

export const draftKey = (target) => `draft:${threadKey(target)}`;

export const planKey = (target) => `${draftKey(target)}/plan`;

/** `{matchId, removed}`: the device lets go of a match and its messages. */
export const matchForgotten = createAction('matches/forgotten');

const EMPTY_THREAD = {
  messages: [],
  // The last message before which none is missing. Catching up starts here and not at the newest,
  // which may have come live across a gap.
  synced: { id: null, seq: 0 },
  hasOlder: false,
  loaded: false,
  // Whether the latest page was read since the thread was opened.
  fresh: false,
  // Whether some of what an open thread holds has since been hidden, restored or renamed.
  outdated: false,
  error: null,
};

const threadIn = (state, target) => (state.byKey[threadKey(target)] ??= { ...EMPTY_THREAD });

const syncPoint = ({ id, seq }) => ({ id, seq });

function insert(thread, messages, syncedTo) {
  // Read through the draft, each of thousands of messages would get a proxy.
  const known = isDraft(thread.messages) ? current(thread.messages) : thread.messages;
  const bySeq = new Map([...known, ...messages].map((it) => [it.seq, it]));
  thread.messages = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
  if (syncedTo?.seq > thread.synced.seq) thread.synced = syncPoint(syncedTo);
  while (bySeq.has(thread.synced.seq + 1))
    thread.synced = syncPoint(bySeq.get(thread.synced.seq + 1));
}

/** A thread cut down to its latest page, as it is kept when not on screen. */
export const latestPageOf = (thread) => ({
  ...thread,
  messages: thread.messages.slice(-LIMITS.page),
  hasOlder: thread.hasOlder || thread.messages.length > LIMITS.page,
  fresh: false,
  outdated: false,
  error: null,
});

function trim(state, key) {
  if (state.byKey[key]) state.byKey[key] = latestPageOf(state.byKey[key]);
}

export const threadsSlice = createSlice({
  name: 'threads',
  // `open` lists the threads that screens hold, and `focused` is the one being looked at.
  initialState: { byKey: {}, open: [], focused: null },
  reducers: {
    threadOpened(state, { payload: target }) {
      state.open.push(target);
    },
    threadLeft(state, { payload: target }) {
      const key = threadKey(target);
      state.open = state.open.filter((other) => threadKey(other) !== key);
      trim(state, key);
    },
    threadFocused(state, { payload: key }) {
      state.focused = key;
    },
    threadBlurred(state, { payload: key }) {
      if (state.focused === key) state.focused = null;
    },
    threadForgotten(state, { payload: target }) {
      delete state.byKey[threadKey(target)];
    },

    messageArrived(state, { payload: message }) {
      const key = threadKey(message);
      insert(threadIn(state, message), [message]);
      if (!state.open.some((target) => threadKey(target) === key)) trim(state, key);
    },
    messageHidden(state, { payload: { messageId, ...target } }) {
      const thread = state.byKey[threadKey(target)];
      const index = thread?.messages.findIndex(({ id }) => id === messageId) ?? -1;
      if (index < 0) return;
      if (target.matchId) Object.assign(thread.messages[index], { removed: true, text: '' });
      else thread.messages.splice(index, 1);
    },

    /** Replaces what was known when the page was asked for, since some of it may be hidden now. */
    latestPageRead(state, { payload: { target, page, knownSeq } }) {
      const thread = threadIn(state, target);
      const covered = Math.max(knownSeq, page.items.at(-1)?.seq ?? 0);
      Object.assign(thread, {
        ...EMPTY_THREAD,
        messages: thread.messages.filter(({ seq }) => seq > covered),
        hasOlder: page.next !== null,
        loaded: true,
        fresh: state.open.some((other) => threadKey(other) === threadKey(target)),
      });
      insert(thread, page.items, page.items.at(-1));
    },
    newerPageRead(state, { payload: { target, page } }) {
      const thread = threadIn(state, target);
      if (!thread.fresh) return;
      insert(thread, page.items, page.items.at(-1));
      thread.error = null;
    },
    olderPageRead(state, { payload: { target, page, before } }) {
      const thread = threadIn(state, target);
      if (thread.messages[0]?.id !== before) return;
      insert(thread, page.items);
      thread.hasOlder = page.next !== null;
    },
    readFailed(state, { payload: { target, error } }) {
      threadIn(state, target).error = error;
    },

    /**
     * Of one room, or else of all threads. A conversation stays on the device, since whatever is
     * hidden in one comes as an event of its own.
     */
    historiesOutdated(state, { payload: only }) {
      const open = state.open.map(threadKey);
      for (const key of Object.keys(state.byKey)) {
        if (only && key !== threadKey(only)) continue;
        if (open.includes(key)) state.byKey[key].outdated = true;
        else if (key.startsWith('rooms/')) delete state.byKey[key];
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(restored, (state, { payload }) => ({ ...state, byKey: payload.threads }))
      .addCase(matchForgotten, (state, { payload }) => {
        delete state.byKey[threadKey(payload)];
      }),
});

export const {
  threadOpened,
  threadLeft,
  threadFocused,
  threadBlurred,
  threadForgotten,
  messageArrived,
  messageHidden,
  latestPageRead,
  newerPageRead,
  olderPageRead,
  readFailed,
  historiesOutdated,
} = threadsSlice.actions;

export const selectThread = (state, target) =>
  state.threads.byKey[threadKey(target)] ?? EMPTY_THREAD;
