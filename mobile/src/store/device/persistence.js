// Copies preferences and a bounded cache to the device, and reads them back at the next start.
import { createAction } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { selectOffline } from '../session/connection';
import { selectMatches } from '../chats/matches';
import { revokeLater } from '../session/revocations';
import { ignoreFailure, ROWS } from '../session/storageKeys';
import { selectIsMember, wipeDevice } from '../session/session';
import { latestPageOf } from '../chats/threads';
import { draftsIn, setAside, stillKept } from '../session/unsent';

const SAVE_DELAY = 250;

// Android's storage holds 6 MB in all, and the outbox must always find room. Encrypted, a
// character takes at most four bytes, so the threads never take more than half of it.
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

const holdsUnsent = (name) =>
  name.startsWith(ROWS.outbox) || [ROWS.unsent, ROWS.drafting].includes(name);

/** What to tell someone who finds no session where they may have left one. */
function troubleWith(token, rows) {
  if (!rows || (token === undefined && ROWS.session in rows)) return 'unreadable';
  const lost = Object.keys(rows).filter((name) => rows[name] === undefined);
  return lost.some(holdsUnsent) ? 'unsentLost' : undefined;
}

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
  const trouble = troubleWith(token, rows);
  const session = { phase: 'visitor', expired: Boolean(unsent), unsent, trouble };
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
  // The text of each cache row on the disk. Rows that are damaged or of other versions are never
  // written again, and so are removed by the first save.
  const cached = Object.keys(rows).filter((name) => name.startsWith(ROWS.anyCache));
  const onDisk = new Map(cached.map((name) => [name, null]));
  let drafting = ROWS.drafting in rows;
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

  // Should the key be lost, only the name of this row can still tell that a draft went with it.
  function noteDrafts(preferences) {
    if (drafting === draftsIn(preferences).some(([, draft]) => draft)) return;
    drafting = !drafting;
    ignoreFailure(drafting ? storage.write(ROWS.drafting, true) : storage.remove(ROWS.drafting));
  }

  noteDrafts(before.preferences);

  const unsubscribe = subscribe(() => {
    const [was, state] = [before, getState()];
    const changed = (slice) => was[slice] !== state[slice];
    before = state;
    if (!state.session.token) {
      drafting = false;
      return onDisk.clear();
    }
    // At once, since a draft is something typed.
    if (changed('preferences')) {
      ignoreFailure(storage.write(ROWS.preferences, state.preferences));
      noteDrafts(state.preferences);
    }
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
