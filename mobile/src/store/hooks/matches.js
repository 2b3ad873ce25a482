import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { chatsApi } from '../api/chats';
import { selectMatch, selectMatches } from '../chats/matches';
import { isIn, overtakes, selectQueued } from '../outbox/outbox';
import { draftKey, threadKey } from '../chats/threads';
import { useList, useRead } from './reads';

export function useMatchList() {
  const list = useList(chatsApi.endpoints.matches);
  const items = useSelector(selectMatches);
  const loaded = useSelector((state) => state.matches.loaded);
  const data = loaded ? items : undefined;
  return { ...list, items, data, isLoading: !loaded && !list.error };
}

export function useMatch(id, options) {
  const read = useRead(chatsApi.endpoints.match, id, options);
  const data = useSelector((state) => selectMatch(state, id));
  return { ...read, data, isLoading: !data && !read.error };
}

/** The next match whose moment has not been shown. */
export const useUnseenMatch = () =>
  useMatchList().items.find((match) => !match.seen && match.state !== 'closed');

function countWaiting(state) {
  const isWatched = ({ id }) => threadKey({ matchId: id }) === state.threads.focused;
  const waits = (match) => match.state === 'unstarted' || (match.unread && !isWatched(match));
  return selectMatches(state).filter(waits).length;
}

/**
 * How many conversations hold something unread, or wait to be started. It must not change with
 * every message: a navigator sets state after each render, and React takes fifty in a row for a loop.
 */
export function useChatsBadge() {
  useList(chatsApi.endpoints.matches, undefined, { fresh: false });
  return useSelector(countWaiting);
}

/** A function from a match to `{queued, draft}`: its last item in the outbox, and its draft. */
export function useUnsentByMatch() {
  const queued = useSelector(selectQueued);
  const preferences = useSelector((state) => state.preferences);
  return useMemo(
    () =>
      ({ id: matchId, lastMessage }) => ({
        queued: queued.filter(isIn({ matchId })).findLast((item) => !overtakes(lastMessage, item)),
        draft: preferences[draftKey({ matchId })]?.trim(),
      }),
    [queued, preferences],
  );
}
