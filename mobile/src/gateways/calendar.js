import { calendarDate } from '@left-leaning-dating/rules';

/** The date on the device's own calendar, as `YYYY-MM-DD`. */
export function deviceToday() {
  const now = new Date();
  return calendarDate(now.getFullYear(), now.getMonth() + 1, now.getDate());
}
