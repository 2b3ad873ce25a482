import { MINUTE } from '@left-leaning-dating/rules';
import { useEffect } from 'react';
import { useRooms } from '../../../store';

/** The list of rooms, with `room` once it is known to be among them. */
export function useRoom(roomId) {
  const rooms = useRooms();
  const room = rooms.items.find(({ id }) => id === roomId);
  const restricted = Boolean(room?.slowUntil || room?.closedToYou);
  const { refetch } = rooms;
  // A restriction ends with time alone, and no event says so.
  useEffect(() => {
    if (!restricted) return undefined;
    const timer = setInterval(refetch, MINUTE);
    return () => clearInterval(timer);
  }, [restricted, refetch]);
  return { ...rooms, room };
}
