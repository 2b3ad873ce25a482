import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY, HOUR } from '@left-leaning-dating/rules';
import { liftHold } from '../app/services/operator/operator.js';
import { clientOf, ok, outcome } from './support/client.js';
import { PLAIN_PROFILE, dealEarlier, swipeOn } from './support/members.js';
import { tablesHolding } from './support/tables.js';
import { onBothEngines } from './support/world.js';

onBothEngines('the adults-only gate', {}, (world) => {
  beforeEach(() => world.rewind('2027-01-06T12:00:00Z'));

  async function gateFor(email) {
    const client = clientOf(world.url, (await world.signIn(email)).token);
    return (birthDate, more) =>
      client.post('/auth/birthdate', { birthDate, timeZone: 'UTC', acceptTerms: true, ...more });
  }

  test('turning 18 tomorrow is blocked, a second date is too, and nothing of the person is kept', async () => {
    const declare = await gateFor('young@example.org');
    const secondToken = await gateFor('young@example.org');
    assert.deepEqual(await ok(declare('2009-01-07')), { status: 'blocked' });
    assert.deepEqual(await ok(declare('1990-01-01')), { status: 'blocked' });
    assert.deepEqual(await ok(secondToken('1990-01-01')), { status: 'blocked' });
    assert.deepEqual(await world.signIn('Young@example.org'), { status: 'blocked' });
    assert.deepEqual(await tablesHolding(world.ctx, 'young@example.org'), []);
    assert.deepEqual(await tablesHolding(world.ctx, '2009-01-07'), []);
  });

  test('the hold ends with the month of the 18th birthday, which it does not give away, or after 180 days, whichever is sooner', async () => {
    await ok((await gateFor('soon@example.org'))('2009-01-08'));
    await ok((await gateFor('child@example.org'))('2015-06-01'));
    const statuses = async () => [
      (await world.signIn('soon@example.org')).status,
      (await world.signIn('child@example.org')).status,
    ];
    world.clock.set('2027-01-31T23:00:00Z');
    assert.deepEqual(await statuses(), ['blocked', 'blocked']);
    world.clock.advance(HOUR);
    assert.deepEqual(await statuses(), ['new', 'blocked']);
    world.clock.advance(155 * DAY);
    assert.deepEqual(await statuses(), ['new', 'new']);
  });

  test('the operator can lift a hold', async () => {
    await ok((await gateFor('slip@example.org'))('2019-05-17'));
    await liftHold(world.ctx, ' Slip@example.org');
    assert.equal((await ok((await gateFor('slip@example.org'))('1991-05-17'))).status, 'member');
    await assert.rejects(liftHold(world.ctx, 'slip@example.org'), /no hold/);
  });

  test("age is taken in the member's own time zone", async () => {
    const status = async (email, timeZone) =>
      (await ok((await gateFor(email))('2009-01-07', { timeZone }))).status;
    assert.equal(await status('east@example.org', 'Pacific/Kiritimati'), 'member');
    assert.equal(await status('west@example.org', 'Pacific/Pago_Pago'), 'blocked');
  });

  test('a bad date, zone or missing consent is a field error, and no block', async () => {
    const declare = await gateFor('typo@example.org');
    const badField = async (...given) => Object.keys((await declare(...given)).body.error.fields);
    for (const date of [
      undefined,
      '1990-02-30',
      '2030-01-01',
      '1890-01-01',
      '01/02/1990',
      '1990-01-01T00:00:00Z',
    ]) {
      assert.deepEqual(await badField(date), ['birthDate'], date);
    }
    assert.deepEqual(await badField('1990-01-01', { timeZone: 'Nowhere' }), ['timeZone']);
    assert.deepEqual(await badField('1990-01-01', { acceptTerms: false }), ['acceptTerms']);
    assert.equal((await ok(declare('1990-01-01'))).status, 'member');
  });

  test('a sign-up token makes one account, and repeats its answer only to the same date', async () => {
    const [declare, other] = [
      await gateFor('twice@example.org'),
      await gateFor('twice@example.org'),
    ];
    const answers = await Promise.all(Array.from({ length: 6 }, () => ok(declare('1990-01-01'))));
    assert.equal(new Set(answers.map(({ token }) => token)).size, 1);
    assert.equal(await outcome(declare('1991-01-01')), 'unauthorized');
    assert.equal(await outcome(other('1990-01-01')), 'unauthorized');
    await ok(clientOf(world.url, answers[0].token).post('/auth/signout'));
    assert.equal(await outcome(declare('1990-01-01')), 'unauthorized');
  });

  test("the store's signal closes the gate to an adult's date, and opens it to nobody", async () => {
    const adult = await gateFor('signalled@example.org');
    assert.deepEqual(await ok(adult('1990-01-01', { storeSaysMinor: true })), {
      status: 'blocked',
    });
    assert.deepEqual(await ok(adult('1990-01-01')), { status: 'blocked' });
    const minor = await gateFor('vouched@example.org');
    assert.deepEqual(await ok(minor('2012-01-01', { storeSaysMinor: false })), {
      status: 'blocked',
    });
  });

  test('no route changes the birth date or the role', async () => {
    const member = await world.member();
    const forged = { birthDate: '2012-01-01', role: 'moderator' };
    await member.put('/profile', { ...PLAIN_PROFILE, ...forged });
    await member.patch('/profile', forged);
    await member.post('/auth/birthdate', { ...forged, timeZone: 'UTC', acceptTerms: true });
    const { birthDate, role } = await ok(member.get('/account'));
    assert.deepEqual({ birthDate, role }, { birthDate: member.birthDate, role: 'member' });
  });

  test('someone who is 17 again in another zone is neither dealt nor dealt to, until their birthday there', async () => {
    const viewer = await world.member({ state: 'HI' });
    await ok(viewer.put('/filters?mode=dating', { states: ['HI'] }));
    const traveller = await world.member({
      state: 'HI',
      birthDate: '2009-01-07',
      timeZone: 'Pacific/Kiritimati',
    });
    await dealEarlier(world, traveller, viewer, 'dating');
    await ok(traveller.patch('/profile', { timeZone: 'Pacific/Honolulu' }));
    assert.equal(await outcome(traveller.get('/deck?mode=dating')), 'forbidden');
    assert.equal(await outcome(swipeOn(traveller, viewer.id, 'like')), 'forbidden');
    assert.equal((await ok(viewer.get('/deck?mode=dating'))).state, 'empty');
    world.clock.advance(DAY);
    assert.equal((await ok(viewer.get('/deck?mode=dating'))).card.age, 18);
  });
});
