// A suspended member's posts are marked `withheld`, which takes them out of the index that histories
// are read from. Otherwise every reader would step over a whole flood, for ever.
import * as rooms from '../../models/rooms.js';
import { SLICE, inSlices } from '../common/slices.js';
import { withMembersLocked } from '../common/transactions.js';
import { refreshRoom } from './rooms.js';

async function markSlice(ctx, userId) {
  const marked = await rooms.markPosts(ctx.db, userId, SLICE);
  await rooms.setUnsettled(ctx.db, userId, marked.length === SLICE);
  return marked;
}

/**
 * Follows a suspension or its lifting, with the member locked. It marks one slice of their posts and
 * leaves the rest to a job; a suspended member's posts are hidden meanwhile all the same.
 */
export async function roomStandingChanged(ctx, userId) {
  const marked = await markSlice(ctx, userId);
  for (const id of new Set(marked.map(({ roomId }) => roomId))) await refreshRoom(ctx, id);
}

async function settle(ctx, userId) {
  const changedIn = new Set();
  await inSlices(async () => {
    const marked = await withMembersLocked(ctx, [userId], (ctx) => markSlice(ctx, userId));
    for (const { roomId } of marked) changedIn.add(roomId);
    return marked.length;
  });
  for (const roomId of changedIn) await refreshRoom(ctx, roomId);
}

export async function settleRoomPosts(ctx) {
  for (const { id } of await rooms.unsettledPosters(ctx.db)) await settle(ctx, id);
}
