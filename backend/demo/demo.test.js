import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { MODES } from '@left-leaning-dating/rules';
import { clientOf, ok } from '../test/support/client.js';
import { PLAIN_PROFILE, swipeOn } from '../test/support/members.js';
import { reservePort } from '../test/support/ports.js';
import { startDemo } from './index.js';
import { distinctPicture } from '../test/support/pictures.js';

const dataDir = mkdtempSync(path.join(tmpdir(), 'lld-demo-'));
const said = [];
let demo;

const start = async () =>
  (demo = await startDemo({ port: 0, dataDir, say: (text) => said.push(text) }));
const items = async (member, route) => (await ok(member.get(route))).items;

async function signIn(email) {
  const visitor = clientOf(demo.url);
  const { code } = (await ok(visitor.get('/config'))).demo;
  await ok(visitor.post('/auth/code', { email }));
  return clientOf(demo.url, (await ok(visitor.post('/auth/verify', { email, code }))).token);
}

before(async () => {
  // The settings of a real server, none of which would work, and the remains of an interrupted start.
  const closed = `127.0.0.1:${await reservePort()}`;
  Object.assign(process.env, {
    NODE_ENV: 'production',
    HOST: 'no-such-host.invalid',
    REGION: 'BR',
    DATA_DIR: path.join(dataDir, 'real'),
    DATABASE_URL: `postgres://${closed}/real`,
    SMTP_URL: `smtp://${closed}`,
    BUCKET_URL: `http://${closed}/real`,
  });
  mkdirSync(path.join(dataDir, 'samples-draft'));
  writeFileSync(path.join(dataDir, 'samples-draft', 'app.sqlite'), 'half written');
  await start();
});

after(async () => {
  await demo?.close();
  rmSync(dataDir, { recursive: true });
});

test("the demo listens on loopback, prints its address and ignores a real server's settings", () => {
  assert.equal(demo.app.server.address().address, '127.0.0.1');
  assert.ok(said.join().includes(demo.url));
  assert.deepEqual(readdirSync(dataDir), ['samples']);
});

test('Alex and Sam are dealt each other first, and can match', async () => {
  const likeFirstCard = async (email, expected) => {
    const member = await signIn(email);
    const { card, shown } = await ok(member.get('/deck?mode=dating'));
    assert.deepEqual([card.displayName, shown], [expected, 1]);
    return (await ok(swipeOn(member, card.id, 'like'))).match;
  };
  assert.equal(await likeFirstCard('alex@example.org', 'Sam'), null);
  assert.equal((await likeFirstCard('sam@example.org', 'Alex')).state, 'unstarted');
});

test('Robin has likes, passes, an open dating deck and conversations in every state', async () => {
  const robin = await signIn('robin@example.org');
  assert.equal((await items(robin, '/likes?mode=dating')).length, 5);
  assert.equal((await items(robin, '/passes?mode=dating')).length, 2);
  assert.equal((await ok(robin.get('/deck?mode=dating'))).state, 'card');
  assert.deepEqual(
    (await items(robin, '/matches')).map(({ state, unread, waitingForReply }) => [
      state,
      unread,
      waitingForReply,
    ]),
    [
      ['unstarted', false, false],
      ['active', true, false],
      ['active', true, true],
      ['closed', false, false],
    ],
  );
  assert.ok((await items(robin, '/rooms')).every((room) => room.memberCount > 5));
  // Of its 34 voters, one is suspended.
  assert.equal((await items(robin, '/ideas'))[0].votes, 33);
});

test('Morgan has every kind of case to decide', async () => {
  const morgan = await signIn('morgan@example.org');
  assert.deepEqual(await ok(morgan.get('/moderation/counts')), { report: 3, photo: 1, appeal: 1 });
  assert.deepEqual((await items(morgan, '/moderation/cases?kind=photo'))[0].reasons, ['qr_code']);
});

test('someone who signs up, with or without a position, gets full decks of marked samples', async () => {
  for (const [state, position] of [['AK'], ['HI', { lat: 21.31, lng: -157.86 }]]) {
    const gate = await signIn(`new-${state}@example.org`);
    const declared = { birthDate: '1950-01-01', timeZone: 'UTC', acceptTerms: true };
    const member = clientOf(demo.url, (await ok(gate.post('/auth/birthdate', declared))).token);
    await ok(member.put('/profile', { ...PLAIN_PROFILE, state, bio: '(Sample profile)' }));
    if (position) await ok(member.put('/location', position));
    await ok(member.upload(await distinctPicture(position ? 1 : 2)));
    await demo.app.jobs.runAll();
    for (const mode of MODES) {
      for (let dealt = 0; dealt < 5; dealt += 1) {
        const { card } = await ok(member.get(`/deck?mode=${mode}`));
        assert.match(card.bio, /\(Sample profile\)$/);
        assert.equal((await member.get(card.photos[0].url)).status, 200);
        await ok(swipeOn(member, card.id, 'pass', mode));
      }
    }
  }
});

test('a second start keeps what was done, and seeds nothing', async () => {
  await ok((await signIn('sam@example.org')).patch('/profile', { displayName: 'Samuel' }));
  await demo.close();
  said.length = 0;
  await start();
  assert.doesNotMatch(said.join(), /Drawing/);
  const { profile } = await ok((await signIn('sam@example.org')).get('/account'));
  assert.equal(profile.displayName, 'Samuel');
});
