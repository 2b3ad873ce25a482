import { createAction } from '@reduxjs/toolkit';
import { localError } from '../../language';
import { connectionChanged } from './connection';
import { endSession, erasureDoubted } from './session';

export const suspensionMet = createAction('session/suspensionMet');

const SESSION_OVER = localError('unauthorized', 'signIn.sessionOver');

/** Every call of the session goes through here, so this is the one place that handles a 401. */
export const request =
  ({ anonymous, ...call }) =>
  async (dispatch, getState, { http }) => {
    const token = anonymous ? null : getState().session.token;
    if (!anonymous && !token) return { error: SESSION_OVER };
    const answer = await http.request({ ...call, token });
    // A late answer must not reach the store of whoever signed in since.
    if (token && token !== getState().session.token) return { error: SESSION_OVER };

    const code = answer.error?.code;
    const reachable = code !== 'offline';
    if (reachable !== getState().connection.reachable) dispatch(connectionChanged({ reachable }));
    if (code === 'unauthorized' && token) await dispatch(endSession({ refused: true }));
    if (token && !code && getState().session.mayBeErased) dispatch(erasureDoubted(false));
    if (code === 'suspended') dispatch(suspensionMet());
    return answer;
  };

const isUnanswered = ({ error }) => ['offline', 'unavailable'].includes(error?.code);

/**
 * Deleting the account ends the session that asks, so a repeat gets a 401. From a lost answer until
 * the session is next seen to work, a 401 therefore means that the deletion was done.
 */
export const requestErasure = (body) => async (dispatch, getState) => {
  const ask = () => dispatch(request({ method: 'DELETE', path: '/account', body }));
  let answer = await ask();
  if (isUnanswered(answer)) {
    dispatch(erasureDoubted(true));
    answer = await ask();
  }
  const done = answer.error?.code === 'unauthorized' && getState().session.mayBeErased;
  return done ? { data: { ok: true } } : answer;
};
