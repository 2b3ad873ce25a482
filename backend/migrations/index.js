import * as first from './001-first.js';

/** By name, in order. Each has `up(kysely, engine)`. A released migration never changes. */
export const MIGRATIONS = { '001-first': first };
