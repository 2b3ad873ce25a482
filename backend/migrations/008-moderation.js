import { sql } from 'kysely';

const DIALECTS = {
  postgres: { key: 'text collate "C"', byKey: '' },
  sqlite: { key: 'text', byKey: 'without rowid' },
};

const statements = ({ key, byKey }) => `
alter table cases add column group_id ${key};
alter table cases add column resembles_id ${key};
alter table cases add column second_look integer not null default 0;
create index cases_open_by_group on cases (group_id, priority, id) where status = 'open' and group_id is not null;
create index cases_by_suspension on cases (suspension_id) where suspension_id is not null;
update cases set second_look = 1, text = null where kind = 'photo' and text is not null;

create table case_marks (
  mark ${key} not null,
  case_id ${key} not null references cases (id) on delete cascade,
  media_id ${key},
  primary key (mark, case_id)
) ${byKey};
create index case_marks_by_case on case_marks (case_id);

create table case_viewers (
  moderator_id ${key} primary key references users (id),
  case_id ${key} not null references cases (id) on delete cascade,
  until bigint not null
);

alter table reports add column client_id ${key};
alter table reports add column by_staff integer not null default 0;
create unique index reports_by_client on reports (reporter_id, client_id) where client_id is not null;

alter table decisions add column reasons text not null default '[]';
alter table decisions add column reverses ${key};

alter table notices add column reasons text not null default '[]';
alter table notices add column decision_id ${key};
alter table notices add column subject ${key};

alter table ideas add column client_id ${key};
alter table ideas add column withheld integer not null default 0;
alter table idea_votes add column withheld integer not null default 0;
update ideas set withheld = 1 where author_id in (select id from users where status = 'suspended');
update idea_votes set withheld = 1 where user_id in (select id from users where status = 'suspended');
update ideas set votes = votes - (select count(*) from idea_votes where idea_id = ideas.id and withheld = 1)
  where id in (select idea_id from idea_votes where withheld = 1);
create unique index ideas_by_client on ideas (author_id, client_id) where client_id is not null;
drop index ideas_by_votes;
create index ideas_on_board on ideas
  ((votes + case status when 'hidden' then 0 when 'built' then 100000000 else 200000000 end), id)
  where withheld = 0
`;

// The first release stored a default reason as one English sentence, made of these.
const DEFAULT_NOTE = /^This broke our community rules \((.*)\)\.$/;
const REASON_OF = {
  'harassment or hate': 'harassment',
  'fake profile or scam': 'fake',
  'sexual or explicit content': 'explicit',
  'may be under 18': 'underage',
  'something else': 'other',
  'may be explicit': 'explicit',
  'may be suggestive': 'explicit',
  'a face may be under 18': 'underage',
  'holds a qr code': 'qr_code',
  'same as a picture that staff removed': 'removed_before',
  'close to a picture that staff removed': 'removed_before',
  'close to a picture of a suspended account': 'other',
  'the automatic check failed three times': 'other',
};

async function storeReasonsAsMeaning(db, table) {
  const { rows } = await sql`select distinct note from ${sql.table(table)}
    where note like 'This broke our community rules (%'`.execute(db);
  for (const { note } of rows) {
    const found = DEFAULT_NOTE.exec(note)?.[1].split('; ');
    if (!found?.every((label) => Object.hasOwn(REASON_OF, label))) continue;
    const named = new Set(found.map((label) => REASON_OF[label]));
    if (named.size > 1) named.delete('other');
    const reasons = JSON.stringify([...named]);
    await db.updateTable(table).set({ note: '', reasons }).where('note', '=', note).execute();
  }
}

/** Notes how each removed item stood before its decision, which is what a reversal goes back to. */
async function noteEarlierStates(db, decisions) {
  const down = new Set();
  for (const { id, caseKind, reversed, items } of decisions) {
    const removed = items.map((item) => {
      const listedTwice = (item.kind === 'message' || item.kind === 'photo') && down.has(item.id);
      if (!reversed) down.add(item.id);
      return { ...item, was: caseKind === 'photo' ? 'held' : listedTwice ? 'down' : 'up' };
    });
    await sql`update decisions set removed = ${JSON.stringify(removed)} where id = ${id}`.execute(
      db,
    );
  }
}

/** A notice was written just before its decision. One whose decision was reversed is no longer true. */
async function tieNoticesToDecisions(db) {
  await sql`update notices set subject = case when content in ('photo', 'message') then null else content end,
    decision_id = (select min(id) from decisions where target_user_id = notices.user_id and id > notices.id)
    where kind = 'removed'`.execute(db);
  await sql`delete from notices where decision_id in (select id from decisions where reversed = 1)`.execute(
    db,
  );
  const { rows } = await sql`select n.id, d.removed from notices n
    join decisions d on d.id = n.decision_id where n.content = 'photo'`.execute(db);
  for (const { id, removed } of rows) {
    const photos = JSON.parse(removed).filter(({ kind }) => kind === 'photo');
    if (photos.length === 1)
      await sql`update notices set subject = ${photos[0].id} where id = ${id}`.execute(db);
  }
}

export async function up(db, engine) {
  for (const statement of statements(DIALECTS[engine]).split(';')) {
    await sql.raw(statement).execute(db);
  }
  for (const table of ['decisions', 'notices']) await storeReasonsAsMeaning(db, table);
  const { rows } = await sql`select d.id, d.removed, d.reversed, c.kind as case_kind
    from decisions d join cases c on c.id = d.case_id where d.removed <> '[]' order by d.id`.execute(
    db,
  );
  await noteEarlierStates(
    db,
    rows.map((row) => ({ ...row, items: JSON.parse(row.removed) })),
  );
  await tieNoticesToDecisions(db);
}
