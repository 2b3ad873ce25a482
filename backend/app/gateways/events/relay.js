// How events travel between nodes: as JSON, in pieces that fit a NOTIFY, each headed by its sender.
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';

export const CHANNEL = 'relayed_events';

/** In base64, with its heading, this is under PostgreSQL's 8,000 bytes. */
const PIECE_BYTES = 5700;
const RETRY_MS = 500;
const MOST_WAITING = 10_000;

/** What one node tells the others besides events: that it is stopping, or that it lost some. */
export const [LEAVING, GAP] = ['leaving', 'gap'];

export function notify(db, node, events) {
  const bytes = Buffer.from(JSON.stringify(events));
  const count = Math.ceil(bytes.length / PIECE_BYTES);
  const payloads = Array.from({ length: count }, (_, at) => {
    const piece = bytes.toString('base64', at * PIECE_BYTES, (at + 1) * PIECE_BYTES);
    return `${node} ${count - at - 1} ${piece}`;
  });
  return db.send`select count(pg_notify(${CHANNEL}, payload)) from unnest(cast(${payloads} as text[])) payload`;
}

/** Gives `read(payload)`, which gives the events once their last piece has come. One commit's pieces come together. */
export function pieceReader() {
  const pieces = [];
  return (payload) => {
    const [, remaining, piece] = payload.split(' ');
    pieces.push(Buffer.from(piece, 'base64'));
    return remaining === '0' ? JSON.parse(Buffer.concat(pieces.splice(0))) : [];
  };
}

/** Sends in order, one statement at a time, whatever has gathered meanwhile, and tries until it has gone. */
export class Relay {
  #waiting = [];
  #inTurn = pLimit(1);
  #closing = false;
  #lost = false;

  constructor(send) {
    this.send = send;
  }

  add(events) {
    if (this.#waiting.length > MOST_WAITING) this.#waiting = [GAP];
    this.#waiting.push(...events);
    if (!this.#inTurn.pendingCount) this.#inTurn(() => this.#flush());
  }

  async #flush() {
    const events = this.#waiting.splice(0);
    while (!this.#lost) {
      try {
        return await this.send(events);
      } catch {
        // Then it takes no leave either, so the others find it silent and have their clients catch up.
        if (this.#closing) this.#lost = true;
        else await sleep(RETRY_MS);
      }
    }
  }

  close() {
    this.#closing = true;
    this.add([LEAVING]);
    return this.#inTurn(() => {});
  }
}
