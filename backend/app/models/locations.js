// A member's moves, and sightings: whom they have been shown, with their count of moves at the time.
import { sql } from 'kysely';

const movedSinceSeeing = (viewer, person) => `coalesce((
  select s.moves < (select moves from locations where user_id = ${viewer})
  from sightings s where s.viewer_id = ${viewer} and s.person_id = ${person}), false)`;

/** Whether two members count as having no position for each other. Both arguments are SQL text. */
export const unplacedPair = (a, b) => `(${movedSinceSeeing(a, b)} or ${movedSinceSeeing(b, a)})`;

const UNPLACED = sql.raw(unplacedPair('pair.a', 'pair.b'));

export const areUnplaced = async (db, a, b) =>
  Boolean(
    await db.one`select 1 as unplaced
      from (select cast(${a} as text) as a, cast(${b} as text) as b) pair where ${UNPLACED}`,
  );

export const movesOf = (memberId) =>
  sql`coalesce((select moves from locations where user_id = ${memberId}), 0)`;

/**
 * Only the first sighting is kept. Unless the viewer is locked, give the `moves` that were read with
 * their position, so that a move in the meantime still counts as coming after it.
 */
export const addSighting = (db, viewerId, personId, moves = movesOf(viewerId)) => db.send`
  insert into sightings (viewer_id, person_id, moves) values (${viewerId}, ${personId}, ${moves})
  on conflict do nothing`;

export async function find(db, userId) {
  const row =
    await db.one`select moves, moved_at, cell_hash from locations where user_id = ${userId}`;
  return row
    ? { ...row, movedAt: JSON.parse(row.movedAt) }
    : { moves: 0, movedAt: [], cellHash: null };
}

export const save = (db, userId, { movedAt, ...location }) =>
  db.upsert('locations', { userId }, { ...location, movedAt: JSON.stringify(movedAt) });
