import { DAY, MINUTE, SECOND } from './limits.js';

/** Times are in milliseconds. */
export const ROOM_RULES = {
  // A text longer than this cannot be sent again, to any room, within the window.
  repeatLength: 20,
  repeatWindow: 10 * MINUTE,
  // In a slowed room, between one member's messages.
  slowGap: 30 * SECOND,
  // How long an account counts as new.
  newFor: DAY,
  // That staff can restrict a room for at one go.
  longestHours: 168,
  // Rooms that one socket can name as on screen.
  watched: 10,
};
