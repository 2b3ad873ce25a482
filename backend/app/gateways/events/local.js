import { EventEmitter } from 'node:events';

/**
 * Events for one process. Emits `event` for each one published, once its transaction has committed,
 * and `gap` when some may have been missed.
 */
export class LocalEvents extends EventEmitter {
  async publish(db, ...events) {
    db.afterCommit(() => events.forEach((event) => this.emit('event', event)));
  }

  async close() {}
}
