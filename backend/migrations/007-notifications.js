import { sql } from 'kysely';

const DIALECTS = {
  postgres: { key: 'text collate "C"', byKey: '' },
  sqlite: { key: 'text', byKey: 'without rowid' },
};

// Those who joined before were promised codes only: their `mail` is null, which is off until they answer.
// An unstarted match, and an open case, get the notification that they would have had.
const statements = ({ key, byKey }) => `
create table notifications (
  user_id ${key} not null,
  kind ${key} not null,
  ref ${key} not null,
  id ${key},
  seq integer not null default 0,
  caused_at bigint not null,
  raise_at bigint,
  news_at bigint,
  created_at bigint,
  mail_at bigint,
  push_at bigint,
  push_tries integer not null default 0,
  primary key (user_id, kind, ref)
) ${byKey};
create index notifications_to_raise on notifications (raise_at) where raise_at is not null;
create index notifications_to_mail on notifications (mail_at) where mail_at is not null;
create index notifications_to_push on notifications (push_at) where push_at is not null;

create table mailings (
  user_id ${key} primary key,
  unsubscribe_token ${key} not null unique,
  held_until bigint not null default 0,
  tries integer not null default 0,
  day_ends_at bigint not null default 0,
  sent_today integer not null default 0,
  unanswered integer not null default 0
) ${byKey};

create table mail_days (
  day ${key} primary key,
  sent integer not null,
  failed integer not null
) ${byKey};

create index users_moderators on users (role) where role = 'moderator';

alter table profiles add column mail integer default 1;
update profiles set mail = null;

update matches set remind_at = created_at + 86400000 where state = 'unstarted';
insert into notifications (user_id, kind, ref, caused_at, raise_at)
  select 'staff', 'queue', id, created_at, created_at + case when priority < 100000000000000 then 0 else 14400000 end
  from cases where status = 'open'
`;

export async function up(db, engine) {
  for (const statement of statements(DIALECTS[engine]).split(';')) {
    await sql.raw(statement).execute(db);
  }
}
