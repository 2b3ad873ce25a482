import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { chatsApi } from '../endpoints/chats';
import { selectMatch, selectMatches } from '../matches';
import { selectQueued } from '../outbox';
import { draftKey } from '../threads';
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

/** How many conversations hold something unread, or wait to be started. */
export const useChatsBadge = () =>
  useMatchList().items.filter((match) => match.unread || match.state === 'unstarted').length;

/** A function from a match's id to `{queued, draft}`: its last item in the outbox, and its draft. */
export function useUnsentByMatch() {
  const queued = useSelector(selectQueued);
  const preferences = useSelector((state) => state.preferences);
  return useMemo(
    () => (matchId) => ({
      queued: queued.filter((item) => item.target?.matchId === matchId).at(-1),
      draft: preferences[draftKey({ matchId })]?.trim(),
    }),
    [queued, preferences],
  );
}
