// What the server's events do to the store.
import { FRAMES } from '@left-leaning-dating/rules';
import { refresh } from '../api/api';
import { showBanner } from './banner';
import { catchUp, catchUpOpenThreads } from './history';
import { matchArrived, matchClosed } from './matches';
import {
  historiesOutdated,
  messageArrived,
  messageHidden,
  selectThread,
  threadKey,
} from './threads';

export const receiveMatch = (match) => (dispatch) => {
  dispatch(matchArrived(match));
  dispatch(refresh(['deck', 'likes', 'passes']));
};

export const receiveMessage = (message) => (dispatch, getState) => {
  const { matchId, seq } = message;
  const match = getState().matches.byId[matchId];
  dispatch(messageArrived(message));
  if (!matchId) return;
  if (!match) dispatch(refresh(['matches', 'deck']));
  else if (match.state === 'unstarted') dispatch(refresh(['deck']));
  if (selectThread(getState(), message).synced.seq < seq) dispatch(catchUp({ matchId }));
};

export const outdateHistories = () => (dispatch) => {
  dispatch(historiesOutdated());
  dispatch(catchUpOpenThreads());
};

/** The one listener for pushes, whichever gateway brought them. */
export const receivePush =
  ({ kind, matchId }) =>
  (dispatch, getState) => {
    if (kind === 'reminder') dispatch(refresh(['matches']));
    if (getState().threads.focused !== threadKey({ matchId }))
      dispatch(showBanner({ kind, matchId }));
  };

const HANDLERS = {
  [FRAMES.messageNew]: ({ message }) => [receiveMessage(message)],
  [FRAMES.roomMessage]: ({ message }) => [receiveMessage(message)],
  [FRAMES.matchNew]: ({ match }) => [receiveMatch(match)],
  [FRAMES.matchClosed]: ({ matchId }) => [matchClosed(matchId), refresh(['matches', 'deck'])],
  [FRAMES.photoStatus]: () => [refresh(['account', 'deck'])],
  [FRAMES.messageHidden]: ({ messageId, matchId, roomId }) => [
    messageHidden({ messageId, matchId, roomId }),
  ],
  [FRAMES.stale]: ({ topics }) => [
    refresh(topics),
    ...(topics.includes('messages') ? [outdateHistories()] : []),
  ],
};

/** A frame of a type that this version does not know is ignored. */
export const receiveFrame = (frame) => (dispatch, _, device) => {
  if (frame.type === FRAMES.push) device.push.receive(frame.payload);
  else HANDLERS[frame.type]?.(frame).forEach((action) => dispatch(action));
};
