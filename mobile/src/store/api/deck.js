import { api, change, pagedList } from './api';

export const deckApi = api.injectEndpoints({
  endpoints: (build) => ({
    deck: build.query({
      query: (mode) => ({ path: '/deck', params: { mode } }),
      providesTags: ['deck'],
    }),
    filters: build.query({
      query: (mode) => ({ path: '/filters', params: { mode } }),
      providesTags: ['filters'],
    }),
    saveFilters: change(
      build,
      ['filters', 'deck', 'account'],
      ({ mode, ...body }) => ({ method: 'PUT', path: '/filters', params: { mode }, body }),
      (filters, { mode }) => api.util.updateQueryData('filters', mode, () => filters),
    ),
    person: build.query({
      query: ({ id, mode }) => ({ path: `/people/${id}`, params: { mode } }),
      providesTags: ['people'],
    }),
    // The tab's count reads this too. The app says for itself when the member has looked.
    likes: pagedList(build, 'likes', '/likes', 'mode', { peek: true }),
    passes: pagedList(build, 'passes', '/passes', 'mode'),
    undoPass: change(build, ['passes', 'deck', 'likes'], (id) => ({
      method: 'POST',
      path: `/swipes/${id}/undo`,
    })),
  }),
});

export const { useSaveFiltersMutation, useUndoPassMutation } = deckApi;
