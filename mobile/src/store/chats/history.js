// Reads threads over HTTP.
import { lastSeq, selectMatches } from './matches';
import { request } from '../session/request';
import {
  latestPageRead,
  newerPageRead,
  olderPageRead,
  readFailed,
  selectThread,
  threadKey,
} from './threads';

const CONVERSATIONS_READ_AHEAD = 10;

const readPage = (target, params) => request({ path: `/${threadKey(target)}/messages`, params });

const readOnce = (target) => async (dispatch, getState) => {
  const { fresh, synced, messages } = selectThread(getState(), target);
  if (!fresh || !synced.id) {
    const { data: page, error } = await dispatch(readPage(target));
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
export const catchUp = (target) => (dispatch, getState, device) =>
  // One at a time for each thread, or an older answer could land on top of a newer one.
  device.inTurn(threadKey(target), async () => {
    const error = await dispatch(readOnce(target));
    if (error && error.code !== 'unauthorized') dispatch(readFailed({ target, error }));
  });

export const catchUpOpenThreads = () => (dispatch, getState) =>
  getState().threads.open.forEach((target) => dispatch(catchUp(target)));

/** Fetches the conversations that the list shows to be behind, so that they will open offline. */
export const readAhead = () => async (dispatch, getState) => {
  const started = selectMatches(getState()).filter((match) => match.lastMessage);
  for (const match of started.slice(0, CONVERSATIONS_READ_AHEAD)) {
    const target = { matchId: match.id };
    if (selectThread(getState(), target).synced.seq < lastSeq(match))
      await dispatch(catchUp(target));
  }
};

export const readOlder = (target) => async (dispatch, getState) => {
  const before = selectThread(getState(), target).messages[0]?.id;
  const answer = await dispatch(readPage(target, { before }));
  if (answer.data) dispatch(olderPageRead({ target, page: answer.data, before }));
  return answer;
};
