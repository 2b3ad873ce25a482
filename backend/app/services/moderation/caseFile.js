// One case, with all that a moderator needs to decide it.
import * as cases from '../../models/cases.js';
import * as decisions from '../../models/decisions.js';
import * as queue from '../../models/queue.js';
import * as reports from '../../models/reports.js';
import * as users from '../../models/users.js';
import { mediaUrl } from '../common/mediaUrls.js';
import { isoTime } from '../common/pagination.js';
import { evidenceIn } from './evidence.js';
import { notAbout, standingIn } from './log.js';
import { otherViewers } from './queue.js';
import { lists } from './takedowns.js';
import { caseView, decisionView } from './views.js';

// Fewer decided cases than this say nothing about a reporter.
const FEWEST_FOR_A_RECORD = 3;

/** Numbers the people who speak in a case, so that staff can follow a room without learning who. */
function bystandersIn({ targetUserId }, filed) {
  const ids = filed.flatMap(({ evidence, reporterId }) =>
    (evidence?.messages ?? [])
      .map(({ senderId }) => senderId)
      .filter((id) => id !== targetUserId && id !== reporterId),
  );
  return new Map([...new Set(ids)].map((id, index) => [id, index + 1]));
}

const mostlyDismissed = (record) =>
  record?.decided >= FEWEST_FOR_A_RECORD && record.dismissed * 2 > record.decided;

function reportView(t, { targetUserId }, { evidence, ...report }, { bystanders, records }) {
  const nameFor = (senderId) => {
    if (senderId === targetUserId) return evidence.profile?.displayName ?? t('caseNames.reported');
    if (senderId === report.reporterId) return t('caseNames.reporter');
    return t('caseNames.bystander', { number: bystanders.get(senderId) });
  };
  const record = records.find(({ reporterId }) => reporterId === report.reporterId);
  return {
    ...report,
    createdAt: isoTime(report.createdAt),
    byStaff: Boolean(report.byStaff),
    mostlyDismissed: !report.byStaff && mostlyDismissed(record) ? record : null,
    profile: evidence?.profile ?? null,
    idea: evidence?.idea ?? null,
    messages: (evidence?.messages ?? []).map(({ id, senderId, kind, text, sentAt }) => ({
      id,
      senderName: nameFor(senderId),
      fromTarget: senderId === targetUserId,
      reported: id === report.refId,
      text: kind === 'farewell' ? t('caseFile.farewell') : text,
      sentAt: isoTime(sentAt),
    })),
  };
}

async function evidenceView(ctx, t, moderationCase) {
  const { reports: filed, content } = await evidenceIn(ctx, moderationCase);
  const standing = await standingIn(ctx, moderationCase);
  const people = {
    bystanders: bystandersIn(moderationCase, filed),
    records: await reports.recordsOfReporters(ctx.db, moderationCase.id),
  };
  return {
    evidenceErased: moderationCase.evidenceErased,
    reports: filed.map((report) => reportView(t, moderationCase, report, people)),
    content: content.map((item) => ({
      ...{ text: null, reported: false, ...item },
      url: item.kind === 'photo' || item.kind === 'voice' ? mediaUrl(ctx, item.id, 'staff') : null,
      removed: standing.some((decision) => lists(decision, item)),
    })),
  };
}

/** An appeal is judged on the evidence of the case that ended in the suspension. */
async function evidenceSource(ctx, moderationCase) {
  if (moderationCase.kind !== 'appeal') return moderationCase;
  return cases.find(ctx.db, (await decisions.find(ctx.db, moderationCase.suspensionId)).caseId);
}

/** The other member's photo that a held one resembles. */
async function originalOf(ctx, t, { resemblesId }) {
  const photo = resemblesId && (await queue.photoWithOwner(ctx.db, resemblesId));
  if (!photo) return null;
  return {
    name: photo.name ?? t('caseNames.new'),
    joinedAt: isoTime(photo.joinedAt),
    url: mediaUrl(ctx, photo.id, 'staff'),
  };
}

export async function readCase(ctx, reader, id) {
  const row = notAbout(reader.id, await queue.find(ctx.db, reader.id, id));
  const user = await users.find(ctx.db, row.targetUserId);
  const suspensionId = (row.status === 'open' && row.suspensionId) || user.suspensionId;
  const history = await decisions.about(ctx.db, row.targetUserId);
  return {
    ...caseView(ctx, reader, row, await otherViewers(ctx, reader)),
    ...(await evidenceView(ctx, reader.t, await evidenceSource(ctx, row))),
    text: row.secondLook ? reader.t('caseFile.secondLookAsked') : row.text,
    suspensionId,
    suspensions: await decisions.countSuspensionsWith(ctx.db, suspensionId),
    resembles: await originalOf(ctx, reader.t, row),
    history: history.map((decision) => decisionView(reader.t, decision)),
  };
}
