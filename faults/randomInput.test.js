// FUZZ_SEED and FUZZ_RUNS choose another or a longer search.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRAMES } from '@left-leaning-dating/rules';
import fc from 'fast-check';
import { z } from 'zod';
import { MEMBER_FRAMES } from '../backend/app/routes/frames.js';
import { DEFAULT_LIMITS } from '../backend/app/services/common/rateLimits.js';
import { connect, ok } from '../backend/test/support/client.js';
import { distinctPicture, voiceClip } from '../backend/test/support/pictures.js';
import { approvingChecker, setScene } from '../backend/test/support/scene.js';
import { onBothEngines } from '../backend/test/support/world.js';
import { damaged, damagedBytes, fitting } from './support/inputs.js';

const runs = Number(process.env.FUZZ_RUNS ?? 10);
const sample = (values, numRuns = runs) =>
  fc.sample(values, { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns, unbiased: true });

// They need a secret, a file or a state that the scene does not give. Uploads have their own test.
const NEVER_SUCCEED = [
  'POST /auth/verify',
  'POST /media',
  'GET /media/{id}/{size}',
  'POST /photos/{id}/review',
  // The scene's match is open.
  'DELETE /matches/{id}',
];
// Each changes who is signed in or what the scene holds, so it gets a scene of its own.
const SPOILERS =
  /^(DELETE \/(account|media|sessions)|POST \/(auth\/signout|blocks|swipes|moderation)|(PUT|PATCH) \/profile)/;

