import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { CAUSES, DAY, HOUR, MINUTE, PROMPTS } from '@left-leaning-dating/rules';
import { ok, outcome } from './support/client.js';
import { couple } from './support/couple.js';
import { moderatorIn, reportCard } from './support/staff.js';
import { onBothEngines } from './support/world.js';

onBothEngines('working on a case', { limits: { reportsInACase: 3 } }, (world) => {
  let first, second;
  before(async () => ([first, second] = [await moderatorIn(world), await moderatorIn(world)]));

  test('a decision covers only the reports that its moderator saw', async () => {
    const [reporter, target] = await world.members(2);
    const seen = await reportCard(reporter, target);
    const { id } = await first.caseAbout(target);
    const unseen = await reportCard(reporter, target, { reason: 'underage' });
    for (const covered of [{ reportIds: [seen.id] }, { reportCount: 1 }]) {
      const { status, body } = await first.decide(id, { action: 'dismiss', ...covered });
      assert.deepEqual([status, body.error.code], [409, 'case_changed']);
    }
    assert.deepEqual((await first.read(id)).history, []);
    await ok(first.decide(id, { action: 'dismiss', reportIds: [seen.id, unseen.id] }));
  });

  test('items are removed one by one while the case stays open, pronouns and answers among them', async () => {
    const causes = CAUSES.slice(0, 2);
    const answers = PROMPTS.slice(0, 2).map((prompt, at) => ({ prompt, text: `Answer ${at}` }));
    const [reporter, target] = [
      await world.member(),
      await world.member({ pronouns: 'x/y', causes, answers }),
    ];
    await reportCard(reporter, target);
    const { id } = await first.caseAbout(target);
    const bin = (contentId) =>
      first.decide(id, { action: 'remove', contentIds: [contentId], keepOpen: true });
    const removals = [];
    for (const item of ['pronouns', 'causes', 'answer:2']) removals.push(await ok(bin(item)));
    assert.equal(await outcome(bin('pronouns')), 'already_decided');
    const shown = async () => {
      const { profile } = await ok(target.get('/account'));
      return [profile.pronouns, profile.causes, profile.answers];
    };
    assert.deepEqual(await shown(), [null, [], [answers[0]]]);
    const { status, content } = await first.read(id);
    assert.deepEqual(
      [status, content.filter((item) => item.removed).map((item) => item.text)],
      ['open', ['x/y', causes.join(), 'Answer 1']],
    );

    assert.equal((await ok(first.decide(id, { action: 'dismiss' }))).caseStatus, 'actioned');
    for (const removal of removals) await ok(second.reverse(removal.id));
    assert.deepEqual(await shown(), ['x/y', causes, answers]);
  });

  test('a row has the excerpt, the account’s age and earlier decisions', async () => {
    const { a, b, matchId } = await couple(world);
    await reportCard(a, b);
    await first.ruleOn(b, { action: 'dismiss' });
    await reportCard(a, b);
    const [card] = await first.casesAbout(b);
    assert.equal((await world.visitor.get(card.thumbUrl)).status, 200);
    await first.ruleOn(b, { action: 'remove', contentIds: ['bio'] });
    await b.say('Pay\n\nme');
    await reportCard(a, b, { context: 'conversation', refId: matchId });
    const [row] = await first.casesAbout(b);
    assert.deepEqual(
      [row.excerpt, row.thumbUrl, row.earlierActions, row.earlierDismissals],
      ['Pay me', null, 1, 1],
    );
    assert.ok(Date.parse(row.joinedAt) < Date.parse(row.createdAt));
  });

  test('a preset is read in the reader’s language, and a typed note as it was typed', async () => {
    const [reporter, target] = await world.members(2);
    await reportCard(reporter, target, { reason: 'other' });
    await first.ruleOn(target, { action: 'remove', contentIds: ['bio'] });
    await reportCard(reporter, target);
    await first.ruleOn(target, { action: 'suspend', reason: 'spam', note: 'Twice {{now}}.' });
    const notesIn = async (language) => {
      const headers = { authorization: `Bearer ${target.token}`, 'accept-language': language };
      const { notices, suspension } = await (
        await fetch(`${world.url}/account`, { headers })
      ).json();
      return `${notices[0].note}|${suspension.note}`;
    };
    assert.match(
      await notesIn('en'),
      /^A moderator looked[^(]*\|.*advertising.*\n\nTwice {{now}}\.$/,
    );
    assert.match(await notesIn('pt-BR'), /^A moderação analisou.*\|.*propaganda.*\n\nTwice/);
  });

  test('staff see a reporter whose cases are mostly dismissed', async () => {
    const [wolfCrier, other, ...targets] = await world.members(6);
    const records = async () =>
      (await first.caseAbout(targets[3])).reports.map((report) => report.mostlyDismissed);
    for (const reporter of [wolfCrier, other]) await reportCard(reporter, targets[3]);
    for (const [at, action] of ['dismiss', 'dismiss', 'suspend'].entries()) {
      assert.deepEqual(await records(), [null, null]);
      await reportCard(wolfCrier, targets[at]);
      await first.ruleOn(targets[at], { action });
    }
    assert.deepEqual(await records(), [{ dismissed: 2, decided: 3 }, null]);
  });

  test('staff see who else has a case open, until they leave it or go quiet', async () => {
    const [reporter, target] = await world.members(2);
    await reportCard(reporter, target);
    const path = `/moderation/cases/${(await first.caseAbout(target)).id}/viewing`;
    const openBy = async () => (await second.casesAbout(target))[0].openBy;
    assert.deepEqual(await ok(first.put(path)), { openBy: [] });
    assert.deepEqual(await ok(second.put(path)), { openBy: [first.displayName] });
    await ok(first.delete(path));
    assert.deepEqual(await openBy(), []);
    await ok(first.put(path));
    assert.deepEqual(await openBy(), [first.displayName]);
    world.clock.advance(MINUTE);
    assert.deepEqual(await openBy(), []);
  });

  test('a repeated report is stored once, and one member’s reports in a case are capped', async () => {
    const [reporter, target] = await world.members(2);
    const repeat = () => reportCard(reporter, target, { clientId: 'once' });
    const answers = await Promise.all([repeat(), repeat(), repeat()]);
    assert.equal(new Set(answers.map(({ id }) => id)).size, 1);
    assert.equal((await first.caseAbout(target)).reports.length, 1);
    for (let more = 0; more < 2; more += 1) await reportCard(reporter, target);
    await assert.rejects(reportCard(reporter, target), /limit_reached/);
    assert.deepEqual(await repeat(), answers[0]);
  });

  test('moderators are notified of a case about age at once, and of another after four hours', async () => {
    world.clock.advance(DAY);
    await world.runJobs();
    const [reporter, target, other] = await world.members(3);
    const notified = async () => {
      await world.runJobs();
      const { items } = await ok(first.get('/notifications'));
      await first.queue();
      return items.some(({ kind }) => kind === 'queue');
    };
    await first.queue();
    for (const person of [target, other]) await reportCard(reporter, person);
    assert.equal(await notified(), false);
    await reportCard(reporter, target, { reason: 'underage' });
    assert.deepEqual([await notified(), await notified()], [true, false]);
    world.clock.advance(4 * HOUR);
    assert.equal(await notified(), true);
  });

  test('bad input names its field, and changes nothing', async () => {
    const [reporter, target] = await world.members(2);
    await reportCard(reporter, target);
    const { id } = await first.caseAbout(target);
    for (const [field, path, body] of [
      ['reason', `cases/${id}/decision`, { action: 'suspend', reason: 'dislike' }],
      ['keepOpen', `cases/${id}/decision`, { action: 'suspend', keepOpen: true }],
      ['cases', 'decisions', { action: 'suspend', cases: [] }],
      ['context', 'posts/copies', { context: 'conversation', refId: id }],
      ['action', 'posts/decision', { context: 'room', refId: id, action: 'dismiss' }],
    ]) {
      const { error } = (await first.post(`/moderation/${path}`, body)).body;
      assert.deepEqual(Object.keys(error.fields), [field]);
    }
    assert.deepEqual((await first.read(id)).history, []);
  });
});
