import { CLOSE_CODES, FRAMES, SECOND } from '@left-leaning-dating/rules';
import { invalid } from '../errors.js';
import { acceptedLanguage } from '../languages.js';
import { noteVisit } from '../services/entry/presence.js';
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
    throw invalid({ frame: 'frames.notJson' });
  }
}

/** What a frame costs, and how to answer it. One that cannot be read is paid for before it is refused. */
function understand(data) {
  let frame;
  try {
    frame = readFrame(data);
    const known = typeof frame.type === 'string' && Object.hasOwn(MEMBER_FRAMES, frame.type);
    if (!known) throw invalid({ type: 'frames.unknown' });
    const { cost, schema, handle } = MEMBER_FRAMES[frame.type];
    const { value, error } = validate(schema, frame);
    if (error) throw error;
    return { frame, cost, handle: (ctx, memberId, link) => handle(ctx, memberId, value, link) };
  } catch (error) {
    return { frame, cost: 'read', handle: () => Promise.reject(error) };
  }
}

/** One socket. Its frames are handled one at a time, and it is not read while too many wait. */
class Connection {
  #ctx;
  #socket;
  #stream;
  #link = null;
  #member;
  #latest = Promise.resolve();
  #waiting = 0;

  constructor(ctx, socket, stream) {
    this.#ctx = ctx;
    this.#socket = socket;
    this.#stream = stream;
    ctx.hub.watch(socket);
    // Not the code for an ended session: a slow network must not sign anyone out.
    const deadline = setTimeout(() => this.#link || socket.close(TRY_AGAIN), AUTH_WAIT);
    socket.on('message', (data) =>
      this.#enqueue(() => (this.#link ? this.#answer(data) : this.#signIn(data))),
    );
    // `ws` has answered already. Paying afterwards is what stops a flood of these being read.
    socket.on('ping', () =>
      this.#enqueue(() => this.#link && this.#paid('read', () => {}).catch(() => {})),
    );
    socket.on('close', () => {
      clearTimeout(deadline);
      if (this.#link) ctx.hub.remove(this.#link);
    });
  }

  get #isOpen() {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  /** `handle` deals with its own failures. */
  #enqueue(handle) {
    if (++this.#waiting === MOST_WAITING_FRAMES) this.#socket.pause();
    this.#latest = this.#latest.then(async () => {
      if (this.#isOpen) await handle();
      if (--this.#waiting === 0 && this.#socket.isPaused) this.#socket.resume();
    });
  }

  /** A socket that was closed while it waited, as by a suspension, does no more. */
  #paid(cost, work, memberId = this.#link.userId) {
    return this.#ctx.budget.inTurn(memberId, cost, () => this.#isOpen && work(), this.#waiting - 1);
  }

  #send(frame) {
    this.#ctx.hub.send(this.#link, frame);
  }

  async #signIn(data) {
    const ctx = this.#ctx;
    try {
      const { type, token } = readFrame(data);
      if (type !== FRAMES.auth || typeof token !== 'string')
        throw invalid({ type: 'frames.authFirst' });
      const { id, tokenHash } = await activeMemberFor(ctx, token);
      await this.#paid('write', () => this.#listen(id, tokenHash, token), id);
    } catch (error) {
      this.#socket.close(CLOSE_CODE_FOR[asAppError(error, ctx.log).code] ?? TRY_AGAIN);
    }
  }

  async #listen(userId, tokenHash, token) {
    const ctx = this.#ctx;
    this.#link = { socket: this.#socket, stream: this.#stream, userId, tokenHash };
    ctx.hub.add(this.#link);
    // A session that ended before the hub knew of this socket sent it no event, so look once more.
    this.#member = await activeMemberFor(ctx, token);
    ctx.hub.open(this.#link, await hearing(ctx, userId));
    this.#send({ type: FRAMES.ready });
  }

  async #answer(data) {
    const { frame, cost, handle } = understand(data);
    try {
      if (frame?.type !== FRAMES.ping) await noteVisit(this.#ctx, this.#member);
      await this.#paid(cost, async () =>
        this.#send(await handle(this.#ctx, this.#link.userId, this.#link)),
      );
    } catch (error) {
      const clientId = typeof frame?.clientId === 'string' ? frame.clientId : null;
      const refusal = asAppError(error, this.#ctx.log).inLanguage(
        acceptedLanguage(frame?.language),
      );
      this.#send({ type: FRAMES.error, clientId, error: refusal });
    }
  }
}

/** Open to visitors, since the token comes in the first frame. */
export function socketRoute(app, ctx) {
  const options = {
    websocket: true,
    schema: { hide: true },
    config: { access: 'visitor', cost: 'file' },
  };
  app.get(
    '/socket',
    options,
    (socket, request) => void new Connection(ctx, socket, request.raw.socket),
  );
}
