import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@left-leaning-dating/rules';
import { ok, outcome } from './support/client.js';
import { dealEarlier, swipeOn } from './support/members.js';
import { town } from './support/town.js';
import { onBothEngines } from './support/world.js';

const likerIds = async (member, mode = 'dating') =>
  (await ok(member.get(`/likes?mode=${mode}`))).items.map(({ id }) => id);

onBothEngines('matching', {}, (world) => {
  test('a mutual like makes one match, tells both, and a repeat gets the same answer', async () => {
    const [a, b] = await world.members(2);
    const sockets = [await a.socket(), await b.socket()];
    assert.equal((await world.like(a, b)).match, null);
    const like = { clientId: 'same', toId: a.id, mode: 'dating', action: 'like' };
    const [first, again] = await Promise.all([
      ok(b.post('/swipes', like)),
      ok(b.post('/swipes', like)),
    ]);
    assert.deepEqual(again, first);
    assert.deepEqual(
      [first.match.state, first.match.person.id, first.match.seen],
      ['unstarted', a.id, false],
    );
    for (const socket of sockets) {
      assert.equal((await socket.next('match.new')).match.id, first.match.id);
      assert.deepEqual((await socket.next(({ payload }) => payload?.kind === 'match')).payload, {
        kind: 'match',
        matchId: first.match.id,
      });
    }
    assert.deepEqual(await likerIds(b), []);
  });

  test('likes match only within one mode', async () => {
    const [a, b] = await world.members(2);
    await world.like(a, b, 'dating');
    assert.equal((await world.like(b, a, 'friendship')).match, null);
  });

  test('only someone who was dealt, or who likes the member, can be opened or swiped', async () => {
    const [a, b] = await world.members(2);
    const missing = await a.get('/people/0123456789abcdef0123456789abcdef?mode=dating');
    assert.deepEqual(await a.get(`/people/${b.id}?mode=dating`), missing);
    assert.deepEqual(await swipeOn(a, b.id, 'like'), missing);
    assert.deepEqual(await swipeOn(a, a.id, 'like'), missing);
    await world.like(b, a);
    assert.equal((await ok(a.get(`/people/${b.id}?mode=dating`))).id, b.id);
    assert.deepEqual(await a.get(`/people/${b.id}?mode=friendship`), missing);
    await ok(b.post('/blocks', { userId: a.id }));
    assert.deepEqual(await a.get(`/people/${b.id}?mode=dating`), missing);
    assert.deepEqual(await swipeOn(a, b.id, 'like'), missing);
    assert.deepEqual(await likerIds(a), []);
  });

  test('likes received ignore filters and cost nothing; a pass removes one and its undo brings it back', async () => {
    const { viewer, others, filter, deck } = await town(world, 1);
    await filter({ genders: ['man'] });
    await world.like(others[0], viewer);
    const pass = await ok(swipeOn(viewer, others[0].id, 'pass'));
    assert.deepEqual(await likerIds(viewer), []);
    assert.equal(await outcome(others[0].post(`/swipes/${pass.id}/undo`)), 'not_found');
    await ok(viewer.post(`/swipes/${pass.id}/undo`));
    assert.deepEqual(await likerIds(viewer), [others[0].id]);
    assert.equal((await deck()).shown, 0);
  });

  test('a hidden member drops out of passes and cannot be opened, except by those they like', async () => {
    const [hider, passer, admired] = await world.members(3);
    await dealEarlier(world, passer, hider, 'dating');
    await ok(swipeOn(passer, hider.id, 'pass'));
    await world.like(hider, admired);
    await ok(hider.patch('/profile', { hidden: true }));
    assert.deepEqual((await ok(passer.get('/passes?mode=dating'))).items, []);
    assert.equal(await outcome(passer.get(`/people/${hider.id}?mode=dating`)), 'not_found');
    assert.deepEqual(await likerIds(admired), [hider.id]);
    assert.ok((await ok(swipeOn(admired, hider.id, 'like'))).match);
  });

  test('liking needs an approved photo', async () => {
    const [a, b] = await world.members(2);
    await world.like(a, b);
    await ok(b.delete(`/media/${b.photoId}`));
    assert.equal(await outcome(swipeOn(b, a.id, 'like')), 'photo_needed');
  });

  test('the pause holds for both, in one mode, never expires, and keeps the card in hand', async () => {
    const { viewer, deck, dealt } = await town(world, 2);
    const inHand = await dealt();
    const partner = await world.member({ state: 'WY' });
    const matchId = await world.match(viewer, partner);
    world.clock.advance(30 * DAY);
    const { state, card, unstarted } = await deck();
    assert.deepEqual([state, card, unstarted], ['paused', null, [matchId]]);
    assert.equal((await ok(partner.get('/deck?mode=dating'))).state, 'paused');
    assert.equal((await deck('friendship')).state, 'card');
    await (await partner.socket()).ask({ type: 'message.send', matchId, text: 'Hi' });
    assert.equal(await dealt(), inHand);
  });

  test('a swipe that was on its way when the pause began is accepted', async () => {
    const { viewer, dealt } = await town(world, 1);
    const inHand = await dealt();
    await world.match(viewer, await world.member());
    assert.equal(await outcome(swipeOn(viewer, inHand.id, 'like')), 'ok');
  });

  const ENDINGS = {
    'a farewell': async (other, { matchId }) =>
      (await other.socket()).ask({ type: 'message.send', matchId, kind: 'farewell' }),
    'a block': (other, { viewer }) => ok(other.post('/blocks', { userId: viewer.id })),
    'a deletion': (other) => ok(other.delete('/account', { confirm: 'DELETE' })),
  };
  for (const [name, end] of Object.entries(ENDINGS)) {
    test(`${name} lifts the pause live, and the pair is not dealt again`, async () => {
      const { viewer, others, deck } = await town(world, 1);
      const matchId = await world.match(viewer, others[0]);
      const socket = await viewer.socket();
      await end(others[0], { matchId, viewer });
      assert.equal((await socket.next('match.closed')).matchId, matchId);
      await others[0].delete(`/blocks/${viewer.id}`);
      assert.equal((await deck()).state, 'empty');
      assert.equal(await outcome(viewer.get(`/people/${others[0].id}?mode=dating`)), 'not_found');
    });
  }

  test('300 simultaneous mutual likes make exactly 300 matches, and long lists page whole', async () => {
    const hubs = await world.members(5);
    const spokes = await world.members(60);
    const pairs = hubs.flatMap((hub) => spokes.map((spoke) => [hub, spoke]));
    for (const [a, b] of pairs)
      await Promise.all([dealEarlier(world, a, b, 'dating'), dealEarlier(world, b, a, 'dating')]);
    const answers = await Promise.all(
      pairs.flatMap(([a, b]) => [ok(swipeOn(a, b.id, 'like')), ok(swipeOn(b, a.id, 'like'))]),
    );
    assert.equal(answers.filter(({ match }) => match).length, 300);

    for (const hub of hubs) {
      const first = await ok(hub.get('/matches'));
      const second = await ok(hub.get(`/matches?cursor=${first.next}`));
      assert.equal(
        new Set([...first.items, ...second.items].map(({ person }) => person.id)).size,
        60,
      );
      assert.deepEqual([first.items.length, second.items.length, second.next], [50, 10, null]);
    }
  });
});
