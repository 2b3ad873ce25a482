import { api } from './api';
import { beginSession } from '../session/session';

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC';

// Settles only once the session has begun, so that a form cannot be sent twice meanwhile.
const signInStep = (build, toCall) =>
  build.mutation({
    async queryFn(form, { dispatch }, _, baseQuery) {
      const answer = await baseQuery({ method: 'POST', ...toCall(form) });
      if (answer.error) return answer;
      await dispatch(beginSession(answer.data));
      return { data: { status: answer.data.status } };
    },
  });

export const entryApi = api.injectEndpoints({
  endpoints: (build) => ({
    config: build.query({
      query: () => ({ path: '/config', anonymous: true }),
      providesTags: ['config'],
    }),
    requestCode: build.mutation({
      query: (body) => ({ method: 'POST', path: '/auth/code', body, anonymous: true }),
    }),
    verifyCode: signInStep(build, (body) => ({ path: '/auth/verify', body, anonymous: true })),
    declareBirthDate: signInStep(build, (form) => ({
      path: '/auth/birthdate',
      body: { timeZone: deviceTimeZone(), acceptTerms: true, ...form },
    })),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation, useDeclareBirthDateMutation } =
  entryApi;
