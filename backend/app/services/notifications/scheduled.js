// Notifications that wait for their time: reminders, those that come at most so often, and the staff's.
import { DAY, HOUR } from '@left-leaning-dating/rules';
import * as counters from '../../models/counters.js';
import * as matches from '../../models/matches.js';
import * as notifications from '../../models/notifications.js';
import { markStale } from '../common/events.js';
import { transact, withMembersLocked } from '../common/transactions.js';
import { notify } from './notifications.js';

const { STAFF } = notifications;

/** The least time between two notifications of a kind to one member. */
const SPACING = { like: DAY, new_people: 7 * DAY };

export const UNSTARTED_WAIT = DAY;
const CASE_WAIT = 4 * HOUR;
const BATCH = 50;

/** Takes the member's turn for this kind, or puts the row off until their next. */
async function takeTurn(ctx, row, now) {
  const [{ used, expiresAt }] = await counters.count(ctx.db, [row.userId], {
    name: `notified:${row.kind}`,
    now,
    expiresAt: now + SPACING[row.kind],
  });
  if (used > 1) await notifications.postpone(ctx.db, row, expiresAt);
  return used === 1;
}

async function forModerators(ctx, rows) {
  if (!rows.length) return [];
  await notifications.drop(ctx.db, rows);
  const caseIds = rows.map(({ ref }) => ref);
  return (await notifications.moderatorsFor(ctx.db, caseIds)).map((to) => ({
    ...to,
    kind: 'queue',
  }));
}

/** The owners must be locked. */
async function raiseDue(ctx, ownerIds) {
  const now = ctx.clock.now();
  const due = await notifications.dueToRaise(ctx.db, ownerIds, now, BATCH);
  const gone = due.filter((row) => !row.live);
  if (gone.length) await notifications.drop(ctx.db, gone);
  for (const row of due) if (row.live && !row.hasNews) await notifications.unschedule(ctx.db, row);
  const news = due.filter((row) => row.hasNews);
  const raised = await forModerators(
    ctx,
    news.filter((row) => row.userId === STAFF),
  );
  for (const row of news)
    if (row.userId !== STAFF && (await takeTurn(ctx, row, now))) raised.push(row);
  await notify(ctx, ...raised);
}

/**
 * For `like` and `new_people`, with the member locked. It joins one that is about to be mailed;
 * otherwise it is raised at once, or when its spacing allows, if it is then still unseen.
 */
export async function notifySpaced(ctx, { userId, kind, mode, causedAt }) {
  const times = { causedAt, raiseAt: ctx.clock.now() };
  if (await notifications.schedule(ctx.db, { userId, kind, ref: mode }, times))
    await raiseDue(ctx, [userId]);
}

/** For a case that has just been opened or reopened, or has just become one about someone under 18. */
export async function notifyModerators(ctx, { id, underage }) {
  const now = ctx.clock.now();
  const row = { userId: STAFF, kind: 'queue', ref: id };
  if (underage) await notify(ctx, ...(await forModerators(ctx, [row])));
  else
    await notifications.schedule(ctx.db, row, {
      causedAt: now,
      raiseAt: now + CASE_WAIT,
    });
}

/** Gives whether there may be more. */
export async function raiseScheduled(ctx) {
  const ownerIds = [
    ...new Set(await notifications.ownersDueToRaise(ctx.db, ctx.clock.now(), BATCH)),
  ];
  if (ownerIds.length) await withMembersLocked(ctx, ownerIds, (ctx) => raiseDue(ctx, ownerIds));
  return ownerIds.length > 0;
}

const remindersOf = (match) =>
  match.senderId
    ? [{ userId: matches.otherIn(match, match.senderId), kind: 'reminder', seq: match.lastSeq }]
    : matches.pairOf(match).map((userId) => ({ userId, kind: 'unstarted' }));

/** Turns matches' due reminders into notifications, in one transaction. Gives whether there may be more. */
export const raiseReminders = (ctx) =>
  transact(ctx, async (ctx) => {
    const claimed = await matches.claimReminders(ctx.db, ctx.clock.now());
    const due = claimed.filter(({ remindAt }) => remindAt === null);
    const list = due.flatMap((match) => remindersOf(match).map((it) => ({ ...it, ref: match.id })));
    for (const { userId, kind } of list)
      if (kind === 'reminder') await markStale(ctx, [userId], 'matches');
    await notify(ctx, ...list);
    return claimed.length > 0;
  });
