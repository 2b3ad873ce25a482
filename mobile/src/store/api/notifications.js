import { localNotifications } from '../../gateways/localNotifications';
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
    // Like every read, it is made again on each return to the app: the system's settings may have changed.
    permission: build.query({
      queryFn: async () => ({ data: await localNotifications.permission() }),
      providesTags: ['permission'],
    }),
    askPermission: build.mutation({
      queryFn: async () => ({ data: await localNotifications.askPermission() }),
      invalidatesTags: ['permission'],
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
