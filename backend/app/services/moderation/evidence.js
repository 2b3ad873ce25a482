// What staff can read and remove in a case: only what was reported or held, as it was then.
import * as cases from '../../models/cases.js';
import * as decisions from '../../models/decisions.js';
import * as ideas from '../../models/ideas.js';
import * as matches from '../../models/matches.js';
import * as reports from '../../models/reports.js';
import * as rooms from '../../models/rooms.js';
import { withMembersLocked } from '../common/transactions.js';
import { writtenBy } from '../safety/evidenceCopy.js';
import { TEXT_FIELDS } from './content.js';

const distinct = (items, keyOf) => [...new Map(items.map((it) => [keyOf(it), it])).values()];

/** Each different wording is an item of its own: `bio`, then `bio:2`. */
const wordings = (kind, found) =>
  distinct(
    found.filter(({ text }) => text),
    JSON.stringify,
  ).map((wording, index) => ({ id: index ? `${kind}:${index + 1}` : kind, kind, ...wording }));

function contentIn({ kind, mediaId, targetUserId }, filed) {
  if (kind === 'photo') return [{ id: mediaId, kind, reported: true }];
  const copies = filed.map((report) => report.evidence).filter(Boolean);
  const profiles = copies.map((copy) => copy.profile).filter(Boolean);
  const reportedIds = new Set(filed.map((report) => report.refId));
  const items = [
    ...copies.flatMap((copy) => copy.media),
    ...Object.entries(TEXT_FIELDS).flatMap(([kind, { field }]) =>
      wordings(
        kind,
        profiles.map((profile) => ({ text: profile[field] })),
      ),
    ),
    ...wordings(
      'causes',
      profiles.map((profile) => ({ text: profile.causes?.join() })),
    ),
    ...wordings(
      'answer',
      profiles.flatMap((profile) => profile.answers ?? []),
    ),
    ...copies
      .flatMap((copy) => writtenBy(targetUserId, copy))
      .map(({ id, text }) => ({ id, kind: 'message', text })),
    ...copies.filter((copy) => copy.idea).map(({ idea }) => ({ ...idea, kind: 'idea' })),
  ];
  return distinct(items, (item) => item.id).map((item) => ({
    ...item,
    reported: (item.kind === 'message' || item.kind === 'idea') && reportedIds.has(item.id),
  }));
}

export async function evidenceIn(ctx, moderationCase) {
  const filed = await reports.inCase(ctx.db, moderationCase.id);
  const content = moderationCase.evidenceErased ? [] : contentIn(moderationCase, filed);
  return { reports: filed, content };
}

/** What was taken down goes with the evidence. A decision keeps only ids, so that it goes on holding them down. */
async function forgetRemoved(db, decision) {
  const ids = decision.reversed ? [] : decision.removed.map((item) => item.id);
  await matches.eraseRemovedText(db, ids);
  await rooms.eraseRemovedText(db, ids);
  await ideas.eraseRemoved(db, ids);
  const bare = decision.removed.map(({ id, kind, was }) => ({ id, kind, was }));
  await decisions.setRemoved(db, decision.id, bare);
}

export async function eraseOldEvidence(ctx) {
  for (;;) {
    const now = ctx.clock.now();
    const due = await cases.dueForErasure(ctx.db, now);
    if (!due.length) return;
    for (const { id, targetUserId } of due) {
      await withMembersLocked(ctx, [targetUserId], async ({ db }) => {
        if (!(await cases.dueForErasure(db, now, id)).length) return;
        await cases.eraseEvidence(db, id);
        for (const decision of await decisions.inCase(db, id))
          if (decision.removed.length) await forgetRemoved(db, decision);
      });
    }
  }
}
