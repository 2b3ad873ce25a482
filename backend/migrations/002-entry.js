// Codes by asker, blocks by mailbox, "hide from", changes of email and the operator's corrections.
import { sql } from 'kysely';

const DIALECTS = {
  postgres: { key: 'text collate "C"', byKey: '' },
  sqlite: { key: 'text', byKey: 'without rowid' },
};

const statements = ({ key, byKey }) => `
create table asked_codes (
  id ${key} primary key,
  address_hash ${key} not null,
  asker ${key} not null,
  anonymous integer not null,
  code_hash text not null,
  seed text,
  tries integer not null,
  used integer not null,
  expires_at bigint not null
);
insert into asked_codes (id, address_hash, asker, anonymous, code_hash, tries, used, expires_at)
  select '0' || code_hash, email_hash, '', 1, code_hash, tries, 0, expires_at from codes;
drop table codes;
alter table asked_codes rename to codes;
create index codes_by_address on codes (address_hash);

create table known_devices (
  asker ${key} primary key,
  user_id ${key} not null references users (id),
  signed_in_at bigint not null
) ${byKey};
create index known_devices_by_user on known_devices (user_id);
create index known_devices_by_age on known_devices (signed_in_at);

alter table sign_ups add column asker text;
alter table sign_ups add column platform text;
alter table sessions add column platform text;
alter table devices add column registered_at bigint not null default 0;

create table mailbox_bans (
  decision_id ${key} not null,
  email_hash ${key} not null,
  primary key (decision_id, email_hash)
);
insert into mailbox_bans (decision_id, email_hash) select decision_id, email_hash from bans;
drop table bans;
alter table mailbox_bans rename to bans;
create index bans_by_email_hash on bans (email_hash);

create table former_mailboxes (
  user_id ${key} not null references users (id),
  email_hash ${key} not null,
  left_at bigint not null,
  inherited integer not null,
  primary key (user_id, email_hash)
) ${byKey};
create index former_mailboxes_by_hash on former_mailboxes (email_hash);

alter table blocks add column named integer not null default 1;
update blocks set named = 0 where exists (
  select 1 from blocks earlier where earlier.blocker_id = blocks.blocked_id
    and earlier.blocked_id = blocks.blocker_id and earlier.created_at <= blocks.created_at);

create table hidden_from (
  id ${key} primary key,
  user_id ${key} not null references users (id),
  email_hash ${key} not null,
  label text not null,
  created_at bigint not null
);
create unique index hidden_from_by_user on hidden_from (user_id, email_hash);
create index hidden_from_by_hash on hidden_from (email_hash);

create table concealments (
  viewer_id ${key} not null,
  person_id ${key} not null,
  owner_id ${key} not null,
  source_id ${key} not null,
  primary key (viewer_id, person_id, owner_id, source_id)
) ${byKey};
create index concealments_by_source on concealments (owner_id, source_id);
create index concealments_by_person on concealments (person_id);
insert into concealments (viewer_id, person_id, owner_id, source_id)
  select b.blocker_id, back.id, b.blocker_id, b.blocked_id
  from blocks b join users gone on gone.id = b.blocked_id join users back on back.email_hash = gone.email_hash
  where back.status <> 'deleted' and back.id not in (b.blocker_id, b.blocked_id);
insert into concealments (viewer_id, person_id, owner_id, source_id)
  select person_id, viewer_id, owner_id, source_id from concealments;

create table email_changes (
  user_id ${key} primary key references users (id),
  id ${key} not null,
  email text not null,
  token_hash text not null,
  asker text,
  tell_at bigint,
  due_at bigint not null
);
create unique index email_changes_by_id on email_changes (id);

create table corrections (
  id ${key} primary key,
  user_id ${key} not null references users (id),
  kind text not null,
  announced integer not null,
  created_at bigint not null
);
create index corrections_by_user on corrections (user_id);
create index corrections_to_announce on corrections (id) where announced = 0
`;

const HOUR = 60 * 60 * 1000;

/**
 * A hold that ends at a local midnight, which is always on a quarter of an hour, ends on a minor's
 * 18th birthday. It moves to the end of that month. Noon of the day is in the month in any zone.
 */
async function hideBirthdays(db) {
  const { rows } = await sql`select distinct expires_at from holds
    where expires_at % ${sql.lit(HOUR / 4)} = 0`.execute(db);
  // Latest first, so that no hold is moved twice.
  for (const { expiresAt } of rows.toSorted((a, b) => b.expiresAt - a.expiresAt)) {
    const noon = new Date(expiresAt + 12 * HOUR);
    const monthEnd = Date.UTC(noon.getUTCFullYear(), noon.getUTCMonth() + 1);
    await sql`update holds set expires_at = ${monthEnd} where expires_at = ${expiresAt}`.execute(
      db,
    );
  }
}

export async function up(db, engine) {
  for (const statement of statements(DIALECTS[engine]).split(';')) {
    await sql.raw(statement).execute(db);
  }
  await hideBirthdays(db);
}
