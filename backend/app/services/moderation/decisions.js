import { reasonsSuggestedBy } from '@left-leaning-dating/rules';
import { AppError, invalid } from '../../errors.js';
import * as cases from '../../models/cases.js';
import * as media from '../../models/media.js';
import { APPROVED, settlePhoto } from '../media/photos.js';
import { closeCase } from '../members/cases.js';
import { evidenceIn } from './evidence.js';
import { logDecision, onCase, standingIn } from './log.js';
import { alert, tell } from './notices.js';
import { ban } from './suspensions.js';
import { lists, takeDown } from './takedowns.js';

const idsOf = (items, ...kinds) =>
  items.filter((item) => kinds.includes(item.kind)).map((item) => item.id);

function requireDecidable({ status, kind }, { action, keepOpen }) {
  if (status !== 'open') throw new AppError('already_decided', 'staffErrors.alreadyDecided');
  if (kind === 'appeal' && action !== 'dismiss')
    throw invalid({ action: 'staffErrors.appealActions' });
  if (keepOpen && (kind !== 'report' || action !== 'remove'))
    throw invalid({ keepOpen: 'staffErrors.keepOpen' });
}

/** A decision that closes a case covers only the reports that its moderator saw. None ever leaves a case. */
function requireSeen(reports, { reportIds, reportCount = Infinity, keepOpen }) {
  const seen = new Set(reportIds ?? reports.map(({ id }) => id));
  const unseen = reports.length > reportCount || reports.some(({ id }) => !seen.has(id));
  if (unseen && !keepOpen) throw new AppError('case_changed', 'staffErrors.caseChanged');
}

function chosenContent(content, standing, { action, contentIds }) {
  if (contentIds?.some((id) => !content.some((item) => item.id === id)))
    throw invalid({ contentIds: 'staffErrors.foreignContent' });
  const chosen = content.filter((item) =>
    contentIds?.length ? contentIds.includes(item.id) : item.reported,
  );
  const fresh = chosen.filter((item) => !standing.some((decision) => lists(decision, item)));
  if (action !== 'remove' || fresh.length) return fresh;
  throw chosen.length
    ? new AppError('already_decided', 'staffErrors.alreadyRemoved')
    : invalid({ contentIds: 'staffErrors.chooseContent' });
}

/** The member is always told why: with neither a preset nor a note, by the case's own reasons. */
function reasonsFor(moderationCase, { reason, note }) {
  if (reason) return [reason];
  return note ? [] : reasonsSuggestedBy(moderationCase.reasons);
}

async function dismiss(ctx, { moderatorId, moderationCase, user, standing }, { note = '' }) {
  await closeCase(ctx, moderationCase.id, standing.length ? 'actioned' : 'dismissed');
  const { id } = await logDecision(ctx, moderatorId, moderationCase, { action: 'dismiss', note });
  if (moderationCase.kind === 'appeal') await alert(ctx, user, id);
  // A case about age may hold a photo that was rejected or deleted, which stays so.
  const photo = moderationCase.mediaId && (await media.find(ctx.db, moderationCase.mediaId));
  if (photo?.status === 'pending') {
    await settlePhoto(ctx, photo.id, APPROVED);
    await media.unbarPicture(ctx.db, photo.id);
    await tell(ctx, user, { id }, [{ kind: 'approved', item: photo }]);
  }
  return { id };
}

async function act(ctx, { moderatorId, moderationCase, user, standing, content }, ruling) {
  const { action, note = '' } = ruling;
  const chosen = chosenContent(content, standing, ruling);
  if (!ruling.keepOpen) await closeCase(ctx, moderationCase.id, 'actioned');
  await cases.keepMedia(ctx.db, moderationCase.id, idsOf(chosen, 'photo', 'voice'));
  const { removed, told } = await takeDown(ctx, user, chosen);
  const entry = { action, note, reasons: reasonsFor(moderationCase, ruling), removed };
  const decision = await logDecision(ctx, moderatorId, moderationCase, entry);
  await media.bar(ctx.db, decision.id, 'removed', idsOf(chosen, 'photo'));
  await tell(ctx, user, decision, told);
  if (!told.length) await alert(ctx, user, decision.id);
  if (action === 'suspend') await ban(ctx, user, decision.id, idsOf(content, 'photo'));
  return decision;
}

export const decide = (ctx, moderatorId, caseId, ruling) =>
  onCase(ctx, moderatorId, caseId, async (ctx, moderationCase, user) => {
    requireDecidable(moderationCase, ruling);
    const { reports, content } = await evidenceIn(ctx, moderationCase);
    requireSeen(reports, ruling);
    const standing = await standingIn(ctx, moderationCase);
    const file = { moderatorId, moderationCase, user, standing, content };
    return (ruling.action === 'dismiss' ? dismiss : act)(ctx, file, ruling);
  });