async function knownValues(scene) {
  const { member, partner, admirer, passed, matchId, message, roomMessage } = scene;
  const { photos, notices } = await ok(member.get('/account'));
  const people = [partner, admirer, passed, member].map(({ id }) => id);
  const photoIds = photos.map(({ id }) => id);
  const idsByPath = {
    notices: notices.map(({ id }) => id),
    media: photoIds,
    photos: photoIds,
    swipes: [scene.passId],
    people,
    matches: [matchId],
    rooms: ['books'],
    sessions: (await ok(member.get('/sessions'))).items.map(({ id }) => id),
    'hidden-from': [(await ok(member.post('/hidden-from', { email: 'aunt@example.org' }))).id],
    cases: [scene.caseId],
    decisions: [scene.decisionId],
    ideas: [scene.ideaId],
  };
  return (path) => ({
    id: idsByPath[path.match(/([\w-]+)\/\{id/)?.[1]] ?? people,
    ...Object.fromEntries(['toId', 'userId', 'targetUserId'].map((name) => [name, people])),
    ...Object.fromEntries(['after', 'before'].map((name) => [name, [message.id, roomMessage.id]])),
    // Only the server can make one, so it is damage that tries these.
    cursor: [undefined],
    refId: [null, matchId, roomMessage.id],
    matchId: [matchId, null],
    roomId: ['books', 'food', null],
    ids: [photoIds.toReversed()],
    contentIds: [[], [partner.photoId], [roomMessage.id]],
    email: [member.email, 'someone@example.org', 'olá@例え.example'],
    code: ['123456'],
    tokenSha256: ['0'.repeat(64)],
    confirm: ['DELETE'],
    birthDate: ['1990-02-28'],
    timeZone: ['UTC', 'America/Sao_Paulo', 'Pacific/Kiritimati'],
    heightCm: [172, '1,72'],
    state: ['OR', 'ny'],
    states: [[], ['OR', 'WY']],
  });
}

function requestSchema({ parameters = [], requestBody }) {
  const part = (place) => {
    const fields = parameters.filter((field) => field.in === place);
    return {
      type: 'object',
      properties: Object.fromEntries(fields.map(({ name, schema }) => [name, schema])),
      required: fields.filter(({ required }) => required).map(({ name }) => name),
    };
  };
  const body = requestBody && { body: requestBody.content['application/json'].schema };
  const properties = { path: part('path'), query: part('query'), ...body };
  return { type: 'object', properties, required: Object.keys(properties) };
}

const asText = (value) =>
  (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();

function addressOf(template, { path, query }) {
  const search = Object.entries(query ?? {}).flatMap(([name, value]) =>
    value === undefined
      ? []
      : [value]
          .flat()
          .slice(0, 3)
          .map((item) => [name, asText(item)]),
  );
  // Within the size of header that Node reads at all.
  const filled = template.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(asText(path?.[name])),
  );
  return `${filled}?${new URLSearchParams(search.slice(0, 8))}`.slice(0, 15_000);
}

function callerFor(scene, route) {
  if (route === 'POST /auth/birthdate') return scene.newcomer;
  if (route === 'POST /account/appeal') return scene.suspended;
  return /moderation|^PATCH \/(ideas|rooms)/.test(route) ? scene.moderator : scene.member;
}

const options = {
  limits: Object.fromEntries(Object.keys(DEFAULT_LIMITS).map((name) => [name, 1e9])),
  gateways: { checker: approvingChecker },
};

onBothEngines('random input, made from the schemas and then damaged', options, (world) => {
  const errorsLogged = () => world.logs.splice(0).filter((line) => JSON.parse(line).level >= 50);

  function assertAnswered({ status, body }, input) {
    const told = `${JSON.stringify(input).slice(0, 600)} gave ${status} ${errorsLogged()}`;
    assert.ok(status < 500, told);
    if (status >= 400) assert.ok(body.error?.code && body.error.message, told);
  }

  test('no route answers 500, and the inputs reach past each schema', async () => {
    const { paths } = await ok(world.visitor.get('/openapi.json'));
    const withValues = async (scene) => ({ scene, known: await knownValues(scene) });
    const shared = await withValues(await setScene(world));
    const unreached = [];
    for (const [template, operations] of Object.entries(paths)) {
      for (const [verb, operation] of Object.entries(operations)) {
        const route = `${verb.toUpperCase()} ${template}`;
        const { scene, known } = SPOILERS.test(route)
          ? await withValues(await setScene(world))
          : shared;
        const inputs = fitting(requestSchema(operation), known(template));
        const takesInput = operation.parameters?.length || operation.requestBody;
        let reached = false;
        for (const input of takesInput
          ? [...sample(damaged(inputs), 2 * runs), ...sample(inputs)]
          : [{}]) {
          const answer = await callerFor(scene, route).call(
            verb.toUpperCase(),
            addressOf(template, input),
            input.body,
          );
          assertAnswered(answer, { route, ...input });
          reached ||= answer.status === 200;
        }
        if (!reached && !NEVER_SUCCEED.includes(route)) unreached.push(route);
      }
    }
    assert.deepEqual(unreached, []);
  });

  test('no damaged upload, multipart body or JSON text answers 500', async () => {
    const member = await world.member();
    const size = { width: 60, height: 80 };
    for (const [kind, bytes] of [
      ...['jpeg', 'png', 'webp'].map((format) => [
        'photo',
        distinctPicture(1, { format, ...size }),
      ]),
      ...['m4a', 'webm', 'wav'].map((format) => ['voice', voiceClip(1, { kind: format })]),
    ]) {
      for (const [at, file] of sample(damagedBytes(await bytes), runs / 2).entries()) {
        const answer = await member.upload(file, kind);
        assertAnswered(answer, { kind, at });
        if (answer.status === 200) await ok(member.delete(`/media/${answer.body.id}`));
      }
    }
    const form =
      '--b\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\nabc\r\n--b--\r\n';
    for (const [path, type, text] of [
      ['/media?kind=photo', 'multipart/form-data; boundary=b', form],
      ['/ideas', 'application/json', '{"title":"Olá","text":"More"}'],
    ]) {
      for (const body of sample(damagedBytes(Buffer.from(text)))) {
        const headers = { authorization: `Bearer ${member.token}`, 'content-type': type };
        const answer = await fetch(world.url + path, { method: 'POST', headers, body });
        assertAnswered({ status: answer.status, body: await answer.json() }, String(body));
      }
    }
  });

  test('no frame causes an internal error or closes a signed-in socket', async () => {
    const scene = await setScene(world);
    const known = (await knownValues(scene))('');
    const socket = await scene.member.socket();
    const isAnswer = ({ type }) => [FRAMES.ack, FRAMES.error, FRAMES.pong].includes(type);
    for (const [type, { schema }] of Object.entries(MEMBER_FRAMES)) {
      const fields = fitting(z.toJSONSchema(schema, { io: 'input' }), known);
      const frames = fields.map((frame) => ({ type, ...frame }));
      const texts = [...sample(damaged(frames), 4 * runs), ...sample(frames)].map((frame) =>
        JSON.stringify(frame),
      );
      let reached = false;
      for (const data of [...texts, ...sample(damagedBytes(Buffer.from(texts.at(-1))))]) {
        socket.ws.send(data);
        const { error } = await socket.next(isAnswer);
        assert.notEqual(error?.code, 'internal', `${data} ${errorsLogged()}`);
        reached ||= !error;
      }
      assert.ok(reached, `some ${type} frame was accepted`);
    }
  });

  test('a damaged first frame closes the socket, and nothing worse', async () => {
    const { token } = await world.member();
    for (const frame of sample(damaged(fc.constant({ type: FRAMES.auth, token })))) {
      const socket = await connect(world.url);
      socket.send(frame);
      await socket.closed;
      assert.deepEqual([socket.frames, errorsLogged()], [[], []]);
    }
  });
});
