import { sql } from 'kysely';

const STATEMENTS = `
alter table rooms add column built_in integer not null default 0;
alter table rooms add column slow_until bigint;
alter table rooms add column closed_to_new_until bigint;

alter table room_messages add column withheld integer not null default 0;
update room_messages set withheld = 1
  where sender_id in (select id from users where suspension_id is not null);
create index room_messages_shown on room_messages (room_id, seq) where removed = 0 and withheld = 0;
create index room_messages_by_standing on room_messages (sender_id, withheld, id);

alter table users add column posts_unsettled integer not null default 0;
create index users_with_unsettled_posts on users (id) where posts_unsettled = 1
`;

// A room that still has the words that it was opened with is read in each member's own language.
const FIRST_ROOMS = [
  ['welcome', 'Welcome', 'New here? Say hello.'],
  ['books', 'Books and ideas', 'What you are reading, and what it changed your mind about.'],
  ['climate', 'Climate and nature', 'Gardens, trails, transit and a liveable planet.'],
  ['work', 'Work and unions', 'Organizing, solidarity and getting through the week.'],
  ['queer', 'Queer community', 'A room for LGBTQ+ members and their friends.'],
  ['mutual-aid', 'Mutual aid', 'Ask for a hand, or offer one.'],
  ['culture', 'Music, film and art', 'Recommendations and strong opinions.'],
  ['food', 'Food and cooking', 'Recipes, markets and potlucks.'],
];

export async function up(db) {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
  for (const [id, theme, description] of FIRST_ROOMS) {
    await sql`update rooms set built_in = 1
      where id = ${id} and theme = ${theme} and description = ${description}`.execute(db);
  }
}
