import { sql } from 'kysely';

const STATEMENTS = `
alter table profiles add column pronouns text;
alter table profiles add column causes text not null default '[]';
alter table profiles add column answers text not null default '[]';
alter table profiles add column language text
`;

export async function up(db) {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
}
