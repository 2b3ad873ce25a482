import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@left-leaning-dating/rules';
import { COSTS, createBudget } from '../app/services/common/budget.js';
import { DEFAULT_LIMITS } from '../app/services/common/rateLimits.js';
import { inSlices, slicesOf } from '../app/services/common/slices.js';
import { clientOf, connect, ok, outcome } from './support/client.js';
import { couple } from './support/couple.js';
import { gathering } from './support/gathering.js';
import { eventually } from './support/programs.js';
import { onBothEngines, startWorld } from './support/world.js';

const limits = { requestsAMinute: 200, requestsASecond: 1e9 };

onBothEngines("a member's budget", { frozen: true, limits }, (world, engine) => {
  /** A member who has spent nothing. */
  async function rested() {
    const member = await world.member();
    const socket = await member.socket();
    world.clock.advance(MINUTE);
    return { ...member, link: socket };
  }

  test('is one for all their requests and sockets, spares the others, and comes back with time', async () => {
    const [other, member] = [await rested(), await rested()];
    const second = await member.socket();
    const watch = (socket) => socket.ask({ type: 'room.watch', roomIds: [] });
    const tries = Array.from({ length: 70 }, () => [
      outcome(member.get('/account')),
      ...[member.link, second].map(async (socket) => (await watch(socket)).error?.code ?? 'ok'),
    ]);
    const answers = await Promise.all(tries.flat());
    const allowed = limits.requestsAMinute - COSTS.write;
    assert.equal(answers.filter((answer) => answer === 'ok').length, allowed);
    assert.equal(answers.filter((answer) => answer === 'rate_limited').length, 210 - allowed);
    await ok(other.get('/account'));

    const { error } = (await member.patch('/profile', { dailyLimit: 1 })).body;
    assert.equal(error.message, 'Too many requests. Try again in 1 minute.');
    world.clock.advance(error.retryAfter * 1000);
    await ok(member.patch('/profile', { dailyLimit: 1 }));
  });

  test('frames that cannot be read are paid for too', async () => {
    const member = await rested();
    for (let sent = 0; sent < limits.requestsAMinute; sent++) member.link.ws.send('{');
    assert.equal((await member.link.ask({ type: 'ping' })).error.code, 'rate_limited');
  });

  if (engine !== 'postgres') return;

  test('is shared by the nodes', async (t) => {
    const member = await rested();
    const now = world.clock.now();
    const west = await startWorld({ frozen: true, now, limits, env: world.settings });
    t.after(west.stop);
    let told = 0;
    west.ctx.events.on(
      'event',
      ({ spent }) => (told += spent?.subject === member.id ? spent.points : 0),
    );
    for (let read = 0; read < limits.requestsAMinute; read++) await ok(member.get('/account'));
    await eventually('the other node has been told', () => told === limits.requestsAMinute);
    assert.equal(await outcome(clientOf(west.url, member.token).get('/account')), 'rate_limited');
  });
});

onBothEngines('sockets', {}, (world) => {
  test('another member is answered while a flood still waits, and the flood is not read ahead', async () => {
    const { a, b } = await couple(world);
    const before = new Set(world.app.websocketServer.clients);
    const flooder = await a.socket();
    const serverSide = [...world.app.websocketServer.clients].find((it) => !before.has(it));
    const flood = 5000;
    for (let sent = 0; sent < flood; sent++)
      flooder.send({ type: sent % 2 ? 'room.leave' : 'room.join', roomId: 'food', clientId: 'x' });
    await flooder.next('ack');
    assert.equal((await b.say('Still here')).type, 'ack');
    assert.ok(flooder.frames.length < flood / 5, `${flooder.frames.length} frames came first`);
    assert.ok(serverSide.isPaused);
    serverSide.terminate();
  });

  test('leaving a room, or an unblock, while a socket signs in is not undone by it', async (t) => {
    const { roomId, people } = await gathering(world, 2);
    const [member, talker] = people;
    await talker.link.ask({ type: 'room.join', roomId: 'food' });
    await member.link.ask({ type: 'room.join', roomId: 'food' });
    await ok(member.post('/blocks', { userId: talker.id }));
    const { hub } = world.ctx;
    const listsRead = new Promise((resolve) =>
      t.mock.method(hub, 'open', (...lists) => resolve(lists), { times: 1 }),
    );
    const late = await connect(world.url);
    late.send({ type: 'auth', token: member.token });
    const lists = await listsRead;
    await member.link.ask({ type: 'room.leave', roomId });
    await ok(member.delete(`/blocks/${talker.id}`));
    hub.open(...lists);

    await talker.say('In the room that was left');
    await talker.say('In the other', { roomId: 'food' });
    assert.deepEqual(await member.heard(), ['In the other']);
  });
});

test('600 of the costliest ordinary request fit in a minute', () => {
  assert.ok(DEFAULT_LIMITS.requestsAMinute / COSTS.search >= 600);
});

test("two pieces of a member's work run at once, and one that stalls gives up its turn", async () => {
  const events = { on() {}, publish: async () => {} };
  const budget = createBudget({ limits: DEFAULT_LIMITS, clock: Date, events });
  const begun = [];
  const stall = (member, name) => budget.takeTurn(member, 'read').then(() => begun.push(name));
  await Promise.all([stall('a', 1), stall('a', 2), stall('a', 3), stall('b', 'other')]);
  assert.deepEqual(begun, [1, 2, 'other', 3]);
});

test('long work goes in slices, between which other work runs', async () => {
  const rows = [1, 2, 3, 4];
  const seen = [];
  const read = (last = 0, size) => rows.filter((row) => row > last).slice(0, size);
  setImmediate(() => seen.push('other work'));
  for await (const slice of slicesOf(read, 2)) seen.push(slice);
  assert.deepEqual(seen.filter(Array.isArray).flat(), rows);
  assert.ok(seen.includes('other work'));
  await inSlices((size) => rows.splice(0, size).length, 3);
  assert.deepEqual(rows, []);
});
