// Holds the socket open for as long as an active member is signed in, and catches up after a gap.
import { CLOSE_CODES, SECOND } from '@left-leaning-dating/rules';
import { OFFLINE } from '../../gateways/http';
import { selectAccount } from '../api/savedReads';
import { refresh } from '../api/api';
import { connectionChanged } from '../session/connection';
import { receiveFrame } from '../chats/events';
import { catchUpOpenThreads } from '../chats/history';
import { retryOutbox } from '../outbox/outbox';
import { request, suspensionMet } from '../session/request';
import { endSession, selectIsMember } from '../session/session';

const PROBE_EVERY = 5 * SECOND;

export function createLink({ dispatch, getState, subscribe }, device) {
  let socket = null;
  let socketToken = null;
  let wasReachable = true;

  const set = (change) => dispatch(connectionChanged(change));
  const probe = () => dispatch(request({ path: '/health', anonymous: true }));

  // The system also wakes the app for background checks, and connecting then would count as a visit.
  const isWanted = () =>
    getState().connection.inFront || getState().outbox.items.some(({ refusal }) => !refusal);

  function catchUpAll() {
    dispatch(refresh());
    dispatch(catchUpOpenThreads());
    dispatch(retryOutbox());
  }

  function onStatus(status) {
    if (status !== 'live') return set({ socket: status });
    wasReachable = true;
    set({ socket: status, reachable: true });
    catchUpAll();
  }

  function onRefused(code) {
    if (code === CLOSE_CODES.sessionEnded) return dispatch(endSession({ refused: true }));
    set({ socket: 'refused' });
    dispatch(suspensionMet());
  }

  function connectAs(token) {
    socketToken = token;
    socket?.close();
    const onFrame = (frame) => dispatch(receiveFrame(frame));
    socket = token && device.openSocket({ token, onStatus, onRefused, onFrame, isWanted });
    set({ socket: token ? 'connecting' : 'idle' });
  }

  function follow() {
    const state = getState();
    const welcome = selectIsMember(state) && selectAccount(state)?.status !== 'suspended';
    const token = welcome ? state.session.token : null;
    const returned = state.connection.reachable && !wasReachable;
    wasReachable = state.connection.reachable;
    if (token !== socketToken) connectAs(token);
    if (!returned || !isWanted()) return;
    if (state.connection.socket === 'down') socket?.wake();
    catchUpAll();
  }

  function wake() {
    // A suspension may have been lifted before the account ever showed it.
    if (getState().connection.socket === 'refused') connectAs(socketToken);
    else socket?.wake();
    if (!getState().connection.reachable) probe();
  }

  function onNetwork(connected) {
    if (connected) return isWanted() && wake();
    socket?.lose();
    set({ reachable: false });
  }

  function onForeground(inFront) {
    set({ inFront });
    if (!inFront) return;
    wake();
    // Ages, tags and the day's allowance change with time alone, and no event says so.
    dispatch(refresh());
  }

  function start() {
    const probing = setInterval(() => {
      const { reachable, inFront, socket: status } = getState().connection;
      if (inFront && status === 'refused') wake();
      else if (inFront && !reachable) probe();
    }, PROBE_EVERY);
    const stops = [
      subscribe(follow),
      device.watchNetwork(onNetwork),
      device.watchForeground(onForeground),
      () => clearInterval(probing),
      () => socket?.close(),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return { start, wake, ask: async (frame) => socket?.ask(frame) ?? { error: OFFLINE } };
}
