import { sql } from 'kysely';
import { NOTHING, PAGE, past } from './fragments.js';

const visible = ({ id, role }) => sql`
  select id, title, text, status, votes, votes as sort_key,
    cast(exists (select 1 from idea_votes where user_id = ${id} and idea_id = ideas.id) as integer) as voted
  from ideas where true ${role === 'moderator' ? NOTHING : sql`and status <> 'hidden'`}`;

export const insert = (db, idea) => db.insert('ideas', idea);

export const setStatus = (db, id, status) => db.update('ideas', { id }, { status });

export const find = (db, member, id) => db.one`${visible(member)} and id = ${id}`;

export const page = (db, member, cursor) =>
  db.all`${visible(member)} ${past(cursor, 'votes, id')} order by votes desc, id desc limit ${PAGE}`;

export async function setVote(db, userId, ideaId, on) {
  const changed = on
    ? await db.insertNew('ideaVotes', { userId, ideaId })
    : await db.run`delete from idea_votes where user_id = ${userId} and idea_id = ${ideaId}`;
  if (changed) await db.run`update ideas set votes = votes + ${on ? 1 : -1} where id = ${ideaId}`;
}
