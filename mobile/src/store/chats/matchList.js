// Keeps the known matches to those that the server still lists.
import { chatsApi } from '../api/chats';
import { request } from '../session/request';
import { readAhead } from './history';
import { matchArrived, repeatReads } from './matches';
import { matchForgotten } from './threads';

const { matches: list, match: one } = chatsApi.endpoints;

export const readMatch = (id) => one.initiate(id, { subscribe: false, forceRefetch: true });

/** A match that is missing from the list was removed, or has moved to a page not yet read. */
const dropUnlisted = () => (dispatch, getState) => {
  const state = getState();
  const { byId, heardOf } = state.matches;
  const isShown = (id) =>
    !one.select(id)(state).isUninitialized || state.threads.open.some((it) => it.matchId === id);
  for (const id of Object.keys(byId).filter((it) => !heardOf[it]))
    dispatch(isShown(id) ? readMatch(id) : matchForgotten({ matchId: id }));
};

/** What follows each reading of the list from its start. */
export const settleList =
  ({ pages }, requestId) =>
  async (dispatch, getState) => {
    // The badge counts unread conversations however far down they are.
    const { data: unread, error } = pages.at(-1).next
      ? await dispatch(request({ path: '/matches', params: { unread: true } }))
      : {};
    unread?.items.forEach((match) => dispatch(matchArrived(match)));
    if (!error && list.select()(getState()).requestId === requestId) dispatch(dropUnlisted());
    dispatch(repeatReads());
    await dispatch(readAhead());
  };
