// The only way to an account. A proof of age, where the law asks for one, belongs before `admit`.
import {
  LIFETIMES,
  LIMITS,
  ageOn,
  birthDateProblem,
  birthdayAt,
  isAdultAge,
} from '@left-leaning-dating/rules';
import { invalid, signedOut } from '../../errors.js';
import * as entry from '../../models/entry.js';
import * as users from '../../models/users.js';
import { dayStart, localDate } from '../common/calendar.js';
import { hashToken } from '../common/hashes.js';
import { randomId } from '../common/ids.js';
import { startSession } from './sessions.js';
import { transact } from '../common/transactions.js';

const BLOCKED = { status: 'blocked' };

async function standingSignUp(ctx, tokenHash) {
  const signUp = await entry.findSignUp(ctx.db, tokenHash, ctx.clock.now());
  if (!signUp) throw signedOut();
  return signUp;
}

export const signUpFor = (ctx, token) => standingSignUp(ctx, hashToken(token ?? ''));

async function hold(ctx, emailHash, { birthDate, timeZone }) {
  const comesOfAge = dayStart(timeZone, birthdayAt(birthDate, LIMITS.ageMin));
  await entry.saveHold(
    ctx.db,
    emailHash,
    Math.min(ctx.clock.now() + LIFETIMES.underageHold, comesOfAge),
  );
  await entry.forgetSignUpEmail(ctx.db, emailHash);
  return BLOCKED;
}

async function admit(ctx, { email, emailHash }, { birthDate, timeZone }) {
  const now = ctx.clock.now();
  const id = randomId();
  await entry.dropSignUps(ctx.db, emailHash);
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
  return { status: 'member', token: await startSession(ctx, id) };
}

export function passGate(ctx, { tokenHash, emailHash }, declared) {
  const today = localDate(declared.timeZone, ctx.clock.now());
  const problem = birthDateProblem(declared.birthDate, today);
  if (problem) throw invalid({ birthDate: problem });

  return transact(ctx, async (ctx) => {
    // Two dates sent at once are judged one after the other.
    await ctx.db.lock(emailHash);
    const signUp = await standingSignUp(ctx, tokenHash);
    if (await entry.isBarred(ctx.db, emailHash, ctx.clock.now())) return BLOCKED;
    if (!signUp.email) throw signedOut();
    return isAdultAge(ageOn(declared.birthDate, today))
      ? admit(ctx, signUp, declared)
      : hold(ctx, emailHash, declared);
  });
}
