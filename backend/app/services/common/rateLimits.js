import { DAY, HOUR, LIMITS, MINUTE, SECOND, phrase } from '@left-leaning-dating/rules';
import { AppError } from '../../errors.js';
import * as counters from '../../models/counters.js';

/** Tests and benchmarks may hand the factory others. docs/limits.md explains each. */
export const DEFAULT_LIMITS = {
  codesAnHour: 10,
  mailboxCodesAnHour: 30,
  codeMailsAnHour: 30,
  guessesADay: 20,
  guessesInTenMinutes: 600,
  emailGuessesADay: 100,
  messagesAMinute: 120,
  uploadsAnHour: 60,
  reportsAnHour: 30,
  roomMessagesAMinute: 20,
  roomRepeats: 1,
  ideasADay: 5,
  addressCodesInTenMinutes: 300,
  mailsASecond: 20,
  emptyDecksARun: 50,

  // The budget, in points.
  requestsAMinute: 6000,
  requestsASecond: 400,

  // The most that one member keeps.
  blocks: 5000,
  hiddenFrom: LIMITS.hiddenFrom,
  sessions: 20,
  devices: 5,
  ideas: 200,
  votes: 500,
  openReports: 500,
  reportsInACase: 50,
};

/** Counted in the database, and so exact across nodes. */
const ALLOWANCES = {
  codesAnHour: { window: HOUR, what: 'codes' },
  mailboxCodesAnHour: { window: HOUR, what: 'codes' },
  codeMailsAnHour: { window: HOUR, what: 'codes' },
  guessesInTenMinutes: { window: 10 * MINUTE, what: 'wrongCodes' },
  guessesADay: { window: DAY, what: 'wrongCodes' },
  emailGuessesADay: { window: DAY, what: 'wrongCodes' },
  messagesAMinute: { window: MINUTE, what: 'messages' },
  uploadsAnHour: { window: HOUR, what: 'uploads' },
  reportsAnHour: { window: HOUR, what: 'reports' },
  roomMessagesAMinute: { window: MINUTE, what: 'roomMessages' },
  ideasADay: { window: DAY, what: 'ideas' },
};

/** `what` names a sentence under `limits.tooMany` in the catalogue. */
export function rateLimited(what, waitMs) {
  const [range, unit] = waitMs > 2 * HOUR ? ['hour', HOUR] : ['minute', MINUTE];
  const wording = phrase(`limits.tooMany.${what}`, { wait: Math.ceil(waitMs / unit), range });
  return new AppError('rate_limited', wording, { retryAfter: Math.ceil(waitMs / SECOND) });
}

/** Counts one use for each subject. Gives the error for each who is past the limit. */
export async function spendEach(ctx, name, subjects) {
  const { window, what } = ALLOWANCES[name];
  const now = ctx.clock.now();
  const counts = await counters.count(ctx.db, subjects, { name, now, expiresAt: now + window });
  return new Map(
    counts
      .filter(({ used }) => used > ctx.limits[name])
      .map(({ subject, expiresAt }) => [subject, rateLimited(what, expiresAt - now)]),
  );
}

export async function spend(ctx, name, subject) {
  const refusals = await spendEach(ctx, name, [subject]);
  if (refusals.size) throw refusals.get(subject);
}

/** Saves a round trip: the transaction's next statement judges each count, by the `{name, most}` given. */
export async function spendAhead(ctx, name, subjects) {
  const now = ctx.clock.now();
  const expiresAt = now + ALLOWANCES[name].window;
  await counters.countUnread(ctx.db, subjects, { name, now, expiresAt });
  return { name, most: ctx.limits[name] };
}

/** After `spendAhead`: the error for a subject who is past the limit, or null. */
export async function overspent(ctx, name, subject) {
  const { used, expiresAt } = await counters.find(ctx.db, subject, name);
  if (used <= ctx.limits[name]) return null;
  return rateLimited(ALLOWANCES[name].what, expiresAt - ctx.clock.now());
}

export const refund = (ctx, name, subject) => counters.uncount(ctx.db, subject, name);

/** Refuses one more where the member keeps `count` already. Count with the member locked. */
export function requireSpace(ctx, name, count) {
  if (count >= ctx.limits[name])
    throw new AppError('limit_reached', phrase('limits.full', { most: ctx.limits[name] }));
}
