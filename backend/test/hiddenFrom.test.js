import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok, outcome } from './support/client.js';
import { swipeOn } from './support/members.js';
import { dealtTo, hears, inRoom, neighbours } from './support/sight.js';
import { tablesHolding } from './support/tables.js';
import { onBothEngines } from './support/world.js';

const hide = (member, email, label) => ok(member.post('/hidden-from', { email, label }));
const listOf = async (member) => (await ok(member.get('/hidden-from'))).items;
const likesOf = async (member) =>
  (await ok(member.get('/likes?mode=dating'))).items.map(({ id }) => id);

onBothEngines('hide from', {}, (world) => {
  test('whoever has the mailbox stops seeing the member in decks, Likes and rooms, one way only', async () => {
    const join = neighbours(world);
    const member = await inRoom(await join());
    const boss = await inRoom(await join({ email: 'the.boss@gmail.com' }));
    assert.deepEqual(await dealtTo(boss), [member.id, member.id]);

    const { id } = await hide(member, 'TheBoss+work@googlemail.com', 'Boss');
    assert.deepEqual(await dealtTo(boss), []);
    assert.deepEqual(await dealtTo(member), [boss.id, boss.id]);
    await ok(swipeOn(member, boss.id, 'like'));
    assert.deepEqual(await likesOf(boss), []);
    assert.equal(await outcome(boss.get(`/people/${member.id}?mode=dating`)), 'not_found');
    assert.equal(await outcome(swipeOn(boss, member.id, 'like')), 'not_found');
    assert.deepEqual([await hears(boss, member), await hears(member, boss)], [false, true]);
    assert.ok(!boss.link.frames.some(({ payload }) => payload), 'no push tells of the like');

    assert.equal(await outcome(boss.delete(`/hidden-from/${id}`)), 'not_found');
    assert.deepEqual(await likesOf(boss), [], "another's entry cannot be removed");
    await ok(member.delete(`/hidden-from/${id}`));
    assert.deepEqual(await likesOf(boss), [member.id]);
    assert.deepEqual(await dealtTo(boss), [member.id, member.id]);
    assert.equal(await hears(boss, member), true);
  });

  test('it holds for an account opened later, and only a hash and the label are kept', async () => {
    const join = neighbours(world);
    const member = await join();
    await hide(member, 'aunt.may@example.org', ' Aunt \n May ');
    assert.deepEqual(await tablesHolding(world.ctx, 'aunt.may'), []);
    assert.equal((await listOf(member))[0].label, 'Aunt May');
    assert.deepEqual(await dealtTo(await join({ email: 'aunt.may+x@example.org' })), []);
    assert.notDeepEqual(await dealtTo(await join({ email: 'auntmay@example.org' })), []);
  });

  test("nothing that the member sees depends on whether an email is a member's", async () => {
    const [member, partner, admirer] = await world.members(3);
    const matchId = await world.match(member, partner);
    await world.like(admirer, member);
    const reads = [
      '/matches',
      '/likes?mode=dating',
      '/blocks',
      `/people/${partner.id}?mode=dating`,
    ];
    const seen = () => Promise.all(reads.map((path) => member.get(path)));
    const before = await seen();
    for (const email of [partner.email, admirer.email, member.email, 'nobody@example.org'])
      assert.deepEqual(Object.keys(await hide(member, email)), ['id', 'label']);
    assert.deepEqual(await seen(), before);
    assert.equal((await ok(partner.get(`/matches/${matchId}`))).state, 'unstarted');
    await ok(partner.get(`/people/${member.id}?mode=dating`));
    assert.ok((await ok(swipeOn(member, admirer.id, 'like'))).match);
  });

  test('a list is added whole or not at all, before set-up too, and a repeat adds nothing', async () => {
    const member = await world.member({ profile: false });
    const post = (people) => member.post('/hidden-from/list', { people });
    const people = Array.from({ length: 199 }, (_, at) => ({ email: `p${at}@example.org` }));
    const { items } = await ok(post(people));
    assert.deepEqual((await ok(post(people))).items, items);
    assert.deepEqual(await hide(member, 'P0+a@example.org', 'Ex'), {
      id: items[0].id,
      label: 'Ex',
    });
    const two = [{ email: 'a@example.org' }, { email: 'b@example.org' }];
    assert.equal(await outcome(post(two)), 'limit_reached');
    assert.equal(await outcome(post([two[0], { email: 'no address' }])), 'invalid');
    assert.equal((await listOf(member)).length, 199);
  });

  test('nothing tells of a like from someone who hides from the member', async () => {
    const [member, boss] = await world.members(2);
    await hide(member, boss.email);
    const link = await boss.socket();
    await world.like(member, boss);
    await link.flush();
    assert.deepEqual(link.frames, [{ type: 'ready' }, { type: 'pong' }]);
    await link.close();
  });
});
