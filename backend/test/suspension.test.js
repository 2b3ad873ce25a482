import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { CLOSE_CODES, DAY } from '@left-leaning-dating/rules';
import { clientOf, ok, outcome } from './support/client.js';
import { couple } from './support/couple.js';
import { moderatorIn, reportCard } from './support/staff.js';
import { onBothEngines } from './support/world.js';

const erase = (member) => ok(member.delete('/account', { confirm: 'DELETE' }));

onBothEngines('a suspension', {}, (world) => {
  let staff;
  beforeEach(async () => (staff = await moderatorIn(world)));

  async function suspend(target) {
    await reportCard(staff, target);
    return staff.ruleOn(target, { action: 'suspend', note: 'Threats.' });
  }

  test('closes matches and sockets, and takes the person out of decks, likes and rooms', async () => {
    const { a, b } = await couple(world, [{}, { state: 'ME' }]);
    const admired = await world.member();
    await world.like(b, admired);
    await ok(admired.put('/filters?mode=dating', { states: ['ME'] }));
    const { card } = await ok(admired.get('/deck?mode=dating'));
    for (const { link } of [a, b]) await link.ask({ type: 'room.join', roomId: 'food' });
    await b.link.ask({ type: 'message.send', roomId: 'food', text: 'Hello' });

    await suspend(b);
    assert.equal(await b.link.closed, CLOSE_CODES.suspended);
    await a.link.next('match.closed');
    assert.notEqual((await ok(a.get('/deck?mode=dating'))).state, 'paused');
    assert.equal((await ok(admired.get('/deck?mode=dating'))).state, 'empty');
    assert.deepEqual((await ok(admired.get('/likes?mode=dating'))).items, []);
    assert.deepEqual((await ok(a.get('/rooms/food/messages'))).items, []);
    assert.equal((await ok(a.get('/rooms'))).items.find(({ id }) => id === 'food').memberCount, 1);
    assert.equal((await world.visitor.get(card.photos[0].url)).status, 404);
  });

  test('the member sees why, appeals once, and is let back in when it is reversed', async () => {
    const target = await world.member();
    const decision = await suspend(target);
    const member = clientOf(world.url, (await world.signIn(target.email)).token);
    const suspension = async () => (await ok(member.get('/account'))).suspension;
    assert.deepEqual(await suspension(), { note: 'Threats.', appeal: null });

    await ok(member.post('/account/appeal', { text: 'That was not me.' }));
    const appeal = await staff.caseAbout(target);
    assert.deepEqual(
      [appeal.kind, appeal.text, appeal.reports.length, appeal.suspensionId],
      ['appeal', 'That was not me.', 1, decision.id],
    );
    const dismissal = await ok(staff.decide(appeal.id, { action: 'dismiss' }));
    assert.equal((await suspension()).appeal, 'dismissed');
    assert.equal(
      await outcome(member.post('/account/appeal', { text: 'Please.' })),
      'already_decided',
    );

    await ok(staff.reverse(dismissal.id));
    assert.equal((await suspension()).appeal, 'open');
    await ok(staff.reverse(decision.id));
    assert.deepEqual([await suspension(), await staff.casesAbout(target)], [null, []]);
    assert.equal((await ok(member.get('/deck?mode=dating'))).state, 'card');
  });

  test('reversing one of two suspensions leaves the other standing', async () => {
    const target = await world.member();
    const [earlier, later] = [await suspend(target), await suspend(target)];
    await ok(staff.reverse(earlier.id));
    assert.equal(await outcome(target.get('/matches')), 'suspended');
    await ok(staff.reverse(later.id));
    assert.equal(await outcome(target.get('/matches')), 'ok');
  });

  test('a late report bans someone who deleted their account, also their new account', async () => {
    const { a, b, matchId } = await couple(world);
    await b.say('A threat');
    await erase(b);
    const returned = await world.member({ email: b.email });
    world.clock.advance(80 * DAY);
    await reportCard(a, b, { context: 'conversation', refId: matchId });
    await ok(staff.get('/account'));
    await ok(returned.get('/account'));
    world.clock.advance(20 * DAY);
    await world.runJobs();
    assert.equal((await staff.caseAbout(b)).reports[0].messages[0].text, 'A threat');
    await staff.ruleOn(b, { action: 'suspend' });
    assert.equal(await outcome(returned.get('/matches')), 'suspended');
  });

  test('the ban outlives deletion', async () => {
    const target = await world.member();
    await suspend(target);
    await erase(target);
    world.clock.advance(400 * DAY);
    await world.runJobs();
    assert.deepEqual(await world.signIn(target.email), { status: 'blocked' });
  });
});
