// The wait before a change of email that the old mailbox has not confirmed, in which anyone who
// holds that mailbox or a session can stop it.
import { HOUR, LIFETIMES } from '@left-leaning-dating/rules';
import * as emailChanges from '../../models/emailChanges.js';
import * as sessions from '../../models/sessions.js';
import * as users from '../../models/users.js';
import { localDate } from '../common/calendar.js';
import { logFailure } from '../common/failures.js';
import { newToken, orderedId } from '../common/ids.js';
import { isoTime } from '../common/pagination.js';
import { withMembersLocked } from '../common/transactions.js';
import { endSessions, rememberDevice } from '../entry/sessions.js';
import { tell } from '../moderation/notices.js';
import { homeOf } from '../notifications/mailText.js';
import { emailInUse, mailMember } from './accountMail.js';
import { dropWaitingChange, isFree, move } from './moving.js';

export async function waitingChange(ctx, userId) {
  const change = await emailChanges.find(ctx.db, userId);
  return change ? { email: change.email, dueAt: isoTime(change.dueAt) } : null;
}

/** Gives when it falls due. Its id is the secret of the old address's link. */
export async function startWaiting(ctx, user, change) {
  const now = ctx.clock.now();
  const [id, dueAt] = [newToken(), now + LIFETIMES.emailChange];
  await dropWaitingChange(ctx, user.id);
  await emailChanges.save(ctx.db, { ...change, userId: user.id, id, tellAt: now, dueAt });
  await tell(ctx, user, { id }, [{ kind: 'waiting', item: { kind: 'email' } }]);
  return isoTime(dueAt);
}

/** Only the session that asked goes on. */
export async function complete(ctx, user, { email, tokenHash, asker }) {
  await move(ctx, user, email);
  const all = (await sessions.listFor(ctx.db, user.id)).map((session) => session.tokenHash);
  await endSessions(
    ctx,
    all.filter((other) => other !== tokenHash),
  );
  if (asker) await rememberDevice(ctx, user.id, asker);
}

// It leaves out the new address, since the old mailbox may be in other hands by now.
async function tellOldAddress(ctx, { id, userId, dueAt }) {
  const { email, timeZone } = await users.find(ctx.db, userId);
  const home = homeOf(ctx);
  const values = { when: new Date(localDate(timeZone, dueAt)), link: `${home}/keep-email/${id}` };
  try {
    await mailMember(ctx, userId, email, (t) => ({
      subject: t('accountMail.waiting.subject'),
      text: t(home ? 'accountMail.waiting.text' : 'accountMail.waiting.textWithoutLink', values),
    }));
  } catch (error) {
    if (!error.cause?.final) throw error;
  }
  await emailChanges.markTold(ctx.db, id);
}

/** Of one member, or of all. A mail that may yet go through is tried again each hour. */
export async function tellOldAddresses(ctx, userId) {
  const now = ctx.clock.now();
  for (const change of await emailChanges.claimUntold(ctx.db, {
    now,
    retryAt: now + HOUR,
    userId,
  })) {
    await tellOldAddress(ctx, change).catch(logFailure(ctx, 'telling an old address'));
  }
}

/** Gives the change if it was made. A suspension, or an address taken meanwhile, ends it instead. */
const finish = (ctx, { id, userId }) =>
  withMembersLocked(ctx, [userId], async (ctx) => {
    const change = await emailChanges.findById(ctx.db, id);
    if (!change) return null;
    const user = await users.find(ctx.db, userId);
    const allowed = user.status === 'active' && (await isFree(ctx, change.email));
    await (allowed ? complete(ctx, user, change) : dropWaitingChange(ctx, userId));
    const told = { kind: allowed ? 'changed' : 'unchanged', item: { kind: 'email' } };
    await tell(ctx, user, { id: orderedId(ctx.clock.now()) }, [told]);
    return allowed ? change : null;
  });

export async function finishEmailChanges(ctx) {
  for (const due of await emailChanges.due(ctx.db, ctx.clock.now())) {
    const made = await finish(ctx, due);
    if (!made) continue;
    await mailMember(ctx, made.userId, made.email, emailInUse).catch(logFailure(ctx, 'mail'));
  }
  await tellOldAddresses(ctx);
}

export const cancelChange = (ctx, userId) =>
  withMembersLocked(ctx, [userId], (ctx) => dropWaitingChange(ctx, userId));

export const canCancel = async (ctx, id) => Boolean(await emailChanges.findById(ctx.db, id));

/** For the link that the old address was sent. Gives whether the change was still waiting. */
export async function cancelByLink(ctx, id) {
  const change = await emailChanges.findById(ctx.db, id);
  if (!change) return false;
  return withMembersLocked(ctx, [change.userId], async (ctx) => {
    if (!(await canCancel(ctx, id))) return false;
    await dropWaitingChange(ctx, change.userId);
    return true;
  });
}
