import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SetupError } from '../app/errors.js';
import { setBirthDate, setEmail } from '../app/services/operator/corrections.js';
import { clientOf, ok, outcome } from '../test/support/client.js';
import { admin } from '../test/support/processes.js';
import { dealtTo, neighbours } from '../test/support/sight.js';
import { tablesHolding } from '../test/support/tables.js';
import { onBothEngines } from '../test/support/world.js';

onBothEngines("the operator's corrections, while the server runs", {}, (world) => {
  async function run(...words) {
    const { code, stdout, stderr } = await admin(world.settings, ...words);
    assert.deepEqual({ code, stderr }, { code: 0, stderr: '' });
    return stdout;
  }
  const accountOf = (member) => ok(member.get('/account'));
  const noticesIn = ({ notices }) => notices.map(({ kind, content }) => `${kind} ${content}`);

  test('a corrected birth date shows in decks at once, and the member is told in their language', async () => {
    const join = neighbours(world);
    const [member, viewer] = [
      await join({ birthDate: '1948-03-02', language: 'pt-BR' }),
      await join(),
    ];
    await ok(viewer.put('/filters?mode=dating', { ageMin: 36, ageMax: 70 }));
    assert.equal((await dealtTo(viewer)).length, 1);
    assert.match(
      await run('set-birth-date', member.email, '1984-03-02'),
      /Corrigimos a data[^]*is now 1984-03-02/,
    );
    const account = await accountOf(member);
    assert.deepEqual(
      [account.birthDate, noticesIn(account)],
      ['1984-03-02', ['corrected birthDate']],
    );
    assert.deepEqual(await dealtTo(viewer), [member.id, member.id]);
  });

  test('a date under 18 ends the account as the gate would', async () => {
    const [member, partner] = await world.members(2);
    const matchId = await world.match(member, partner);
    const socket = await member.socket();
    const birthDate = `${new Date().getFullYear() - 16}-07-23`;
    assert.match(
      await run('set-birth-date', member.email, birthDate),
      /we have deleted it[^]*under 18/,
    );
    await world.runJobs();
    await socket.closed;
    assert.equal(await outcome(member.get('/account')), 'unauthorized');
    assert.equal((await ok(partner.get(`/matches/${matchId}`))).state, 'closed');
    assert.equal((await world.signIn(member.email)).status, 'blocked');
    for (const trace of [member.email, birthDate])
      assert.deepEqual(await tablesHolding(world.ctx, trace), []);
  });

  test('set-email moves the account, mails both addresses, and joins the log', async () => {
    const member = await world.member();
    const printed = await run('set-email', member.email, 'Regained@example.org');
    for (const email of [member.email, 'regained@example.org'])
      assert.ok(printed.includes(`Mail to ${email}`));
    const account = await accountOf(
      clientOf(world.url, (await world.signIn('regained@example.org')).token),
    );
    assert.deepEqual([account.id, noticesIn(account)], [member.id, ['corrected email']]);
    assert.match(
      await run('corrections'),
      new RegExp(`Z\temail\t${member.id}\tregained@example.org\n$`),
    );
  });

  test('bad input names its cause and changes nothing', async () => {
    const [member, other] = await world.members(2);
    const before = await ok(member.get('/account/export'));
    for (const [correct, email, value, cause] of [
      [setBirthDate, member.email, '02/03/1984', /YYYY-MM-DD/],
      [setBirthDate, member.email, '1984-02-30', /does not exist/],
      [setBirthDate, member.email, '2984-02-03', /future/],
      [setBirthDate, 'nobody@example.org', '1984-02-03', /No member has/],
      [setEmail, member.email, 'not an address', /not an email/],
      [setEmail, member.email, other.email, /already has an account/],
    ]) {
      await assert.rejects(
        correct(world.ctx, email, value),
        (error) => error instanceof SetupError && cause.test(error.message),
      );
    }
    assert.deepEqual(await ok(member.get('/account/export')), before);
  });
});
