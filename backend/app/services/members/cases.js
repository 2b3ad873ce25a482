// Opening and closing cases. The member whom a case is about must be locked.
import { LIFETIMES } from '@left-leaning-dating/rules';
import * as cases from '../../models/cases.js';
import { orderedId } from '../common/ids.js';

const isUnderage = (reasons) => reasons.includes('underage') || reasons.includes('looks_underage');

export async function openCase(ctx, fields) {
  const createdAt = ctx.clock.now();
  const opened = { id: orderedId(createdAt), createdAt, ...fields };
  await cases.insert(ctx.db, { ...opened, underage: isUnderage(fields.reasons) });
  return opened;
}

export function addReasons(ctx, moderationCase, added) {
  const reasons = [...new Set([...moderationCase.reasons, ...added])];
  return cases.setReasons(ctx.db, moderationCase, reasons, isUnderage(reasons));
}

export const closeCase = (ctx, id, status) =>
  cases.update(ctx.db, id, { status, eraseAt: ctx.clock.now() + LIFETIMES.evidence });

async function withdraw(ctx, id) {
  if (!(await cases.dropUndecided(ctx.db, id))) await closeCase(ctx, id, 'withdrawn');
}

export const openCasesAbout = async (ctx, userId, kind) =>
  (await cases.about(ctx.db, userId, kind)).filter(
    (moderationCase) => moderationCase.status === 'open',
  );

/** Takes cases that nothing is left to decide in off the queue. */
export async function withdrawCases(ctx, userId, kind, which = () => true) {
  for (const moderationCase of (await openCasesAbout(ctx, userId, kind)).filter(which))
    await withdraw(ctx, moderationCase.id);
}

export const closePhotoCases = (ctx, photo) =>
  photo.held &&
  withdrawCases(
    ctx,
    photo.userId,
    'photo',
    (moderationCase) => moderationCase.mediaId === photo.id,
  );

/** Open reports about one person form one case, so any newer case is folded into this one. */
export async function reopenCase(ctx, moderationCase) {
  const newer =
    moderationCase.kind === 'report'
      ? await openCasesAbout(ctx, moderationCase.targetUserId, 'report')
      : [];
  for (const other of newer) {
    await cases.merge(ctx.db, other.id, moderationCase.id);
    await withdraw(ctx, other.id);
  }
  if (newer.length)
    await addReasons(
      ctx,
      moderationCase,
      newer.flatMap((other) => other.reasons),
    );
  await cases.update(ctx.db, moderationCase.id, { status: 'open', eraseAt: null });
}
