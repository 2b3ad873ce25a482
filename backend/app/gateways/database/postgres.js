import { PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { databaseOutage, diskFull } from './outage.js';

const NAMED_STATEMENTS = 500;
const LONGEST_NAMED = 8000;

// Statements whose answer nobody reads go out without waiting for it. If one fails, the transaction
// is aborted and its next statement or its commit says so.
const UNREAD =
  /^(begin$|select pg_advisory_xact_lock|select pg_notify\(\$1, \$2\) as in_transaction)/;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

function asOutage(error) {
  if (error.code === '53100') return diskFull(error);
  const passing =
    !(error instanceof pg.DatabaseError) || /^(08|25006|28|3D|53|57|58)/.test(error.code);
  return passing ? databaseOutage(error) : error;
}

export const connectionOptions = (url) => ({
  connectionString: url,
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

export function postgresEngine(url) {
  const pool = new pg.Pool({
    ...connectionOptions(url),
    types,
    pipeline: true,
    idleTimeoutMillis: 300_000,
  });
  // A dropped link also fails the query that was using it, which is where it is reported.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  // A named statement is parsed once for each connection.
  const names = new Map();
  function nameOf(text, values) {
    if (
      !names.has(text) &&
      values.length &&
      text.length < LONGEST_NAMED &&
      names.size < NAMED_STATEMENTS
    ) {
      names.set(text, `s${names.size}`);
    }
    return names.get(text);
  }

  async function connect() {
    const client = await pool.connect().catch((error) => Promise.reject(asOutage(error)));
    let unreadFailure;
    return {
      release: (discard) => client.release(discard),
      query(text, values) {
        const answer = client.query({ name: nameOf(text, values), text, values });
        if (!UNREAD.test(text)) {
          return answer.catch((error) => Promise.reject(asOutage(unreadFailure ?? error)));
        }
        answer.catch((error) => (unreadFailure ??= error));
        return { rows: [] };
      },
    };
  }

  return {
    name: 'postgres',
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }),
    among: (values) => sql`= any(${values})`,
    lock: (kysely, name) =>
      sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(kysely),
  };
}
