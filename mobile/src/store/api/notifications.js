import { api, change } from './api';

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    notifications: build.query({
      query: () => ({ path: '/notifications' }),
      providesTags: ['notifications'],
    }),
    markSeen: change(build, ['notifications'], (ids) => ({
      method: 'POST',
      path: '/notifications/seen',
      body: { ids },
    })),
    // The argument is the language, which the request names by itself.
    mailPreview: build.query({
      query: () => ({ path: '/notifications/mail' }),
      providesTags: ['config'],
    }),
  }),
});

export const markSeen = (ids) =>
  notificationsApi.endpoints.markSeen.initiate(ids, { track: false });

/** Asks afresh, and resolves to what is unseen, or to undefined where the server cannot be reached. */
export const fetchUnseen = () => async (dispatch) => {
  const options = { forceRefetch: true, subscribe: false };
  const { data, error } = await dispatch(
    notificationsApi.endpoints.notifications.initiate(undefined, options),
  );
  return error ? undefined : data?.items;
};

export const selectUnseen = (state) =>
  notificationsApi.endpoints.notifications.select()(state).data?.items;
