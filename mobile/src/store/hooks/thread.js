import { useCallback, useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectAccount } from '../api/savedReads';
import { catchUp, readOlder } from '../chats/history';
import { markOpened, markRead } from '../chats/matches';
import { isIn, overtakes, queueMessage, selectQueued } from '../outbox/outbox';
import {
  draftKey,
  planKey,
  selectThread,
  threadBlurred,
  threadFocused,
  threadKey,
  threadLeft,
  threadOpened,
} from '../chats/threads';
import { useOffline, usePreference } from './device';
import { useRemedies } from './outbox';

// An entry is made once, and keeps its key on the way from the outbox to the history, so that one
// new message redraws one bubble.
const entries = new WeakMap();

function asStored(message, ownId) {
  const own = message.senderId === ownId;
  const key = own ? message.clientId : message.id;
  if (entries.get(message)?.key !== key)
    entries.set(message, { ...message, own, key, place: message.seq, status: 'sent' });
  return entries.get(message);
}

const AT_THE_END = Number.MAX_SAFE_INTEGER;

function asQueued(item, stored) {
  const { clientId, kind, text, queuedAt, status, error } = item;
  const next = stored.find((message) => overtakes(message, item));
  return {
    ...{ clientId, kind, text, status, error },
    own: true,
    key: clientId,
    place: next ? next.seq - 0.5 : AT_THE_END,
    sentAt: new Date(queuedAt).toISOString(),
  };
}

/** By `place`: the stored messages, oldest first, with the refused among them, then those still to go. */
function useEntries(target, messages, discard) {
  const ownId = useSelector((state) => selectAccount(state)?.id);
  const queued = useSelector(selectQueued);
  const stored = useMemo(() => messages.map((it) => asStored(it, ownId)), [messages, ownId]);
  const [arrived, waiting] = useMemo(() => {
    const here = queued.filter(isIn(target));
    // The server's copy can arrive before its ack does, or without it.
    const arrived = here.filter((item) => stored.some(({ key }) => key === item.clientId));
    return [arrived, here.filter((item) => !arrived.includes(item))];
  }, [stored, queued, target]);

  // A skipped message may have been stored after all.
  useEffect(() => {
    for (const item of arrived) if (item.refusal) discard(item.clientId);
  }, [arrived, discard]);

  return useMemo(
    () =>
      [...stored, ...waiting.map((it) => asQueued(it, stored))].sort((a, b) => a.place - b.place),
    [stored, waiting],
  );
}

/**
 * Everything that a chat screen shows and does. `focused` is whether the screen is on top. While its
 * latest message is in view, the list calls each new `reachedEnd`.
 */
export function useThread({ matchId, roomId }, focused) {
  const dispatch = useDispatch();
  const target = useMemo(() => (matchId ? { matchId } : { roomId }), [matchId, roomId]);
  const thread = useSelector((state) => selectThread(state, target));
  const { messages, hasOlder, loaded, fresh, synced, error } = thread;
  const offline = useOffline();
  const inFront = useSelector((state) => state.connection.inFront);
  const remedies = useRemedies();
  const all = useEntries(target, messages, remedies.discard);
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

  useEffect(() => {
    if (watched && matchId) dispatch(markOpened(matchId));
  }, [dispatch, matchId, watched]);

  // Not past a gap: what is missing has not been read.
  const receivedSeq = all.findLast(({ own, seq }) => !own && seq <= synced.seq)?.seq;
  const reachedEnd = useCallback(() => {
    if (watched && matchId && receivedSeq) dispatch(markRead(matchId, receivedSeq));
  }, [dispatch, matchId, receivedSeq, watched]);

  /** The draft is cleared only once the outbox holds it, and keeps what was typed meanwhile. */
  async function send() {
    const answer = await dispatch(queueMessage(target, draft.trim()));
    if (answer.data)
      setDraft((now) => (now.startsWith(draft) ? now.slice(draft.length) : now) || undefined);
    return answer;
  }

  return {
    entries: all,
    // Past this number some may be missing, and none are on their way.
    completeTo: error || (offline && !fresh) ? synced.seq : Infinity,
    mayHaveNewer: Boolean(roomId) && offline,
    reachedEnd,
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

/** What was typed under "Meeting up?". Like a draft, it stays on the device. */
export const usePlan = (matchId) => usePreference(planKey({ matchId }), {});
