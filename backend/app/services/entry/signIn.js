import { randomInt } from 'node:crypto';
import { LIFETIMES, LIMITS, MINUTE, TOO_MANY_TRIES } from '@left-leaning-dating/rules';
import { AppError } from '../../errors.js';
import * as entry from '../../models/entry.js';
import * as users from '../../models/users.js';
import { refund, spend } from '../common/rateLimits.js';
import { hashEmail, hashToken, keyedHash, sameHash } from '../common/hashes.js';
import { newToken } from '../common/ids.js';
import { startSession } from './sessions.js';
import { transact } from '../common/transactions.js';

const randomCode = () =>
  String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');

// Anyone may be looking at the inbox, so the mail names neither the app nor what it is for.
const codeMail = (to, code) => ({
  to,
  subject: 'Your sign-in code',
  text: `Your code is ${code}\n\nIt works once, for ${LIFETIMES.code / MINUTE} minutes. If you did not ask for it, ignore this message.\n`,
});

/** Never looks at who is a member, so its answer and its timing cannot tell. */
export async function sendCode(ctx, email) {
  const emailHash = hashEmail(ctx, email);
  await spend(ctx, 'codesAnHour', emailHash);
  const code = ctx.demo?.code ?? randomCode();
  await entry.saveCode(ctx.db, emailHash, {
    codeHash: keyedHash(ctx, 'code', email, code),
    expiresAt: ctx.clock.now() + LIFETIMES.code,
  });
  try {
    await ctx.mail.send(codeMail(email, code));
  } catch (error) {
    // The unsent code is voided before its count is given back, or an outage would buy free guesses.
    const unsent = await entry.dropCode(ctx.db, emailHash);
    if (unsent?.tries === 0) await refund(ctx, 'codesAnHour', emailHash);
    throw error;
  }
}

const wrongCode = () =>
  new AppError('wrong_code', 'That code is not right. Check the latest email.');

/** Every wrong guess gets one answer, or guessing would show who has just asked for a code. */
async function checkCode(ctx, email, emailHash, code) {
  const codeHash = keyedHash(ctx, 'code', email, code);
  const sent = await entry.countTry(ctx.db, emailHash);
  if (!sent || !sameHash(sent.codeHash, codeHash)) throw wrongCode();
  if (sent.expiresAt <= ctx.clock.now())
    throw new AppError('expired_code', 'That code has expired. Ask for a new one.');
  if (sent.tries > LIMITS.codeTries)
    throw new AppError('wrong_code', TOO_MANY_TRIES, { triesLeft: 0 });
  return codeHash;
}

export async function verifyCode(ctx, { email, code }) {
  const emailHash = hashEmail(ctx, email);
  const codeHash = await checkCode(ctx, email, emailHash, code);
  return transact(ctx, async (ctx) => {
    await ctx.db.lock(emailHash);
    if (!(await entry.spendCode(ctx.db, emailHash, codeHash))) throw wrongCode();
    const user = await users.findByEmail(ctx.db, email);
    if (user) return { status: 'member', token: await startSession(ctx, user.id) };
    const now = ctx.clock.now();
    if (await entry.isBarred(ctx.db, emailHash, now)) return { status: 'blocked' };
    const token = newToken();
    await entry.insertSignUp(ctx.db, {
      tokenHash: hashToken(token),
      email,
      emailHash,
      expiresAt: now + LIFETIMES.signUp,
    });
    return { status: 'new', token };
  });
}
