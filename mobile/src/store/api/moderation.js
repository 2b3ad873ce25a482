import { api, change, pagedList } from './api';

const TOPICS = ['moderation'];

const read = (build, pathOf) =>
  build.query({ query: (id) => ({ path: `/moderation/${pathOf(id)}` }), providesTags: TOPICS });

const post = (build, pathOf) =>
  change(build, TOPICS, ({ id, ...body }) => ({
    method: 'POST',
    path: `/moderation/${pathOf(id)}`,
    body,
  }));

const viewing = (method) => (id) => ({ method, path: `/moderation/cases/${id}/viewing` });

export const moderationApi = api.injectEndpoints({
  endpoints: (build) => ({
    caseCounts: read(build, () => 'counts'),
    // It takes long to count, so a decision does not have it read again.
    health: build.query({ query: () => ({ path: '/moderation/health' }) }),
    cases: pagedList(build, 'moderation', '/moderation/cases', 'kind', { grouped: true }),
    case: read(build, (id) => `cases/${id}`),
    caseGroup: read(build, (id) => `cases/${id}/group`),
    decisions: pagedList(build, 'moderation', '/moderation/decisions'),
    viewCase: build.query({ query: viewing('PUT'), keepUnusedDataFor: 0 }),
    leaveCase: build.mutation({ query: viewing('DELETE') }),

    decideCase: post(build, (id) => `cases/${id}/decision`),
    decideTogether: post(build, () => 'decisions'),
    decidePost: post(build, () => 'posts/decision'),
    gatherCopies: post(build, () => 'posts/copies'),
    reverseDecision: post(build, (id) => `decisions/${id}/reversal`),
  }),
});

export const {
  useDecideCaseMutation,
  useDecidePostMutation,
  useDecideTogetherMutation,
  useGatherCopiesMutation,
  useReverseDecisionMutation,
} = moderationApi;
