import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { CLOSE_CODES, DAY, HOUR } from '@left-leaning-dating/rules';
import { clientOf, ok, outcome } from './support/client.js';
import { tablesHolding } from './support/tables.js';
import { onBothEngines } from './support/world.js';

onBothEngines('sessions', { limits: { sessions: 3, devices: 2 } }, (world) => {
  async function signInOn(platform, { email }) {
    await ok(world.visitor.post('/auth/code', { email }));
    const answer = world.visitor.post('/auth/verify', {
      email,
      code: world.codeFor(email),
      platform,
    });
    return clientOf(world.url, (await ok(answer)).token);
  }
  const sessionsOf = async (member) => (await ok(member.get('/sessions'))).items;

  test('a member sees their devices, with no address or place, and ends any of them', async () => {
    const [first, stranger] = await world.members(2);
    await ok(first.put('/devices', { pushToken: 'first', platform: 'android' }));
    world.clock.advance(2 * HOUR);
    const lost = await signInOn('ios', first);
    const socket = await lost.socket();
    const [own, other] = await sessionsOf(first);
    assert.deepEqual(Object.keys(other), ['id', 'current', 'platform', 'lastUsedAt']);
    assert.deepEqual(
      [own.current, own.platform, other.current, other.platform],
      [true, 'android', false, 'ios'],
    );

    assert.equal(await outcome(stranger.delete(`/sessions/${other.id}`)), 'not_found');
    await ok(
      world.visitor.post('/auth/revoke', {
        tokenSha256: Buffer.from(other.id, 'base64url').toString('hex'),
      }),
    );
    await ok(lost.get('/account'));
    await ok(first.delete(`/sessions/${other.id}`));
    assert.equal(await socket.closed, CLOSE_CODES.sessionEnded);
    assert.equal(await outcome(lost.get('/account')), 'unauthorized');
    assert.equal((await sessionsOf(first)).length, 1);
  });

  test("a token's hash ends its session and push token, and opens nothing", async () => {
    const member = await world.member();
    await ok(member.put('/devices', { pushToken: 'left-behind', platform: 'ios' }));
    const digest = createHash('sha256').update(member.token).digest();
    for (const encoding of ['hex', 'base64url'])
      assert.equal(
        await outcome(clientOf(world.url, digest.toString(encoding)).get('/account')),
        'unauthorized',
      );
    await ok(world.visitor.post('/auth/revoke', { tokenSha256: digest.toString('hex') }));
    assert.equal(await outcome(member.get('/account')), 'unauthorized');
    assert.deepEqual(await tablesHolding(world.ctx, 'left-behind'), []);
  });

  test('past their caps, the least used session and the oldest push token make way', async () => {
    const busy = await world.member();
    const idle = await signInOn('web', busy);
    world.clock.advance(DAY);
    for (const pushToken of ['one', 'two', 'three']) {
      world.clock.advance(1000);
      await ok(busy.put('/devices', { pushToken, platform: 'ios' }));
    }
    for (const platform of ['ios', 'android']) await signInOn(platform, busy);
    assert.equal(await outcome(idle.get('/account')), 'unauthorized');
    assert.equal((await sessionsOf(busy)).length, 3);
    const { devices } = (await ok(busy.get('/account/export'))).records;
    assert.deepEqual(devices.map(({ pushToken }) => pushToken).sort(), ['three', 'two']);
  });

  test('signing out ends that session, its socket and its push token, and no other', async () => {
    const phone = await world.member();
    const tablet = clientOf(world.url, (await world.signIn(phone.email)).token);
    const [phoneSocket, tabletSocket] = [await phone.socket(), await tablet.socket()];
    await ok(phone.put('/devices', { pushToken: 'phone-token', platform: 'ios' }));
    assert.deepEqual(await tablesHolding(world.ctx, phone.token), []);

    await ok(phone.post('/auth/signout'));
    assert.equal(await phoneSocket.closed, CLOSE_CODES.sessionEnded);
    assert.equal(await outcome(phone.get('/account')), 'unauthorized');
    assert.deepEqual(await tablesHolding(world.ctx, 'phone-token'), []);
    assert.equal((await tabletSocket.flush()).type, 'pong');
  });

  test('a push token belongs to its latest member only', async () => {
    const [first, second] = await world.members(2);
    for (const member of [first, second])
      await ok(member.put('/devices', { pushToken: 'shared', platform: 'android' }));
    const devices = async (member) =>
      (await ok(member.get('/account/export'))).records.devices.length;
    assert.deepEqual([await devices(first), await devices(second)], [0, 1]);
  });

  test('a session ends after 90 idle days, and use keeps it alive', async () => {
    const [idle, busy] = await world.members(2);
    world.clock.advance(89 * DAY);
    await ok(busy.get('/account'));
    world.clock.advance(2 * DAY);
    assert.equal(await outcome(idle.get('/account')), 'unauthorized');
    assert.equal(await outcome(busy.get('/account')), 'ok');
  });
});
