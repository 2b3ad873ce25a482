import { api, change, pagedList } from './api';

const BLOCK_TOPICS = ['blocks', 'deck', 'likes', 'passes', 'matches'];

const post = (path, body) => ({ method: 'POST', path, body });

export const safetyApi = api.injectEndpoints({
  endpoints: (build) => ({
    blocks: pagedList(build, 'blocks', '/blocks'),
    block: change(build, BLOCK_TOPICS, (userId) => post('/blocks', { userId })),
    unblock: change(build, BLOCK_TOPICS, (id) => ({ method: 'DELETE', path: `/blocks/${id}` })),
    report: change(build, ['moderation'], (body) => post('/reports', body)),

    caseCounts: build.query({
      query: () => ({ path: '/moderation/counts' }),
      providesTags: ['moderation'],
    }),
    cases: pagedList(build, 'moderation', '/moderation/cases', 'kind'),
    case: build.query({
      query: (id) => ({ path: `/moderation/cases/${id}` }),
      providesTags: ['moderation'],
    }),
    decideCase: change(build, ['moderation'], ({ id, ...body }) =>
      post(`/moderation/cases/${id}/decision`, body),
    ),
    decisions: pagedList(build, 'moderation', '/moderation/decisions'),
    reverseDecision: change(build, ['moderation'], ({ id, ...body }) =>
      post(`/moderation/decisions/${id}/reversal`, body),
    ),
  }),
});

export const {
  useBlockMutation,
  useUnblockMutation,
  useReportMutation,
  useDecideCaseMutation,
  useReverseDecisionMutation,
} = safetyApi;
