// The deck searches rows that hold a member's facts and filters as numbers. This file makes them.
import {
  EARTH_RADIUS_KM,
  GENDERS,
  INTENTIONS,
  LIFESTYLE,
  LIMITS,
  MODES,
  birthdayAt,
  dayNumber,
  radians,
} from '@left-leaning-dating/rules';
import * as deckRows from '../../models/deckRows.js';
import { areaOf } from '../common/areas.js';
import { ageOf, dayStart } from '../common/calendar.js';
import { positionOf } from './positions.js';
import { newTurn } from '../entry/presence.js';
import { stateCodes } from '../common/regions.js';
import { inSlices } from '../common/slices.js';
import { withMembersLocked } from '../common/transactions.js';

// Everyone has the lowest bit, and an empty filter asks for just that, so one test serves all filters.
const ANYONE = 1;
const NO_AGE_LIMIT = LIMITS.ageMax + 10;

const BIRTHDAYS_AT_ONCE = 20;

const bits = (all, chosen) =>
  all.reduce((sum, id, index) => (chosen.includes(id) ? sum + 2 ** (index + 1) : sum), 0);
const having = (all, chosen) => ANYONE + bits(all, chosen);
const wanting = (all, chosen) => bits(all, chosen) || ANYONE;

export const stateMask = (region, state) => having(stateCodes(region), [state]);

export const genderMask = (gender) => having(GENDERS, [gender]);

export const boundsOf = (filters) => ({
  ageMin: filters.ageMin,
  ageMax: filters.ageMax === LIMITS.ageFilterMax ? NO_AGE_LIMIT : filters.ageMax,
  heightMin: filters.heightMin ?? LIMITS.heightMin,
  heightMax: filters.heightMax ?? LIMITS.heightMax,
});

function unitVector(position) {
  if (!position) return { x: null, y: null, z: null };
  const [lat, lng] = [radians(position.lat), radians(position.lng)];
  return { x: Math.cos(lat) * Math.cos(lng), y: Math.cos(lat) * Math.sin(lng), z: Math.sin(lat) };
}

/** The rows of one member, from their profile with its `birthDate`, `timeZone`, `seenDay` and `filters` by mode. */
export function deckRowsOf(member, { region, now }) {
  const states = stateCodes(region);
  const position = positionOf(member);
  const age = ageOf(member, now);
  return MODES.filter((mode) => member.modes[mode]).map((mode) => {
    const filters = member.filters[mode];
    return {
      userId: member.userId,
      mode,
      turn: newTurn(),
      area: areaOf(position),
      seenDay: member.seenDay ?? dayNumber(now),
      listed: Number(!member.hidden),
      age,
      ageUntil: dayStart(member.timeZone, birthdayAt(member.birthDate, age + 1)),
      heightCm: member.heightCm,
      gender: genderMask(member.gender),
      state: stateMask(region, member.state),
      intentions: having(INTENTIONS[mode], member.intentions),
      lifestyle: having(LIFESTYLE, member.lifestyle),
      ...unitVector(position),
      ...boundsOf(filters),
      wantGenders: wanting(GENDERS, filters.genders),
      wantStates: wanting(states, filters.states),
      wantIntentions: wanting(INTENTIONS[mode], filters.intentions),
      wantLifestyle: wanting(LIFESTYLE, filters.lifestyle),
      minDot:
        position && filters.distanceKm ? Math.cos(filters.distanceKm / EARTH_RADIUS_KM) : null,
      changedAt: now,
      dryAt: null,
    };
  });
}

/** Call with the members locked, in the transaction of any change to whom they may see or be seen by. */
export async function syncDeckRows(ctx, userIds) {
  const moment = { region: ctx.config.region, now: ctx.clock.now() };
  const members = await deckRows.sources(ctx.db, userIds);
  await deckRows.replace(
    ctx.db,
    userIds,
    members.flatMap((member) => deckRowsOf(member, moment)),
  );
}

/** Rewrites the rows of everyone whose birthday has come since their row was written. */
export const markBirthdays = (ctx) =>
  inSlices(async (size) => {
    const due = await deckRows.pastBirthday(ctx.db, ctx.clock.now(), size);
    const userIds = [...new Set(due)];
    if (due.length) await withMembersLocked(ctx, userIds, (ctx) => syncDeckRows(ctx, userIds));
    return due.length;
  }, BIRTHDAYS_AT_ONCE);
