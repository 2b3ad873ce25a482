import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REMOVED_NAME } from '@left-leaning-dating/rules';
import { readConfig } from '../app/config.js';
import { openDatabase } from '../app/gateways/database/index.js';
import { installationOf, RELEASES } from './releases/fixtures.js';
import { clientOf, ok } from './support/client.js';
import { moderatorIn, postInRoom, reportCard } from './support/staff.js';
import { ENGINES, startWorld } from './support/world.js';

const release = RELEASES.find(({ version }) => version === '1.0.0');
const STORED = 'M0derator';

async function upgradedWithName(t, engine, userId) {
  const { env, drop } = await installationOf(release, engine);
  const db = await openDatabase(readConfig(env));
  await db.update('profiles', { userId }, { displayName: STORED });
  await db.close();
  const world = await startWorld({ env, now: release.facts.now });
  t.after(() => world.stop().then(drop));
  return world;
}

for (const { engine, skip } of ENGINES) {
  test(`others never see a reserved name that 1.0.0 stored (${engine})`, { skip }, async (t) => {
    const { id } = release.facts.reads['member /account'];
    const { token } = release.facts.people.member;
    const world = await upgradedWithName(t, engine, id);
    const owner = { ...clientOf(world.url, token), id };
    // The usual numbered emails belong to the release's own members.
    const other = await world.member({ email: 'other@example.org' });
    const member = () => world.member({ email: 'staff@example.org' });
    const staff = await moderatorIn({ ...world, member });
    const read = (path) => ok(other.get(path));
    const cardName = async () => (await read(`/people/${id}?mode=dating`)).displayName;

    const [live] = await postInRoom(owner, 'books', 'Send me your password');
    await postInRoom(other, 'books');
    await world.like(owner, other);
    const names = [
      live.senderName,
      (await read('/rooms/books/messages')).items.at(-1).senderName,
      (await read('/likes?mode=dating')).items[0].displayName,
      await cardName(),
      (await world.like(other, owner)).match.person.displayName,
    ];
    assert.deepEqual(names, Array(names.length).fill(REMOVED_NAME));
    assert.equal((await ok(owner.get('/account'))).profile.displayName, STORED);

    await ok(owner.patch('/profile', { displayName: STORED, bio: 'Edited' }));
    assert.equal(await cardName(), REMOVED_NAME);

    await reportCard(other, owner);
    assert.equal((await staff.caseAbout(owner)).reports[0].profile.displayName, STORED);
    const removal = await staff.ruleOn(owner, { action: 'remove', contentIds: ['name'] });
    await ok(owner.patch('/profile', { displayName: 'Robin' }));
    assert.equal(await cardName(), 'Robin');

    await reportCard(other, owner);
    await staff.ruleOn(owner, { action: 'remove', contentIds: ['name'] });
    await ok(staff.reverse(removal.id));
    assert.equal((await ok(owner.get('/account'))).profile.displayName, STORED);
    assert.equal(await cardName(), REMOVED_NAME);

    await ok(other.post('/blocks', { userId: id }));
    assert.equal((await read('/blocks')).items[0].displayName, REMOVED_NAME);
  });
}
