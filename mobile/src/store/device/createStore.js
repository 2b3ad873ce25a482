import { combineSlices, configureStore } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { languageLoaded, onLanguageChange } from '../../language';
import { answersSlice } from '../api/savedReads';
import { api, refresh } from '../api/api';
import { bannerSlice } from '../chats/banner';
import { connectionSlice } from '../session/connection';
import { startSender } from '../outbox/sender';
import { receivePush } from '../chats/events';
import { createLink } from './socketSession';
import { matchesSlice } from '../chats/matches';
import { outboxSlice } from '../outbox/outbox';
import { cacheDropped, readDevice, startPersistence } from './persistence';
import { preferencesSlice } from '../api/preferences';
import { withLock } from './lock';
import { createReactions } from './listeners';
import { request } from '../session/request';
import { restored, sessionEnded, sessionSlice } from '../session/session';
import { threadsSlice } from '../chats/threads';

const slices = combineSlices(
  api,
  answersSlice,
  bannerSlice,
  connectionSlice,
  matchesSlice,
  outboxSlice,
  preferencesSlice,
  sessionSlice,
  threadsSlice,
);

// Naming what stays, and not what goes, means that a new slice cannot outlive a session.
function reducer(state, action) {
  if (sessionEnded.match(action))
    return slices({ api: state.api, connection: state.connection }, action);
  if (cacheDropped.match(action))
    return slices({ ...state, answers: undefined, matches: undefined, threads: undefined }, action);
  return slices(state, action);
}

/** `inTurn(name, work)` runs the work of one name one piece after another. */
function createTurns() {
  const queues = new Map();
  return (name, work) => {
    if (!queues.has(name)) queues.set(name, pLimit(1));
    return queues.get(name)(work);
  };
}

/**
 * A running store on the given gateways, which thunks get as their third argument. `store.ready`
 * resolves once the device's copy is read, and `store.stop()` lets go of sockets and timers.
 */
export function createStore(gateways) {
  const device = { ...gateways, ...withLock(gateways.watchForeground), inTurn: createTurns() };
  const store = configureStore({
    reducer,
    devTools: __DEV__,
    middleware: (defaults) =>
      // The development checks walk every cached message on every action.
      defaults({
        thunk: { extraArgument: device },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createReactions(device))
        .concat(api.middleware),
    // By default, listeners wait for an animation frame, which a hidden app never gets.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  });
  device.link = createLink(store, device);
  device.push = gateways.createPush({
    request: (call) => store.dispatch(request(call)),
    onPush: (payload) => store.dispatch(receivePush(payload)),
  });

  // The server words some of its answers, such as the names of states and rooms.
  const stopRewording = onLanguageChange(() => store.dispatch(refresh()));
  let stops = [device.link.start(), startSender(store), stopRewording];
  // The outbox and the socket set to work at once, and their errors and stand-in names need words.
  const ready = Promise.all([readDevice(device), languageLoaded()]).then(([{ state, rows }]) => {
    if (!stops) return;
    store.dispatch(restored(state));
    stops.push(startPersistence(store, device.storage, rows));
  });

  function stop() {
    stops?.forEach((stopOne) => stopOne());
    stops = null;
    store.dispatch(api.util.resetApiState());
  }

  return { ...store, ready, stop };
}
