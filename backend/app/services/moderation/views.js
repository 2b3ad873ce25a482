// Cases and decisions as a moderator reads them. `reader` is `{id, t}`: who, and in which language.
import { mediaUrl } from '../common/mediaUrls.js';
import { isoTime } from '../common/pagination.js';
import { writtenBy } from '../safety/evidenceCopy.js';
import { explanationOf } from './notices.js';

const EXCERPT_LENGTH = 160;

export const moderatorName = (t, name) => name ?? t('caseNames.moderator');

// Photos can be uploaded before a profile exists.
const aboutMember = (t, record) => ({
  ...record,
  targetName:
    record.targetName ?? t(record.targetStatus === 'deleted' ? 'names.deleted' : 'caseNames.new'),
  createdAt: isoTime(record.createdAt),
});

export const decisionView = (t, decision) => ({
  ...aboutMember(t, decision),
  note: explanationOf(t, decision),
  ownNote: decision.note,
  moderatorName: moderatorName(t, decision.moderatorName),
  reversed: Boolean(decision.reversed),
  evidenceErased: Boolean(decision.evidenceErased),
});

export function excerptOf(text) {
  const letters = [...text.replace(/\s+/g, ' ').trim()];
  const cut = letters.length > EXCERPT_LENGTH ? '…' : '';
  return letters.slice(0, EXCERPT_LENGTH).join('') + cut || null;
}

export const thumbUrlOf = (ctx, id) => (id ? mediaUrl(ctx, id, 'staff', 'thumb') : null);

/** What the case's first report is about. */
function reportedText({ context, refId, evidence, targetUserId }) {
  if (context === 'idea') return evidence.idea.text;
  const messages = writtenBy(targetUserId, evidence);
  return (
    (messages.find(({ id }) => id === refId) ?? messages.at(-1))?.text ?? evidence.profile?.bio
  );
}

function pictureOf({ context, evidence, mediaId, evidenceErased }) {
  if (context === 'card') return evidence?.media.find(({ kind }) => kind === 'photo')?.id;
  return evidenceErased ? null : mediaId;
}

/** `viewers` are the other moderators who have some case open. */
export const caseView = (ctx, { t }, row, viewers) => ({
  ...aboutMember(t, row),
  joinedAt: row.joinedAt && isoTime(row.joinedAt),
  excerpt: excerptOf((row.evidence ? reportedText(row) : row.text) ?? ''),
  thumbUrl: thumbUrlOf(ctx, pictureOf(row)),
  photoStatus: row.mediaId && (row.mediaStatus ?? 'deleted'),
  groupSize: Math.max(row.groupSize, 1),
  openBy: viewers
    .filter(({ caseId }) => caseId === row.id)
    .map(({ name }) => moderatorName(t, name)),
});
