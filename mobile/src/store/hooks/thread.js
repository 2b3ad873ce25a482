import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FAREWELL_TEXT } from '@left-leaning-dating/rules';
import { selectAccount } from '../api/savedReads';
import { catchUp, readOlder } from '../chats/history';
import { markRead } from '../chats/matches';
import { queueMessage, selectQueued } from '../outbox/outbox';
import {
  draftKey,
  selectThread,
  threadBlurred,
  threadFocused,
  threadKey,
  threadLeft,
  threadOpened,
} from '../chats/threads';
import { usePreference } from './device';
import { useRemedies } from './outbox';

// An entry is made once, and keeps its key on the way from the outbox to the history, so that one
// new message redraws one bubble.
const entries = new WeakMap();

function asStored(message, ownId) {
  const own = message.senderId === ownId;
  const key = own ? message.clientId : message.id;
  if (entries.get(message)?.key !== key)
    entries.set(message, { ...message, own, key, status: 'sent' });
  return entries.get(message);
}

const asQueued = ({ clientId, kind, text = FAREWELL_TEXT, queuedAt, status, error }) => ({
  ...{ clientId, kind, text, status, error },
  own: true,
  key: clientId,
  sentAt: new Date(queuedAt).toISOString(),
});

/** The stored messages, oldest first, then those still in the outbox. */
function useEntries(target, messages, discard) {
  const ownId = useSelector((state) => selectAccount(state)?.id);
  const queued = useSelector(selectQueued);
  const stored = useMemo(() => messages.map((it) => asStored(it, ownId)), [messages, ownId]);
  const [arrived, waiting] = useMemo(() => {
    const here = queued.filter((it) => it.target && threadKey(it.target) === threadKey(target));
    // The server's copy can arrive before its ack does, or without it.
    const arrived = here.filter((item) => stored.some(({ key }) => key === item.clientId));
    return [arrived, here.filter((item) => !arrived.includes(item))];
  }, [stored, queued, target]);

  // A skipped message may have been stored after all.
  useEffect(() => {
    for (const item of arrived) if (item.refusal) discard(item.clientId);
  }, [arrived, discard]);

  return useMemo(() => [...stored, ...waiting.map(asQueued)], [stored, waiting]);
}

/** Everything that a chat screen shows and does. `focused` is whether the screen is on top. */
export function useThread({ matchId, roomId }, focused) {
  const dispatch = useDispatch();
  const target = useMemo(() => (matchId ? { matchId } : { roomId }), [matchId, roomId]);
  const { messages, hasOlder, loaded, error } = useSelector((state) => selectThread(state, target));
  const inFront = useSelector((state) => state.connection.inFront);
  const remedies = useRemedies();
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
    entries: useEntries(target, messages, remedies.discard),
    loaded,
    error,
    hasOlder,
    draft,
    setDraft: (text) => setDraft(text || undefined),
    send,
    reload: () => dispatch(catchUp(target)),
    loadOlder: () => dispatch(readOlder(target)),
    ...remedies,
  };
}
