// What only the operator can change in an account. Each change is logged, and the member is told.
import { ageOn, birthDateProblem, isAdultAge, readEmail } from '@left-leaning-dating/rules';
import { email as emailSchema } from '@left-leaning-dating/rules/schemas';
import { SetupError } from '../../errors.js';
import { translatorFor } from '../../languages.js';
import * as corrections from '../../models/corrections.js';
import * as mailboxes from '../../models/mailboxes.js';
import * as profiles from '../../models/profiles.js';
import * as users from '../../models/users.js';
import { localDate } from '../common/calendar.js';
import { orderedId } from '../common/ids.js';
import { withMembersLocked } from '../common/transactions.js';
import { hold } from '../entry/ageGate.js';
import { closeSockets } from '../entry/sessions.js';
import { memberChanged } from '../members/members.js';
import { tell } from '../moderation/notices.js';
import { deleteAccount } from '../profile/deletion.js';
import { isFree, move } from '../profile/moving.js';
import { memberAt } from './operator.js';

const RECONNECT = 1012;

/** Runs `work` on the member with that email, who is locked meanwhile, and logs it. */
async function correct(ctx, email, kind, work) {
  const { id } = await memberAt(ctx, email);
  const t = translatorFor((await profiles.find(ctx.db, id))?.language);
  await withMembersLocked(ctx, [id], async (ctx) => {
    const user = await users.find(ctx.db, id);
    if (user.email !== readEmail(email))
      throw new SetupError('That account has just changed; try again.');
    const createdAt = ctx.clock.now();
    const logged = { id: orderedId(createdAt), userId: id, kind, createdAt };
    await work(ctx, user);
    await corrections.insert(ctx.db, logged);
    if (kind !== 'ended') await tell(ctx, user, logged, [{ kind: 'corrected', item: { kind } }]);
  });
  return t;
}

/** Gives the addresses that took no mail. The change stands all the same. */
async function mailAll(ctx, t, texts) {
  const subject = t('accountMail.corrected.subject');
  const sends = Object.entries(texts).map(([to, text]) =>
    ctx.mail.send({ to, subject, text }).then(
      () => [],
      () => [to],
    ),
  );
  return (await Promise.all(sends)).flat();
}

/** As the gate would: nothing is kept of a minor but a hold on their mailbox. */
async function endMinor(ctx, user, birthDate) {
  const t = await correct(ctx, user.email, 'ended', async (ctx) => {
    for (const emailHash of await mailboxes.hashesOf(ctx.db, user.id)) {
      await ctx.db.lock(emailHash);
      await hold(ctx, emailHash, birthDate);
    }
  });
  await deleteAccount(ctx, user.id);
  return {
    ended: true,
    unmailed: await mailAll(ctx, t, { [user.email]: t('accountMail.corrected.ended') }),
  };
}

export async function setBirthDate(ctx, email, birthDate) {
  const user = await memberAt(ctx, email);
  const today = localDate(user.timeZone, ctx.clock.now());
  const problem = /^\d{4}-\d\d-\d\d$/.test(birthDate)
    ? birthDateProblem(birthDate, today)
    : 'gate.dateFormat';
  if (problem) throw new SetupError(translatorFor()(problem));
  if (birthDate === user.birthDate) throw new SetupError('That is their birth date already.');
  if (!isAdultAge(ageOn(birthDate, today))) return endMinor(ctx, user, birthDate);

  const t = await correct(ctx, email, 'birthDate', async (ctx) => {
    await users.update(ctx.db, user.id, { birthDate });
    await memberChanged(ctx, user.id);
  });
  return {
    ended: false,
    unmailed: await mailAll(ctx, t, { [user.email]: t('accountMail.corrected.birthDate') }),
  };
}

export async function setEmail(ctx, oldEmail, typed) {
  const { data: email } = emailSchema.safeParse(typed);
  if (!email) throw new SetupError(`${typed} is not an email address.`);
  const t = await correct(ctx, oldEmail, 'email', async (ctx, user) => {
    // A ban is on the mailbox, so the account would leave it behind.
    if (user.status !== 'active')
      throw new SetupError('That account is suspended; a moderator must lift that first.');
    if (await users.findByEmail(ctx.db, email))
      throw new SetupError(`${email} already has an account.`);
    if (!(await isFree(ctx, email)))
      throw new SetupError(`${email} is banned, or held by the age gate.`);
    await move(ctx, user, email);
  });
  const texts = {
    [readEmail(oldEmail)]: t('accountMail.corrected.emailLeft'),
    [email]: t('accountMail.inUse.text'),
  };
  return { unmailed: await mailAll(ctx, t, texts) };
}

export const listCorrections = (ctx) => corrections.list(ctx.db);

/**
 * On SQLite a command's events do not reach the running server. So the server has the member's
 * devices reconnect, upon which they read everything again, or learn that their session has ended.
 */
export async function announceCorrections(ctx) {
  for (const { userId } of await corrections.claimUnannounced(ctx.db)) {
    await closeSockets(ctx, { userId }, RECONNECT);
  }
}
