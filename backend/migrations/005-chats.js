import { sql } from 'kysely';

const SIDES = ['low', 'high'];

const isDeleted = (side) => `(select status from users where id = ${side}_id) = 'deleted'`;
const BOTH_DELETED = `state = 'closed' and ${SIDES.map(isDeleted).join(' and ')}`;

const latestBy = (side) => `${side}_last = coalesce(
  (select seq from messages where match_id = matches.id and sender_id = ${side}_id order by seq desc limit 1), 0)`;

const STATEMENTS = [
  `delete from messages where match_id in (select id from matches where ${BOTH_DELETED})`,
  `delete from matches where ${BOTH_DELETED}`,
  ...SIDES.flatMap((side) => [
    `alter table matches add column ${side}_last integer not null default 0`,
    `alter table matches add column ${side}_removed integer not null default 0`,
  ]),
  `update matches set ${SIDES.map(latestBy).join(', ')} where last_seq > 0`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
