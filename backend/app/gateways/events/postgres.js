import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectionOptions } from '../database/postgres.js';
import { LocalEvents } from './local.js';

const CHANNEL = 'events';
const RETRY_MS = 500;
const PROBE_MS = 10_000;

const notify = (db, payloads) =>
  db.send`select count(pg_notify(${CHANNEL}, payload)) from unnest(cast(${payloads} as text[])) payload`;

/** Also carries each event to the other nodes, in the transaction that caused it. */
export class PostgresEvents extends LocalEvents {
  #node = `${randomBytes(6).toString('hex')} `;
  #url;
  #client;
  #timer;
  #closed = false;
  #waiting = [];
  #notified = Promise.resolve();

  constructor(url) {
    super();
    this.#url = url;
  }

  async publish(db, ...events) {
    const payloads = events.map((event) => this.#node + JSON.stringify(event));
    super.publish(db, ...events);
    await (db.inTransaction ? notify(db, payloads) : this.#notifyTogether(db, payloads));
  }

  /** Notifying commits take turns across the whole database, so those that wait here share one. */
  #notifyTogether(db, payloads) {
    if (this.#waiting.push(payloads) === 1) {
      const flush = () => notify(db, this.#waiting.splice(0).flat());
      this.#notified = this.#notified.then(flush, flush);
    }
    return this.#notified;
  }

  async listen() {
    const client = new pg.Client({ ...connectionOptions(this.#url), query_timeout: PROBE_MS });
    const lost = () => this.#lose(client);
    client.on('error', lost).on('end', lost);
    client.on('notification', ({ payload }) => {
      if (!payload.startsWith(this.#node))
        this.emit('event', JSON.parse(payload.slice(this.#node.length)));
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      client.end();
      throw error;
    }
    if (this.#closed) return client.end();
    this.#client = client;
    // A link that died silently would otherwise look like a quiet one.
    this.#timer = setInterval(() => client.query('select 1').catch(lost), PROBE_MS);
  }

  #lose(client) {
    if (client !== this.#client) return;
    this.#drop();
    this.emit('gap');
    this.#retry();
  }

  #retry() {
    if (this.#closed) return;
    this.#timer = setTimeout(
      () =>
        this.listen().then(
          () => this.emit('gap'),
          () => this.#retry(),
        ),
      RETRY_MS,
    );
  }

  #drop() {
    const client = this.#client;
    this.#client = undefined;
    clearInterval(this.#timer);
    return client?.end();
  }

  async close() {
    this.#closed = true;
    await this.#drop();
  }
}
