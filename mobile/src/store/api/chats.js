import { api, pagedList } from './api';

export const chatsApi = api.injectEndpoints({
  endpoints: (build) => ({
    matches: pagedList(build, 'matches', '/matches'),
    match: build.query({ query: (id) => ({ path: `/matches/${id}` }), providesTags: ['matches'] }),
    rooms: pagedList(build, 'rooms', '/rooms'),
  }),
});
