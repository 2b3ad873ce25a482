import { phrase } from '@left-leaning-dating/rules';
import { AppError, notFound } from '../../errors.js';
import * as ideas from '../../models/ideas.js';
import { alreadyStored, onceOnly } from '../common/idempotency.js';
import { orderedId } from '../common/ids.js';
import { listOf } from '../common/pagination.js';
import { spend } from '../common/rateLimits.js';
import { withMembersLocked } from '../common/transactions.js';
import { asActiveMember, requireProfile } from '../members/members.js';

/** Only staff learn who wrote an idea. */
const ideaView = (member, row) => ({
  ...row,
  voted: Boolean(row.voted),
  own: row.authorId === member.id,
  author:
    member.role === 'moderator'
      ? { id: row.authorId, displayName: row.authorName ?? null }
      : undefined,
});

export async function ideaFor(ctx, member, id) {
  const row = await ideas.findVisible(ctx.db, member, id);
  if (!row) throw notFound();
  return ideaView(member, row);
}

export const listIdeas = async (ctx, member, cursor) =>
  listOf(await ideas.page(ctx.db, member, cursor), (row) => ideaView(member, row));

/** `what` is `ideas` or `votes`. */
async function requireRoomFor(ctx, memberId, what) {
  await requireProfile(ctx, memberId);
  const most = ctx.limits[what];
  if ((await ideas.countsOf(ctx.db, memberId))[what] >= most)
    throw new AppError('limit_reached', phrase(`ideaErrors.${what}`, { most }));
}

async function earlierIdea(ctx, member, clientId) {
  const row = clientId && (await ideas.findByClientId(ctx.db, member.id, clientId));
  return row && ideaView(member, (await ideas.findVisible(ctx.db, member, row.id)) ?? row);
}

const store = (ctx, member, form) =>
  asActiveMember(ctx, member.id, async (ctx) => {
    if (await earlierIdea(ctx, member, form.clientId)) throw alreadyStored();
    await requireRoomFor(ctx, member.id, 'ideas');
    await spend(ctx, 'ideasADay', member.id);
    const id = orderedId(ctx.clock.now());
    await ideas.insert(ctx.db, { ...form, id, authorId: member.id, status: 'open' });
    return ideaFor(ctx, member, id);
  });

/** A repeated `clientId` gives the idea that it first stored. */
export const submitIdea = (ctx, member, form) =>
  onceOnly(
    () => store(ctx, member, form),
    () => earlierIdea(ctx, member, form.clientId),
  );

/** The author is locked too, since deleting their account deletes the idea. */
export async function setVote(ctx, member, id, on) {
  const { authorId } = await ideaFor(ctx, member, id);
  return withMembersLocked(ctx, [member.id, authorId], (ctx) =>
    asActiveMember(ctx, member.id, async (ctx) => {
      const { voted } = await ideaFor(ctx, member, id);
      if (on && !voted) await requireRoomFor(ctx, member.id, 'votes');
      await ideas.setVote(ctx.db, member.id, id, on);
      return ideaFor(ctx, member, id);
    }),
  );
}

export async function setIdeaStatus(ctx, moderator, id, status) {
  await ideas.setStatus(ctx.db, id, status);
  return ideaFor(ctx, moderator, id);
}
