import { DAY } from './limits.js';

/** Presence is a day in UTC, counted from 1970, and nothing finer. */
export const dayNumber = (time) => Math.floor(time / DAY);

/** The day on which that day's week began. Day 0 was a Thursday. */
export const mondayOf = (day) => day - ((day + 3) % 7);

/** A profile whose owner has been away for longer is dealt to nobody. */
export const RESTS_AFTER_DAYS = 30;

/** The order in which strangers are dealt: by state, and by how many days ago they were here. */
export const PRESENCE_TIERS = [
  { side: 'home', daysAgo: [0, 2] },
  { side: 'home', daysAgo: [3, 7] },
  { side: 'home', daysAgo: [8, 14] },
  { side: 'away', daysAgo: [0, 2] },
  { side: 'away', daysAgo: [3, 7] },
  { side: 'away', daysAgo: [8, 14] },
  { side: 'home', daysAgo: [15, RESTS_AFTER_DAYS] },
  { side: 'away', daysAgo: [15, RESTS_AFTER_DAYS] },
];
