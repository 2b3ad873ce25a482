import { EventEmitter } from 'node:events';

/**
 * Events for one process. Emits `event` for each one published, once its transaction has committed,
 * and `gap` when some may have been missed.
 */
export class LocalEvents extends EventEmitter {
  async publish(db, event) {
    db.afterCommit(() => this.emit('event', event));
  }

  async close() {}
}
