import { useCallback, useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FAREWELL_TEXT } from '@left-leaning-dating/rules';
import { selectAccount } from '../answers';
import { catchUp, readOlder } from '../history';
import { markRead } from '../matches';
import { discardQueued, queueMessage, retryOutbox, selectQueued } from '../outbox';
import {
  draftKey,
  selectThread,
  threadBlurred,
  threadFocused,
  threadKey,
  threadLeft,
  threadOpened,
} from '../threads';
import { usePreference } from './device';

// A message keeps its key on the way from the outbox to the history, so its bubble is not remade.
const asStored = (message, ownId) => {
  const own = message.senderId === ownId;
  return { ...message, own, key: own ? message.clientId : message.id, status: 'sent' };
};

const asQueued = ({ clientId, kind, text = FAREWELL_TEXT, queuedAt, status, error }) => ({
  ...{ clientId, kind, text, status, error },
  own: true,
  key: clientId,
  sentAt: new Date(queuedAt).toISOString(),
});

/** The stored messages, oldest first, then those still in the outbox. */
function useEntries(target, messages) {
  const ownId = useSelector((state) => selectAccount(state)?.id);
  const queued = useSelector(selectQueued);
  const stored = useMemo(() => messages.map((it) => asStored(it, ownId)), [messages, ownId]);
  return useMemo(() => {
    // The server's copy can arrive before its ack does, or without it.
    const isStored = (item) => stored.some(({ key }) => key === item.clientId);
    const isHere = (item) => item.target && threadKey(item.target) === threadKey(target);
    return [...stored, ...queued.filter((it) => isHere(it) && !isStored(it)).map(asQueued)];
  }, [stored, queued, target]);
}

/** Everything that a chat screen shows and does. `focused` is whether the screen is on top. */
export function useThread({ matchId, roomId }, focused) {
  const dispatch = useDispatch();
  const target = useMemo(() => (matchId ? { matchId } : { roomId }), [matchId, roomId]);
  const { messages, hasOlder, loaded, error } = useSelector((state) => selectThread(state, target));
  const inFront = useSelector((state) => state.connection.inFront);
  const [draft, setDraft] = usePreference(draftKey(target), '');

  useEffect(() => {
    dispatch(threadOpened(target));
    dispatch(catchUp(target));
    return () => void dispatch(threadLeft(target));
  }, [dispatch, target]);

  const watched = focused && inFront;
  useEffect(() => {
    if (!watched) return undefined;
    dispatch(threadFocused(threadKey(target)));
    return () => void dispatch(threadBlurred(threadKey(target)));
  }, [dispatch, target, watched]);

  const newestSeq = messages.at(-1)?.seq;
  useEffect(() => {
    if (watched && matchId) dispatch(markRead(matchId, newestSeq));
  }, [dispatch, matchId, newestSeq, watched]);

  /** The draft is cleared only once the outbox holds it, and keeps what was typed meanwhile. */
  async function send() {
    const answer = await dispatch(queueMessage(target, draft.trim()));
    if (answer.data)
      setDraft((now) => (now.startsWith(draft) ? now.slice(draft.length) : now) || undefined);
    return answer;
  }

  return {
    entries: useEntries(target, messages),
    loaded,
    error,
    hasOlder,
    draft,
    setDraft: (text) => setDraft(text || undefined),
    send,
    reload: () => dispatch(catchUp(target)),
    loadOlder: () => dispatch(readOlder(target)),
    retry: useCallback(() => dispatch(retryOutbox()), [dispatch]),
    discard: useCallback((clientId) => dispatch(discardQueued(clientId)), [dispatch]),
  };
}
