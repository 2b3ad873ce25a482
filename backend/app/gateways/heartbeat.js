import { SECOND } from '@left-leaning-dating/rules';

const SLICES = 300;
const ROUND = 30 * SECOND;

/** Pings each socket once a round, a slice at a time, and drops one that has not answered by the next. */
export class Heartbeat {
  /** Every socket, signed in or not, with whether it has answered its last ping. */
  #slices = Array.from({ length: SLICES }, () => new Map());
  #beat = 0;
  #watched = 0;
  #timer = setInterval(() => this.#pingSlice(), ROUND / SLICES).unref();

  watch(socket) {
    const slice = this.#slices[this.#watched++ % SLICES];
    const heard = () => slice.has(socket) && slice.set(socket, true);
    slice.set(socket, true);
    socket.on('pong', heard).on('message', heard);
    socket.on('close', () => slice.delete(socket));
  }

  sockets() {
    return this.#slices.flatMap((slice) => [...slice.keys()]);
  }

  stop() {
    clearInterval(this.#timer);
  }

  #pingSlice() {
    const slice = this.#slices[this.#beat++ % SLICES];
    for (const [socket, answered] of slice) {
      slice.set(socket, false);
      if (answered) socket.ping();
      else socket.terminate();
    }
  }
}
