import { sql } from 'kysely';

// All that a deck search reads of a row, so that it can run along an index and leave the table alone.
const SEARCHED = `listed, age, height_cm, gender, intentions, lifestyle, age_min, age_max, height_min,
  height_max, want_genders, want_intentions, want_lifestyle, want_states, state, x, y, z, min_dot, user_id`;

// `key` is text that is compared byte by byte. `byKey` stores a table of short rows in its key's own tree.
const DIALECTS = {
  postgres: { key: 'text collate "C"', byKey: '' },
  sqlite: { key: 'text', byKey: 'without rowid' },
};

// Booleans are 0 or 1, times are epoch milliseconds and lists are JSON text, on both engines.
// Rows of `users` are never deleted, so the busiest tables do without foreign keys to them.
// A table comes after those it refers to.
const statements = ({ key, byKey }) => `
create table installation (name ${key} primary key, value text not null);

create table users (
  id ${key} primary key,
  email ${key} unique,
  email_hash ${key},
  birth_date text,
  time_zone text,
  role text not null,
  status text not null,
  suspension_id ${key},
  created_at bigint,
  terms_accepted_at bigint,
  deleted_at bigint
) ${byKey};
create index users_by_email_hash on users (email_hash);
create index users_to_forget on users (deleted_at) where deleted_at is not null;

create table codes (
  email_hash ${key} primary key,
  code_hash text not null,
  tries integer not null,
  expires_at bigint not null
);

create table sign_ups (
  token_hash ${key} primary key,
  email text,
  email_hash ${key} not null,
  expires_at bigint not null
);
create index sign_ups_by_email_hash on sign_ups (email_hash);

create table holds (email_hash ${key} primary key, expires_at bigint not null);

create table bans (decision_id ${key} primary key, email_hash ${key} not null);
create index bans_by_email_hash on bans (email_hash);

create table sessions (
  token_hash ${key} primary key,
  user_id ${key} not null references users (id),
  used_at bigint not null
) ${byKey};
create index sessions_by_user on sessions (user_id);
create index sessions_by_use on sessions (used_at);

create table devices (
  push_token ${key} primary key,
  token_hash ${key} not null references sessions (token_hash) on delete cascade,
  platform text not null
);
create index devices_by_session on devices (token_hash);

create table counters (
  subject ${key} not null,
  name ${key} not null,
  used integer not null,
  expires_at bigint not null,
  primary key (subject, name)
) ${byKey};

create table profiles (
  user_id ${key} primary key references users (id),
  display_name text not null,
  renamed_at bigint,
  gender text not null,
  gender_label text,
  bio text not null,
  height_cm integer not null,
  intentions text not null,
  lifestyle text not null,
  state text not null,
  dating integer not null,
  friendship integer not null,
  geo_lat double precision,
  geo_lng double precision,
  daily_limit integer not null,
  hidden integer not null,
  notifications integer not null
);

create table filters (
  user_id ${key} not null references users (id),
  mode ${key} not null,
  choices text not null,
  primary key (user_id, mode)
) ${byKey};

create table media (
  id ${key} primary key,
  user_id ${key} not null references users (id),
  kind text not null,
  status text not null,
  client_id text,
  content_type text not null,
  position integer not null default 0,
  seconds integer,
  reason text,
  flags text,
  held integer not null default 0,
  review_asked integer not null default 0,
  fingerprint text,
  attempts integer not null default 0,
  check_at bigint,
  erase_at bigint,
  created_at bigint not null
);
create index media_by_user on media (user_id, position, kind, status, id, seconds);
create index media_to_check on media (check_at) where check_at is not null;
create index media_to_erase on media (erase_at) where erase_at is not null;

create table deck_rows (
  user_id ${key} not null,
  mode ${key} not null,
  turn integer not null,
  area integer not null,
  listed integer not null,
  age integer not null,
  height_cm integer not null,
  gender integer not null,
  intentions integer not null,
  lifestyle integer not null,
  age_min integer not null,
  age_max integer not null,
  height_min integer not null,
  height_max integer not null,
  want_genders integer not null,
  want_intentions integer not null,
  want_lifestyle integer not null,
  want_states bigint not null,
  state bigint not null,
  x double precision,
  y double precision,
  z double precision,
  min_dot double precision,
  age_until bigint not null,
  changed_at bigint not null,
  dry_at bigint,
  primary key (user_id, mode)
) ${byKey};
create index deck_rows_by_turn on deck_rows (mode, turn, ${SEARCHED});
create index deck_rows_by_area on deck_rows (mode, area, turn, ${SEARCHED});
create index deck_rows_by_state on deck_rows (mode, state, turn, ${SEARCHED});
create index deck_rows_by_change on deck_rows (mode, changed_at);
create index deck_rows_by_birthday on deck_rows (age_until);

create table deals (
  viewer_id ${key} not null,
  mode ${key} not null,
  seq integer not null,
  person_id ${key} not null,
  day text not null,
  day_ends_at bigint not null,
  shown integer not null,
  liker integer not null,
  undecided integer not null,
  primary key (viewer_id, mode, seq)
) ${byKey};
create index deals_by_person on deals (person_id, viewer_id, mode);

create table swipes (
  id ${key} primary key,
  from_id ${key} not null,
  to_id ${key} not null,
  mode ${key} not null,
  action text not null,
  undone integer not null,
  client_id ${key} not null,
  match_id ${key},
  created_at bigint not null
);
create unique index swipes_by_client on swipes (from_id, client_id);
create unique index swipes_standing on swipes (from_id, mode, to_id) where undone = 0;
create index swipes_passes on swipes (from_id, mode, created_at, id) where undone = 0 and action = 'pass';
create index swipes_by_person on swipes (to_id);

create table leads (
  viewer_id ${key} not null,
  mode ${key} not null,
  kind ${key} not null,
  person_id ${key} not null,
  created_at bigint not null,
  primary key (person_id, viewer_id, mode, kind)
) ${byKey};
create index leads_in_order on leads (viewer_id, mode, kind, created_at, person_id);

create table matches (
  id ${key} primary key,
  mode ${key} not null,
  low_id ${key} not null,
  high_id ${key} not null,
  state text not null,
  closed_by ${key},
  created_at bigint not null,
  first_message_at bigint,
  active_at bigint not null,
  last_seq integer not null default 0,
  remind_at bigint,
  low_read integer,
  high_read integer
);
create unique index matches_by_pair on matches (low_id, high_id, mode);
create index matches_by_high on matches (high_id);
create index matches_low_unstarted on matches (low_id, mode) where state = 'unstarted';
create index matches_high_unstarted on matches (high_id, mode) where state = 'unstarted';
create index matches_to_remind on matches (remind_at) where remind_at is not null;

create table messages (
  id ${key} primary key,
  match_id ${key} not null,
  seq integer not null,
  sender_id ${key} not null,
  client_id ${key} not null,
  kind text not null,
  text text not null,
  removed integer not null default 0,
  sent_at bigint not null
);
create unique index messages_in_order on messages (match_id, seq);
create unique index messages_by_client on messages (sender_id, client_id);

create table rooms (
  id ${key} primary key,
  theme text not null,
  description text not null,
  position integer not null,
  member_count integer not null default 0,
  last_seq integer not null default 0,
  retired integer not null default 0
);

create table room_members (
  user_id ${key} not null references users (id),
  room_id ${key} not null references rooms (id),
  primary key (user_id, room_id)
) ${byKey};

create table room_messages (
  id ${key} primary key,
  room_id ${key} not null,
  seq integer not null,
  sender_id ${key} not null,
  client_id ${key} not null,
  text text not null,
  removed integer not null default 0,
  sent_at bigint not null
);
create unique index room_messages_in_order on room_messages (room_id, seq);
create unique index room_messages_by_client on room_messages (sender_id, client_id);

create table hidden_messages (
  user_id ${key} not null references users (id),
  message_id ${key} not null,
  primary key (user_id, message_id)
) ${byKey};

create table blocks (
  blocker_id ${key} not null references users (id),
  blocked_id ${key} not null references users (id),
  created_at bigint not null,
  primary key (blocker_id, blocked_id)
) ${byKey};
create index blocks_by_blocked on blocks (blocked_id, blocker_id);

create table cases (
  id ${key} primary key,
  kind ${key} not null,
  target_user_id ${key} not null references users (id),
  status text not null,
  priority bigint not null,
  reasons text not null,
  reporters integer not null default 0,
  media_id ${key},
  suspension_id ${key},
  text text,
  created_at bigint not null,
  erase_at bigint
);
create index cases_open on cases (priority, id) where status = 'open';
create index cases_open_by_kind on cases (kind, priority, id) where status = 'open';
create index cases_by_target on cases (target_user_id);
create index cases_to_erase on cases (erase_at) where erase_at is not null;

create table reports (
  id ${key} primary key,
  case_id ${key} not null references cases (id),
  reporter_id ${key} not null references users (id),
  context text not null,
  ref_id text,
  reason text not null,
  note text not null,
  evidence text,
  created_at bigint not null
);
create index reports_by_case on reports (case_id);
create index reports_by_reporter on reports (reporter_id);

create table case_media (
  media_id ${key} not null,
  case_id ${key} not null references cases (id) on delete cascade,
  primary key (media_id, case_id)
);
create index case_media_by_case on case_media (case_id);

create table decisions (
  id ${key} primary key,
  case_id ${key} not null references cases (id),
  target_user_id ${key} not null references users (id),
  moderator_id ${key} not null references users (id),
  action text not null,
  note text not null,
  removed text not null,
  reversed integer not null default 0,
  created_at bigint not null
);
create index decisions_in_order on decisions (created_at, id);
create index decisions_by_target on decisions (target_user_id);
create index decisions_by_case on decisions (case_id);

create table barred_pictures (
  decision_id ${key} not null references decisions (id),
  media_id ${key} not null,
  kind text not null,
  fingerprint text not null,
  primary key (decision_id, media_id)
);

create table notices (
  id ${key} primary key,
  user_id ${key} not null references users (id),
  kind text not null,
  content text not null,
  note text not null,
  created_at bigint not null
);
create index notices_by_user on notices (user_id);

create table ideas (
  id ${key} primary key,
  author_id ${key} not null references users (id),
  title text not null,
  text text not null,
  status text not null,
  votes integer not null default 0
);
create index ideas_by_votes on ideas (votes, id);
create index ideas_by_author on ideas (author_id);

create table idea_votes (
  user_id ${key} not null references users (id),
  idea_id ${key} not null references ideas (id) on delete cascade,
  primary key (user_id, idea_id)
) ${byKey};
create index idea_votes_by_idea on idea_votes (idea_id)
`;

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

export async function up(db, engine) {
  for (const statement of statements(DIALECTS[engine]).split(';')) {
    await sql.raw(statement).execute(db);
  }
  if (engine === 'postgres') {
    // Every deal rewrites a row of this table, so it is vacuumed far sooner than by default.
    await sql`alter table deck_rows set (autovacuum_vacuum_scale_factor = 0.01, fillfactor = 90)`.execute(
      db,
    );
  }
  const rooms = FIRST_ROOMS.map(([id, theme, description], position) => ({
    id,
    theme,
    description,
    position,
  }));
  await db.insertInto('rooms').values(rooms).execute();
}
