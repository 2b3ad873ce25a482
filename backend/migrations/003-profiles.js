import { sql } from 'kysely';

const SECOND_LOOK = 30 * 24 * 60 * 60 * 1000;
const PAGE = 2000;

const COLUMNS = `
alter table profiles add column pronouns text;
alter table profiles add column causes text not null default '[]';
alter table profiles add column answers text not null default '[]';
alter table profiles add column language text;
alter table profiles add column name_reserved integer not null default 0;

alter table media add column middle_key integer;
alter table media add column square_key integer;
alter table media add column refresh_at bigint;
alter table barred_pictures add column middle_key integer;
alter table barred_pictures add column square_key integer;
create index barred_pictures_by_media on barred_pictures (media_id)
`;

// Photos are given their square's hash, and clips that may hold Opus are converted, by a job.
// A photo's case keeps its file, now that a rejected photo's is erased.
const rows = (now) => `
update media set refresh_at = 0 where fingerprint is not null or content_type = 'audio/mp4';
update media set erase_at = ${now + SECOND_LOOK} where status = 'rejected';
insert into case_media (media_id, case_id)
  select m.id, c.id from cases c join media m on m.id = c.media_id
  where c.status = 'open' or c.erase_at is not null on conflict do nothing
`;

const INDEXES = `
create index media_to_refresh on media (refresh_at) where refresh_at is not null;
create index media_by_middle on media (middle_key) where middle_key is not null;
create index media_by_square on media (square_key) where square_key is not null;
create index barred_pictures_by_middle on barred_pictures (middle_key);
create index barred_pictures_by_square on barred_pictures (square_key)
`;

async function run(db, statements) {
  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}

// The key is these bits of the fifth hash in a fingerprint: its coarsest frequencies.
const HASH_BYTES = 32;
const KEY_BITS = [
  0, 1, 16, 17, 2, 32, 18, 33, 3, 48, 34, 19, 49, 35, 50, 4, 64, 20, 65, 51, 36, 66, 5, 80, 21, 81,
  52, 67, 37, 82,
];

function middleKeyOf(fingerprint) {
  const hash = Buffer.from(fingerprint, 'base64').subarray(4 * HASH_BYTES, 5 * HASH_BYTES);
  if (hash.length < HASH_BYTES) return null;
  return KEY_BITS.reduce((key, at, bit) => key | (((hash[at >> 3] >> (at & 7)) & 1) << bit), 0);
}

/** Gives each stored fingerprint the key that it is now found by. */
async function addKeys(db, tableName, idColumn) {
  const [table, id] = [sql.table(tableName), sql.ref(idColumn)];
  for (let after = ''; after !== undefined;) {
    const { rows: page } = await sql`select ${id} as id, fingerprint from ${table}
      where ${id} > ${after} and fingerprint is not null order by ${id} limit ${PAGE}`.execute(db);
    const keyed = page.flatMap((row) => {
      const middleKey = middleKeyOf(row.fingerprint);
      return middleKey === null ? [] : [sql`(${row.id}, ${sql.lit(middleKey)})`];
    });
    if (keyed.length) {
      await sql`with given (given_id, given_key) as (values ${sql.join(keyed)})
        update ${table} set middle_key = given_key from given where ${id} = given_id`.execute(db);
    }
    after = page.at(-1)?.id;
  }
}

export async function up(db) {
  await run(db, COLUMNS);
  await run(db, rows(Date.now()));
  await addKeys(db, 'media', 'id');
  await addKeys(db, 'barred_pictures', 'media_id');
  await run(db, INDEXES);
}
