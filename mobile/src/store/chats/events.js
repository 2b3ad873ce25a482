// What the server's events do to the store.
import { FRAMES } from '@left-leaning-dating/rules';
import { refresh } from '../api/api';
import { selectUnseen } from '../api/notifications';
import { showBanner } from './banner';
import { catchUp, outdateHistories } from './history';
import { readMatch } from './matchList';
import { matchArrived, matchClosed, readStored } from './matches';
import { messageArrived, messageHidden, selectThread, threadKey } from './threads';

export const receiveMatch = (match) => (dispatch) => {
  dispatch(matchArrived(match));
  dispatch(refresh(['deck', 'likes', 'passes']));
};

export const receiveMessage = (message) => (dispatch, getState) => {
  const { matchId, seq } = message;
  const match = getState().matches.byId[matchId];
  dispatch(messageArrived(message));
  if (!matchId) return;
  if (!match) dispatch(readMatch(matchId));
  if (!match || match.state === 'unstarted') dispatch(refresh(['deck']));
  if (selectThread(getState(), message).synced.seq < seq) dispatch(catchUp({ matchId }));
};

/** `read` or `roomId`, where the frame has one, says all that has changed. */
function receiveStale({ topics, read, roomId }) {
  if (read) return [readStored(read)];
  const histories = topics.includes('messages') ? [outdateHistories(roomId && { roomId })] : [];
  return [refresh(topics), ...histories];
}

/** The one listener for pushes, whichever gateway brought them. */
export const receivePush =
  ({ kind, matchId }) =>
  (dispatch, getState) => {
    if (kind === 'reminder') dispatch(refresh(['matches']));
    if (kind === 'new_people' && getState().connection.inFront) dispatch(refresh(['deck']));
    const watching = matchId && getState().threads.focused === threadKey({ matchId });
    if (!watching) dispatch(showBanner({ kind, matchId }));
    // A message is seen by being read, and joins any unread before it.
    const listed = selectUnseen(getState())?.some(
      (it) => it.kind === kind && it.matchId === matchId,
    );
    if (kind !== 'message' || !(watching || listed)) dispatch(refresh(['notifications']));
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
  [FRAMES.stale]: receiveStale,
};

/** A frame of a type that this version does not know is ignored. */
export const receiveFrame = (frame) => (dispatch, _, device) => {
  if (frame.type === FRAMES.push) device.push.receive(frame.payload);
  else HANDLERS[frame.type]?.(frame).forEach((action) => dispatch(action));
};
