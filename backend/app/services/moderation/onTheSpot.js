// What a moderator does to a room message or an idea that they come across. They report it themselves,
// so it has a case, evidence and a line in the log like any other.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { MOST_CASES_TOGETHER } from '@left-leaning-dating/rules';
import { AppError, invalid, notFound } from '../../errors.js';
import * as decisions from '../../models/decisions.js';
import * as ideas from '../../models/ideas.js';
import * as reports from '../../models/reports.js';
import * as rooms from '../../models/rooms.js';
import * as users from '../../models/users.js';
import { onceOnly } from '../common/idempotency.js';
import { slicesOf } from '../common/slices.js';
import { withMembersLocked } from '../common/transactions.js';
import { setIdeaStatus } from '../ideas/ideas.js';
import { gistOf } from '../members/caseGroups.js';
import { authorOf, ideaText } from '../safety/evidenceCopy.js';
import { earlierReport, storeReport } from '../safety/reports.js';
import { decide } from './decisions.js';
import { notAbout } from './log.js';
import { reverse } from './reversals.js';
import { lists } from './takedowns.js';

// How far back copies of a text are looked for, in posts.
const POSTS_SEARCHED = 10_000;
const AFTER_EVERY_ID = '~';

async function ownReport(ctx, moderatorId, { context, refId, clientId }) {
  const targetUserId = await authorOf(ctx, { context, refId });
  if (targetUserId === moderatorId) throw invalid({ refId: 'staffErrors.ownContent' });
  return { targetUserId, context, refId, clientId, reason: 'other', note: '' };
}

/** Its case stands apart from any open one, whose reports this moderator has not seen. */
export async function decideOnTheSpot(ctx, moderatorId, { action, reason, note, ...post }) {
  const store = async () => {
    const report = await ownReport(ctx, moderatorId, post);
    return withMembersLocked(ctx, [moderatorId, report.targetUserId], async (ctx) => {
      // Two moderators may meet the same spam.
      if (action === 'suspend' && (await users.find(ctx.db, report.targetUserId)).suspensionId)
        throw new AppError('already_decided', 'staffErrors.alreadySuspended');
      const { removed, status } = await requirePost(ctx, post);
      if (action === 'remove' && (removed || status === 'hidden')) throw notFound();
      const { caseId } = await storeReport(ctx, moderatorId, report, {
        byStaff: true,
        apart: true,
      });
      return decide(ctx, moderatorId, caseId, { action, reason, note });
    });
  };
  return onceOnly(store, async () => {
    const earlier = await earlierReport(ctx, moderatorId, post.clientId);
    return earlier && (await decisions.inCase(ctx.db, earlier.caseId))[0];
  });
}

const POSTS = {
  room: { find: rooms.findMessage, before: reports.roomPostsBefore, textOf: ({ text }) => text },
  idea: { find: ideas.find, before: ideas.postedBefore, textOf: ideaText },
};

/** An idea goes with its author's account, which may be deleted at any moment. */
async function requirePost({ db }, { context, refId }) {
  const post = await POSTS[context].find(db, refId);
  if (!post) throw notFound();
  return post;
}

/** For each other author of the same text, their latest such post. */
async function copiesOf(ctx, { context, refId }) {
  const { before, textOf } = POSTS[context];
  const gist = gistOf(textOf(await requirePost(ctx, { context, refId })));
  const byAuthor = new Map();
  let searched = 0;
  const read = (last, size) => before(ctx.db, last?.id ?? AFTER_EVERY_ID, size);
  for await (const posts of slicesOf(read)) {
    for (const post of posts)
      if (!byAuthor.has(post.authorId) && gistOf(textOf(post)) === gist)
        byAuthor.set(post.authorId, post.id);
    if ((searched += posts.length) >= POSTS_SEARCHED) break;
  }
  return byAuthor;
}

const reportOnce = (ctx, moderatorId, report) =>
  withMembersLocked(ctx, [moderatorId, report.targetUserId], async (ctx) => {
    const waiting = await reports.openBy(ctx.db, moderatorId);
    const earlier = waiting.find(({ refId }) => refId === report.refId);
    return earlier ?? storeReport(ctx, moderatorId, report, { byStaff: true });
  });

/** Reports a post, and each active member who posted the same text. Gives a case of their group. */
export async function gatherCopies(ctx, moderatorId, post) {
  const first = await ownReport(ctx, moderatorId, post);
  const { caseId } = await reportOnce(ctx, moderatorId, first);
  let gathered = 1;
  for (const [targetUserId, refId] of await copiesOf(ctx, post)) {
    if (gathered === MOST_CASES_TOGETHER) break;
    if ([moderatorId, first.targetUserId].includes(targetUserId)) continue;
    if ((await users.find(ctx.db, targetUserId)).status === 'suspended') continue;
    await reportOnce(ctx, moderatorId, { ...first, targetUserId, refId });
    gathered += 1;
    await letOthersRun();
  }
  return { id: caseId };
}

/** A decision that did more than remove this idea is not undone in passing, but from the log. */
async function reverseRemovals(ctx, moderatorId, { id, authorId }) {
  const standing = await decisions.standingAgainst(ctx.db, authorId);
  for (const decision of standing.filter((it) => lists(it, { kind: 'idea', id }))) {
    const { action, removed } = notAbout(moderatorId, decision);
    if (action !== 'remove' || removed.length > 1)
      throw new AppError('already_decided', 'staffErrors.removedWithMore');
    await reverse(ctx, moderatorId, decision.id);
  }
}

/** Hiding another's idea is a removal, and showing it again reverses that, so both are in the log. */
export async function markIdea(ctx, moderator, id, status) {
  const post = { context: 'idea', refId: id };
  return withMembersLocked(ctx, [moderator.id, await authorOf(ctx, post)], async (ctx) => {
    const idea = await requirePost(ctx, post);
    if (status !== 'hidden') await reverseRemovals(ctx, moderator.id, idea);
    else if (idea.status !== 'hidden' && idea.authorId !== moderator.id)
      await decideOnTheSpot(ctx, moderator.id, { ...post, action: 'remove' });
    return setIdeaStatus(ctx, moderator, id, status);
  });
}
