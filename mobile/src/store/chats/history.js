// Reads threads over HTTP.
import { lastSeq, selectMatches } from './matches';
import { request } from '../session/request';
import {
  historiesOutdated,
  latestPageRead,
  newerPageRead,
  olderPageRead,
  readFailed,
  selectThread,
  threadKey,
} from './threads';

const CONVERSATIONS_READ_AHEAD = 10;

const readPage = (target, params) => request({ path: `/${threadKey(target)}/messages`, params });

/** The latest page, and those before it as far back as the message numbered `from`, as one page. */
const readBackTo = (target, from) => async (dispatch) => {
  let page = { items: [] };
  do {
    const { data, error } = await dispatch(readPage(target, { before: page.items[0]?.id }));
    if (error) return { error };
    page = { items: [...data.items, ...page.items], next: data.next };
  } while (page.next && page.items[0].seq > from);
  return { page };
};

const readOnce = (target, again) => async (dispatch, getState) => {
  const { fresh, outdated, synced, messages } = selectThread(getState(), target);
  if (again || outdated || !fresh || !synced.id) {
    // All that a reader has before them is replaced at once, so that they keep their place.
    const from = (fresh && messages[0]?.seq) || Infinity;
    const { page, error } = await dispatch(readBackTo(target, from));
    if (page) dispatch(latestPageRead({ target, page, knownSeq: messages.at(-1)?.seq ?? 0 }));
    return error;
  }
  for (let after = synced.id; after;) {
    const { data: page, error } = await dispatch(readPage(target, { after }));
    if (error) return error;
    dispatch(newerPageRead({ target, page }));
    after = page.next && page.items.at(-1)?.id;
  }
};

/** Brings a thread up to date: what was missed since the last id, or else its latest page. */
export const catchUp =
  (target, { again = false } = {}) =>
  (dispatch, getState, device) =>
    // One at a time for each thread, or an older answer could land on top of a newer one.
    device.inTurn(threadKey(target), async () => {
      const error = await dispatch(readOnce(target, again));
      if (error && error.code !== 'unauthorized') dispatch(readFailed({ target, error }));
    });

export const catchUpOpenThreads = () => (dispatch, getState) =>
  getState().threads.open.forEach((target) => dispatch(catchUp(target)));

/** After a block, a deletion or a staff decision: in the thread given, or else in any. */
export const outdateHistories = (only) => (dispatch, getState) => {
  dispatch(historiesOutdated(only));
  for (const target of getState().threads.open)
    if (!only || threadKey(only) === threadKey(target)) dispatch(catchUp(target, { again: true }));
};

/** Fetches the conversations that the list shows to be behind, so that they will open offline. */
export const readAhead = () => async (dispatch, getState) => {
  const started = selectMatches(getState()).filter((match) => match.lastMessage);
  for (const match of started.slice(0, CONVERSATIONS_READ_AHEAD)) {
    const target = { matchId: match.id };
    if (selectThread(getState(), target).synced.seq < lastSeq(match))
      await dispatch(catchUp(target));
  }
};

export const readOlder = (target) => (dispatch, getState, device) =>
  device.inTurn(threadKey(target), async () => {
    const before = selectThread(getState(), target).messages[0]?.id;
    const answer = await dispatch(readPage(target, { before }));
    if (answer.data) dispatch(olderPageRead({ target, page: answer.data, before }));
    return answer;
  });
