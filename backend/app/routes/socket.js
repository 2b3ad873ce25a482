import { CLOSE_CODES, FRAMES, MINUTE, SECOND } from '@left-leaning-dating/rules';
import { invalid } from '../errors.js';
import { rateLimited } from '../services/common/rateLimits.js';
import { activeMemberFor, hearing } from '../services/entry/sessions.js';
import { asAppError, validate } from './errorHandler.js';
import { MEMBER_FRAMES } from './frames.js';

const AUTH_WAIT = 10 * SECOND;
const MOST_WAITING_FRAMES = 16;
const TRY_AGAIN = 1013;

const CLOSE_CODE_FOR = {
  invalid: CLOSE_CODES.sessionEnded,
  unauthorized: CLOSE_CODES.sessionEnded,
  suspended: CLOSE_CODES.suspended,
};

function readFrame(data) {
  try {
    return Object(JSON.parse(data));
  } catch {
    throw invalid({ frame: 'A frame must be JSON.' });
  }
}

/** One socket. Its frames are handled one at a time, and it is not read while too many wait. */
class Connection {
  #ctx;
  #socket;
  #link = null;
  #turn = Promise.resolve();
  #waiting = 0;
  #window = { endsAt: 0, frames: 0 };

  constructor(ctx, socket) {
    this.#ctx = ctx;
    this.#socket = socket;
    ctx.hub.watch(socket);
    // Not the code for an ended session: a slow network must not sign anyone out.
    const deadline = setTimeout(() => this.#link || socket.close(TRY_AGAIN), AUTH_WAIT);
    socket.on('message', (data) => this.#enqueue(data));
    socket.on('close', () => {
      clearTimeout(deadline);
      if (this.#link) ctx.hub.remove(this.#link);
    });
  }

  get #isOpen() {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  #enqueue(data) {
    if (++this.#waiting === MOST_WAITING_FRAMES) this.#socket.pause();
    this.#turn = this.#turn.then(async () => {
      if (this.#isOpen) await (this.#link ? this.#answer(data) : this.#signIn(data));
      if (--this.#waiting === 0 && this.#socket.isPaused) this.#socket.resume();
    });
  }

  #send(frame) {
    this.#ctx.hub.send(this.#socket, JSON.stringify(frame));
  }

  async #signIn(data) {
    const ctx = this.#ctx;
    try {
      const { type, token } = readFrame(data);
      if (type !== FRAMES.auth || typeof token !== 'string')
        throw invalid({ type: 'Send the auth frame first.' });
      const { id, tokenHash } = await activeMemberFor(ctx, token);
      if (!this.#isOpen) return;
      this.#link = { socket: this.#socket, userId: id, tokenHash, ready: false };
      ctx.hub.add(this.#link);
      // A session that ended before the hub knew of this socket sent it no event, so look once more.
      await activeMemberFor(ctx, token);
      ctx.hub.open(this.#link, await hearing(ctx, id));
      this.#send({ type: FRAMES.ready });
    } catch (error) {
      this.#socket.close(CLOSE_CODE_FOR[asAppError(error, ctx.log).code] ?? TRY_AGAIN);
    }
  }

  #countFrame() {
    const now = this.#ctx.clock.now();
    if (now >= this.#window.endsAt) this.#window = { endsAt: now + MINUTE, frames: 0 };
    if (++this.#window.frames > this.#ctx.limits.requestsAMinute)
      throw rateLimited('requests', this.#window.endsAt - now);
  }

  async #answer(data) {
    let frame;
    try {
      frame = readFrame(data);
      this.#countFrame();
      const known = typeof frame.type === 'string' && Object.hasOwn(MEMBER_FRAMES, frame.type);
      if (!known) throw invalid({ type: 'That frame type is unknown.' });
      const { schema, handle } = MEMBER_FRAMES[frame.type];
      const { value, error } = validate(schema, frame);
      if (error) throw error;
      this.#send(await handle(this.#ctx, this.#link.userId, value));
    } catch (error) {
      const clientId = typeof frame?.clientId === 'string' ? frame.clientId : null;
      this.#send({ type: FRAMES.error, clientId, error: asAppError(error, this.#ctx.log) });
    }
  }
}

/** Open to visitors, since the token comes in the first frame. */
export function socketRoute(app, ctx) {
  const options = {
    websocket: true,
    schema: { hide: true },
    config: { access: 'visitor', rateLimit: false },
  };
  app.get('/socket', options, (socket) => void new Connection(ctx, socket));
}
