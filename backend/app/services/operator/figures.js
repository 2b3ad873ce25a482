// Whether the community is alive, as counts from our own tables.
import {
  DAY,
  dayNumber,
  mondayOf,
  RESTS_AFTER_DAYS,
  SMALLEST_GROUP,
} from '@left-leaning-dating/rules';
import * as figures from '../../models/figures.js';
import { isoDate, isoTime } from '../common/pagination.js';
import { slicesOf } from '../common/slices.js';
import { backlogAges, mailByDay } from '../notifications/figures.js';

const WEEKS = 8;

export const WEEKLY = [
  ...['joined', 'setUp', 'present', 'matches', 'started', 'answered'],
  ...['held', 'overturned', 'mailSent', 'mailFailed'],
];

/** In a group this small, staff could tell who is meant. */
const shown = (count) => (count > 0 && count < SMALLEST_GROUP ? null : count);

async function countWeeks(ctx, today) {
  const first = mondayOf(today) - 7 * (WEEKS - 1);
  const weeks = new Map();
  for (let monday = first; monday <= today; monday += 7) {
    weeks.set(monday, Object.fromEntries(WEEKLY.map((name) => [name, 0])));
  }
  function add(day, counts) {
    const week = weeks.get(mondayOf(day));
    // Another node's clock may be in next week already.
    if (week) for (const [name, count] of Object.entries(counts)) week[name] += count;
  }

  for (const source of [figures.membersSince, figures.matchesSince, figures.holdsSince]) {
    for await (const rows of slicesOf(source(ctx.db, first * DAY))) {
      for (const { id: _, createdAt, ...counts } of rows) add(dayNumber(createdAt), counts);
    }
  }
  for (const { monday, members } of await figures.presentSince(ctx.db, first)) {
    add(monday, { present: members });
  }
  for (const { day, sent, failed } of await mailByDay(ctx, today - first + 1)) {
    add(dayNumber(Date.parse(day)), { mailSent: sent, mailFailed: failed });
  }
  return [...weeks].map(([monday, counts]) => ({
    start: isoDate(monday * DAY),
    ...Object.fromEntries(WEEKLY.map((name) => [name, shown(counts[name])])),
  }));
}

async function countEmptyDecks(ctx, today) {
  const byState = new Map();
  for await (const rows of slicesOf(figures.emptyDecks(ctx.db))) {
    for (const { state, seenDay } of rows) {
      if (today - seenDay <= RESTS_AFTER_DAYS) byState.set(state, (byState.get(state) ?? 0) + 1);
    }
  }
  const all = [...byState].map(([state, members]) => ({ state, members }));
  const small = all.filter(({ members }) => !shown(members));
  return {
    states: all
      .filter(({ members }) => shown(members))
      .sort((a, b) => b.members - a.members || a.state.localeCompare(b.state)),
    elsewhere: shown(small.reduce((sum, { members }) => sum + members, 0)),
  };
}

export async function communityFigures(ctx) {
  const today = dayNumber(ctx.clock.now());
  return {
    weeks: await countWeeks(ctx, today),
    emptyDecks: await countEmptyDecks(ctx, today),
  };
}

export async function queueFigures(ctx, readerId) {
  const { open, oldest } = await figures.openCases(ctx.db, readerId);
  return { open, oldestAt: oldest && isoTime(oldest) };
}

/** By backlog, the milliseconds that its oldest item has waited. */
export async function allBacklogAges(ctx) {
  const now = ctx.clock.now();
  const { photoChecks, erasures } = await figures.oldestMediaWork(ctx.db, now);
  const { oldest } = await figures.openCases(ctx.db);
  const age = (since) => now - (since ?? now);
  return {
    ...(await backlogAges(ctx)),
    photo_checks: age(photoChecks),
    erasures: age(erasures),
    cases: age(oldest),
  };
}
