// Writing to sockets. Each write is a system call, and two thousand in a row would hold up everyone.

/** A reader that falls this far behind is cut off; it catches up over HTTP when it returns. */
const MOST_UNSENT_BYTES = 256 * 1024;

/** About a fifth of a millisecond. Whatever else has arrived is served before the next slice. */
const LINKS_A_SLICE = 8;

const AS_TEXT = { binary: false };

export function keepsUp(socket) {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
  return socket.readyState === socket.OPEN;
}

/** A link has its WebSocket as `socket`, and the connection under that as `stream`. */
export class Outlet {
  /** Each link that is owed frames, with those frames, in the order in which they will be served. */
  #owed = new Map();
  #draining = false;

  /** At once, behind whatever the link is owed. Frames of one turn of the event loop share a packet. */
  send(link, bytes) {
    const { stream } = link;
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    this.#settle(link);
    if (keepsUp(link.socket)) link.socket.send(bytes, AS_TEXT);
  }

  /** When the link's turn comes. The busier a room is, the more of its frames share a packet. */
  sendSoon(link, bytes) {
    if (this.#owed.has(link)) this.#owed.get(link).push(bytes);
    else this.#owed.set(link, [bytes]);
    if (!this.#draining) this.#drainFrom(this.#owed.keys());
  }

  #settle(link) {
    for (const bytes of this.#owed.get(link) ?? []) {
      if (keepsUp(link.socket)) link.socket.send(bytes, AS_TEXT);
    }
    this.#owed.delete(link);
  }

  /** A map's iterator also reaches what is added after it was made. */
  #drainFrom(links) {
    this.#draining = true;
    setImmediate(() => {
      for (let served = 0; served < LINKS_A_SLICE; served++) {
        const { value: link, done } = links.next();
        if (done) return void (this.#draining = false);
        link.stream.cork();
        this.#settle(link);
        link.stream.uncork();
      }
      this.#drainFrom(links);
    });
  }
}
