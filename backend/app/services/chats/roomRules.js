// What a room refuses: floods, repeats, and whatever staff have restricted for a while.
import { FRAMES, HOUR, ROOM_RULES, SECOND, phrase } from '@left-leaning-dating/rules';
import { AppError, notFound } from '../../errors.js';
import * as counters from '../../models/counters.js';
import * as rooms from '../../models/rooms.js';
import { publish } from '../common/events.js';
import { keyedHash } from '../common/hashes.js';
import { spend } from '../common/rateLimits.js';

// The Braille blank is the one empty-looking character that Unicode counts as neither.
const UNSEEN = /[\p{Default_Ignorable_Code_Point}\p{Cf}\u2800]|(?!\s)\p{Cc}/gu;

export const inForce = (ctx, until) => until > ctx.clock.now();

/** `room` has its restrictions, and the member's `role` and `joinedAppAt`. Staff are exempt. */
export const isClosedTo = (ctx, { closedToNewUntil, role, joinedAppAt }) =>
  inForce(ctx, closedToNewUntil) &&
  inForce(ctx, joinedAppAt + ROOM_RULES.newFor) &&
  role !== 'moderator';

export function requireOpenTo(ctx, room) {
  if (isClosedTo(ctx, room)) throw new AppError('forbidden', 'rooms.closedToYou');
}

/** How often, with this one, the member has done `name` in the window that the first time opened. */
async function timesDone(ctx, memberId, name, window) {
  const now = ctx.clock.now();
  return (await counters.count(ctx.db, [memberId], { name, now, expiresAt: now + window }))[0].used;
}

async function refuseRepeat(ctx, senderId, text) {
  const seen = text.replace(UNSEEN, '').normalize('NFKC').replace(/\s+/g, ' ').trim();
  const gist = seen.replaceAll(' ', '').toUpperCase().toLowerCase();
  const name = `said ${keyedHash(ctx, 'said', senderId, gist)}`;
  const times = await timesDone(ctx, senderId, name, ROOM_RULES.repeatWindow);
  if (times > ctx.limits.roomRepeats && [...seen].length > ROOM_RULES.repeatLength)
    throw new AppError('repeated_text', 'rooms.repeated');
}

// Neither this nor a repeat is `rate_limited`: an app would send it again, with all else waiting behind it.
async function refuseHaste(ctx, senderId, { id, slowUntil, role }) {
  if (role === 'moderator' || !inForce(ctx, slowUntil)) return;
  if ((await timesDone(ctx, senderId, `slow ${id}`, ROOM_RULES.slowGap)) > 1)
    throw new AppError(
      'room_slowed',
      phrase('rooms.slowed', { seconds: ROOM_RULES.slowGap / SECOND }),
    );
}

/** In the post's transaction, so that a refused post counts towards nothing. */
export async function admitPost(ctx, senderId, room, text) {
  requireOpenTo(ctx, room);
  await spend(ctx, 'roomMessagesAMinute', senderId);
  await refuseRepeat(ctx, senderId, text);
  await refuseHaste(ctx, senderId, room);
}

/** Each restriction lasts that many hours from now. 0 lifts it, and one that is left out stays. */
export async function restrictRoom(ctx, roomId, { slowHours, closedToNewHours }) {
  const until = (hours) => hours && ctx.clock.now() + Math.round(hours * HOUR);
  const changes = { slowUntil: until(slowHours), closedToNewUntil: until(closedToNewHours) };
  if (!(await rooms.restrict(ctx.db, roomId, changes))) throw notFound();
  await publish(ctx, { room: roomId, frame: { type: FRAMES.stale, topics: ['rooms'] } });
}
