// A backup is laid out like DATA_DIR: app.sqlite, media/ and secret.
import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, open, readdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { dataPaths } from '../app/config.js';
import { SetupError } from '../app/errors.js';
import { openDatabase } from '../app/gateways/database/index.js';
import { migrate as migrateSchema } from '../app/gateways/database/migrate.js';
import { folderFiles } from '../app/gateways/files/folder.js';
import * as secrets from '../app/services/operator/secret.js';
import { openFiles, openMigrated } from '../app/wiring.js';
import { copyFiles, filesOf } from './files.js';
import { needSqlite } from './needs.js';
import { copyRows, refuseIfInUse, tablesOf } from './rows.js';

const MOST_SNAPSHOTS = 5;

async function using(opening, work) {
  const db = await opening;
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

/** A disk or a store that fails is the operator's to mend, so it gets a sentence and no stack. */
const explained =
  (what, work) =>
  (...given) =>
    work(...given).catch((error) => {
      if (error instanceof SetupError || !error.code) throw error;
      const { message, code } = error.cause ?? error;
      const hint = code && !message.includes(code) ? ` (${code})` : '';
      throw new SetupError(`The ${what} failed: ${message.replace(/\.$/, '')}${hint}.`);
    });

const removeSqlite = (file) =>
  Promise.all(['', '-wal', '-shm'].map((end) => rm(file + end, { force: true })));

/** Through the file store, which writes it whole, for its owner only, and syncs the folder. */
const keepSecret = ({ dataDir, secretFile }, secret) =>
  folderFiles(dataDir).put(path.basename(secretFile), secret);

/** The database takes its name only when it is whole, so that work cut short is never mistaken for finished. */
async function putInPlace(draft, file) {
  const handle = await open(draft, 'r+');
  await handle.chmod(0o600);
  await handle.sync().finally(() => handle.close());
  await rename(draft, file);
}

const lacking = (missing) =>
  missing.length ? ` Media files that were missing: ${missing.length}, such as ${missing[0]}.` : '';

export const migrate = (config) => using(openMigrated(config), () => 'The database is up to date.');

export const changeSecret = (config) =>
  using(openMigrated(config), async (db) => {
    const accounts = await secrets.changeSecret({ db, config });
    return `The database now goes with this SERVER_SECRET. Accounts carried over: ${accounts}.`;
  });

const BACKUP_NOTE = 'last-backup';

export const noteBackup = explained('note', async ({ dataDir }) => {
  await folderFiles(dataDir).put(BACKUP_NOTE, new Date().toISOString());
  return 'Noted.';
});

/** The time of the last backup that was made or noted from this data folder, or NaN. */
export const lastBackup = async ({ dataDir }) =>
  Date.parse(await folderFiles(dataDir).get(BACKUP_NOTE));

export const backUp = explained('backup', async (config, folder) => {
  if (config.databaseUrl) {
    throw new SetupError('This backs up SQLite; for PostgreSQL use pg_dump (docs/operating.md).');
  }
  needSqlite(config);
  const backup = dataPaths(folder);
  await mkdir(backup.dataDir, { recursive: true, mode: 0o700 });
  if ((await readdir(backup.dataDir)).length) {
    throw new SetupError(`${backup.dataDir} is not empty; name a new folder for each backup.`);
  }

  await using(openDatabase(config), (db) => secrets.checkSecret({ db, config }));

  const draft = `${backup.sqliteFile}.partial`;
  const [live, kept] = [openFiles(config), folderFiles(backup.mediaDir)];
  const copied = new Set();
  let files;
  let missing = [];
  // A file can be deleted between the snapshot and its copying. A newer snapshot then knows that.
  for (let snapshots = 0; snapshots < MOST_SNAPSHOTS; snapshots += 1) {
    await removeSqlite(draft);
    // Not migrated: a newer release may be backing up an older server that is still running.
    await using(openDatabase(config), (db) => db.run`vacuum into ${draft}`);
    files = await using(openDatabase({ sqliteFile: draft }), filesOf);
    const before = new Set(missing);
    missing = await copyFiles(files, live, kept, copied);
    if (missing.every((key) => before.has(key))) break;
  }
  const known = new Set(files.map(({ key }) => key));
  for (const key of copied) if (!known.has(key)) await kept.remove(key);

  await putInPlace(draft, backup.sqliteFile);
  await keepSecret(backup, config.secret);
  await noteBackup(config);
  return `Backed up to ${backup.dataDir}.${lacking(missing)}`;
});

/** SQLite takes an empty file for a sound database, hence the look at its tables. */
const isSound = (sqliteFile) =>
  using(openDatabase({ sqliteFile }), async (db) => {
    const { quickCheck } = await db.one`pragma quick_check(1)`;
    return quickCheck === 'ok' && (await tablesOf(db)).length > 0;
  }).catch((error) =>
    /^SQLITE_(CORRUPT|NOTADB)/.test(error.code) ? false : Promise.reject(error),
  );

export const restore = explained('restore', async (config, folder) => {
  const backup = dataPaths(folder);
  if (![backup.sqliteFile, backup.secretFile].every(existsSync)) {
    throw new SetupError(
      `${backup.dataDir} is not a finished backup: it needs app.sqlite and secret.`,
    );
  }
  const secret = (await readFile(backup.secretFile, 'utf8')).trim();
  if (process.env.SERVER_SECRET?.trim() && config.secret !== secret) {
    throw new SetupError(
      `Set SERVER_SECRET to the one in ${backup.secretFile}, or bans would be lost.`,
    );
  }
  if (config.databaseUrl) await using(openMigrated(config), refuseIfInUse);
  else if (existsSync(config.sqliteFile)) {
    throw new SetupError(
      `${config.dataDir} already holds a database; move that folder aside first.`,
    );
  }

  // Migrations run on a copy, and the backup stays as it is.
  const draft = `${config.sqliteFile}.partial`;
  await removeSqlite(draft);
  try {
    await copyFile(backup.sqliteFile, draft);
    await chmod(draft, 0o600);
    if (!(await isSound(draft))) throw new SetupError(`${backup.sqliteFile} is damaged.`);
    const missing = await using(
      openMigrated({ region: config.region, sqliteFile: draft }),
      async (db) => {
        const absent = await copyFiles(
          await filesOf(db),
          folderFiles(backup.mediaDir),
          openFiles(config),
        );
        await keepSecret(config, secret);
        if (config.databaseUrl) await using(openMigrated(config), (to) => copyRows(db, to));
        return absent;
      },
    );
    if (!config.databaseUrl) {
      // A log left by an earlier database would be replayed into this one.
      await removeSqlite(config.sqliteFile);
      await putInPlace(draft, config.sqliteFile);
    }
    return `Restored from ${backup.dataDir}.${lacking(missing)}`;
  } finally {
    await removeSqlite(draft);
  }
});

/** A server that went on writing to SQLite would lose those rows, so none may have it open. */
async function takeAlone(db) {
  await db.all`pragma busy_timeout = 0`;
  await db.all`pragma locking_mode = exclusive`;
  await db
    .transaction(async () => {})
    .catch((error) => {
      if (error.cause?.code !== 'SQLITE_BUSY') throw error;
      throw new SetupError('Stop the server first: it is still using the SQLite database.');
    });
}

export const moveToPostgres = explained('move', async (config) => {
  if (!config.databaseUrl) throw new SetupError('Set DATABASE_URL to the database to move to.');
  needSqlite(config);
  const rows = await using(openDatabase({ sqliteFile: config.sqliteFile }), async (from) => {
    await takeAlone(from);
    await migrateSchema(from);
    return using(openMigrated(config), async (to) => {
      await refuseIfInUse(to);
      // Whatever the folder lacks is in the bucket already.
      if (config.bucket)
        await copyFiles(await filesOf(from), folderFiles(config.mediaDir), openFiles(config));
      return copyRows(from, to);
    });
  });
  return `Moved ${rows} rows. Start the server with DATABASE_URL set, and once all is well delete ${config.sqliteFile}.`;
});
