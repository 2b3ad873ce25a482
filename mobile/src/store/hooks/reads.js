// Every read has the shape `{data, error, isLoading, isFetching, refetch}`. `data` may be the
// device's copy while `error` is set, and `isLoading` means that there is nothing to show yet.
import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectAnswer } from '../api/savedReads';
import { accountApi } from '../api/account';
import { chatsApi } from '../api/chats';
import { deckApi } from '../api/deck';
import { entryApi } from '../api/entry';
import { safetyApi } from '../api/safety';
import { selectIsMember } from '../session/session';

const ALWAYS_FRESH = { refetchOnMountOrArgChange: true };

export function useRead(endpoint, argument, options) {
  const allowed = useSelector(selectIsMember) || endpoint === entryApi.endpoints.config;
  const skip = !allowed || Boolean(options?.skip);
  const useEndpoint = endpoint.useInfiniteQuery ?? endpoint.useQuery;
  const query = useEndpoint(argument, { ...options, skip });
  const saved = useSelector((state) => selectAnswer(state, endpoint.name, argument)?.data);

  const { error, isUninitialized, refetch: readAgain } = query;
  // What the server now refuses to show must not stay on screen from an earlier answer.
  const withdrawn = ['not_found', 'forbidden'].includes(error?.code);
  const data = withdrawn ? undefined : (query.currentData ?? saved);
  const refetch = useCallback(
    async () => (isUninitialized ? {} : readAgain()),
    [isUninitialized, readAgain],
  );
  return { ...query, data, isLoading: !data && !error, refetch };
}

export function useList(endpoint, argument, options) {
  const read = useRead(endpoint, argument, options);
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

// No event tells of changes to these.
export const usePerson = ({ id, mode }, options) =>
  useRead(deckApi.endpoints.person, { id, mode }, { ...ALWAYS_FRESH, ...options });
export const useCaseCounts = (options) =>
  useRead(safetyApi.endpoints.caseCounts, undefined, { ...ALWAYS_FRESH, ...options });
export const useCase = (id, options) =>
  useRead(safetyApi.endpoints.case, id, { ...ALWAYS_FRESH, ...options });
export const useCases = (kind, options) =>
  useList(safetyApi.endpoints.cases, kind, { ...ALWAYS_FRESH, ...options });
export const useDecisions = (options) =>
  useList(safetyApi.endpoints.decisions, undefined, { ...ALWAYS_FRESH, ...options });
