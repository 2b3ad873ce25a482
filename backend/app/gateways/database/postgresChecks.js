// What is wrong with a DATABASE_URL that the driver's own error would not say.
import pg from 'pg';
import { SetupError } from '../../errors.js';
import { asOutage, connectionOptions } from './postgres.js';

const ROUNDS = 5;
const CERTIFICATE_FAULT = /CERT|SELF_SIGNED|UNABLE_TO_VERIFY/;

const processOf = async (client) =>
  (await client.query('select pg_backend_pid() as pid')).rows[0].pid;

/** A pooler that lends connections by the transaction gives two clients one process, or one client two. */
async function keepsSessions(one, other) {
  const own = await processOf(one);
  for (let round = 0; round < ROUNDS; round++) {
    if ((await processOf(one)) !== own || (await processOf(other)) === own) return false;
  }
  return true;
}

const untrusted = ({ message }) =>
  new SetupError(
    `The certificate of the database at DATABASE_URL was refused: ${message}. Unlike psql, this server checks it under sslmode=require too, as under verify-full. Add sslrootcert=/path/to/ca.pem, or use sslmode=no-verify to encrypt without checking.`,
  );

export async function checkConnection(url) {
  const clients = [];
  try {
    while (clients.length < 2) {
      clients.push(new pg.Client({ ...connectionOptions(url), query_timeout: 15_000 }));
      await clients
        .at(-1)
        .on('error', () => {})
        .connect();
    }
    if (await keepsSessions(...clients)) return;
  } catch (error) {
    throw CERTIFICATE_FAULT.test(error.code) ? untrusted(error) : asOutage(error);
  } finally {
    await Promise.all(clients.map((client) => client.end()));
  }
  throw new SetupError(
    'DATABASE_URL leads to a pooler in transaction or statement mode, such as PgBouncer, where nodes cannot hear each other. Use pool_mode = session, or connect to PostgreSQL itself.',
  );
}
