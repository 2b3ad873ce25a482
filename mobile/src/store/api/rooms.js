import { api, change } from './api';

export const { useRestrictRoomMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    restrictRoom: change(build, ['rooms'], ({ id, ...body }) => ({
      method: 'PATCH',
      path: `/rooms/${id}`,
      body,
    })),
  }),
});
