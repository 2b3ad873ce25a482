import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { DAY, REMOVED_NAME } from '@left-leaning-dating/rules';
import { ok, outcome } from './support/client.js';
import { couple } from './support/couple.js';
import { gathering } from './support/gathering.js';
import { voiceClip } from './support/pictures.js';
import { moderatorIn, reportCard } from './support/staff.js';
import { tablesHolding } from './support/tables.js';
import { onBothEngines } from './support/world.js';

onBothEngines('the staff queue', {}, (world) => {
  let first, second;
  before(async () => ([first, second] = [await moderatorIn(world), await moderatorIn(world)]));
  const statusOf = async (url) => (await world.visitor.get(url)).status;

  test('twenty reporters, one of them five times, make one case and hide nobody', async () => {
    const target = await world.member({ state: 'VT' });
    const reporters = await world.members(20);
    await Promise.all(
      [...reporters, ...Array(4).fill(reporters[0])].map((reporter) =>
        reportCard(reporter, target),
      ),
    );
    assert.deepEqual(
      (await first.casesAbout(target)).map(({ reporters }) => reporters),
      [20],
    );
    assert.equal((await ok(target.get('/account'))).status, 'active');
    await ok(reporters[1].put('/filters?mode=dating', { states: ['VT'] }));
    assert.equal((await ok(reporters[1].get('/deck?mode=dating'))).card.id, target.id);
  });

  test('underage cases come first, then the oldest, and nobody sees a case about themselves', async () => {
    const [reporter, older, younger] = await world.members(3);
    for (const target of [older, first, younger]) await reportCard(reporter, target);
    await reportCard(reporter, younger, { reason: 'underage' });
    const order = async (moderator) =>
      (await moderator.queue())
        .map(({ targetUserId }) => targetUserId)
        .filter((id) => [older.id, first.id, younger.id].includes(id));
    assert.deepEqual(await order(second), [younger.id, older.id, first.id]);
    assert.deepEqual(await order(first), [younger.id, older.id]);
    const counts = await Promise.all(
      [first, second].map((moderator) => ok(moderator.get('/moderation/counts'))),
    );
    assert.equal(counts[1].report - counts[0].report, 1);

    const { id } = await second.caseAbout(first);
    assert.equal(await outcome(first.get(`/moderation/cases/${id}`)), 'not_found');
    assert.equal(await outcome(first.decide(id, { action: 'dismiss' })), 'not_found');
    const decision = await ok(second.decide(id, { action: 'dismiss' }));
    assert.equal(await outcome(first.reverse(decision.id)), 'not_found');
    assert.doesNotMatch(
      JSON.stringify(await ok(first.get('/moderation/decisions'))),
      new RegExp(decision.id),
    );
  });

  test('a case shows the bio and photo as they were reported', async () => {
    const [reporter, target] = [await world.member(), await world.member({ bio: 'Send me money' })];
    await reportCard(reporter, target);
    await ok(target.patch('/profile', { bio: 'I like trains' }));
    await world.addPhoto(target);
    await ok(target.delete(`/media/${target.photoId}`));
    await world.runJobs();
    const { content, reports } = await first.caseAbout(target);
    assert.equal(reports[0].profile.bio, 'Send me money');
    const photos = content.filter(({ kind }) => kind === 'photo');
    assert.deepEqual(
      [photos.length, photos[0].id, await statusOf(photos[0].url)],
      [1, target.photoId, 200],
    );

    await first.ruleOn(target, { action: 'remove', contentIds: ['bio'] });
    assert.equal((await ok(target.get('/account'))).profile.bio, 'I like trains');
  });

  test('one moderator removes a photo, another reverses that, and both steps are logged', async () => {
    const [reporter, target] = await world.members(2);
    const { url } = (await ok(target.get('/profile/card?mode=dating'))).photos[0];
    await reportCard(reporter, target);
    const removal = await first.ruleOn(target, {
      action: 'remove',
      contentIds: [target.photoId],
      note: 'Not you.',
    });
    const { photos, notices } = await ok(target.get('/account'));
    assert.deepEqual(
      [photos[0].status, photos[0].reason, await statusOf(url)],
      ['rejected', 'removed', 404],
    );
    assert.deepEqual(
      notices.map(({ kind, content, note }) => [kind, content, note]),
      [['removed', 'photo', 'Not you.']],
    );
    assert.equal((await ok(target.get('/deck?mode=dating'))).state, 'photo_needed');
    assert.equal(await statusOf((await second.read(removal.caseId)).content[0].url), 200);

    await ok(second.reverse(removal.id));
    assert.equal(await statusOf(url), 200);
    assert.equal(await outcome(first.reverse(removal.id)), 'already_decided');
    const { history } = await first.read(removal.caseId);
    assert.deepEqual(
      history.map(({ action, moderatorName, reversed }) => [action, moderatorName, reversed]),
      [
        ['reverse', second.displayName, false],
        ['remove', first.displayName, true],
      ],
    );
  });

  test('each text of a card, a clip and a message are taken down, with a reason, and put back', async () => {
    const { a, b, matchId } = await couple(world, [
      {},
      { displayName: 'Rudename', genderLabel: 'Rude label', bio: 'Rude bio' },
    ]);
    const clip = await ok(b.upload(await voiceClip(2), 'voice'));
    const { message } = await b.say('Rude words');
    const own = await a.say('Stop that');
    await reportCard(a, b, { context: 'conversation', refId: matchId, reason: 'harassment' });
    const { id } = await first.caseAbout(b);
    assert.equal(await outcome(first.decide(id, { action: 'remove' })), 'invalid');
    assert.equal(
      await outcome(first.decide(id, { action: 'remove', contentIds: [own.message.id] })),
      'invalid',
    );

    const shown = async () => {
      const card = await ok(a.get(`/people/${b.id}?mode=dating`));
      const [said] = (await a.history()).items;
      return [card.displayName, card.genderLabel, card.bio, card.voiceSeconds, said.text];
    };
    const removal = await ok(
      first.decide(id, {
        action: 'remove',
        contentIds: ['name', 'genderLabel', 'bio', clip.id, message.id],
      }),
    );
    await world.runJobs();
    assert.deepEqual(await shown(), [REMOVED_NAME, null, '', null, '']);
    assert.equal((await a.link.next('message.hidden')).messageId, message.id);
    const { notices } = await ok(b.get('/account'));
    assert.deepEqual(notices.map(({ content }) => content).sort(), [
      'bio',
      'genderLabel',
      'message',
      'name',
      'voice',
    ]);
    assert.match(notices[0].note, /harassment/);
    await ok(second.reverse(removal.id));
    assert.deepEqual(await shown(), ['Rudename', 'Rude label', 'Rude bio', 2, 'Rude words']);
  });

  test('staff read only the reported room message and those around it, and removing hides it for all', async () => {
    const {
      people: [a, b, c, d],
    } = await gathering(world, 4);
    for (const [i, who] of [c, c, c, d, c, a, d, c].entries()) await who.say(`Earlier ${i}`);
    const { message } = await b.say('Slur');
    for (const who of [a, d]) await reportCard(who, b, { context: 'room', refId: message.id });
    const { reports } = await first.caseAbout(b);
    assert.ok(reports.every(({ messages }) => messages.at(-1).reported));
    // The two reports may come in either order, and a pseudonym holds through both.
    const speakers = reports.map(({ messages }) => messages.map((it) => it.senderName));
    const [byA, byD] = speakers[0][2] === 'Reporter' ? speakers : speakers.reverse();
    const [forD, forC, forA] = [byA[0], byA[1], byD[2]];
    assert.deepEqual([forD, forC, forA].sort(), ['Member 1', 'Member 2', 'Member 3']);
    assert.deepEqual(byA, [forD, forC, 'Reporter', forD, forC, b.displayName]);
    assert.deepEqual(byD, ['Reporter', forC, forA, 'Reporter', forC, b.displayName]);
    await first.ruleOn(b, { action: 'remove' });
    assert.equal((await c.history()).at(-1), 'Earlier 7');
  });

  test('two moderators cannot decide one case twice', async () => {
    const [reporter, target] = await world.members(2);
    await reportCard(reporter, target);
    const { id } = await first.caseAbout(target);
    const outcomes = [first, second, first, second].map((moderator) =>
      outcome(moderator.decide(id, { action: 'dismiss' })),
    );
    assert.deepEqual((await Promise.all(outcomes)).sort(), [
      ...Array(3).fill('already_decided'),
      'ok',
    ]);
  });

  test('reversing a dismissal reopens its case, together with newer reports', async () => {
    const [a, b, target] = await world.members(3);
    await reportCard(a, target);
    const dismissal = await first.ruleOn(target, { action: 'dismiss' });
    await reportCard(b, target, { reason: 'explicit' });
    await ok(second.reverse(dismissal.id));
    assert.deepEqual(
      (await first.casesAbout(target)).map(({ reporters, reasons }) => [reporters, reasons]),
      [[2, ['fake', 'explicit']]],
    );
  });

  test('the 31st report in an hour is refused', async () => {
    const [reporter, target] = await world.members(2);
    for (let i = 0; i < 30; i++) await reportCard(reporter, target);
    await assert.rejects(reportCard(reporter, target), /rate_limited/);
  });

  test('evidence is erased 90 days after its case closes, and not while it is open', async () => {
    const [reporter, closed, open] = [
      await world.member(),
      await world.member({ bio: 'Old scam' }),
      await world.member({ bio: 'Old lie' }),
    ];
    for (const target of [closed, open])
      await reportCard(reporter, target, { note: 'Asked for cash' });
    await first.ruleOn(closed, { action: 'remove', contentIds: ['bio'] });
    for (const target of [closed, open]) await ok(target.delete('/account', { confirm: 'DELETE' }));
    const kept = async () => {
      await world.runJobs();
      return [
        (await tablesHolding(world.ctx, 'Old scam')).length > 0,
        Boolean(await world.ctx.files.get(closed.photoId)),
        (await tablesHolding(world.ctx, 'Old lie')).length > 0,
      ];
    };
    world.clock.advance(89 * DAY);
    assert.deepEqual(await kept(), [true, true, true]);
    world.clock.advance(DAY);
    assert.deepEqual(await kept(), [false, false, true]);
  });
});
