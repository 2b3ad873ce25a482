import { notFound } from '../../errors.js';
import * as ideas from '../../models/ideas.js';
import { orderedId } from '../common/ids.js';
import { asActiveMember } from '../members/members.js';
import { listOf } from '../common/pagination.js';

const ideaView = (row) => ({ ...row, voted: Boolean(row.voted) });

async function ideaFor(ctx, member, id) {
  const row = await ideas.find(ctx.db, member, id);
  if (!row) throw notFound();
  return ideaView(row);
}

export const listIdeas = async (ctx, member, cursor) =>
  listOf(await ideas.page(ctx.db, member, cursor), ideaView);

export const submitIdea = (ctx, member, form) =>
  asActiveMember(ctx, member.id, async (ctx) => {
    const id = orderedId(ctx.clock.now());
    await ideas.insert(ctx.db, { ...form, id, authorId: member.id, status: 'open' });
    return ideaFor(ctx, member, id);
  });

export const setVote = (ctx, member, id, on) =>
  asActiveMember(ctx, member.id, async (ctx) => {
    await ideaFor(ctx, member, id);
    await ideas.setVote(ctx.db, member.id, id, on);
    return ideaFor(ctx, member, id);
  });

export async function setIdeaStatus(ctx, moderator, id, status) {
  await ideas.setStatus(ctx.db, id, status);
  return ideaFor(ctx, moderator, id);
}
