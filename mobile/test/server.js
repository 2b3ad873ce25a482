import { fork } from 'node:child_process';
import { once } from 'node:events';

const WORLD_CALLS = [
  'codeFor',
  'signIn',
  'like',
  'match',
  'promote',
  'runJobs',
  'restart',
  'advance',
  'retireRoom',
  'file',
  'scoreNextPhoto',
];

/**
 * Starts the real server for the tests of one file. The result is backend/test/support/world.js at
 * a distance, so every call is async. Also there: `advance(ms)`, and `file(maker, ...)`, which
 * gives a `file:` address for what a maker of support/pictures.js makes.
 */
export function serverForFile(options = {}) {
  const waiting = new Map();
  let child;
  let calls = 0;

  const call = (name, ...args) =>
    new Promise((resolve, reject) => {
      waiting.set(++calls, { resolve, reject });
      child.send({ id: calls, name, args });
    });

  async function member(fields = {}) {
    const who = await call('member', fields);
    const http = (method) => [method, (...args) => call('http', who, method, ...args)];
    const ask = (...frames) => call('ask', who, ...frames);
    return {
      ...who,
      ...Object.fromEntries(['get', 'post', 'put', 'patch', 'delete'].map(http)),
      uploadFile: (maker, kind, ...args) => call('uploadFile', who, maker, kind, ...args),
      /** Sends socket frames in order, and resolves to the answer to the last. */
      ask,
      /** `target` is `{matchId}` or `{roomId}`. */
      say: (target, ...texts) =>
        ask(...texts.map((text) => ({ type: 'message.send', ...target, text }))),
    };
  }

  /** Has a new moderator suspend `target`, on a new member's report. */
  async function suspend(target, note) {
    const [reporter, moderator] = await Promise.all([member(), member()]);
    await world.promote(moderator);
    await reporter.post('/reports', { targetUserId: target.id, context: 'card', reason: 'fake' });
    const [{ id }] = (await moderator.get('/moderation/cases')).body.items;
    await moderator.post(`/moderation/cases/${id}/decision`, { action: 'suspend', note });
  }

  const world = {
    member,
    suspend,
    ...Object.fromEntries(WORLD_CALLS.map((name) => [name, (...args) => call(name, ...args)])),
  };

  beforeAll(async () => {
    child = fork(require.resolve('./serverProcess.mjs'), [JSON.stringify(options)], {
      execArgv: [],
    });
    world.url = await new Promise((resolve, reject) => {
      child.once('message', ({ url }) => resolve(url));
      child.once('exit', () => reject(new Error('The test server did not start.')));
    });
    child.on('message', ({ id, result, error }) => {
      if (error) waiting.get(id).reject(new Error(error));
      else waiting.get(id).resolve(result);
    });
  });

  afterAll(async () => {
    if (!child.connected) return;
    child.disconnect();
    await once(child, 'exit');
  });

  return world;
}
