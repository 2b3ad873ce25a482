// A suspended member's ideas and votes are `withheld`: off the board, and out of every count.
import { sql } from 'kysely';
import { NOTHING, PAGE, storedNameOf, past } from './fragments.js';

// What is still to be built comes first, each shelf by its votes. An index repeats this expression.
const RANK = `(votes + case status when 'hidden' then 0 when 'built' then 100000000 else 200000000 end)`;

const visible = ({ id, role }) => sql`
  select id, title, text, status, votes, author_id, ${storedNameOf('author_id')} as author_name,
    ${sql.raw(RANK)} as sort_key,
    cast(exists (select 1 from idea_votes where user_id = ${id} and idea_id = ideas.id) as integer) as voted
  from ideas where withheld = 0 ${role === 'moderator' ? NOTHING : sql`and status <> 'hidden'`}`;

export const insert = (db, idea) => db.insert('ideas', idea);

export const setStatus = (db, id, status) => db.update('ideas', { id }, { status });

export const find = (db, id) => db.one`select * from ideas where id = ${id}`;

export const findVisible = (db, member, id) => db.one`${visible(member)} and id = ${id}`;

export const findByClientId = (db, authorId, clientId) =>
  db.one`select * from ideas where author_id = ${authorId} and client_id = ${clientId}`;

export const page = (db, member, cursor) => db.all`
  ${visible(member)} ${past(cursor, `${RANK}, id`)} order by ${sql.raw(RANK)} desc, id desc limit ${PAGE}`;

/** Ideas on the board, newest first, since ids follow time. */
export const postedBefore = (db, id, limit) => db.all`
  select id, author_id, title, text from ideas where id < ${id} and withheld = 0 and status <> 'hidden'
  order by id desc limit ${limit}`;

export const countsOf = (db, userId) => db.one`
  select (select count(*) from ideas where author_id = ${userId}) as ideas,
    (select count(*) from idea_votes where user_id = ${userId}) as votes`;

export async function setVote(db, userId, ideaId, on) {
  const changed = on
    ? await db.insertNew('ideaVotes', { userId, ideaId })
    : await db.run`delete from idea_votes where user_id = ${userId} and idea_id = ${ideaId}`;
  if (changed) await db.run`update ideas set votes = votes + ${on ? 1 : -1} where id = ${ideaId}`;
}

export async function setWithheld(db, userId, on) {
  const withheld = Number(on);
  await db.run`update ideas set votes = votes + ${on ? -1 : 1}
    where id in (select idea_id from idea_votes where user_id = ${userId} and withheld <> ${withheld})`;
  await db.run`update idea_votes set withheld = ${withheld} where user_id = ${userId} and withheld <> ${withheld}`;
  await db.run`update ideas set withheld = ${withheld} where author_id = ${userId} and withheld <> ${withheld}`;
}

export const eraseRemoved = (db, ids) =>
  db.run`delete from ideas where id ${db.among(ids)} and status = 'hidden'`;
