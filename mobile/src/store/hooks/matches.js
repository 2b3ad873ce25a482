import { useSelector } from 'react-redux';
import { chatsApi } from '../endpoints/chats';
import { selectMatch, selectMatches } from '../matches';
import { useList, useRead } from './reads';

export function useMatchList() {
  const list = useList(chatsApi.endpoints.matches);
  const items = useSelector(selectMatches);
  const loaded = useSelector((state) => state.matches.loaded);
  return { ...list, items, data: loaded ? items : undefined, isLoading: !loaded && !list.error };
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
