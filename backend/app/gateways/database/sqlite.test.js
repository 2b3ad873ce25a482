import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { scratchFolder } from '../../../test/support/processes.js';
import { openDatabase } from './index.js';

test('a new database opens while another process is still creating it', async (t) => {
  const sqliteFile = path.join(scratchFolder(), 'app.sqlite');
  const other = new Database(sqliteFile).exec('begin immediate');
  await import('./sqlite.js');
  const opening = openDatabase({ sqliteFile });
  setTimeout(() => other.close(), 50);
  const db = await opening;
  t.after(() => db.close());
  assert.deepEqual(await db.one`pragma journal_mode`, { journalMode: 'wal' });
});
