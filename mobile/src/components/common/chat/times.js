import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useReducer } from 'react';
import { formatDate, formatTime, t } from '../../../language';

export const daysBetween = (earlier, later) => differenceInCalendarDays(later, earlier);

/** The start of the day. Whatever names days takes it, and so is drawn again at midnight. */
export function useToday() {
  const [wakings, wake] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setTimeout(wake, startOfTomorrow() - Date.now());
    return () => clearTimeout(timer);
  }, [wakings]);
  return startOfToday().getTime();
}

export function dayName(time, today) {
  const days = daysBetween(time, today);
  if (days === 0) return t('chats.today');
  if (days === 1) return t('chats.yesterday');
  if (days > 1 && days < 7) return formatDate(time, 'weekday');
  const thisYear = new Date(time).getFullYear() === new Date(today).getFullYear();
  return formatDate(time, thisYear ? 'dayMonth' : 'short');
}

/** The time for something of today, and otherwise the day. */
export const shortWhen = (time, today) =>
  daysBetween(time, today) === 0 ? formatTime(time) : dayName(time, today);
