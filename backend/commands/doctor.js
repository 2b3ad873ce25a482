// Each check gives a sentence on what it found, or throws one on what to fix.
import { DAY, HOUR } from '@left-leaning-dating/rules';
import { isLocalSender } from '../app/config.js';
import { SetupError } from '../app/errors.js';
import { openDatabase } from '../app/gateways/database/index.js';
import { pendingMigrations } from '../app/gateways/database/migrate.js';
import { verifySmtp } from '../app/gateways/mail.js';
import { randomId } from '../app/services/common/ids.js';
import { checkRegion } from '../app/services/operator/operator.js';
import { checkSecret } from '../app/services/operator/secret.js';
import { databaseTrouble, openFiles } from '../app/wiring.js';
import { needSqlite } from './needs.js';
import { lastBackup } from './storage.js';

const OLDEST_BACKUP = 2 * DAY;

function fix(advice) {
  throw new SetupError(advice);
}

/** Without migrating it, since an older server may be running on it. */
async function inDatabase(config, work) {
  if (!config.databaseUrl) needSqlite(config);
  let db;
  try {
    db = await openDatabase(config);
    return await work(db);
  } catch (error) {
    if (error.code === '42P01')
      fix('It is empty. Start the server once, or run the migrate command.');
    throw databaseTrouble(config, error);
  } finally {
    await db?.close();
  }
}

const database = (config) =>
  inDatabase(config, async (db) => {
    if ((await pendingMigrations(db)).length)
      fix('It is from an earlier release. Back up, then start this one.');
    await checkRegion({ db, config });
    await checkSecret({ db, config });
    return 'It answers, is up to date, and fits SERVER_SECRET and REGION.';
  });

async function mediaStore(config) {
  const [files, key] = [openFiles(config), `doctor-${randomId()}`];
  const advice = config.bucket
    ? 'Check BUCKET_URL, its keys, and that the bucket exists.'
    : `Check that this user can write to ${config.mediaDir}, and that the disk has space.`;
  try {
    await files.put(key, Buffer.from(key));
    await files.get(key);
    await files.remove(key);
  } catch ({ cause }) {
    fix(`It failed (${cause.cause?.code ?? cause.code ?? cause.name}). ${advice}`);
  }
  return 'A file was written, read and deleted.';
}

async function mailServer({ smtp }) {
  if (!smtp) fix('Set SMTP_URL. Until then, codes are only printed in the terminal.');
  await verifySmtp(smtp).catch(({ message }) =>
    fix(`It failed (${message}). Check SMTP_URL. Away from loopback it must offer TLS.`),
  );
  if (isLocalSender(smtp.from)) fix('Set MAIL_FROM to an address at your own domain.');
  return 'It accepts a connection with these settings. No mail was sent.';
}

function publicUrl({ publicUrl, trustProxy, production }) {
  if (!publicUrl) fix('Set PUBLIC_URL, or mail has no links.');
  const { protocol, pathname } = new URL(publicUrl);
  if (protocol !== 'https:')
    fix('PUBLIC_URL must begin with https://, or sessions travel in clear.');
  if (pathname !== '/')
    fix('PUBLIC_URL must have no path: the app is served from the top of its domain.');
  if (!trustProxy) fix("Set TRUST_PROXY to your proxy's address, or all visitors share one limit.");
  if (!production) fix('Set NODE_ENV=production, which refuses unsafe settings.');
  return 'The settings fit together. The address itself was not visited.';
}

const contact = ({ operator }) =>
  operator.name && operator.contact
    ? `Members are told to write to ${operator.contact}.`
    : fix('Set OPERATOR_NAME and OPERATOR_CONTACT. The legal pages show them.');

async function backup(config) {
  const advice = config.databaseUrl
    ? 'Run pg_dump daily, followed by the note-backup command.'
    : 'Run the backup command daily.';
  const last = await lastBackup(config);
  if (!last) fix(`None is recorded. ${advice}`);
  const age = Date.now() - last;
  const found = `The last was ${Math.floor(age / HOUR)} h ago.`;
  return age > OLDEST_BACKUP ? fix(`${found} ${advice}`) : found;
}

const CHECKS = {
  Database: database,
  'Media store': mediaStore,
  'Mail server': mailServer,
  'Public URL': publicUrl,
  Contact: contact,
  Backup: backup,
};

export async function doctor(config) {
  let problems = 0;
  for (const [name, check] of Object.entries(CHECKS)) {
    try {
      console.log(`ok   ${name}: ${await check(config)}`);
    } catch (error) {
      problems += 1;
      console.log(`FIX  ${name}: ${error.message}`);
    }
  }
  if (problems) fix(`To fix: ${problems} of ${Object.keys(CHECKS).length}.`);
}
