// A ban is on an email's hash, so it outlives the account. An account is suspended while a ban stands.
import { CLOSE_CODES } from '@left-leaning-dating/rules';
import { AppError } from '../../errors.js';
import * as cases from '../../models/cases.js';
import * as decisions from '../../models/decisions.js';
import * as entry from '../../models/entry.js';
import * as ideas from '../../models/ideas.js';
import * as media from '../../models/media.js';
import * as users from '../../models/users.js';
import { openCase } from '../members/cases.js';
import { closeMatches } from '../chats/matches.js';
import { memberChanged } from '../members/members.js';
import { roomStandingChanged } from '../chats/roomStanding.js';
import { leaveAllRooms, refreshRoom } from '../chats/rooms.js';
import { lockMailboxesOf } from '../entry/mailboxes.js';
import { closeSockets } from '../entry/sessions.js';
import { withMembersLocked } from '../common/transactions.js';
import { explanationOf } from './notices.js';

/** Takes the member out of every conversation and room, and off every socket. */
export async function cutOff(ctx, userId, closeCode) {
  await closeSockets(ctx, { userId }, closeCode);
  await closeMatches(ctx, userId);
  for (const roomId of await leaveAllRooms(ctx, userId)) await refreshRoom(ctx, roomId);
}

/** Brings every account with this email in line with its bans, also one made since a deletion. */
export async function applyBans(ctx, emailHash) {
  await ctx.db.lock(emailHash);
  const suspensionId = (await entry.firstBan(ctx.db, emailHash))?.decisionId ?? null;
  for (const { id } of await users.withEmailHash(ctx.db, emailHash)) {
    await ctx.db.lock(id);
    const before = await users.find(ctx.db, id);
    const living = suspensionId ? 'suspended' : 'active';
    await users.update(ctx.db, id, {
      suspensionId,
      status: before.status === 'deleted' ? 'deleted' : living,
    });
    await ideas.setWithheld(ctx.db, id, Boolean(suspensionId));
    if (suspensionId) await cutOff(ctx, id, CLOSE_CODES.suspended);
    await roomStandingChanged(ctx, id);
    await memberChanged(ctx, id);
  }
}

export async function ban(ctx, user, decisionId, evidencePhotoIds) {
  const photoIds = (await media.ownedBy(ctx.db, user.id, 'photo')).map((photo) => photo.id);
  await media.bar(ctx.db, decisionId, 'suspended', [...photoIds, ...evidencePhotoIds]);
  // Also those that they have lately left, or a change of email would be a way out.
  for (const emailHash of await lockMailboxesOf(ctx, user.id)) {
    await entry.insertBan(ctx.db, { decisionId, emailHash });
    await applyBans(ctx, emailHash);
  }
}

/** Closed matches stay closed: reopening them would tell the other people what had happened. */
export async function liftBan(ctx, decisionId) {
  for (const { emailHash } of await entry.dropBans(ctx.db, decisionId))
    await applyBans(ctx, emailHash);
}

const appealAgainst = async (ctx, user) =>
  (await cases.about(ctx.db, user.id, 'appeal')).find(
    (moderationCase) => moderationCase.suspensionId === user.suspensionId,
  );

export async function suspensionOf(ctx, t, user) {
  if (user.status !== 'suspended') return null;
  const note = explanationOf(t, await decisions.find(ctx.db, user.suspensionId));
  const appeal = await appealAgainst(ctx, user);
  return { note, appeal: appeal ? (appeal.status === 'open' ? 'open' : 'dismissed') : null };
}

export const appeal = (ctx, memberId, text) =>
  withMembersLocked(ctx, [memberId], async (ctx) => {
    const user = await users.find(ctx.db, memberId);
    if (user.status !== 'suspended')
      throw new AppError('forbidden', 'suspended.errors.notSuspended');
    if (await appealAgainst(ctx, user))
      throw new AppError('already_decided', 'suspended.errors.alreadyAppealed');
    await openCase(ctx, {
      kind: 'appeal',
      targetUserId: memberId,
      suspensionId: user.suspensionId,
      reasons: [],
      text,
    });
  });
