// One mail for all that a member has left unseen.
import { SECOND } from '@left-leaning-dating/rules';
import * as mailings from '../../models/mailings.js';
import * as notifications from '../../models/notifications.js';
import { batching } from '../common/batches.js';
import { newToken } from '../common/ids.js';
import { withMembersLocked } from '../common/transactions.js';
import { LEASE, backoff, createChannel } from './channel.js';
import { countMail } from './figures.js';
import { countedIn, nextMailTime } from './mailRules.js';
import { waitingMail } from './mailText.js';
import { MAIL_DELAY } from './notifications.js';

/** As many as the gateway has connections, so that no mail waits between its last check and its sending. */
const SLOTS = 5;

/** How many rows a round looks at. Most need no mail, and are only put off or marked as done. */
const BATCH = 20;

const withMailAt = (rows, mailAt) => rows.map((row) => ({ ...row, mailAt }));

/** The members must be locked. Gives those who are to be mailed now, each with the rows that it covers. */
async function leaseMails(ctx, userIds, room, busy) {
  const now = ctx.clock.now();
  const waiting = await notifications.awaitingMail(ctx.db, userIds);
  const recipients = await mailings.recipients(ctx.db, userIds);
  const [leased, changed] = [[], []];
  for (const recipient of recipients) {
    const rows = waiting.filter((row) => row.userId === recipient.userId && row.live);
    if (!rows.some((row) => row.mailAt <= now)) continue;
    // A clock that jumps forward ends the lease of a mail that is still on its way.
    const sending = busy.some(({ userId }) => userId === recipient.userId);
    const time = sending ? now + LEASE : nextMailTime(recipient, now);
    if (time !== now) {
      const due = rows.filter((row) => row.mailAt <= now);
      changed.push(...withMailAt(due, time));
    } else if (leased.length < room) {
      const unsubscribeToken = recipient.unsubscribeToken ?? newToken();
      leased.push({ ...recipient, unsubscribeToken, rows });
      changed.push(...withMailAt(rows, now + LEASE));
    }
  }
  // Those of someone who is no member at all count as gone too.
  const known = new Set(recipients.map(({ userId }) => userId));
  const gone = waiting.filter((row) => !row.live || !known.has(row.userId));
  if (gone.length) await notifications.drop(ctx.db, gone);
  if (changed.length) await notifications.setMailTimes(ctx.db, changed);
  if (leased.length) await mailings.lease(ctx.db, leased, now + LEASE);
  return leased;
}

async function claim(ctx, beforeMail, room, busy) {
  const owners = await notifications.ownersDueForMail(ctx.db, ctx.clock.now(), BATCH);
  if (!owners.length) return { deliveries: [], more: false, rest: 0 };
  const userIds = [...new Set(owners)];
  await beforeMail(ctx, userIds);
  const deliveries = await withMembersLocked(ctx, userIds, (ctx) =>
    leaseMails(ctx, userIds, room, busy),
  );
  return {
    deliveries,
    more: owners.length === BATCH || deliveries.length === room,
    rest: (Math.max(deliveries.length, 2) * SECOND) / ctx.limits.mailsASecond,
  };
}

/** A mailbox that is refused for good counts as a mail with no visit, so three of those end the trying. */
async function record({ db, clock }, { recipient, error }) {
  const { userId, rows } = recipient;
  const now = clock.now();
  if (!error || error.cause?.final) {
    await mailings.noteSent(db, userId, countedIn(recipient, now));
    return withMailAt(rows, null);
  }
  const tries = recipient.tries + 1;
  const heldUntil = now + backoff(tries);
  await mailings.noteFailed(db, userId, { tries, heldUntil });
  return withMailAt(rows, heldUntil);
}

async function recordAll(ctx, outcomes) {
  const changed = [];
  for (const outcome of outcomes) changed.push(...(await record(ctx, outcome)));
  await notifications.setMailTimes(ctx.db, changed);
  const failed = outcomes.filter(({ error }) => error).length;
  await countMail(ctx, { sent: outcomes.length - failed, failed });
  return [];
}

const ownerOf = ({ recipient }) => recipient.userId;

/** `beforeMail(ctx, userIds)` may take back notifications whose cause no query can see the end of. */
export function createMailChannel(ctx, beforeMail) {
  const settle = batching({
    keysOf: () => [],
    run: (outcomes) =>
      withMembersLocked(ctx, outcomes.map(ownerOf), (ctx) => recordAll(ctx, outcomes)),
  });
  return createChannel(ctx, {
    name: 'notification mail',
    slots: SLOTS,
    claim: (room, busy) => claim(ctx, beforeMail, room, busy),
    deliver: async (recipient, signal) =>
      ctx.mail.send({ ...waitingMail(ctx, recipient), background: true, signal }),
    settle: (recipient, error) => settle({ recipient, error }),
  });
}

/** After a change of time zone or of a switch, mail that was put off is judged again. */
export const reconsiderMail = (ctx, memberId) =>
  notifications.undeferMail(ctx.db, memberId, MAIL_DELAY);
