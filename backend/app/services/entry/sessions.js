import { CLOSE_CODES, HOUR, LIFETIMES } from '@left-leaning-dating/rules';
import { AppError, signedOut } from '../../errors.js';
import * as codes from '../../models/codes.js';
import * as concealments from '../../models/concealments.js';
import * as mailings from '../../models/mailings.js';
import * as rooms from '../../models/rooms.js';
import * as sessions from '../../models/sessions.js';
import { hashToken } from '../common/hashes.js';
import { logFailure } from '../common/failures.js';
import { markStale, publish } from '../common/events.js';
import { transact } from '../common/transactions.js';
import { noteVisit } from './presence.js';

export const suspendedError = () => new AppError('suspended', 'signIn.suspended');

export const findSession = (ctx, token) =>
  sessions.findMember(ctx.db, hashToken(token), ctx.clock.now() - LIFETIMES.idleSession);

/** As `anyMemberFor`, but this is no visit, and does not keep the session alive. */
export async function backgroundMemberFor(ctx, token) {
  const member = token && (await findSession(ctx, token));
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
  await noteVisit(ctx, member);
  return member;
}

export async function activeMemberFor(ctx, token) {
  const member = await anyMemberFor(ctx, token);
  if (member.status !== 'active') throw suspendedError();
  return member;
}

export async function moderatorFor(ctx, token) {
  const member = await activeMemberFor(ctx, token);
  if (member.role !== 'moderator') throw new AppError('forbidden', 'signIn.moderatorsOnly');
  return member;
}

/** What decides which room messages a socket hears. */
export const hearing = async (ctx, memberId) => ({
  roomIds: await rooms.joinedIds(ctx.db, memberId),
  blockedIds: await concealments.unseenIds(ctx.db, memberId),
});

/** Closes the sockets of one session or, without a `tokenHash`, of all the member's. */
export const closeSockets = (ctx, { userId, tokenHash }, code = CLOSE_CODES.sessionEnded) =>
  publish(ctx, { end: { userId, tokenHash, code } });

/** Ends the sessions, with their sockets and push tokens. */
export const endSessions = (ctx, tokenHashes) =>
  transact(ctx, async (ctx) => {
    for (const session of await sessions.drop(ctx.db, tokenHashes)) {
      await closeSockets(ctx, session);
      await markStale(ctx, [session.userId], 'sessions');
    }
  });

export const rememberDevice = (ctx, userId, asker) =>
  codes.remember(ctx.db, { asker, userId, signedInAt: ctx.clock.now() }, ctx.limits.sessions);

/** Past the cap, the sessions that were used longest ago make way. `asker` is of a device with an id. */
export async function startSession(ctx, userId, token, { platform, asker }) {
  const surplus = (await sessions.listFor(ctx.db, userId)).slice(ctx.limits.sessions - 1);
  if (surplus.length)
    await endSessions(
      ctx,
      surplus.map(({ tokenHash }) => tokenHash),
    );
  const usedAt = ctx.clock.now();
  await sessions.insert(ctx.db, { tokenHash: hashToken(token), userId, platform, usedAt });
  if (asker) await rememberDevice(ctx, userId, asker);
  await markStale(ctx, [userId], 'sessions');
  return { status: 'member', token };
}

export const signOut = (ctx, { tokenHash }) => endSessions(ctx, [tokenHash]);

/** For a device that signed out offline. It kept only its token's SHA-256, which opens nothing. */
export const revoke = (ctx, digest) =>
  endSessions(ctx, [Buffer.from(digest, 'hex').toString('base64url')]);

export async function endIdleSessions(ctx) {
  for (const session of await sessions.dropIdle(ctx.db, ctx.clock.now() - LIFETIMES.idleSession)) {
    await closeSockets(ctx, session);
  }
}

export const registerDevice = (ctx, { tokenHash }, device) =>
  sessions.saveDevice(ctx.db, { ...device, tokenHash, now: ctx.clock.now() }, ctx.limits.devices);

export const unregisterDevices = (ctx, { tokenHash }) => sessions.dropDevices(ctx.db, tokenHash);
