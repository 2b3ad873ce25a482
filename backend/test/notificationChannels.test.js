import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '@left-leaning-dating/rules';
import { waitingMail } from '../app/services/notifications/mailText.js';
import { notify } from '../app/services/notifications/notifications.js';
import { ok } from './support/client.js';
import { couple } from './support/couple.js';
import { startMailServer } from './support/mailServer.js';
import { UNPACED, mailsTo, pass, tomorrowAt, unseenKinds } from './support/notifications.js';
import { eventually } from './support/programs.js';
import { moderatorIn } from './support/staff.js';
import { ENGINES, onBothEngines, startWorld } from './support/world.js';

const NOON = { now: '2027-03-01T12:00Z', frozen: true, limits: UNPACED };
const never = () => new Promise(() => {});

let notices = 0;
const tell = ({ ctx }, ...members) =>
  notify(ctx, ...members.map(({ id }) => ({ userId: id, kind: 'notice', ref: `${++notices}` })));

onBothEngines('the limits on mail, and the staff', NOON, (world) => {
  test('two mails a day, and none after three that brought no visit', async () => {
    const member = await world.member();
    const afterNews = async () => {
      await tell(world, member);
      await pass(world, HOUR);
      await ok(member.get('/notifications'));
      return mailsTo(world, member).length;
    };
    assert.deepEqual([await afterNews(), await afterNews(), await afterNews()], [1, 2, 2]);
    await tomorrowAt(world, 8);
    assert.deepEqual([mailsTo(world, member).length, await afterNews()], [3, 3]);
    await ok(member.get('/account'));
    await pass(world, HOUR);
    assert.deepEqual([mailsTo(world, member).length, await afterNews()], [3, 4]);
  });

  test('moderators hear of an under-18 case at once, and of another after four hours', async () => {
    const [reporter, minor, rude, innocent] = await world.members(4);
    const [moderator, accused] = [await moderatorIn(world), await moderatorIn(world)];
    const report = ({ id }, reason) =>
      ok(reporter.post('/reports', { targetUserId: id, context: 'card', reason }));
    await report(innocent, 'other');
    await moderator.ruleOn(innocent, { action: 'dismiss' });
    await report(rude, 'harassment');
    await report(accused, 'other');
    await pass(world, 4 * HOUR - 1);
    assert.deepEqual(await unseenKinds(moderator), []);
    await pass(world, 1);
    assert.deepEqual(await unseenKinds(moderator), ['queue', 'queue']);
    assert.deepEqual([await unseenKinds(accused), await unseenKinds(reporter)], [['queue'], []]);

    await moderator.queue();
    assert.deepEqual(await unseenKinds(moderator), []);
    await report(minor, 'underage');
    assert.deepEqual(await unseenKinds(moderator), ['queue']);
    await moderator.ruleOn(minor, { action: 'suspend' });
    await moderator.ruleOn(rude, { action: 'dismiss' });
    assert.deepEqual([await unseenKinds(accused), await unseenKinds(minor)], [[], ['notice']]);
  });
});

onBothEngines('new people', NOON, (world) => {
  test('are told of at most weekly, to a member whose deck was empty, and only while they are there', async () => {
    const member = await world.member({ modes: { dating: true, friendship: false } });
    const deck = async () => (await ok(member.get('/deck?mode=dating'))).state;
    const leave = (person) => ok(person.patch('/profile', { hidden: true }));
    assert.equal(await deck(), 'empty');
    await pass(world, HOUR);
    assert.deepEqual(await unseenKinds(member), []);

    const first = await world.member();
    await pass(world, HOUR);
    assert.deepEqual(await unseenKinds(member), ['new_people']);
    await pass(world, 14 * MINUTE);
    await leave(first);
    world.clock.advance(MINUTE);
    await world.ctx.db.run`update empty_decks set checked_at = ${world.clock.now()}`;
    await world.runJobs();
    assert.deepEqual([await unseenKinds(member), mailsTo(world, member)], [[], []]);

    await world.member();
    await pass(world, 6 * DAY);
    assert.deepEqual(await unseenKinds(member), []);
    await pass(world, DAY);
    await pass(world, HOUR);
    assert.deepEqual(
      [await unseenKinds(member), mailsTo(world, member).length],
      [['new_people'], 1],
    );
    const { state, shown } = await ok(member.get('/deck?mode=dating'));
    assert.deepEqual([state, shown, await unseenKinds(member)], ['card', 1, []]);
  });
});

const mailServer = await startMailServer();
after(mailServer.stop);

for (const { engine, skip } of ENGINES) {
  test(
    `a gateway that fails is tried again, for as long as the thing is unseen (${engine})`,
    { skip },
    async (t) => {
      const calls = [];
      let working = false;
      async function send(userId, { kind }) {
        if (!working) throw new Error('The relay is down.');
        calls.push([userId, kind]);
      }
      const world = await startWorld({ ...NOON, engine, gateways: { push: { send } } });
      t.after(world.stop);
      const { a, b, matchId } = await couple(world);
      await a.say('Coffee?');
      await ok(b.post(`/matches/${matchId}/read`, { seq: 1 }));
      await world.runJobs();
      await pass(world, 3 * DAY);
      await world.restart();
      await world.runJobs();
      working = true;
      await pass(world, MINUTE);
      await pass(world, DAY);
      assert.deepEqual(calls, [[b.id, 'reminder']]);
    },
  );

  test(
    `what hangs holds up nobody else, no request and no shutdown, and goes later (${engine})`,
    { skip },
    async (t) => {
      const pushed = [];
      let stuck;
      const send = async (userId) => (userId === stuck?.id ? never() : pushed.push(userId));
      const world = await startWorld({
        ...NOON,
        engine,
        gateways: { push: { send } },
        env: { SMTP_URL: mailServer.url },
      });
      t.after(world.stop);
      world.codeFor = (email) => mailServer.mailsTo(email).at(-1).text.match(/\d{6}/)[0];
      const [unlucky, other, unknown] = await world.members(3);
      const mailed = ({ email }) => mailServer.mailsTo(email).length - 1;
      const refused = [];
      const hanging = new Promise((resolve) => {
        mailServer.onRecipient = (address) => {
          if (address === unknown.email) return refused.push(address) && 550;
          if (address === stuck?.email) return resolve() ?? never();
        };
      });
      stuck = unlucky;
      await tell(world, unlucky);
      world.clock.advance(SECOND);
      await tell(world, other, unknown);
      world.clock.advance(20 * MINUTE);
      world.ctx.channels.mail.nudge();
      await hanging;
      await eventually(
        'the others are reached',
        () => mailed(other) && refused.length && pushed.includes(other.id),
      );
      await world.member();
      await world.halt();

      stuck = null;
      await world.start();
      await pass(world, HOUR);
      await pass(world, HOUR);
      assert.deepEqual([mailed(unlucky), mailed(other), refused.length], [1, 1, 1]);
      assert.ok(pushed.includes(unlucky.id));
      assert.doesNotMatch(world.logs.join(), /@example\.org/);
    },
  );
}

test('in production, a mail never links to an address that only the server knows', () => {
  const ctx = { config: { production: true }, ownUrl: 'http://127.0.0.1:3000' };
  const { text, unsubscribeUrl } = waitingMail(ctx, { unsubscribeToken: 'token' });
  assert.deepEqual([/http/.test(text), unsubscribeUrl], [false, null]);
});
