import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

// Making a formatter is slow on Hermes, and a page has fifty bubbles.
const formatter = (options) => {
  let made;
  return (time) => (made ??= new Intl.DateTimeFormat(undefined, options)).format(new Date(time));
};

const weekday = formatter({ weekday: 'long' });
const monthAndDay = formatter({ month: 'short', day: 'numeric' });
const fullDate = formatter({ year: 'numeric', month: 'short', day: 'numeric' });

export const clockTime = formatter({ hour: 'numeric', minute: '2-digit' });

export const daysBetween = (earlier, later) => differenceInCalendarDays(later, earlier);

export function dayName(time, now = Date.now()) {
  const days = daysBetween(time, now);
  if (days === 0) return 'Today';
  if (days === 1) return 'Yesterday';
  if (days > 1 && days < 7) return weekday(time);
  const thisYear = new Date(time).getFullYear() === new Date(now).getFullYear();
  return thisYear ? monthAndDay(time) : fullDate(time);
}

/** The time for something of today, and otherwise the day. */
export const shortWhen = (time, now = Date.now()) =>
  daysBetween(time, now) === 0 ? clockTime(time) : dayName(time, now);
