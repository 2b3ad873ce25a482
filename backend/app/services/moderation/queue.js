// What moderators read. Nobody sees a case or a decision about themselves.
import { CASE_KINDS, DELETED_NAME } from '@left-leaning-dating/rules';
import { notFound } from '../../errors.js';
import * as cases from '../../models/cases.js';
import * as decisions from '../../models/decisions.js';
import * as users from '../../models/users.js';
import { evidenceView } from './evidence.js';
import { isoTime, listOf } from '../common/pagination.js';

// Photos can be uploaded, and a moderator named, before a profile exists.
const nameOr = (name, status) => name ?? (status === 'deleted' ? DELETED_NAME : 'New member');

const caseView = (moderationCase) => ({
  ...moderationCase,
  targetName: nameOr(moderationCase.targetName, moderationCase.targetStatus),
  createdAt: isoTime(moderationCase.createdAt),
});

export const decisionView = (decision) => ({
  ...caseView(decision),
  moderatorName: decision.moderatorName ?? 'A moderator',
  reversed: Boolean(decision.reversed),
});

export function notAbout(moderatorId, record) {
  if (!record || record.targetUserId === moderatorId) throw notFound();
  return record;
}

export const countCases = (ctx, moderatorId) => cases.countOpen(ctx.db, moderatorId, CASE_KINDS);

export const listCases = async (ctx, moderatorId, query) =>
  listOf(await cases.openPage(ctx.db, { ...query, moderatorId }), caseView);

export const listDecisions = async (ctx, moderatorId, cursor) =>
  listOf(await decisions.page(ctx.db, moderatorId, cursor), decisionView);

/** An appeal is judged on the evidence of the case that ended in the suspension. */
async function evidenceSource(ctx, moderationCase) {
  if (moderationCase.kind !== 'appeal') return moderationCase;
  return cases.find(ctx.db, (await decisions.find(ctx.db, moderationCase.suspensionId)).caseId);
}

export async function readCase(ctx, moderatorId, id) {
  const moderationCase = notAbout(moderatorId, await cases.find(ctx.db, id));
  return {
    ...caseView(moderationCase),
    ...(await evidenceView(ctx, await evidenceSource(ctx, moderationCase))),
    suspensionId: (await users.find(ctx.db, moderationCase.targetUserId)).suspensionId,
    history: (await decisions.about(ctx.db, moderationCase.targetUserId)).map(decisionView),
  };
}
