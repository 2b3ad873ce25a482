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

/** The filters that an empty deck may suggest clearing, with their fields. "Show me" is never one. */
const WIDENABLE_FIELDS = {
  age: ['ageMin', 'ageMax'],
  height: ['heightMin', 'heightMax'],
  distance: ['distanceKm'],
  states: ['states'],
  intentions: ['intentions'],
  lifestyle: ['lifestyle'],
};

export const WIDENABLE = Object.keys(WIDENABLE_FIELDS);

export const narrows = (filters, name) =>
  WIDENABLE_FIELDS[name].some((field) => String(filters[field]) !== String(OPEN_FILTERS[field]));

export const widened = (filters, name) => ({
  ...filters,
  ...Object.fromEntries(WIDENABLE_FIELDS[name].map((field) => [field, OPEN_FILTERS[field]])),
});
