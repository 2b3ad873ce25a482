// Who can sign in to the account, and whom it hides from.
import { api, change, pagedList } from './api';
import { clientIdOf } from './entry';

const post = (path, body) => ({ method: 'POST', path, body });

/** What is gone already, after a lost answer or from another device, counts as removed. */
const removal = (build, topics, path) =>
  build.mutation({
    async queryFn(id, _, __, baseQuery) {
      const answer = await baseQuery({ method: 'DELETE', path: `${path}/${id}` });
      return answer.error?.code === 'not_found' ? { data: {} } : answer;
    },
    invalidatesTags: (_, error) => (error?.code === 'offline' ? [] : topics),
  });

export const entryAccountApi = api.injectEndpoints({
  endpoints: (build) => ({
    hiddenFrom: pagedList(build, 'hiddenFrom', '/hidden-from'),
    hideFrom: change(build, ['hiddenFrom'], (people) => post('/hidden-from/list', { people })),
    stopHiding: removal(build, ['hiddenFrom'], '/hidden-from'),

    sessions: pagedList(build, 'sessions', '/sessions'),
    endOtherSession: removal(build, ['sessions', 'account'], '/sessions'),

    askEmailChange: build.mutation({ query: (body) => post('/account/email', body) }),
    verifyEmailChange: build.mutation({
      queryFn: async (form, { extra: device }, _, baseQuery) =>
        baseQuery(post('/account/email/verify', { ...form, clientId: await clientIdOf(device) })),
      invalidatesTags: (answer) => (answer ? ['account', 'sessions'] : []),
    }),
    cancelEmailChange: change(build, ['account'], () => ({
      method: 'DELETE',
      path: '/account/email',
    })),
  }),
});

export const {
  useAskEmailChangeMutation,
  useCancelEmailChangeMutation,
  useEndOtherSessionMutation,
  useVerifyEmailChangeMutation,
} = entryAccountApi;
