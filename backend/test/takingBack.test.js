import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok, outcome } from './support/client.js';
import { dealEarlier, swipeOn } from './support/members.js';
import { town } from './support/town.js';
import { onBothEngines } from './support/world.js';

const idsIn = async (member, list) =>
  (await ok(member.get(`/${list}?mode=dating`))).items.map((item) => (item.person ?? item).id);

const withdraw = (member, { id }) => outcome(member.post(`/swipes/${id}/withdraw`));

onBothEngines('taking a swipe back', {}, (world) => {
  test('a withdrawn like leaves their Likes in silence, makes no match, and is a pass to undo', async () => {
    const { viewer, others, dealt } = await town(world, 2);
    const [first, second] = others;
    const like = await world.like(viewer, first);
    await world.like(viewer, second);
    assert.deepEqual(await idsIn(viewer, 'likes/sent'), [second.id, first.id]);
    const socket = await first.socket();
    assert.equal(await withdraw(first, like), 'not_found');
    assert.deepEqual([await withdraw(viewer, like), await withdraw(viewer, like)], ['ok', 'ok']);
    await socket.flush();
    assert.deepEqual(
      socket.frames.map(({ type }) => type),
      ['ready', 'pong'],
    );
    await socket.close();

    const lists = [idsIn(first, 'likes'), idsIn(viewer, 'likes/sent'), idsIn(viewer, 'passes')];
    assert.deepEqual(await Promise.all(lists), [[], [second.id], [first.id]]);
    assert.equal((await world.like(first, viewer)).match, null);
    await ok(viewer.post(`/swipes/${like.id}/undo`));
    assert.equal(await dealt(), first);
  });

  test('a withdrawal that races the answering like gives a match or a pass, never both', async () => {
    for (let round = 0; round < 5; round++) {
      const [a, b] = await world.members(2);
      const like = await world.like(a, b);
      await dealEarlier(world, b, a, 'dating');
      const [answer, withdrawal] = await Promise.all([
        ok(swipeOn(b, a.id, 'like')),
        withdraw(a, like),
      ]);
      assert.equal(withdrawal, answer.match ? 'already_decided' : 'ok');
      assert.deepEqual(await idsIn(a, 'likes/sent'), []);
    }
  });

  test("a card that either one's new filters exclude cannot be liked, and an undo says when they are the member's", async () => {
    const { viewer, others, filter, dealt, deck } = await town(world, 1);
    const person = await dealt();
    const undone = async () => {
      const { id } = await ok(swipeOn(viewer, person.id, 'pass'));
      return (await ok(viewer.post(`/swipes/${id}/undo`))).outsideFilters;
    };
    await ok(others[0].put('/filters?mode=dating', { genders: ['man'] }));
    assert.equal(await outcome(swipeOn(viewer, person.id, 'like')), 'not_found');
    await deck();
    assert.equal(await outcome(swipeOn(viewer, person.id, 'like')), 'not_found');
    assert.equal(await undone(), false);
    await filter({ heightMin: 229 });
    assert.equal(await undone(), true);
  });

  test('filters and the daily limit are saved together or not at all', async () => {
    const member = await world.member();
    const save = (body) => outcome(member.put('/filters?mode=dating', body));
    const saved = async () => [
      (await ok(member.get('/filters?mode=dating'))).ageMin,
      (await ok(member.get('/account'))).profile.dailyLimit,
    ];
    for (const bad of [{ dailyLimit: 2 }, { states: ['ZZ'] }, { ageMax: 20 }])
      assert.equal(await save({ ageMin: 30, dailyLimit: 3, ...bad }), 'invalid');
    assert.deepEqual(await saved(), [18, 5]);
    await save({ ageMin: 30, dailyLimit: 3 });
    await save({ ageMin: 31 });
    assert.deepEqual(await saved(), [31, 3]);
  });

  test('passing and undoing one person again and again stores no more than ten swipes', async () => {
    const [viewer, person] = await world.members(2);
    await dealEarlier(world, viewer, person, 'dating');
    for (let round = 0; round < 12; round++) {
      const { id } = await ok(swipeOn(viewer, person.id, 'pass'));
      await ok(viewer.post(`/swipes/${id}/undo`));
    }
    assert.equal((await ok(viewer.get('/account/export'))).records.swipes.length, 10);
  });
});
