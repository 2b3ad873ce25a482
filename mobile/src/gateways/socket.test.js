// Time is what is tested here, so the clock and the wire are both stand-ins.
import { backoff } from './backoff';
import { openSocket } from './socket';

let wires;
let heard;
let socket;

class Wire {
  sent = [];
  close = jest.fn();
  constructor() {
    wires.push(this);
  }
  send = (text) => this.sent.push(JSON.parse(text));
  say = (frame) => this.onmessage?.({ data: JSON.stringify(frame) });
}

function answerHandshake() {
  wires.at(-1).onopen();
  wires.at(-1).say({ type: 'ready' });
}

beforeEach(() => {
  jest.useFakeTimers();
  [wires, heard] = [[], []];
  globalThis.WebSocket = Wire;
  const note = (what) => heard.push(what);
  socket = openSocket({ serverUrl: 'http://server', token: 't', onStatus: note, onRefused: note });
  answerHandshake();
});

afterEach(() => {
  socket.close();
  jest.useRealTimers();
});

test('a link that answers its heartbeat is kept', () => {
  jest.advanceTimersByTime(20_000);
  expect(wires[0].sent).toEqual([{ type: 'auth', token: 't' }, { type: 'ping' }]);
  wires[0].say({ type: 'pong' });
  jest.advanceTimersByTime(15_000);
  expect([wires.length, heard]).toEqual([1, ['live']]);
});

test('a link that falls silent is replaced, and what was asked on it fails', async () => {
  const answer = socket.ask({ type: 'message.send', clientId: 'a' });
  jest.advanceTimersByTime(11_000);
  expect((await answer).error.code).toBe('offline');
  expect(wires[0].close).toHaveBeenCalled();
  answerHandshake();
  expect(heard).toEqual(['live', 'connecting', 'live']);
});

test('a frame that the server never answers fails, though other frames keep coming', async () => {
  const answer = socket.ask({ type: 'message.send', clientId: 'a' });
  for (let second = 0; second < 11; second++) {
    wires[0].say({ type: 'ack', clientId: 'another' });
    jest.advanceTimersByTime(1000);
  }
  expect((await answer).error.code).toBe('offline');
});

test('returning to the app skips the wait', () => {
  wires[0].onclose({ code: 1006 });
  socket.wake();
  expect(wires).toHaveLength(2);
});

test.each([4401, 4403])('it does not reconnect after close code %i', (code) => {
  wires[0].onclose({ code });
  socket.wake();
  jest.advanceTimersByTime(60_000);
  expect([wires.length, heard]).toEqual([1, ['live', code]]);
});

test('waits grow to at most twenty seconds, and differ between phones', () => {
  const waits = (failures) => Array.from({ length: 50 }, () => backoff(failures));
  expect(Math.max(...waits(0))).toBeLessThanOrEqual(Math.min(...waits(1)));
  expect(Math.max(...waits(5000))).toBeLessThanOrEqual(20_000);
  expect(new Set(waits(3)).size).toBeGreaterThan(1);
});
