// The stretches of the deck's indexes that hold everyone who could fit a viewer.
import { GENDERS, RESTS_AFTER_DAYS, dayNumber } from '@left-leaning-dating/rules';
import { areasWithin } from '../common/areas.js';
import { stateCodes } from '../common/regions.js';
import { positionOf } from '../members/positions.js';
import { boundsOf, genderMask, stateMask } from '../members/deckRows.js';

/** The days that were so long ago. The latest reaches into tomorrow, for a node whose clock is ahead. */
export const daysBack = (now, [least, most]) => [
  dayNumber(now) - most,
  dayNumber(now) - (least || -1),
];

/**
 * Where people of the viewer's own state are found, and the others; a side that the filters rule out is
 * missing. A distance limit narrows only the others, since at home it also admits people with no position.
 */
export function sidesOf({ region }, census, viewer) {
  const { distanceKm, states } = viewer.filters;
  const days = daysBack(viewer.now, [0, RESTS_AFTER_DAYS]);
  const wanted = states.length ? states : stateCodes(region);
  const inStates = (codes) => ({ states: codes.map((code) => stateMask(region, code)), days });
  const others = wanted.filter((code) => code !== viewer.state);
  const sides = {};
  if (others.length < wanted.length) sides.home = inStates([viewer.state]);
  if (others.length) {
    const position = positionOf(viewer);
    const areas = position && distanceKm && areasWithin(position, distanceKm);
    sides.away = inStates(others);
    if (areas) [sides.away] = census.cheapest([[sides.away], [{ areas, days }]]).ranges;
  }
  return sides;
}

/** Filters that few people fit are narrow in these, or in place. */
export function byTraits({ filters }) {
  const { ageMin, ageMax, heightMin, heightMax } = boundsOf(filters);
  return {
    genders: (filters.genders.length ? filters.genders : GENDERS).map(genderMask),
    // A row may be a birthday behind.
    ages: [ageMin - 1, ageMax],
    heights: [heightMin, heightMax],
  };
}
