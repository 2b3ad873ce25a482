// `node backend/test/releases/dump.js` keeps a small community as this release stores it.
// Run it once for each release that adds a migration.
import { readFileSync, writeFileSync } from 'node:fs';
import { sql } from 'kysely';
import { tablesOf } from '../../commands/rows.js';
import { approvingChecker, setScene } from '../support/scene.js';
import { startWorld } from '../support/world.js';

const literal = (value) =>
  typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value);

const { version } = JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url)));
const world = await startWorld({ gateways: { checker: approvingChecker } });
const { member, moderator, matchId, message, heldEmail } = await setScene(world);
const { db, config } = world.ctx;

const facts = {
  now: world.clock.now(),
  secret: config.secret,
  memberToken: member.token,
  moderatorToken: moderator.token,
  matchId,
  firstMessage: message.text,
  heldEmail,
};
const lines = [`-- ${JSON.stringify(facts)}`];
for (const row of await db.all`select sql from sqlite_schema where sql is not null`) {
  lines.push(`${row.sql.replace(/\s+/g, ' ')};`);
}
for (const table of ['kysely_migration', 'kysely_migration_lock', ...(await tablesOf(db))]) {
  for (const row of await db.all`select * from ${sql.table(table)}`) {
    lines.push(`insert into ${table} values (${Object.values(row).map(literal)});`);
  }
}
writeFileSync(new URL(`${version}.sql`, import.meta.url), `${lines.join('\n')}\n`);
await world.stop();
