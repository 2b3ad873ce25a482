// One-time codes. A code is its asker's own, so nothing that a stranger does can void it.
// An asker is `{id, share, anonymous, trusted}`. `share` names whose allowance it spends, and a trusted
// one is outside the caps on the email as a whole.
import { LIFETIMES, LIMITS } from '@left-leaning-dating/rules';
import { AppError } from '../../errors.js';
import * as codes from '../../models/codes.js';
import { hashAddress, keyedHash, sameHash } from '../common/hashes.js';
import { newToken, randomId } from '../common/ids.js';
import { transact } from '../common/transactions.js';
import { countGuess, countMail } from './codeCaps.js';

function codeFrom(ctx, seed) {
  const number = Buffer.from(keyedHash(ctx, 'digits', seed), 'base64url').readUIntBE(0, 6);
  return (
    ctx.demo?.code ?? String(number % 10 ** LIMITS.codeDigits).padStart(LIMITS.codeDigits, '0')
  );
}

const hashCode = (ctx, email, code) => keyedHash(ctx, 'code', email, code);

const isLive = (ctx, row) => !row.used && row.expiresAt > ctx.clock.now();

/**
 * A mail that seemed to fail may still arrive, so its code stays good. Until a mail is known to have
 * left, the row keeps the code's seed and each try sends that same code: an outage piles none up.
 */
async function codeToSend(ctx, email, asker) {
  const addressHash = hashAddress(ctx, email);
  const expiresAt = ctx.clock.now() + LIFETIMES.code;
  const unsure = (await codes.askedBy(ctx.db, addressHash, asker.id)).find(
    (row) => row.seed && isLive(ctx, row) && row.tries < LIMITS.codeTries,
  );
  if (unsure) {
    await codes.update(ctx.db, unsure.id, { expiresAt });
    return unsure;
  }
  const seed = newToken();
  const row = {
    id: randomId(),
    addressHash,
    asker: asker.id,
    anonymous: Number(Boolean(asker.anonymous)),
    codeHash: hashCode(ctx, email, codeFrom(ctx, seed)),
    seed,
    expiresAt,
  };
  await codes.insert(ctx.db, row);
  return row;
}

/** `compose(code)` gives the mail's subject and text. */
export async function mailCode(ctx, { email, asker }, compose) {
  const { row, uncount } = await transact(ctx, async (ctx) => {
    await ctx.db.lock(hashAddress(ctx, email));
    const uncount = await countMail(ctx, email, asker);
    return { uncount, row: uncount && (await codeToSend(ctx, email, asker)) };
  });
  if (!row) return;
  try {
    await ctx.mail.send({ to: email, ...compose(codeFrom(ctx, row.seed)) });
  } catch (error) {
    await uncount(ctx);
    throw error;
  }
  await transact(ctx, async ({ db }) => {
    await db.lock(row.addressHash);
    await codes.markSent(db, row);
  });
}

export const wrongCode = () => new AppError('wrong_code', 'signIn.wrongCode');

/** An asker with no id is known by its network, which a phone may leave between asking and answering. */
async function codesOf(ctx, addressHash, asker) {
  const own = await codes.askedBy(ctx.db, addressHash, asker.id);
  if (!asker.anonymous || own.some((row) => isLive(ctx, row))) return own;
  return [...own, ...(await codes.latestAnonymous(ctx.db, addressHash))];
}

/**
 * Gives the code's row, or the refusal. That is not thrown, since a wrong guess must stay counted:
 * call within `withGuesses`. Every wrong guess gets one answer, whoever has asked for a code.
 */
export async function guess(ctx, { email, asker }, code) {
  const addressHash = hashAddress(ctx, email);
  await ctx.db.lock(addressHash);
  const uncount = await countGuess(ctx, email, asker);
  const codeHash = hashCode(ctx, email, code);
  const [row] = (await codesOf(ctx, addressHash, asker))
    .filter((candidate) => sameHash(candidate.codeHash, codeHash))
    .sort((a, b) => b.expiresAt - a.expiresAt);
  if (!row) {
    await codes.countTry(ctx.db, addressHash, asker.id);
    return wrongCode();
  }
  await uncount(ctx);
  if (row.expiresAt <= ctx.clock.now()) return new AppError('expired_code', 'signIn.expiredCode');
  if (row.tries >= LIMITS.codeTries)
    return new AppError('wrong_code', 'signIn.tooManyTries', { triesLeft: 0 });
  return row;
}

export const isRefusal = (outcome) => outcome instanceof AppError;

/** One transaction, which commits also when `work` gives a refusal. That is then thrown. */
export async function withGuesses(ctx, work) {
  const outcome = await transact(ctx, work);
  if (isRefusal(outcome)) throw outcome;
  return outcome;
}

/** A `repeatable` code stays, marked as used, so that its asker can recover a lost answer. */
export async function spendCode(ctx, row, { repeatable } = {}) {
  await codes.dropAskedBy(ctx.db, row.addressHash, row.asker, repeatable ? row.id : undefined);
  if (repeatable) await codes.update(ctx.db, row.id, { used: 1, seed: null });
}
