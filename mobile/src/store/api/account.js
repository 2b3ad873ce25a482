import { api, change, refresh } from './api';
import { request, requestErasure } from '../session/request';
import { endSession } from '../session/session';

const PROFILE_TOPICS = ['account', 'deck', 'likes', 'filters', 'people'];

// Shows a saved change at once, without waiting for the account to be read again.
const patchAccount = (recipe) => api.util.updateQueryData('account', undefined, recipe);

const changeProfile = (build, method, path) =>
  change(
    build,
    PROFILE_TOPICS,
    (body) => ({ method, path, body }),
    (profile) => patchAccount((account) => ({ ...account, profile })),
  );

const without = (list, id) => list.filter((it) => it.id !== id);

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    account: build.query({ query: () => ({ path: '/account' }), providesTags: ['account'] }),
    ownCard: build.query({
      query: (mode) => ({ path: '/profile/card', params: { mode } }),
      providesTags: ['account'],
    }),
    saveProfile: changeProfile(build, 'PUT', '/profile'),
    changeProfile: changeProfile(build, 'PATCH', '/profile'),
    setLocation: changeProfile(build, 'PUT', '/location'),
    clearLocation: changeProfile(build, 'DELETE', '/location'),
    removeMedia: change(
      build,
      ['account', 'deck'],
      (id) => ({ method: 'DELETE', path: `/media/${id}` }),
      (_, id) =>
        patchAccount((account) => ({
          ...account,
          photos: without(account.photos, id),
          voice: account.voice?.id === id ? null : account.voice,
        })),
    ),
    orderPhotos: change(
      build,
      ['account'],
      (ids) => ({ method: 'PUT', path: '/photos/order', body: { ids } }),
      ({ items }) => patchAccount((account) => ({ ...account, photos: items })),
    ),
    askPhotoReview: change(build, ['account'], (id) => ({
      method: 'POST',
      path: `/photos/${id}/review`,
    })),
    dismissNotice: change(
      build,
      ['account'],
      (id) => ({ method: 'DELETE', path: `/notices/${id}` }),
      (_, id) => patchAccount((account) => ({ ...account, notices: without(account.notices, id) })),
    ),
    appeal: change(build, ['account'], (body) => ({
      method: 'POST',
      path: '/account/appeal',
      body,
    })),
    exportAccount: build.mutation({ query: (onZip) => ({ path: '/account/export.zip', onZip }) }),
    eraseAccount: change(build, ['account'], requestErasure, () => endSession()),
  }),
});

/** A read that is already under way may have begun before the last change. */
export const readAccountAgain = () => async (dispatch) => {
  await dispatch(api.util.getRunningQueryThunk('account'));
  return dispatch(
    accountApi.endpoints.account.initiate(undefined, { subscribe: false, forceRefetch: true }),
  );
};

/**
 * Safe to repeat under one `clientId`. Not a mutation: RTK Query holds back every refresh while one
 * is under way, and this is slow.
 */
export const uploadMedia =
  ({ kind, clientId, file, onProgress }) =>
  async (dispatch) => {
    const answer = await dispatch(
      request({ path: '/media', params: { kind, clientId }, file, onProgress }),
    );
    if (answer.error) return answer;
    await dispatch(readAccountAgain());
    dispatch(refresh(['account', 'deck']));
    return answer;
  };

export const {
  useSaveProfileMutation,
  useChangeProfileMutation,
  useSetLocationMutation,
  useClearLocationMutation,
  useAskPhotoReviewMutation,
  useDismissNoticeMutation,
  useAppealMutation,
  useExportAccountMutation,
  useEraseAccountMutation,
} = accountApi;
