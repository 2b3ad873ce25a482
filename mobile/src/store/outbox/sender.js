// Sends the outbox, strictly one item at a time: with two under way, the second could be stored
// while the first fails, and they would be out of order for good.
import { ERROR_STATUS, FRAMES, isRetryable } from '@left-leaning-dating/rules';
import { backoff } from '../../gateways/backoff';
import { swipeStored } from '../api/savedReads';
import { refresh } from '../api/api';
import { receiveMatch, receiveMessage } from '../chats/events';
import { discardQueued, itemStuck, outboxStalled, refuseQueued, retryOutbox } from './outbox';
import { request } from '../session/request';

const isFinal = ({ code }) => code in ERROR_STATUS && !isRetryable(code);
const isServerFault = ({ code }) => ERROR_STATUS[code] >= 500;

const SWIPE_TOPICS = ['deck', 'likes', 'passes'];

const KINDS = {
  swipe: {
    send: ({ clientId, person, mode, action }) =>
      request({
        method: 'POST',
        path: '/swipes',
        body: { clientId, toId: person.id, mode, action },
      }),
    stored(dispatch, { match }, { person, mode }) {
      dispatch(swipeStored({ personId: person.id, mode, at: Date.now() }));
      dispatch(match ? receiveMatch(match) : refresh(SWIPE_TOPICS));
    },
    afterRefusal: SWIPE_TOPICS,
  },
  message: {
    send:
      ({ clientId, target, text, kind }) =>
      (_dispatch, _getState, { link }) =>
        link.ask({ type: FRAMES.messageSend, clientId, ...target, text, kind }),
    stored: (dispatch, { message }) => dispatch(receiveMessage(message)),
    afterRefusal: ['matches', 'rooms'],
  },
};

/** Watches the store and sends whatever can go. Returns the function that stops it. */
export function startCourier({ dispatch, getState, subscribe }) {
  let busy = false;
  let stopped = false;
  let failures = 0;
  let nextTry;

  const nextItem = () => getState().outbox.items.find(({ refusal }) => !refusal);

  async function deliver(item) {
    const kind = KINDS[item.type];
    const { token } = getState().session;
    const { data, error } = await dispatch(kind.send(item));
    if (stopped || getState().session.token !== token) return;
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
      dispatch(refuseQueued(item, error));
      dispatch(refresh(kind.afterRefusal));
    } else {
      kind.stored(dispatch, data, item);
      dispatch(discardQueued(item.clientId));
    }
  }

  async function sendNext() {
    const { outbox, connection } = getState();
    if (busy || stopped || outbox.stalled) return;
    const item = nextItem();
    if (!item || (item.type === 'message' && connection.socket !== 'live')) return;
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
