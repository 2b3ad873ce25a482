// Copies preferences and a bounded cache to the device, and reads them back at the next start.
import { createAction } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { selectOffline } from '../session/connection';
import { selectMatches } from '../chats/matches';
import { revokeLater } from '../session/revocations';
import { ignoreFailure, ROWS } from '../session/storageKeys';
import { selectIsMember, wipeDevice } from '../session/session';
import { latestPageOf } from '../chats/threads';
import { setAside, stillKept } from '../session/unsent';

const SAVE_DELAY = 250;

// Android's storage holds 6 MB in all, and the outbox must always find room.
export const CACHE_BOUNDS = { matches: 100, threads: 30, threadCharacters: 750_000 };

export const cacheDropped = createAction('cache/dropped');

/** After a crash, in case cached data caused it. Not while offline, when it is all there is. */
export const dropCache = () => (dispatch, getState) => {
  if (selectOffline(getState())) return;
  dispatch(cacheDropped());
  dispatch(api.util.resetApiState());
};

const under = (rows, prefix) =>
  Object.entries(rows)
    .filter(([name, value]) => name.startsWith(prefix) && value)
    .map(([name, value]) => [name.slice(prefix.length), value]);

const stateFromRows = (rows) => ({
  preferences: rows[ROWS.preferences],
  answers: rows[ROWS.answers],
  matches: rows[ROWS.matches],
  threads: Object.fromEntries(under(rows, ROWS.thread)),
  outbox: under(rows, ROWS.outbox)
    .map(([, item]) => item)
    .sort((a, b) => a.queuedAt - b.queuedAt),
});

/** `{state, rows}` as the device has them. A token without rows, or the reverse, is no session. */
export async function readDevice(device) {
  const [token, rows] = await Promise.all([
    ignoreFailure(device.tokenVault.read()),
    ignoreFailure(device.storage.readAll()),
  ]);
  const state = stateFromRows(rows ?? {});
  const phase = rows?.[ROWS.session];
  const earlier = stillKept(rows?.[ROWS.unsent]);
  if (token && ['member', 'signUp'].includes(phase))
    return { state: { ...state, session: { phase, token, unsent: earlier } }, rows };

  const unsent = earlier ?? setAside(state.outbox, state.preferences);
  // The iOS keychain outlives an uninstall, so a token alone may be a former owner's. A read that
  // failed proves nothing, and must not cost the session.
  if (token && rows) await revokeLater(device, token);
  if (token !== undefined && rows) await wipeDevice(device, unsent);
  const session = { phase: 'visitor', expired: Boolean(unsent), unsent };
  return { state: { ...stateFromRows({}), session }, rows: {} };
}

function matchesRow(state) {
  const ids = selectMatches(state)
    .slice(0, CACHE_BOUNDS.matches)
    .map(({ id }) => id);
  const kept = (byId) =>
    Object.fromEntries(ids.filter((id) => id in byId).map((id) => [id, byId[id]]));
  const { byId, readHere, loaded } = state.matches;
  return { byId: kept(byId), readHere: kept(readHere), loaded };
}

function threadRows(state) {
  const lastSentAt = ([, thread]) => Date.parse(thread.messages.at(-1)?.sentAt) || 0;
  let room = CACHE_BOUNDS.threadCharacters;
  return Object.entries(state.threads.byKey)
    .sort((a, b) => lastSentAt(b) - lastSentAt(a))
    .slice(0, CACHE_BOUNDS.threads)
    .map(([key, thread]) => [ROWS.thread + key, latestPageOf(thread)])
    .filter(([, thread]) => (room -= JSON.stringify(thread).length) >= 0);
}

const cacheRows = (state) =>
  new Map([[ROWS.answers, state.answers], [ROWS.matches, matchesRow(state)], ...threadRows(state)]);

/** `rows` is what the device held at the start. Returns the function that stops it. */
export function startPersistence({ getState, subscribe }, storage, rows) {
  // The text of each cache row on the disk. Rows of other versions are never written again, and
  // so are removed by the first save.
  const onDisk = new Map(under(rows, ROWS.anyCache).map(([name]) => [ROWS.anyCache + name, null]));
  let before = getState();
  let timer = null;

  function saveCache() {
    clearTimeout(timer);
    timer = null;
    if (!selectIsMember(getState())) return;
    const wanted = cacheRows(getState());
    for (const name of [...onDisk.keys()].filter((it) => !wanted.has(it))) {
      onDisk.delete(name);
      ignoreFailure(storage.remove(name));
    }
    for (const [name, value] of wanted) {
      const text = JSON.stringify(value);
      if (onDisk.get(name) === text) continue;
      onDisk.set(name, text);
      storage.write(name, value).catch(() => onDisk.set(name, null));
    }
  }

  const unsubscribe = subscribe(() => {
    const [was, state] = [before, getState()];
    const changed = (slice) => was[slice] !== state[slice];
    before = state;
    if (!state.session.token) return onDisk.clear();
    // At once, since a draft is something typed.
    if (changed('preferences')) ignoreFailure(storage.write(ROWS.preferences, state.preferences));
    if (['answers', 'matches', 'threads'].some(changed))
      timer ??= setTimeout(saveCache, SAVE_DELAY);
    // A phone may freeze or end a hidden app before any timer fires.
    if (timer && !state.connection.inFront) saveCache();
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
