import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@left-leaning-dating/rules';
import { backlogAges, mailByDay } from '../app/services/notifications/figures.js';
import { ok } from './support/client.js';
import { couple } from './support/couple.js';
import {
  UNPACED,
  mailsTo,
  pass,
  tomorrowAt,
  unseen,
  unseenKinds,
} from './support/notifications.js';
import { onBothEngines } from './support/world.js';

const PUBLIC_URL = 'https://post.example.org';
const options = { now: '2027-03-01T12:00Z', frozen: true, limits: UNPACED, env: { PUBLIC_URL } };

onBothEngines('notifications', options, (world) => {
  beforeEach(() => tomorrowAt(world, 12));
  const read = (member, matchId, seq) => ok(member.post(`/matches/${matchId}/read`, { seq }));

  test('a match and its messages make one neutral mail after 15 minutes, unless they are read first', async () => {
    const { a, b, matchId } = await couple(world, [{ displayName: 'Quillon' }]);
    await a.say('Secret words');
    await a.say('More of them');
    await read(a, matchId, 2);
    const [message, match, ...others] = await unseen(b);
    assert.deepEqual(Object.keys(message), ['id', 'kind', 'matchId', 'createdAt']);
    assert.deepEqual(
      [message.kind, message.matchId, match.kind, others],
      ['message', matchId, 'match', []],
    );

    await pass(world, 15 * MINUTE - 1);
    assert.deepEqual(mailsTo(world, b), []);
    await pass(world, 1);
    await a.say('And again');
    await pass(world, HOUR);
    const [mail, ...more] = mailsTo(world, b);
    assert.deepEqual([more, mailsTo(world, a)], [[], []]);
    const shown = mail.subject + mail.text.replace(mail.unsubscribeUrl, '');
    assert.doesNotMatch(shown, /quillon|secret|match|dating|left|politic/i);
    for (const secret of [b.id, b.token, matchId]) assert.ok(!mail.text.includes(secret));

    const preview = await ok(b.get('/notifications/mail'));
    const withoutCode = mail.text.replace(mail.unsubscribeUrl, `${PUBLIC_URL}/unsubscribe/…`);
    assert.deepEqual([preview.subject, preview.text], [mail.subject, withoutCode]);

    await read(b, matchId, 2);
    assert.deepEqual(await unseenKinds(b), ['message']);
    await read(b, matchId, 3);
    assert.deepEqual(await unseen(b), []);
  });

  test('mail is in the language of the profile', async () => {
    const { b } = await couple(world, [{}, { language: 'pt-BR' }]);
    await pass(world, HOUR);
    assert.equal(mailsTo(world, b)[0].subject, 'Tem algo esperando por você');
  });

  test('both hear once of a match that has had no message for a day', async () => {
    const { a, b, matchId } = await couple(world);
    for (const member of [a, b]) await read(member, matchId, 0);
    await pass(world, DAY - 1);
    assert.deepEqual(await unseen(a), []);
    await pass(world, 1);
    for (const { link } of [a, b]) await link.next(({ payload }) => payload?.kind === 'unstarted');
    await ok(
      a.post('/notifications/seen', { ids: [(await unseen(a))[0].id, (await unseen(b))[0].id] }),
    );
    await pass(world, 2 * DAY);
    assert.deepEqual([await unseenKinds(a), await unseenKinds(b)], [[], ['unstarted']]);
    await a.say('Hello');
    assert.deepEqual(await unseenKinds(b), ['message']);
  });

  test('likes are told once a day, and a count on a tab is not a look at them', async () => {
    const [member, first, second] = await world.members(3);
    await world.like(first, member);
    await ok(member.get('/likes?mode=dating&peek=true'));
    await ok(member.get('/likes?mode=friendship'));
    assert.deepEqual(await unseenKinds(member), ['like']);
    await ok(member.get('/likes?mode=dating'));
    await world.like(second, member, 'friendship');
    await pass(world, DAY - 1);
    assert.deepEqual(await unseen(member), []);
    await pass(world, 1);
    assert.equal((await unseen(member))[0].mode, 'friendship');
    await ok(second.post('/blocks', { userId: member.id }));
    await pass(world, HOUR);
    assert.deepEqual([await unseen(member), mailsTo(world, member)], [[], []]);
  });

  test('the night is quiet also when the clocks change in it', async () => {
    world.clock.set('2027-03-14T04:00Z');
    const { b } = await couple(world, [{}, { timeZone: 'America/New_York' }]);
    await pass(world, HOUR);
    await pass(world, 7 * HOUR - 1);
    assert.equal(mailsTo(world, b).length, 0);
    await pass(world, 1);
    assert.equal(mailsTo(world, b).length, 1);
  });

  test('only a POST to the unsubscribe address stops mail, and it does nothing else', async () => {
    const { a, b, matchId } = await couple(world);
    await pass(world, HOUR);
    const url = mailsTo(world, b)[0].unsubscribeUrl.replace(PUBLIC_URL, world.url);
    const switches = async () => {
      const { profile } = await ok(b.get('/account'));
      return [profile.mail, profile.notifications];
    };
    const page = await (await fetch(url, { headers: { 'accept-language': 'es' } })).text();
    assert.match(page, /<form method="post"><button>Desactivar/);
    assert.doesNotMatch(page, /dating|leaning|@/i);
    assert.equal((await fetch(url.slice(0, -1), { method: 'POST' })).status, 404);
    assert.deepEqual(await switches(), [true, true]);

    const form = new FormData();
    form.set('List-Unsubscribe', 'One-Click');
    for (const body of [form, new URLSearchParams(form), undefined]) {
      await ok(b.patch('/profile', { mail: true }));
      assert.equal((await fetch(url, { method: 'POST', body })).status, 200);
      assert.deepEqual(await switches(), [false, true]);
    }
    await read(b, matchId, 0);
    await a.say('Hello');
    await pass(world, HOUR);
    assert.deepEqual([mailsTo(world, b).length, await unseenKinds(b)], [1, ['message']]);
  });

  test('the operator can read the counts of mail, and how long each backlog has waited', async () => {
    await pass(world, HOUR);
    const [{ sent = 0 } = {}] = await mailByDay(world.ctx, 1);
    const mailsBefore = world.mails.length;
    await couple(world);
    const later = { ...world.ctx, clock: { now: () => world.clock.now() + 20 * MINUTE } };
    assert.deepEqual(await backlogAges(later), {
      mail: 5 * MINUTE,
      push: 0,
      scheduled: 0,
      reminders: 0,
    });
    await pass(world, 20 * MINUTE);
    assert.equal((await backlogAges(world.ctx)).mail, 0);
    const [today] = await mailByDay(world.ctx, 1);
    assert.deepEqual([today.sent - sent, today.failed], [world.mails.length - mailsBefore, 0]);
  });

  test('asking in the background does not keep a session alive', async () => {
    const member = await world.member();
    world.clock.advance(89 * DAY);
    await unseen(member);
    world.clock.advance(2 * DAY);
    assert.equal((await member.get('/notifications')).status, 401);
  });
});
