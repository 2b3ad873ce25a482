// The only way to an account. A proof of age, where the law asks for one, belongs before `admit`.
import {
  LIFETIMES,
  LIMITS,
  ageOn,
  birthDateProblem,
  birthdayAt,
  dateParts,
  isAdultAge,
} from '@left-leaning-dating/rules';
import { invalid, signedOut } from '../../errors.js';
import * as entry from '../../models/entry.js';
import * as users from '../../models/users.js';
import { localDate } from '../common/calendar.js';
import { hashToken, keyedHash } from '../common/hashes.js';
import { randomId } from '../common/ids.js';
import { transact } from '../common/transactions.js';
import { inherit } from './mailboxes.js';
import { findSession, startSession } from './sessions.js';

const BLOCKED = { status: 'blocked' };

export async function signUpFor(ctx, token = '') {
  const signUp = await entry.findSignUp(ctx.db, hashToken(token), ctx.clock.now());
  if (!signUp) throw signedOut();
  return { ...signUp, token };
}

/** The end of the month, not the day, so that a stored expiry gives no birth date away. */
function adultBy(birthDate) {
  const [year, month] = dateParts(birthdayAt(birthDate, LIMITS.ageMin));
  return Date.UTC(year, month);
}

/** Keeps a minor's mailbox from the gate. Without their birth date, it is for the longest time. */
export async function hold(ctx, emailHash, birthDate) {
  const longest = ctx.clock.now() + LIFETIMES.underageHold;
  const expiresAt = birthDate ? Math.min(longest, adultBy(birthDate)) : longest;
  await entry.saveHold(ctx.db, emailHash, expiresAt);
  await entry.spendSignUps(ctx.db, { emailHash });
}

async function admit(ctx, signUp, { birthDate, timeZone }, token) {
  const { email, emailHash } = signUp;
  const now = ctx.clock.now();
  const id = randomId();
  await entry.spendSignUps(ctx.db, { email });
  await users.insert(ctx.db, {
    id,
    email,
    emailHash,
    birthDate,
    timeZone,
    role: 'member',
    status: 'active',
    createdAt: now,
    termsAcceptedAt: now,
  });
  await inherit(ctx, id, emailHash);
  return startSession(ctx, id, token, signUp);
}

/** `storeSaysMinor` is the phone's store's age signal. It can close the gate, and never opens it. */
export function passGate(ctx, { token: signUpToken, emailHash }, declared) {
  const { birthDate, timeZone, storeSaysMinor } = declared;
  const today = localDate(timeZone, ctx.clock.now());
  const problem = birthDateProblem(birthDate, today);
  if (problem) throw invalid({ birthDate: problem });
  // The same answer to the same request, so that one that was lost can be asked for again.
  const token = keyedHash(ctx, 'session', signUpToken, birthDate);

  return transact(ctx, async (ctx) => {
    // Two dates sent at once are judged one after the other.
    await ctx.db.lock(emailHash);
    const signUp = await signUpFor(ctx, signUpToken);
    if (await findSession(ctx, token)) return { status: 'member', token };
    if (await entry.isBarred(ctx.db, emailHash, ctx.clock.now())) return BLOCKED;
    if (!signUp.email) throw signedOut();
    const adult = isAdultAge(ageOn(birthDate, today));
    if (adult && !storeSaysMinor) return admit(ctx, signUp, declared, token);
    await hold(ctx, emailHash, adult ? null : birthDate);
    return BLOCKED;
  });
}
