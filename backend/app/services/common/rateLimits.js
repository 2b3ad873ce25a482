import { HOUR, MINUTE, SECOND } from '@left-leaning-dating/rules';
import { AppError } from '../../errors.js';
import * as counters from '../../models/counters.js';

/** The first four are counted in the database, and so hold across nodes. The rest are for each node. */
export const DEFAULT_LIMITS = {
  codesAnHour: 10,
  messagesAMinute: 120,
  uploadsAnHour: 60,
  reportsAnHour: 30,
  addressCodesInTenMinutes: 300,
  requestsAMinute: 6000,
};

const ALLOWANCES = {
  codesAnHour: { window: HOUR, what: 'codes for this email' },
  messagesAMinute: { window: MINUTE, what: 'messages' },
  uploadsAnHour: { window: HOUR, what: 'uploads' },
  reportsAnHour: { window: HOUR, what: 'reports' },
};

export function rateLimited(what, waitMs) {
  const minutes = Math.ceil(waitMs / MINUTE);
  return new AppError(
    'rate_limited',
    `Too many ${what}. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`,
    {
      retryAfter: Math.ceil(waitMs / SECOND),
    },
  );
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

export const refund = (ctx, name, subject) => counters.uncount(ctx.db, subject, name);
