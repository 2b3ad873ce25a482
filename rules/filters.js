import { LIMITS } from './limits.js';

/** Filters that exclude no one. An `ageMax` of 99 means "99 and over". */
export const OPEN_FILTERS = {
  genders: [],
  ageMin: LIMITS.ageMin,
  ageMax: LIMITS.ageFilterMax,
  heightMin: null,
  heightMax: null,
  distanceKm: null,
  states: [],
  intentions: [],
  lifestyle: [],
};
