import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientOf, ok, outcome } from '../test/support/client.js';
import { admin } from '../test/support/processes.js';
import { onBothEngines } from '../test/support/world.js';

onBothEngines("the operator's commands, while the server runs", {}, (world) => {
  async function run(...words) {
    const { code, stdout, stderr } = await admin(world.settings, ...words);
    assert.deepEqual({ code, stderr }, { code: 0, stderr: '' });
    return stdout;
  }

  async function refusal(...words) {
    const { code, stderr } = await admin(world.settings, ...words);
    assert.equal(code, 1);
    return stderr;
  }

  test('promote opens the staff queue, and demote closes it', async () => {
    const member = await world.member();
    await run('promote', member.email.toUpperCase());
    assert.equal(await outcome(member.get('/moderation/cases')), 'ok');
    await run('demote', member.email);
    assert.equal(await outcome(member.get('/moderation/cases')), 'forbidden');
    assert.match(
      await refusal('promote', 'nobody@example.org'),
      /^No member has the email nobody@example.org[^\n]*\n$/,
    );
  });

  test('lift-hold lets a blocked email reach the age gate again', async () => {
    const email = 'mistyped@example.org';
    const birthDate = `${new Date().getFullYear() - 1}-01-01`;
    const gate = clientOf(world.url, (await world.signIn(email)).token);
    await ok(gate.post('/auth/birthdate', { birthDate, timeZone: 'UTC', acceptTerms: true }));
    assert.equal((await world.signIn(email)).status, 'blocked');
    await run('lift-hold', email);
    assert.equal((await world.signIn(email)).status, 'new');
  });

  test('a room is added, listed and retired', async () => {
    const member = await world.member();
    const themes = async () => (await ok(member.get('/rooms'))).items.map(({ theme }) => theme);
    await run('room', 'add', 'Cycling', 'Rides and repairs');
    assert.ok((await themes()).includes('Cycling'));
    assert.match(await run('room', 'list'), /\tCycling\t0 joined/);
    assert.match(await refusal('room', 'add', 'cycling '), /^The room "Cycling" is open already/);
    await run('room', 'retire', 'cycling');
    assert.ok(!(await themes()).includes('Cycling'));
  });
});

for (const [words, answer] of [
  [['room', 'add', 'Cycling'], /^There is no database at [^\n]*\n$/],
  [['promote'], /^Usage: promote EMAIL\n$/],
  [['room', 'add', 'a', 'b', 'c'], /^Usage: room add THEME/],
  [['dance'], /^"dance" is not a command.\n\nCommands:/],
]) {
  test(`"${words.join(' ')}" fails and says why`, async () => {
    const { code, stderr } = await admin({}, ...words);
    assert.equal(code, 1);
    assert.match(stderr, answer);
  });
}
