import { api, change, pagedList } from './api';

export const chatsApi = api.injectEndpoints({
  endpoints: (build) => ({
    matches: pagedList(build, 'matches', '/matches'),
    match: build.query({ query: (id) => ({ path: `/matches/${id}` }), providesTags: ['matches'] }),
    removeMatch: change(build, [], (id) => ({ method: 'DELETE', path: `/matches/${id}` })),
    rooms: pagedList(build, 'rooms', '/rooms'),
  }),
});

export const { useRemoveMatchMutation } = chatsApi;
