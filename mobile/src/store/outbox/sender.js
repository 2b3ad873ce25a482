// Sends the outbox, strictly one item at a time: with two under way, the second could be stored
// while the first fails, and they would be out of order for good.
import { ERROR_STATUS, FRAMES, isRetryable } from '@left-leaning-dating/rules';
import { backoff } from '../../gateways/backoff';
import { swipeStored } from '../api/savedReads';
import { refresh } from '../api/api';
import { receiveMatch, receiveMessage } from '../chats/events';
import {
  discardQueued,
  itemStuck,
  markTried,
  outboxStalled,
  refuseQueued,
  retryOutbox,
  selectNextToGo,
} from './outbox';
import { request } from '../session/request';

const isFinal = ({ code }) => code in ERROR_STATUS && !isRetryable(code);
const isServerFault = ({ code }) => ERROR_STATUS[code] >= 500;

const SWIPE_TOPICS = ['deck', 'likes', 'passes'];

// An item is `moot` once what it was for has come about some other way.
const KINDS = {
  swipe: {
    canGo: (connection) => connection.reachable,
    moot: ({ action, person, mode }, matches) =>
      action === 'like' &&
      Object.values(matches).some((match) => match.person.id === person.id && match.mode === mode),
    send: ({ clientId, person, mode, action }) =>
      request({
        method: 'POST',
        path: '/swipes',
        body: { clientId, toId: person.id, mode, action },
      }),
    stored(dispatch, { id, match }, { person, mode, action, queuedAt }) {
      const swipe = {
        swipeId: id,
        action,
        name: person.displayName,
        queuedAt,
        matched: Boolean(match),
      };
      dispatch(swipeStored({ personId: person.id, mode, at: Date.now(), ...swipe }));
      dispatch(match ? receiveMatch(match) : refresh(SWIPE_TOPICS));
    },
    afterRefusal: SWIPE_TOPICS,
  },
  message: {
    canGo: (connection) => connection.socket === 'live',
    moot: ({ kind, target, refusal }, matches) =>
      kind === 'farewell' &&
      (refusal?.code === 'match_closed' || matches[target.matchId]?.state === 'closed'),
    send:
      ({ clientId, target, text, kind }) =>
      (_dispatch, _getState, { link }) =>
        link.ask({ type: FRAMES.messageSend, clientId, ...target, text, kind }),
    stored: (dispatch, { message }) => dispatch(receiveMessage(message)),
    afterRefusal: ['matches', 'rooms'],
  },
};

/** Watches the store and sends whatever can go. Returns the function that stops it. */
export function startSender({ dispatch, getState, subscribe }) {
  let busy = false;
  let stopped = false;
  let failures = 0;
  let nextTry;

  const nextItem = () => selectNextToGo(getState());

  async function deliver(item) {
    const kind = KINDS[item.type];
    const { token } = getState().session;
    const isOver = () => stopped || getState().session.token !== token;
    if (!item.tried) await dispatch(markTried(item));
    if (isOver()) return;
    const { data, error } = await dispatch(kind.send(item));
    if (isOver()) return;
    // Skipped or discarded while it was under way.
    if (error && nextItem()?.clientId !== item.clientId) return;

    if (error && !isFinal(error)) {
      if (failures > 0 && isServerFault(error)) dispatch(itemStuck(item.clientId));
      dispatch(outboxStalled(error));
      nextTry = setTimeout(() => dispatch(retryOutbox()), backoff(failures++));
      return;
    }
    failures = 0;
    if (error) {
      dispatch(refuseQueued(nextItem(), error));
      dispatch(refresh(kind.afterRefusal));
    } else {
      kind.stored(dispatch, data, item);
      dispatch(discardQueued(item.clientId));
    }
  }

  async function sendNext() {
    if (busy || stopped) return;
    const { outbox, connection, matches } = getState();
    const moot = outbox.items.find((it) => KINDS[it.type].moot(it, matches.byId));
    if (moot) return dispatch(discardQueued(moot.clientId));
    const item = nextItem();
    if (!item || outbox.stalled || !KINDS[item.type].canGo(connection)) return;
    busy = true;
    clearTimeout(nextTry);
    try {
      await deliver(item);
    } finally {
      busy = false;
    }
    sendNext();
  }

  const unsubscribe = subscribe(sendNext);
  return () => {
    stopped = true;
    clearTimeout(nextTry);
    unsubscribe();
  };
}
