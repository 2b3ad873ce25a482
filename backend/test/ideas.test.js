import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY } from '@left-leaning-dating/rules';
import { ok, outcome } from './support/client.js';
import { moderatorIn, reportCard } from './support/staff.js';
import { onBothEngines } from './support/world.js';

onBothEngines('ideas', { limits: { ideas: 7, votes: 3 } }, (world) => {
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

  const post = (member, title, more) => ok(member.post('/ideas', { title, ...more }));
  const boardOf = async (member, ...ideas) =>
    (await ok(member.get('/ideas'))).items
      .filter(({ id }) => ideas.some((idea) => idea.id === id))
      .map(({ title, votes }) => `${title} ${votes}`);

  test('posting and voting need a profile and have limits, which a repeat does not spend', async () => {
    const [newcomer, member] = [await world.member({ profile: false }), await world.member()];
    const repeat = () => post(member, 'Once', { clientId: 'draft' });
    const [idea, again] = await Promise.all([repeat(), repeat()]);
    assert.deepEqual(again, idea);
    assert.equal(await outcome(newcomer.post('/ideas', { title: 'Hi' })), 'profile_needed');
    assert.equal(await outcome(newcomer.put(`/ideas/${idea.id}/vote`)), 'profile_needed');

    const more = [];
    for (const title of ['2', '3', '4', '5']) more.push(await post(member, title));
    await assert.rejects(post(member, '6'), /rate_limited/);
    assert.deepEqual(await repeat(), idea);
    world.clock.advance(DAY);
    for (const title of ['6', '7']) await post(member, title);
    await assert.rejects(post(member, '8'), /limit_reached/);

    const votes = [];
    for (const { id } of [...more, more[0]])
      votes.push(await outcome(member.put(`/ideas/${id}/vote`)));
    assert.deepEqual(votes, ['ok', 'ok', 'ok', 'limit_reached', 'ok']);
  });

  test("votes and a removal that race the author's deletion succeed or find nothing", async () => {
    const staff = await moderatorIn(world);
    const voters = await world.members(4);
    for (let round = 0; round < 6; round++) {
      const author = await world.member();
      const { id } = await ok(author.post('/ideas', { title: 'Soon gone' }));
      const removal = { context: 'idea', refId: id, action: 'remove' };
      const answers = await Promise.all([
        author.delete('/account', { confirm: 'DELETE' }),
        staff.post('/moderation/posts/decision', removal),
        ...voters.map((voter, at) =>
          sleep(at * 8 + round * 3).then(() => voter.put(`/ideas/${id}/vote`)),
        ),
      ]);
      for (const { status } of answers) assert.match(String(status), /200|404/);
    }
  });

  test('a built idea leaves the top, and a suspended member’s ideas and votes leave the board', async () => {
    const [author, spammer] = await world.members(2);
    const staff = await moderatorIn(world);
    const ideas = [
      await post(author, 'Old'),
      await post(author, 'New'),
      await post(spammer, 'Spam'),
    ];
    for (const voter of [author, spammer]) await ok(voter.put(`/ideas/${ideas[0].id}/vote`));
    await ok(spammer.put(`/ideas/${ideas[1].id}/vote`));
    await ok(staff.patch(`/ideas/${ideas[0].id}`, { status: 'built' }));
    const whole = ['New 1', 'Spam 0', 'Old 2'];
    assert.deepEqual(await boardOf(author, ...ideas), whole);

    const suspend = async () => {
      await reportCard(author, spammer);
      return staff.ruleOn(spammer, { action: 'suspend' });
    };
    const suspensions = [await suspend(), await suspend()];
    assert.deepEqual(await boardOf(author, ...ideas), ['New 0', 'Old 1']);
    for (const { id } of suspensions) await ok(staff.reverse(id));
    assert.deepEqual(await boardOf(author, ...ideas), whole);
    await suspend();
    await ok(spammer.delete('/account', { confirm: 'DELETE' }));
    assert.deepEqual(await boardOf(author, ...ideas), ['New 0', 'Old 1']);
  });

  test('an idea is reported without learning its author, and removed and restored through the log', async () => {
    const [author, reporter] = await world.members(2);
    const staff = await moderatorIn(world);
    const idea = await post(author, 'Rude', { text: 'Very rude' });
    await ok(staff.patch(`/ideas/${idea.id}`, { status: 'planned' }));
    await ok(reporter.post('/reports', { context: 'idea', refId: idea.id, reason: 'harassment' }));
    assert.doesNotMatch(
      JSON.stringify(await ok(reporter.get('/account/export'))),
      RegExp(author.id),
    );
    const asStaff = async () =>
      (await ok(staff.get('/ideas'))).items.find(({ id }) => id === idea.id);
    assert.deepEqual((await asStaff()).author, { id: author.id, displayName: author.displayName });
    assert.equal((await staff.caseAbout(author)).reports[0].idea.text, 'Rude\nVery rude');

    const removal = await staff.ruleOn(author, { action: 'remove' });
    assert.deepEqual(await boardOf(reporter, idea), []);
    assert.equal((await ok(author.get('/account'))).notices[0].content, 'idea');
    await ok(staff.reverse(removal.id));
    assert.equal((await asStaff()).status, 'planned');

    for (const status of ['hidden', 'open']) await ok(staff.patch(`/ideas/${idea.id}`, { status }));
    const { history } = await staff.read(removal.caseId);
    assert.equal(String(history.map(({ action }) => action)), 'reverse,remove,reverse,remove');
  });

  test('a moderator cannot put back an idea of their own that a colleague removed', async () => {
    const [author, colleague] = [await moderatorIn(world), await moderatorIn(world)];
    const { id } = await ok(author.post('/ideas', { title: 'An unkind idea' }));
    await reportCard(await world.member(), author, { context: 'idea', refId: id });
    await colleague.ruleOn(author, { action: 'remove', contentIds: [id, 'bio'] });
    assert.equal(await outcome(author.patch(`/ideas/${id}`, { status: 'open' })), 'not_found');
  });
});
