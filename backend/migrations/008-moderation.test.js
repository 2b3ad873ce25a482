import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { openDatabase } from '../app/gateways/database/index.js';
import { migrate } from '../app/gateways/database/migrate.js';
import { freshPostgres } from '../test/support/postgres.js';
import { scratchFolder } from '../test/support/processes.js';
import { ENGINES } from '../test/support/world.js';
import { MIGRATIONS } from './index.js';

const DEFAULT_NOTE = 'This broke our community rules (holds a qr code; something else).';
const TYPED_NOTE = 'This broke our community rules (the third one).';
const PHOTO = { id: 'photo', kind: 'photo' };
const MESSAGE = { id: 'message', kind: 'message', text: 'Rude' };

/** Rows as the first release wrote them. A notice's id comes just before its decision's. */
async function addFirstReleaseRows(db) {
  await db.insert('users', [
    { id: 'staff', role: 'moderator', status: 'active' },
    { id: 'sam', role: 'member', status: 'suspended' },
  ]);
  const file = {
    targetUserId: 'sam',
    status: 'actioned',
    priority: 1,
    reasons: '[]',
    createdAt: 1,
  };
  await db.insert('cases', [
    { ...file, id: 'held', kind: 'photo', text: 'The member asks for a person to look again.' },
    { ...file, id: 'reported', kind: 'report', text: null },
  ]);
  for (const [id, caseId, note, item, reversed] of [
    ['1', 'held', DEFAULT_NOTE, PHOTO, 0],
    ['2', 'reported', TYPED_NOTE, MESSAGE, 1],
    ['3', 'reported', TYPED_NOTE, MESSAGE, 0],
    ['4', 'reported', TYPED_NOTE, MESSAGE, 0],
  ]) {
    const both = { note, createdAt: 1 };
    const notice = { id: `${id}a`, userId: 'sam', kind: 'removed', content: item.kind };
    await db.insert('notices', { ...both, ...notice });
    await db.insert('decisions', {
      ...{ ...both, id: `${id}b`, caseId, targetUserId: 'sam', moderatorId: 'staff', reversed },
      ...{ action: 'remove', removed: JSON.stringify([item]) },
    });
  }
  const idea = { title: 'An idea', text: '', status: 'open', votes: 1 };
  await db.insert('ideas', [
    { ...idea, id: 'honest', authorId: 'staff' },
    { ...idea, id: 'spam', authorId: 'sam' },
  ]);
  await db.insert('ideaVotes', [
    { userId: 'sam', ideaId: 'honest' },
    { userId: 'staff', ideaId: 'spam' },
  ]);
}

for (const { engine, skip } of ENGINES) {
  test(`the first release's decisions gain their meaning (${engine})`, { skip }, async (t) => {
    const database = engine === 'postgres' ? await freshPostgres() : null;
    const sqliteFile = path.join(scratchFolder(), 'app.sqlite');
    const db = await openDatabase({ sqliteFile, databaseUrl: database?.url });
    t.after(() => db.close().then(database?.drop));
    await migrate(db, { '001-first': MIGRATIONS['001-first'] });
    await addFirstReleaseRows(db);
    await migrate(db);

    const rows = async (query) => (await query).map(Object.values);
    const decisions = await db.all`select note, reasons, removed from decisions order by id`;
    assert.deepEqual(
      decisions.map(({ note, reasons, removed }) => [note, reasons, JSON.parse(removed)[0].was]),
      [
        ['', '["qr_code"]', 'held'],
        [TYPED_NOTE, '[]', 'up'],
        [TYPED_NOTE, '[]', 'up'],
        [TYPED_NOTE, '[]', 'down'],
      ],
    );
    assert.deepEqual(
      await rows(db.all`select decision_id, subject, reasons from notices order by id`),
      [
        ['1b', 'photo', '["qr_code"]'],
        ['3b', null, '[]'],
        ['4b', null, '[]'],
      ],
    );
    assert.deepEqual(await rows(db.all`select second_look, text from cases order by id`), [
      [1, null],
      [0, null],
    ]);
    assert.deepEqual(await rows(db.all`select id, votes, withheld from ideas order by id`), [
      ['honest', 0, 0],
      ['spam', 1, 1],
    ]);
  });
}
