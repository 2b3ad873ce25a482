import { CLOSE_CODES, HOUR, LIFETIMES } from '@left-leaning-dating/rules';
import { AppError, signedOut } from '../../errors.js';
import * as blocks from '../../models/blocks.js';
import * as mailings from '../../models/mailings.js';
import * as rooms from '../../models/rooms.js';
import * as sessions from '../../models/sessions.js';
import { hashToken } from '../common/hashes.js';
import { newToken } from '../common/ids.js';
import { logFailure } from '../common/failures.js';
import { publish } from '../common/events.js';
import { transact } from '../common/transactions.js';

export const suspendedError = () => new AppError('suspended', 'Your account is suspended.');

export async function startSession(ctx, userId) {
  const token = newToken();
  await sessions.insert(ctx.db, { tokenHash: hashToken(token), userId, usedAt: ctx.clock.now() });
  return token;
}

/** As `anyMemberFor`, but this is no visit, and does not keep the session alive. */
export async function backgroundMemberFor(ctx, token) {
  const now = ctx.clock.now();
  const member =
    token && (await sessions.findMember(ctx.db, hashToken(token), now - LIFETIMES.idleSession));
  if (!member || member.status === 'deleted') throw signedOut();
  return member;
}

/** The member behind a token, suspended or not: `{id, role, status, tokenHash}`. */
export async function anyMemberFor(ctx, token) {
  const member = await backgroundMemberFor(ctx, token);
  const now = ctx.clock.now();
  if (member.unanswered)
    await mailings.noteVisit(ctx.db, member.id).catch(logFailure(ctx, 'visit'));
  // Written rarely, and never fatally, so that reading stays cheap and works on a full disk.
  if (now - member.usedAt > HOUR)
    await sessions.touch(ctx.db, member.tokenHash, now).catch(logFailure(ctx, 'session'));
  return member;
}

export async function activeMemberFor(ctx, token) {
  const member = await anyMemberFor(ctx, token);
  if (member.status !== 'active') throw suspendedError();
  return member;
}

export async function moderatorFor(ctx, token) {
  const member = await activeMemberFor(ctx, token);
  if (member.role !== 'moderator') throw new AppError('forbidden', 'This is for moderators only.');
  return member;
}

/** What decides which room messages a socket hears. */
export const hearing = async (ctx, memberId) => ({
  roomIds: await rooms.joinedIds(ctx.db, memberId),
  blockedIds: await blocks.eitherWay(ctx.db, memberId),
});

/** Closes the sockets of one session or, without a `tokenHash`, of all the member's. */
export const closeSockets = (ctx, { userId, tokenHash }, code = CLOSE_CODES.sessionEnded) =>
  publish(ctx, { end: { userId, tokenHash, code } });

export const signOut = (ctx, { id, tokenHash }) =>
  transact(ctx, async (ctx) => {
    await sessions.drop(ctx.db, tokenHash);
    await closeSockets(ctx, { userId: id, tokenHash });
  });

export async function endIdleSessions(ctx) {
  for (const session of await sessions.dropIdle(ctx.db, ctx.clock.now() - LIFETIMES.idleSession)) {
    await closeSockets(ctx, session);
  }
}

export const registerDevice = (ctx, { tokenHash }, device) =>
  sessions.saveDevice(ctx.db, { ...device, tokenHash });

export const unregisterDevices = (ctx, { tokenHash }) => sessions.dropDevices(ctx.db, tokenHash);
