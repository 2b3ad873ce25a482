// What the operator can know of notifications: counts and ages, never whose.
import { DAY } from '@left-leaning-dating/rules';
import * as mailings from '../../models/mailings.js';
import * as notifications from '../../models/notifications.js';
import { logFailure } from '../common/failures.js';
import { isoDate } from '../common/pagination.js';

/** Each try counts, by its day in UTC. */
export const countMail = (ctx, counts) =>
  mailings.countDay(ctx.db, isoDate(ctx.clock.now()), counts);

/** The gateway, counting all but background mail, which is counted with its outcome. Not for a transaction. */
export function countingMail(ctx, gateway) {
  const count = (sent) =>
    countMail(ctx, { sent, failed: 1 - sent }).catch(logFailure(ctx, 'counting mail'));
  return {
    async send(mail) {
      if (mail.background) return gateway.send(mail);
      try {
        await gateway.send(mail);
      } catch (error) {
        await count(0);
        throw error;
      }
      await count(1);
    },
  };
}

/** `[{day, sent, failed}]` for the last `days` days, today included. A day with no mail has no row. */
export const mailByDay = (ctx, days) =>
  mailings.daysSince(ctx.db, isoDate(ctx.clock.now() - (days - 1) * DAY));

/** For `mail`, `push`, `scheduled` and `reminders`: the milliseconds that the oldest due row has waited. */
export async function backlogAges(ctx) {
  const now = ctx.clock.now();
  const oldest = Object.entries(await notifications.oldestDue(ctx.db, now));
  return Object.fromEntries(oldest.map(([name, dueAt]) => [name, now - (dueAt ?? now)]));
}
