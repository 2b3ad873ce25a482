import { request } from '../session/request';
import { api, change, pagedList } from './api';
import { setPreference } from './preferences';
import { selectAnswer } from './savedReads';

const SWIPE_TOPICS = ['passes', 'deck', 'likes'];

const onSwipe = (id, action) => ({ method: 'POST', path: `/swipes/${id}/${action}` });

/** The preference that names, by its `askedAt`, a saved deck that new filters have outdated. */
export const outdatedDeckKey = (mode) => `outdatedDeck.${mode}`;

export const deckApi = api.injectEndpoints({
  endpoints: (build) => ({
    deck: build.query({
      query: (mode) => ({ path: '/deck', params: { mode } }),
      providesTags: ['deck'],
    }),
    filters: build.query({
      query: (mode) => ({ path: '/filters', params: { mode } }),
      providesTags: ['filters'],
    }),
    saveFilters: change(
      build,
      ['filters', 'deck', 'account'],
      ({ mode, ...body }) => ({ method: 'PUT', path: '/filters', params: { mode }, body }),
      (filters, { mode }) =>
        (dispatch, getState) => {
          dispatch(api.util.updateQueryData('filters', mode, () => filters));
          const deck = selectAnswer(getState(), 'deck', mode);
          dispatch(setPreference(outdatedDeckKey(mode), deck?.askedAt));
        },
    ),
    person: build.query({
      query: ({ id, mode }) => ({ path: `/people/${id}`, params: { mode } }),
      providesTags: ['people'],
    }),
    // The tab's count reads this too. The app says for itself when the member has looked.
    likes: pagedList(build, 'likes', '/likes', 'mode', { peek: true }),
    likesSent: pagedList(build, 'likes', '/likes/sent', 'mode'),
    passes: pagedList(build, 'passes', '/passes', 'mode'),
    undoPass: change(build, SWIPE_TOPICS, (id) => onSwipe(id, 'undo')),
    withdrawLike: change(build, SWIPE_TOPICS, (id) => onSwipe(id, 'withdraw')),
  }),
});

/** Leaves the person undecided again. A like is first withdrawn, which makes it a pass. */
export const takeBackSwipe =
  ({ swipeId, action }) =>
  async (dispatch) => {
    const withdrawn = action === 'like' && (await dispatch(request(onSwipe(swipeId, 'withdraw'))));
    return withdrawn.error ? withdrawn : dispatch(deckApi.endpoints.undoPass.initiate(swipeId));
  };

export const { useSaveFiltersMutation, useUndoPassMutation, useWithdrawLikeMutation } = deckApi;
