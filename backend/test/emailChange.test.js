import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLOSE_CODES, DAY, HOUR } from '@left-leaning-dating/rules';
import { AppError } from '../app/errors.js';
import { clientOf, ok, outcome } from './support/client.js';
import { dealtTo, neighbours } from './support/sight.js';
import { moderatorIn, reportCard } from './support/staff.js';
import { tablesHolding } from './support/tables.js';
import { onBothEngines } from './support/world.js';

onBothEngines('changing email', {}, (world) => {
  const ask = (member, email) => member.post('/account/email', { email });
  const verify = (member, email, more) =>
    member.post('/account/email/verify', { email, code: world.codeFor(email), ...more });
  const accountOf = (member) => ok(member.get('/account'));
  const anotherDevice = async ({ email }) => clientOf(world.url, (await world.signIn(email)).token);
  const lastMailTo = (email) =>
    world.mails.findLast((mail) => mail.to === email && !mail.background);

  async function change(member, email) {
    await ok(ask(member, email));
    return ok(verify(member, email, { currentCode: world.codeFor(member.email) }));
  }

  async function beginWaiting(member, email) {
    await ok(ask(member, email));
    return ok(verify(member, email));
  }

  async function wait(ms) {
    world.clock.advance(ms);
    await world.runJobs();
  }

  test('both codes change it at once, other sessions end, and a repeat gives the same answer', async () => {
    const [member, partner] = await world.members(2);
    const matchId = await world.match(member, partner);
    const tablet = await anotherDevice(member);
    const socket = await tablet.socket();
    const email = 'fresh@example.org';
    await ok(ask(member, email));
    const [code, currentCode] = [world.codeFor(email), world.codeFor(member.email)];

    const faultIn = async (codes) =>
      Object.keys((await verify(member, email, codes)).body.error.fields);
    assert.deepEqual(await faultIn({ code: currentCode, currentCode }), ['code']);
    assert.deepEqual(await faultIn({ currentCode: code }), ['currentCode']);
    assert.equal(await outcome(verify(partner, email)), 'wrong_code');
    const signIn = world.visitor.post('/auth/verify', { email: member.email, code: currentCode });
    assert.equal(await outcome(signIn), 'wrong_code');
    assert.equal((await accountOf(member)).email, member.email);

    for (let tries = 0; tries < 2; tries++)
      assert.equal((await ok(verify(member, email, { currentCode }))).status, 'changed');
    assert.equal(await socket.closed, CLOSE_CODES.sessionEnded);
    assert.equal(await outcome(tablet.get('/account')), 'unauthorized');
    assert.deepEqual(await tablesHolding(world.ctx, `"${member.email}"`), []);
    await ok((await anotherDevice({ email })).get(`/matches/${matchId}`));
    assert.equal((await world.signIn(member.email)).status, 'new');
    assert.equal(await outcome(ask(member, 'FRESH@example.org')), 'invalid');
  });

  test("the answers are the same for a free address, a member's, a held one and a banned one", async () => {
    const [member, taken, banned] = await world.members(3);
    await reportCard(taken, banned);
    await (await moderatorIn(world)).ruleOn(banned, { action: 'suspend' });
    const gate = await anotherDevice({ email: 'minor@example.org' });
    await ok(
      gate.post('/auth/birthdate', { birthDate: '2020-01-01', timeZone: 'UTC', acceptTerms: true }),
    );

    const answers = async (email) => [
      await ask(member, email),
      await member.post('/account/email/verify', { email, code: '000000' }),
    ];
    const free = await answers('free@example.org');
    for (const email of [taken.email, 'minor+1@example.org', banned.email.replace('@', '+1@')]) {
      assert.deepEqual(await answers(email), free);
      assert.doesNotMatch(lastMailTo(email).text, /\d{6}|member|ban|held/);
    }
  });

  test('without the old mailbox it takes seven days, of which that address and each device are told', async (t) => {
    const member = await world.member();
    const tablet = await anotherDevice(member);
    const socket = await tablet.socket();
    const { send } = world.ctx.mail;
    const down = t.mock.method(world.ctx.mail, 'send', async (mail) => {
      if (mail.to === member.email) throw new AppError('mail_unavailable', 'errors.internal');
      return send(mail);
    });
    const email = 'found@example.org';
    const { status, dueAt } = await beginWaiting(member, email);
    assert.equal(status, 'waiting');
    await socket.next(({ payload }) => payload?.kind === 'notice');
    const { emailChange, notices } = await accountOf(tablet);
    assert.deepEqual([emailChange, notices[0].kind], [{ email, dueAt }, 'waiting']);

    down.mock.restore();
    await wait(HOUR);
    const { subject, text } = lastMailTo(member.email);
    assert.match(text, /happen on \w+ \d+, 20\d\d\.[^]*\/keep-email\//);
    assert.doesNotMatch(subject + text, /dating|left|lean|politic|found@/i);
    assert.equal((await ok(verify(member, email))).dueAt, dueAt);

    await wait(7 * DAY - 2 * HOUR);
    assert.equal((await accountOf(tablet)).email, member.email);
    await wait(HOUR);
    const account = await accountOf(member);
    assert.deepEqual(
      [account.email, account.emailChange, account.notices[0].kind],
      [email, null, 'changed'],
    );
    assert.equal(await outcome(tablet.get('/account')), 'unauthorized');
    assert.match(lastMailTo(email).text, /now uses this address/);
  });

  test("the link's button, another device, ending the asker's session or a rival account stops it", async () => {
    const stops = {
      async link(member) {
        const [path] = /\/keep-email\/\S+/.exec(lastMailTo(member.email).text);
        assert.match(String((await world.visitor.get(path)).body), /<button>Keep this address/);
        assert.ok((await accountOf(member)).emailChange, 'following the link changes nothing');
        await ok(world.visitor.post(path));
        assert.equal((await world.visitor.get(path)).status, 404);
      },
      device: (member, owner) => ok(owner.delete('/account/email')),
      async session(member, owner) {
        const { id } = (await ok(owner.get('/sessions'))).items.find(({ current }) => !current);
        await ok(owner.delete(`/sessions/${id}`));
      },
      rival: () => world.member({ email: 'rival@example.org' }),
    };
    const owners = [];
    for (const [name, stop] of Object.entries(stops)) {
      const member = await world.member();
      const owner = await anotherDevice(member);
      await beginWaiting(member, `${name}@example.org`);
      await stop(member, owner);
      owners.push([owner, member.email]);
    }
    await wait(8 * DAY);
    for (const [owner, email] of owners) {
      const account = await accountOf(owner);
      assert.deepEqual([account.email, account.emailChange], [email, null]);
      assert.ok(!account.notices.some(({ kind }) => kind === 'waiting'));
    }
    assert.equal((await accountOf(owners.at(-1)[0])).notices[0].kind, 'unchanged');
  });

  test('blocks and "hide from" follow the person, stay on the old mailbox, and meet them at the new one', async () => {
    const join = neighbours(world);
    const [mover, blocker, hider, waiting] = [
      await join(),
      await join(),
      await join(),
      await join(),
    ];
    await ok(blocker.post('/blocks', { userId: mover.id }));
    await ok(hider.post('/hidden-from', { email: mover.email }));
    await ok(waiting.post('/hidden-from', { email: 'moved@example.org' }));
    await change(mover, 'moved@example.org');
    assert.deepEqual(await dealtTo(mover), []);

    await ok(mover.delete('/account', { confirm: 'DELETE' }));
    const atOld = await join({ email: mover.email });
    assert.deepEqual(await dealtTo(atOld), [waiting.id, waiting.id]);
    await ok(atOld.delete('/account', { confirm: 'DELETE' }));
    await ok(hider.delete('/account', { confirm: 'DELETE' }));
    assert.deepEqual(await dealtTo(await join({ email: 'moved@example.org' })), []);
  });

  test('an open report follows the person, and its ban covers both mailboxes until it is lifted', async () => {
    const [mover, reporter] = await world.members(2);
    const moderator = await moderatorIn(world);
    await reportCard(reporter, mover);
    await change(mover, 'getaway@example.org');
    await wait(89 * DAY);
    for (const member of [mover, moderator]) await accountOf(member);
    await wait(2 * DAY);
    const { id } = await moderator.ruleOn(mover, { action: 'suspend' });
    assert.equal((await accountOf(mover)).status, 'suspended');
    for (const email of [mover.email, 'getaway+2@example.org'])
      assert.equal((await world.signIn(email)).status, 'blocked');
    await ok(moderator.post(`/moderation/decisions/${id}/reversal`, {}));
    assert.equal((await world.signIn(mover.email)).status, 'new');
  });
});
