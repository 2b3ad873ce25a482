import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, sql } from 'kysely';
import pRetry from 'p-retry';
import { databaseOutage, diskFull } from './outage.js';

const KEPT_STATEMENTS = 500;
const CACHE_KB = 48 * 1024;
const LOCK_WAIT_MS = 5000;
// Another process may be migrating, which takes long on a large database.
const MIGRATION_WAIT_MS = 10 * 60_000;

// Kysely would run migrations outside a transaction, where a crash leaves half a schema.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  createAdapter() {
    return new TransactionalAdapter();
  }
}

function reportingOutages(run) {
  try {
    return run();
  } catch (error) {
    if (error.code === 'SQLITE_FULL') throw diskFull(error);
    throw /^SQLITE_(IOERR|BUSY|CANTOPEN|READONLY)/.test(error.code) ? databaseOutage(error) : error;
  }
}

// The switch turns a read lock into a write lock. SQLite never waits for that, since two
// processes that did so would wait for each other.
const switchToWal = (database) =>
  pRetry(() => database.pragma('journal_mode = WAL'), {
    minTimeout: 10,
    maxRetryTime: LOCK_WAIT_MS,
    shouldRetry: ({ code }) => code === 'SQLITE_BUSY',
  });

export async function sqliteEngine(file) {
  const database = new Database(file, { timeout: LOCK_WAIT_MS });
  await switchToWal(database);
  // FULL syncs each commit, so whatever was acknowledged survives a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  database.pragma('foreign_keys = ON');
  database.pragma(`cache_size = -${CACHE_KB}`);

  const statements = new Map();
  function prepare(text) {
    if (statements.has(text)) return statements.get(text);
    // Taking the write lock at once keeps an operator's command from failing a request halfway.
    const statement = reportingOutages(() =>
      database.prepare(text === 'begin' ? 'begin immediate' : text),
    );
    const kept = {
      reader: statement.reader,
      all: (values) => reportingOutages(() => statement.all(values)),
      // After a full disk SQLite has rolled back by itself.
      run: (values) =>
        text === 'rollback' && !database.inTransaction
          ? {}
          : reportingOutages(() => statement.run(values)),
    };
    if (statements.size >= KEPT_STATEMENTS) statements.clear();
    statements.set(text, kept);
    return kept;
  }

  function scrub() {
    // Waiting for a backup to end would hold up the whole server. The next call does the work then.
    database.pragma('busy_timeout = 0');
    try {
      database.pragma('wal_checkpoint(TRUNCATE)');
    } finally {
      database.pragma(`busy_timeout = ${LOCK_WAIT_MS}`);
    }
  }

  // Rebuilding a table drops the old one, which would empty its children. The pragma does nothing
  // inside a transaction, so it goes around the whole run.
  async function changingSchema(work) {
    database.pragma('foreign_keys = OFF');
    database.pragma(`busy_timeout = ${MIGRATION_WAIT_MS}`);
    try {
      return await work();
    } finally {
      database.pragma(`busy_timeout = ${LOCK_WAIT_MS}`);
      database.pragma('foreign_keys = ON');
    }
  }

  return {
    name: 'sqlite',
    changingSchema,
    tablesWithOrphans: async () =>
      database.prepare('select distinct "table" from pragma_foreign_key_check').pluck().all(),
    dialect: new Dialect({ database: { prepare, close: () => database.close() } }),
    // A statement runs on this thread, where nothing can interrupt it.
    giveUpAfter() {},
    scrub: (kysely) => kysely.connection().execute(scrub),
    among: (values) => sql`in (select value from json_each(${JSON.stringify(values)}))`,
    given(columns) {
      const rows = columns[0].values.map((_, row) => columns.map(({ values }) => values[row]));
      const cells = sql.raw(columns.map(({ name }, at) => `value ->> ${at} as ${name}`).join());
      return sql`(select ${cells} from json_each(${JSON.stringify(rows)}))`;
    },
    // Transactions already run one at a time.
    lock: async () => {},
  };
}
