// When a member may be mailed.
import { tzOffset } from '@date-fns/tz/tzOffset';
import { HOUR, MINUTE } from '@left-leaning-dating/rules';
import { dayEnd, localDate } from '../common/calendar.js';

const [OPENS, CLOSES] = [8, 22];
const MOST_A_DAY = 2;
const MOST_UNANSWERED = 3;

const offsetAt = (zone, time) => tzOffset(zone, new Date(time)) * MINUTE;

/** `time`, or the morning after it where it falls in the night. */
function outsideQuietHours(zone, time) {
  const local = new Date(time + offsetAt(zone, time));
  const hour = local.getUTCHours();
  if (hour >= OPENS && hour < CLOSES) return time;
  const morning = local.setUTCHours(hour < OPENS ? OPENS : OPENS + 24, 0, 0, 0);
  // The clocks may change in the night, so the offset is that of the morning itself.
  return morning - offsetAt(zone, morning - offsetAt(zone, time) + HOUR);
}

/** The first moment from `now` on at which a mail may go, or null where none is to go at all. */
export function nextMailTime(recipient, now) {
  const { wanted, unanswered, sentToday, dayEndsAt, heldUntil, timeZone } = recipient;
  if (!wanted || unanswered >= MOST_UNANSWERED) return null;
  const spentUntil = sentToday >= MOST_A_DAY ? dayEndsAt : 0;
  return outsideQuietHours(timeZone, Math.max(now, heldUntil, spentUntil));
}

/** The member's day with one more mail in it. A change of time zone never ends a day early. */
export const countedIn = ({ sentToday, dayEndsAt, timeZone }, now) =>
  now < dayEndsAt
    ? { dayEndsAt, sentToday: sentToday + 1 }
    : { dayEndsAt: dayEnd(timeZone, localDate(timeZone, now)), sentToday: 1 };
