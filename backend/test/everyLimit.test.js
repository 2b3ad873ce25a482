// Walks every registered route and socket frame, for one that has no budget or stores without a cap.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { MEMBER_FRAMES } from '../app/routes/frames.js';
import { COSTS } from '../app/services/common/budget.js';
import { DEFAULT_LIMITS } from '../app/services/common/rateLimits.js';
import { clientOf, newClientId } from './support/client.js';
import { CALLERS, expectations, frameExpectations, setScene } from './support/everyCall.js';
import { ENGINES, startWorld } from './support/world.js';

/** Static files, which touch no database, and the check that a load balancer must always get through to. */
const FREE = ['GET /*', 'GET /site', 'GET /site/*', 'GET /health'];

const LOW_CAP = 2;
const TRIES = LOW_CAP + 2;

/** Each call gets new values for these, as from a member who wants to fill the disk. */
const MADE_UP = ['clientId', 'pushToken', 'email', 'title', 'text', 'note', 'label'];

const freshen = (value, key) => {
  if (Array.isArray(value)) return value.map((item) => freshen(item));
  if (value?.constructor === Object)
    return Object.fromEntries(Object.entries(value).map(([key, it]) => [key, freshen(it, key)]));
  return MADE_UP.includes(key) ? newClientId() + value : value;
};

/** Every route and frame as `{name, cost, stores, call}`, where `call` is by someone who may, and gives a code. */
async function everyCall(t, engine) {
  const configs = new Map();
  const onRoute = ({ method, url, config }) =>
    [method]
      .flat()
      .forEach((verb) => verb !== 'HEAD' && configs.set(`${verb} ${url}`, { ...config }));
  const limits = { requestsAMinute: 1e6, requestsASecond: 1e9 };
  const world = await startWorld({ engine, onRoute, limits, frozen: true });
  t.after(world.stop);
  const scene = await setScene(world);
  await world.app.jobs.stop();
  const { callers, member } = scene;

  const frames = Object.entries(frameExpectations(scene)).map(([type, [, fields]]) => ({
    name: type,
    ...MEMBER_FRAMES[type],
    async call() {
      member.link.send({ type, clientId: newClientId(), ...freshen(fields) });
      const isAnswer = (frame) => ['ack', 'error', 'pong'].includes(frame.type);
      return (await member.link.next(isAnswer)).error?.code;
    },
  }));
  const signedInAgain = clientOf(world.url, (await world.signIn(member.email)).token);
  const routes = Object.entries(expectations(scene)).map(([name, [statuses, path, body]]) => {
    const [method, pattern] = name.split(' ');
    const admitted = (who) => statuses[CALLERS.indexOf(who)] === 200;
    const caller = callers[['member', ...CALLERS].find(admitted) ?? 'member'];
    const client = name === 'POST /auth/signout' ? signedInAgain : caller;
    // A visitor's limits are for one email at a time. Those on the address have tests of their own.
    const vary = configs.get(name)?.access === 'visitor' ? (same) => same : freshen;
    const call = async () =>
      (await client.call(method, path ?? pattern, vary(body))).body.error?.code;
    return { name, ...configs.get(name), call };
  });
  assert.deepEqual(
    [...frames, ...routes].map(({ name }) => name).sort(),
    [...Object.keys(MEMBER_FRAMES), ...configs.keys()].sort(),
  );
  return { world, callers, calls: [...frames, ...routes] };
}

/** Gives a function that counts the rows of each table. */
async function rowCounter({ db }) {
  const tables = (await db.kysely.introspection.getTables()).map(({ name }) => name);
  const counts = sql.raw(tables.map((name) => `(select count(*) from ${name}) as ${name}`).join());
  return () => db.one`select ${counts}`;
}

/** What is wrong with what a call stores, with its cap set low, or undefined. */
async function storageFault({ limits }, countRows, { stores, call }) {
  const cap = stores?.cap;
  if (stores && !(cap ? cap in DEFAULT_LIMITS : stores.onePer)) return 'names no known cap';
  const usual = limits[cap];
  if (cap) limits[cap] = LOW_CAP;
  const counts = [await countRows()];
  for (let tried = 0; tried < TRIES; tried++) counts.push(await call().then(countRows));
  if (cap) limits[cap] = usual;

  const grown = (from, to) => Object.keys(to).filter((table) => to[table] > from[table]);
  const [atFirst, atLast] = [grown(counts[0], counts[1]), grown(counts.at(-2), counts.at(-1))];
  if (atLast.length) return `keeps adding to ${atLast}`;
  if (atFirst.length && !stores) return `adds to ${atFirst}, and does not say what it stores`;
}

test('every route and frame is refused to someone whose budget is spent', async (t) => {
  const { world, callers, calls } = await everyCall(t, 'sqlite');
  const spenders = ['127.0.0.1', ...Object.values(callers).flatMap(({ id }) => id ?? [])];
  for (const spender of spenders) {
    for (let spent = 0; spent <= world.ctx.limits.requestsAMinute; spent += COSTS.bulk)
      world.ctx.budget.charge(spender, 'bulk');
  }
  const unlimited = [];
  for (const { name, cost, call } of calls) {
    assert.ok(FREE.includes(name) || (cost ?? 'read') in COSTS, `${name} has an unknown cost`);
    if ((await call()) !== 'rate_limited') unlimited.push(name);
  }
  assert.deepEqual(unlimited, FREE);
  for (const [type, { cost }] of Object.entries(MEMBER_FRAMES)) assert.ok(cost in COSTS, type);
});

for (const { engine, skip } of ENGINES) {
  test(
    `every route and frame that stores says how much, and stops there (${engine})`,
    { skip },
    async (t) => {
      const { world, calls } = await everyCall(t, engine);
      const countRows = await rowCounter(world.ctx);
      const faultOf = (call) => storageFault(world.ctx, countRows, call);

      const uncapped = calls.find(({ name }) => name === 'POST /hidden-from');
      assert.match(await faultOf({ ...uncapped, stores: { onePer: 'member' } }), /keeps adding/);

      const faults = [];
      for (const call of calls) {
        const fault = await faultOf(call);
        if (fault) faults.push(`${call.name} ${fault}`);
      }
      assert.deepEqual(faults, []);
    },
  );
}
