// A plain client of a running server, as an outside program would write one.
import { once } from 'node:events';
import WebSocket from 'ws';

// A verdict on the first photo waits for the models to load, which a busy machine makes slow.
const FRAME_WAIT_MS = 60_000;

let clientIds = 0;
export const newClientId = () => `c${process.pid}-${++clientIds}`;

/** Connects without signing in. `closed` resolves to the close code. */
export async function connect(url) {
  const ws = new WebSocket(`${url.replace('http', 'ws')}/socket`);
  const frames = [];
  const unread = [];
  const waiters = new Set();
  const look = () => waiters.forEach((waiter) => waiter());
  ws.on('message', (data) => {
    frames.push(JSON.parse(data));
    unread.push(frames.at(-1));
    look();
  });
  const closed = new Promise((resolve) =>
    ws
      .on('close', resolve)
      .on('close', look)
      .on('error', () => {}),
  );
  await once(ws, 'open');

  /** Takes the earliest frame of this type, or passing this test, that nothing has taken yet. */
  const next = (wanted) =>
    new Promise((resolve, reject) => {
      const passes = typeof wanted === 'string' ? (frame) => frame.type === wanted : wanted;
      const timer = setTimeout(
        () => finish(reject, new Error(`No frame came for ${wanted}`)),
        FRAME_WAIT_MS,
      );
      function finish(settle, outcome) {
        clearTimeout(timer);
        waiters.delete(waiter);
        settle(outcome);
      }
      function waiter() {
        const index = unread.findIndex(passes);
        if (index >= 0) finish(resolve, unread.splice(index, 1)[0]);
        else if (ws.readyState === ws.CLOSED)
          finish(reject, new Error(`The socket closed before ${wanted}`));
      }
      waiters.add(waiter);
      waiter();
    });

  const send = (frame) => ws.send(JSON.stringify(frame));

  /** Sends a frame, with a clientId unless it has one, and gives its ack or error. */
  function ask(frame) {
    const { clientId = newClientId() } = frame;
    send({ ...frame, clientId });
    return next((answer) => answer.clientId === clientId);
  }

  /** Resolves once every frame that the server has sent so far is in `frames`. */
  function flush() {
    send({ type: 'ping' });
    return next('pong');
  }

  function close() {
    ws.close();
    return closed;
  }

  return { ws, frames, closed, next, send, ask, flush, close };
}

export function clientOf(url, token) {
  async function call(method, path, body) {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
      },
      body: json ? JSON.stringify(body) : body,
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  const by = (method) => (path, body) => call(method, path, body);

  return {
    token,
    call,
    get: by('GET'),
    post: by('POST'),
    put: by('PUT'),
    patch: by('PATCH'),
    delete: by('DELETE'),
    upload(bytes, kind = 'photo', query = {}) {
      const form = new FormData();
      form.append('file', new Blob([bytes]), 'upload');
      return call('POST', `/media?${new URLSearchParams({ kind, ...query })}`, form);
    },
    async socket() {
      const socket = await connect(url);
      socket.send({ type: 'auth', token });
      await socket.next('ready');
      return socket;
    },
  };
}

/** The body of an answer that must have succeeded. */
export async function ok(answer) {
  const { status, body } = await answer;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** The error code of an answer, or `ok`. */
export const outcome = async (answer) => (await answer).body.error?.code ?? 'ok';
