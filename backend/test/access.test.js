// Walks every registered route and socket frame as every kind of caller.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLOSE_CODES } from '@left-leaning-dating/rules';
import { MEMBER_FRAMES } from '../app/routes/frames.js';
import { clientOf, connect, newClientId } from './support/client.js';
import {
  CALLERS,
  POSITION,
  SECRETS,
  expectations,
  frameExpectations,
  setScene,
} from './support/everyCall.js';
import { ENGINES, startWorld } from './support/world.js';

async function walkFrames(world, scene) {
  const { visitor, signUp, suspended, ...admitted } = scene.callers;
  const expected = frameExpectations(scene);
  assert.deepEqual(Object.keys(expected).sort(), Object.keys(MEMBER_FRAMES).sort());
  const sockets = await Promise.all(Object.values(admitted).map((caller) => caller.socket()));

  for (const [type, [answers, fields]] of Object.entries(expected)) {
    for (const caller of [visitor, signUp, suspended]) {
      const socket = await connect(world.url);
      socket.send({ type: 'auth', token: caller.token });
      socket.send({ type, clientId: newClientId(), ...fields });
      assert.equal(
        await socket.closed,
        caller === suspended ? CLOSE_CODES.suspended : CLOSE_CODES.sessionEnded,
      );
      assert.deepEqual(socket.frames, []);
    }
    const got = await Promise.all(
      sockets.map((socket) => (type === 'ping' ? socket.flush() : socket.ask({ type, ...fields }))),
    );
    assert.deepEqual(
      got.map((answer) => answer.error?.code ?? answer.type),
      answers,
      type,
    );
  }
  return sockets;
}

for (const { engine, skip } of ENGINES) {
  test(
    `every route and frame admits only whom it should, and leaks nothing (${engine})`,
    { skip },
    async (t) => {
      const registered = new Set();
      const onRoute = ({ method, url }) =>
        [method].flat().forEach((verb) => verb !== 'HEAD' && registered.add(`${verb} ${url}`));
      const world = await startWorld({ engine, onRoute });
      t.after(world.stop);
      const scene = await setScene(world);
      const expected = expectations(scene);
      assert.deepEqual([...registered].sort(), Object.keys(expected).sort());

      const sockets = await walkFrames(world, scene);
      const bodies = [];
      for (const [route, [statuses, path, body]] of Object.entries(expected)) {
        const [method, pattern] = route.split(' ');
        const got = [];
        for (const name of CALLERS) {
          const caller = scene.callers[name];
          // Signing out gets a session of its own, so that the walk can go on.
          const ownSession = route === 'POST /auth/signout' && caller.email;
          const client = ownSession
            ? clientOf(world.url, (await world.signIn(caller.email)).token)
            : caller;
          const answer = await client.call(method, path ?? pattern, body);
          got.push(answer.status);
          bodies.push(Buffer.isBuffer(answer.body) ? String(answer.body) : answer.body);
        }
        assert.deepEqual(got, statuses, route);
      }

      const shown = JSON.stringify([bodies, sockets.map(({ frames }) => frames)]);
      const logged = world.logs.join('');
      assert.ok(
        shown.includes(scene.partner.displayName) && logged.includes('/moderation/cases/:id'),
      );
      for (const secret of [
        ...Object.values(SECRETS),
        ...Object.values(POSITION),
        scene.member.token,
      ]) {
        assert.ok(!shown.includes(secret), `${secret} is in a response`);
        assert.ok(!logged.includes(secret), `${secret} is in the log`);
      }
      for (const personal of ['@example.org', scene.member.id, 'Hello you'])
        assert.ok(!logged.includes(personal), personal);
    },
  );
}
