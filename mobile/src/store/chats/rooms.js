import { FRAMES } from '@left-leaning-dating/rules';
import { api, refresh } from '../api/api';
import { catchUp } from './history';
import { threadForgotten } from './threads';

// Not queued: a member should know at once whether they are in a room or out of it.
const setMembership = (joined) => (roomId) => async (dispatch, _, device) => {
  const type = joined ? FRAMES.roomJoin : FRAMES.roomLeave;
  const answer = await device.link.ask({ type, roomId, clientId: device.newId() });
  if (answer.error) return answer;
  dispatch(
    api.util.updateQueryData('rooms', undefined, ({ pages }) => {
      const room = pages.flatMap((page) => page.items).find(({ id }) => id === roomId);
      if (room) room.joined = joined;
    }),
  );
  if (!joined) dispatch(threadForgotten({ roomId }));
  dispatch(refresh(['rooms']));
  return answer;
};

export const joinRoom = setMembership(true);
export const leaveRoom = setMembership(false);

/** Tells the server which rooms are open, so that it sends no others' messages to this phone. */
export const watchOpenRooms = () => async (dispatch, getState, device) => {
  const roomIds = getState().threads.open.flatMap(({ roomId }) => roomId ?? []);
  const answer = await device.link.ask({
    type: FRAMES.roomWatch,
    roomIds,
    clientId: device.newId(),
  });
  // A message may have come after the screen read the history, and before the server knew.
  if (answer.data) for (const roomId of roomIds) dispatch(catchUp({ roomId }));
};
