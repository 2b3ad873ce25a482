import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok, outcome } from './support/client.js';
import { moderatorIn } from './support/staff.js';
import { onBothEngines } from './support/world.js';

onBothEngines('ideas', {}, (world) => {
  test('each member has one vote, the most voted come first, and hidden ones are for staff only', async () => {
    const [a, b] = await world.members(2);
    const staff = await moderatorIn(world);
    const popular = await ok(a.post('/ideas', { title: 'Events', text: 'Local meet-ups' }));
    const other = await ok(a.post('/ideas', { title: 'Dark mode' }));
    await Promise.all([a, a, a, b].map((member) => ok(member.put(`/ideas/${popular.id}/vote`))));
    await ok(b.put(`/ideas/${other.id}/vote`));
    await Promise.all([b, b].map((member) => ok(member.delete(`/ideas/${other.id}/vote`))));
    const board = async (member) =>
      (await ok(member.get('/ideas'))).items.map(({ title, votes, voted }) => [
        title,
        votes,
        voted,
      ]);
    assert.deepEqual(await board(b), [
      ['Events', 2, true],
      ['Dark mode', 0, false],
    ]);
    assert.doesNotMatch(JSON.stringify(await ok(b.get('/ideas'))), new RegExp(a.id));

    await ok(staff.patch(`/ideas/${other.id}`, { status: 'hidden' }));
    assert.deepEqual([(await board(b)).length, (await board(staff)).length], [1, 2]);
    assert.equal(await outcome(b.put(`/ideas/${other.id}/vote`)), 'not_found');
  });
});
