import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectionOptions } from '../database/postgres.js';
import { LocalEvents } from './local.js';
import { CHANNEL, GAP, LEAVING, Relay, notify, pieceReader } from './relay.js';

const RETRY_MS = 500;
const PROBE_MS = 10_000;
const BEAT_MS = 1000;
/** A node unheard for this many of our own beats has died, perhaps between a commit and its relay. */
const SILENT_BEATS = 10;
/** A node that has listened for this many beats, and heard of no other, relays nothing until it does. */
const LONELY_BEATS = 3;

/** These change who hears what, so every node must get them in the order of their commits. */
const changesAudience = ({ membership, sight, end }) => membership || sight || end;

/**
 * Also carries each event to the other nodes. Commits that notify take turns across the whole database,
 * each until it is on disk, so ordinary events follow their commit instead of joining it.
 */
export class PostgresEvents extends LocalEvents {
  #node = randomBytes(6).toString('hex');
  #url;
  #relay;
  #client;
  #timer;
  #beatMs;
  #beating;
  #closed = false;
  /** Each other node, with the number of beats since it was last heard. */
  #silences = new Map();
  #beatsListened = 0;

  constructor(url, db, { beatMs = BEAT_MS } = {}) {
    super();
    this.#url = url;
    this.#relay = new Relay((events) => notify(db, this.#node, events));
    this.#beatMs = beatMs;
  }

  async publish(db, ...events) {
    super.publish(db, ...events);
    if (events.some(changesAudience)) await notify(db, this.#node, events);
    else db.afterCommit(() => this.#isAlone || this.#relay.add(events));
  }

  get #isAlone() {
    return this.#beatsListened > LONELY_BEATS && !this.#silences.size;
  }

  #beat() {
    this.#relay.add([]);
    if (this.#client) this.#beatsListened += 1;
    for (const [node, beats] of this.#silences) this.#silences.set(node, beats + 1);
    const dead = [...this.#silences].filter(([, beats]) => beats > SILENT_BEATS);
    for (const [node] of dead) this.#silences.delete(node);
    if (dead.length) this.emit('gap');
  }

  #hear(node, events) {
    this.#silences.set(node, 0);
    for (const event of events) {
      if (event === LEAVING) this.#silences.delete(node);
      else if (event === GAP) this.emit('gap');
      else this.emit('event', event);
    }
  }

  async listen() {
    const client = new pg.Client({ ...connectionOptions(this.#url), query_timeout: PROBE_MS });
    const lost = () => this.#lose(client);
    client.on('error', lost).on('end', lost);
    const read = pieceReader();
    client.on('notification', ({ payload }) => {
      const [node] = payload.split(' ', 1);
      if (node !== this.#node) this.#hear(node, read(payload));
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
    this.#beating ??= setInterval(() => this.#beat(), this.#beatMs);
    this.#beat();
    // A link that died silently would otherwise look like a quiet one.
    this.#timer = setInterval(() => client.query('select 1').catch(lost), PROBE_MS);
  }

  #lose(client) {
    if (client !== this.#client) return;
    // Another node may have started while this link was dead without showing it.
    if (this.#isAlone) this.#relay.add([GAP]);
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
    this.#silences.clear();
    this.#beatsListened = 0;
    clearInterval(this.#timer);
    return client?.end();
  }

  async close() {
    this.#closed = true;
    clearInterval(this.#beating);
    await Promise.all([this.#relay.close(), this.#drop()]);
  }
}
