import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@left-leaning-dating/rules';
import { ok, outcome } from './support/client.js';
import { moderatorIn } from './support/staff.js';
import { onBothEngines } from './support/world.js';

const takesCursor = ({ get }) => get?.parameters?.some(({ name }) => name === 'cursor');

onBothEngines('cursors', { frozen: true }, (world) => {
  test('no list takes a made-up cursor, which would measure when something happened', async () => {
    const staff = await moderatorIn(world);
    const { paths } = await ok(world.visitor.get('/openapi.json'));
    const lists = Object.keys(paths).filter((path) => takesCursor(paths[path]));
    assert.ok(lists.includes('/likes') && lists.includes('/matches'));
    for (const path of lists) {
      for (const cursor of [`${world.clock.now()}.0`, 'A'.repeat(80), 'A']) {
        const { body } = await staff.get(`${path}?mode=dating&cursor=${cursor}`);
        assert.deepEqual(Object.keys(body.error?.fields ?? {}), ['cursor'], path);
      }
    }
  });

  test('a cursor shows nothing, and opens only the list that gave it, for that member', async () => {
    const member = await world.member();
    const likers = await world.members(LIMITS.page + 1);
    for (const liker of likers) await world.like(liker, member);

    const { items, next } = await ok(member.get('/likes?mode=dating'));
    const readable = next + Buffer.from(next, 'base64url').toString('latin1');
    for (const fact of [world.clock.now(), items.at(-1).id]) assert.ok(!readable.includes(fact));

    await world.restart();
    const rest = await ok(member.get(`/likes?mode=dating&cursor=${next}`));
    const idsOf = (people) => people.map(({ id }) => id).sort();
    assert.deepEqual([idsOf([...items, ...rest.items]), rest.next], [idsOf(likers), null]);
    for (const [reader, list] of [
      [member, '/likes?mode=friendship'],
      [member, '/passes?mode=dating'],
      [likers[0], '/likes?mode=dating'],
    ])
      assert.equal(await outcome(reader.get(`${list}&cursor=${next}`)), 'invalid');
  });
});
