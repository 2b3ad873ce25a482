import { ageOn, isAdultAge, LIFETIMES } from '@left-leaning-dating/rules';
import { Platform } from 'react-native';
import { deviceToday } from '../../gateways/calendar';
import { api } from './api';
import { beginSession } from '../session/session';

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC';

/** A code belongs to this id, and the server knows by it a device that has signed in before. */
export const clientIdOf = async ({ memory, newId }) =>
  (await memory.change(({ clientId = newId() }) => ({ clientId }))).clientId;

/** Keeps `{email, askedAt, sent}` through a trip to the mail app, in which the app may be closed. */
export const awaitCode = (awaited) => (_, __, device) => device.memory.change(() => ({ awaited }));

/** Resolves to what `awaitCode` was given, for as long as that code can be of use. */
export const awaitedCode = () => async (_, __, device) => {
  const fresh = (awaited) => (awaited?.askedAt + LIFETIMES.code > Date.now() ? awaited : undefined);
  return (await device.memory.change(({ awaited }) => ({ awaited: fresh(awaited) }))).awaited;
};

const gateIsClosed = async (device) => (await device.memory.read()).gateOpensAt > Date.now();

const closeGate = (device) =>
  device.memory.change(({ gateOpensAt }) =>
    gateOpensAt > Date.now() ? {} : { gateOpensAt: Date.now() + LIFETIMES.secondTry },
  );

const SECOND_TRY = { status: 'blocked', cause: 'secondTry' };

const post = (path, body, more) => ({ method: 'POST', path, body, ...more });

async function verifyCode(form, device, send) {
  const body = { ...form, clientId: await clientIdOf(device), platform: Platform.OS };
  const answer = await send(post('/auth/verify', body, { anonymous: true }));
  return answer.data?.status === 'new' && (await gateIsClosed(device))
    ? { data: SECOND_TRY }
    : answer;
}

async function declare({ birthDate }, device, send) {
  const adultDate = isAdultAge(ageOn(birthDate, deviceToday()));
  if (adultDate && (await gateIsClosed(device))) return { data: SECOND_TRY };
  const storeSaysMinor = adultDate && (await device.storeSaysMinor());
  // Before the answer, which might never be let through.
  if (storeSaysMinor || !adultDate) await closeGate(device);
  const declared = { birthDate, timeZone: deviceTimeZone(), acceptTerms: true };
  const answer = await send(
    post('/auth/birthdate', { ...declared, ...(storeSaysMinor && { storeSaysMinor }) }),
  );
  if (answer.data?.status !== 'blocked') return answer;
  await closeGate(device);
  return { data: { status: 'blocked', cause: storeSaysMinor ? 'store' : 'date' } };
}

// Settles only once the session has begun, so that a form cannot be sent twice meanwhile.
const signInStep = (build, step) =>
  build.mutation({
    async queryFn(form, { dispatch, extra: device }, _, baseQuery) {
      const answer = await step(form, device, baseQuery);
      if (answer.error) return answer;
      await dispatch(beginSession(answer.data));
      await dispatch(awaitCode(undefined));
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
      queryFn: async ({ email }, { extra: device }, _, baseQuery) =>
        baseQuery(
          post('/auth/code', { email, clientId: await clientIdOf(device) }, { anonymous: true }),
        ),
    }),
    verifyCode: signInStep(build, verifyCode),
    declareBirthDate: signInStep(build, declare),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation, useDeclareBirthDateMutation } =
  entryApi;
