import { createApi } from '@reduxjs/toolkit/query/react';
import { request } from '../session/request';

/** The topics of the server's `stale` frame, and those that only the app's own changes touch. */
const TOPICS = [
  ...['account', 'deck', 'likes', 'passes', 'matches', 'rooms', 'blocks'],
  ...['hiddenFrom', 'sessions', 'notifications', 'permission'],
  ...['config', 'filters', 'people', 'moderation'],
];

/** Each file of ./endpoints adds its routes. */
export const api = createApi({
  // A query is a call, or a thunk that makes its own and resolves to an answer.
  async baseQuery(call, { dispatch }) {
    const askedAt = Date.now();
    const answer = await dispatch(typeof call === 'function' ? call : request(call));
    return { ...answer, meta: { askedAt } };
  },
  tagTypes: TOPICS,
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});

/** Reads again whatever is on screen of these topics. */
export const refresh = (topics = TOPICS) =>
  api.util.invalidateTags(topics.filter((topic) => TOPICS.includes(topic)));

export const pagedList = (build, topic, path, paramName, fixed) =>
  build.infiniteQuery({
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.next },
    query: ({ queryArg, pageParam }) => ({
      path,
      params: { ...(paramName && { [paramName]: queryArg }), ...fixed, cursor: pageParam || null },
    }),
    providesTags: [topic],
  });

/** A mutation that refreshes `topics`, unless it never reached the server. */
export const change = (build, topics, query, onDone) =>
  build.mutation({
    query,
    invalidatesTags: (_, error) => (error?.code === 'offline' ? [] : topics),
    async onQueryStarted(argument, { dispatch, queryFulfilled }) {
      const answer = await queryFulfilled.catch(() => null);
      if (answer && onDone) dispatch(onDone(answer.data, argument));
    },
  });
