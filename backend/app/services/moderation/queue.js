import { CASE_KINDS, SECOND } from '@left-leaning-dating/rules';
import * as cases from '../../models/cases.js';
import * as decisions from '../../models/decisions.js';
import * as queue from '../../models/queue.js';
import { listOf } from '../common/pagination.js';
import { withMembersLocked } from '../common/transactions.js';
import { noteSeen } from '../notifications/notifications.js';
import { notAbout } from './log.js';
import { caseView, decisionView, moderatorName } from './views.js';

// The app says so every 15 seconds, so this outlasts one lost request.
const VIEWING_LASTS = 40 * SECOND;

export const otherViewers = (ctx, reader) => queue.otherViewers(ctx.db, reader.id, ctx.clock.now());

export const countCases = (ctx, reader) => queue.countOpen(ctx.db, reader.id, CASE_KINDS);

export async function listCases(ctx, reader, query) {
  await noteSeen(ctx, reader.id, 'queue');
  const viewers = await otherViewers(ctx, reader);
  const rows = await queue.page(ctx.db, reader.id, query);
  return listOf(rows, (row) => caseView(ctx, reader, row, viewers));
}

export const listDecisions = async (ctx, reader, cursor) =>
  listOf(await decisions.page(ctx.db, reader.id, cursor), (row) => decisionView(reader.t, row));

/** Notes that the moderator has the case open, and gives who else has. It reserves nothing. */
export async function startViewing(ctx, reader, id) {
  const { targetUserId } = notAbout(reader.id, await cases.find(ctx.db, id));
  await withMembersLocked(ctx, [targetUserId], async ({ db }) => {
    notAbout(reader.id, await cases.find(db, id));
    await queue.setViewing(db, reader.id, id, ctx.clock.now() + VIEWING_LASTS);
  });
  const others = (await otherViewers(ctx, reader)).filter(({ caseId }) => caseId === id);
  return { openBy: others.map(({ name }) => moderatorName(reader.t, name)) };
}

export const stopViewing = (ctx, reader, id) => queue.stopViewing(ctx.db, reader.id, id);
