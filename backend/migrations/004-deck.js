import { sql } from 'kysely';

const DAY = 86_400_000;
const EARTH_RADIUS_KM = 6371;
const DISTANCE_LIMITS_KM = [5, 10, 25, 50, 100, 250, 500];

const DIALECTS = {
  postgres: {
    key: 'text collate "C"',
    byKey: '',
    greatest: 'greatest',
    distance: `cast(cast(choices as jsonb) ->> 'distanceKm' as integer)`,
    withDistance: (km) =>
      `cast(jsonb_set(cast(choices as jsonb), '{distanceKm}', to_jsonb(${km})) as text)`,
  },
  sqlite: {
    key: 'text',
    byKey: 'without rowid',
    greatest: 'max',
    distance: `(choices ->> 'distanceKm')`,
    withDistance: (km) => `json_set(choices, '$.distanceKm', ${km})`,
  },
};

const SEARCHED =
  `seen_day listed age age_until height_cm gender intentions lifestyle age_min age_max height_min
  height_max want_genders want_intentions want_lifestyle want_states state x y z min_dot user_id`.split(
    /\s+/,
  );

/** An index that holds all that a search reads of a row, so that the search leaves the table alone. */
const searchIndex = (name, ...order) =>
  `create index deck_rows_by_${name} on deck_rows (${[...new Set(['mode', ...order, ...SEARCHED])]})`;

const whens = (when) => `case ${DISTANCE_LIMITS_KM.map(when).join(' ')} end`;
const dotAt = (km) => Math.cos(km / EARTH_RADIUS_KM);

// Limits were whole kilometres, so half a kilometre is a safe margin for comparing their cosines.
const ROUNDED_DOT = whens((km) => `when min_dot > ${dotAt(km + 0.5)} then ${dotAt(km)}`);

const latest = (time, rows) => `coalesce((select max(${time}) from ${rows} = users.id), 0)`;

// Signing out drops a session, so a member's other traces count too.
const LAST_HERE = [
  latest('used_at', 'sessions where user_id'),
  latest('created_at', 'swipes where from_id'),
  latest('sent_at', 'messages where sender_id'),
  latest('sent_at', 'room_messages where sender_id'),
  'coalesce(created_at, 0)',
];

const statements = ({ key, byKey, greatest, distance, withDistance }) => `
alter table users add column seen_day integer;
alter table users add column rested integer not null default 0;
update users set seen_day = ${greatest}(${LAST_HERE}) / ${DAY} where status <> 'deleted';

update filters set choices = ${withDistance(whens((km) => `when ${distance} <= ${km} then ${km}`))}
  where ${distance} not in (${DISTANCE_LIMITS_KM});

drop index deck_rows_by_turn;
drop index deck_rows_by_area;
drop index deck_rows_by_state;
alter table deck_rows add column seen_day integer not null default 0;
update deck_rows set dry_at = null, min_dot = ${ROUNDED_DOT},
  seen_day = coalesce((select seen_day from users where id = deck_rows.user_id), 0);
${searchIndex('area', 'area', 'seen_day', 'turn')};
${searchIndex('state', 'state', 'seen_day', 'turn')};
${searchIndex('traits', 'gender', 'age', 'height_cm')};

alter table deals add column withdrawn integer not null default 0;

drop index swipes_passes;
create index swipes_in_order on swipes (from_id, mode, action, created_at, id) where undone = 0;

create table showings (
  user_id ${key} not null,
  mode ${key} not null,
  shown_at bigint not null,
  primary key (user_id, mode)
) ${byKey};

create table empty_decks (
  user_id ${key} not null,
  mode ${key} not null,
  checked_at bigint not null,
  primary key (user_id, mode)
) ${byKey};
create index empty_decks_by_check on empty_decks (checked_at);

create table spent_cards (
  mailbox_hash ${key} not null,
  mode ${key} not null,
  day text not null,
  day_ends_at bigint not null,
  shown integer not null,
  primary key (mailbox_hash, mode)
) ${byKey};

create table locations (
  user_id ${key} primary key references users (id),
  moves integer not null,
  moved_at text not null,
  cell_hash text
) ${byKey};

create table sightings (
  viewer_id ${key} not null,
  person_id ${key} not null,
  moves integer not null,
  primary key (viewer_id, person_id)
) ${byKey};
insert into sightings (viewer_id, person_id, moves)
  select viewer_id, person_id, 0 from deals where person_id <> ''
  union select to_id, from_id, 0 from swipes where action = 'like';
create index sightings_by_person on sightings (person_id)
`;

export async function up(db, engine) {
  for (const statement of statements(DIALECTS[engine]).split(';')) {
    await sql.raw(statement).execute(db);
  }
}
