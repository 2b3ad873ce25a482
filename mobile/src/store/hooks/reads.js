// Every read has the shape `{data, error, isLoading, isFetching, refetch}`. `data` may be the
// device's copy while `error` is set, and `isLoading` means that there is nothing to show yet.
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectAnswer } from '../api/savedReads';
import { accountApi } from '../api/account';
import { chatsApi } from '../api/chats';
import { deckApi } from '../api/deck';
import { entryApi } from '../api/entry';
import { safetyApi } from '../api/safety';
import { selectIsMember } from '../session/session';

/**
 * With `fresh`, it is read again each time that its screen is shown. That is for what others can
 * change without an event, as with a block, whose moment nobody may be told.
 */
export function useRead(endpoint, argument, { fresh = false, ...options } = {}) {
  const allowed = useSelector(selectIsMember) || endpoint === entryApi.endpoints.config;
  const skip = !allowed || Boolean(options.skip);
  const useEndpoint = endpoint.useInfiniteQuery ?? endpoint.useQuery;
  const query = useEndpoint(argument, {
    ...(fresh && { refetchOnMountOrArgChange: true }),
    ...options,
    skip,
  });
  const saved = useSelector((state) => selectAnswer(state, endpoint.name, argument)?.data);

  const { error, isUninitialized, refetch: readAgain } = query;
  // What the server now refuses to show must not stay on screen from an earlier answer.
  const withdrawn = ['not_found', 'forbidden'].includes(error?.code);
  const data = withdrawn ? undefined : (query.currentData ?? saved);
  const refetch = useCallback(
    async () => (isUninitialized ? {} : readAgain()),
    [isUninitialized, readAgain],
  );

  // Tabs, and screens under others, stay mounted. An overlay belongs to no screen.
  const screen = useContext(NavigationContext);
  useEffect(
    () => (fresh ? screen?.addListener('focus', refetch) : undefined),
    [fresh, screen, refetch],
  );

  return { ...query, data, isLoading: !data && !error, refetch };
}

/** A list is `fresh` unless it says otherwise. */
export function useList(endpoint, argument, options) {
  const read = useRead(endpoint, argument, { fresh: true, ...options });
  const { hasNextPage = false, isFetchingNextPage = false, fetchNextPage } = read;
  const pages = read.data?.pages;
  // An item that moved between two reads can be on two pages.
  const items = useMemo(
    () => [...new Map(pages?.flatMap((page) => page.items).map((it) => [it.id, it])).values()],
    [pages],
  );
  return {
    ...read,
    items,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => hasNextPage && !read.isFetching && fetchNextPage(),
  };
}

export const useConfig = (options) => useRead(entryApi.endpoints.config, undefined, options);
export const useAccount = (options) => useRead(accountApi.endpoints.account, undefined, options);
export const useOwnCard = (mode, options) => useRead(accountApi.endpoints.ownCard, mode, options);
export const useFilters = (mode, options) => useRead(deckApi.endpoints.filters, mode, options);
export const usePasses = (mode, options) => useList(deckApi.endpoints.passes, mode, options);
export const useBlocks = (options) => useList(safetyApi.endpoints.blocks, undefined, options);
export const useRooms = (options) => useList(chatsApi.endpoints.rooms, undefined, options);

// No event tells of changes to a card.
export const usePerson = ({ id, mode }, options) =>
  useRead(deckApi.endpoints.person, { id, mode }, { fresh: true, ...options });
