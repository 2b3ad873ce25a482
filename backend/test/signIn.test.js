import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@left-leaning-dating/rules';
import { clientOf, ok, outcome } from './support/client.js';
import { tablesHolding } from './support/tables.js';
import { onBothEngines } from './support/world.js';

onBothEngines('signing in', {}, (world) => {
  const askCode = (email) => world.visitor.post('/auth/code', { email });
  const verify = (email, code) => world.visitor.post('/auth/verify', { email, code });
  const codeFor = async (email) => (await ok(askCode(email))) && world.codeFor(email);
  const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

  test('known and unknown emails get the same answer, and a neutral mail', async () => {
    const member = await world.member();
    assert.deepEqual(await askCode(member.email), await askCode('stranger@example.org'));
    const { subject, text } = world.mails.at(-1);
    assert.doesNotMatch(subject + text, /dating|left|lean|politic|friend/i);
    assert.deepEqual(await tablesHolding(world.ctx, 'stranger@example.org'), []);
  });

  test('capitals, spaces and a pasted dash reach the same account', async () => {
    const member = await world.member({ email: 'sam+dates@example.org' });
    const code = await codeFor(' SAM+Dates@Example.org ');
    const { status, token } = await ok(
      verify('Sam+dates@example.ORG', ` ${code.slice(0, 3)}-${code.slice(3)} `),
    );
    assert.equal(status, 'member');
    assert.equal((await ok(clientOf(world.url, token).get('/account'))).id, member.id);
  });

  test('a code works once, even when sent ten times at once', async () => {
    const code = await codeFor('once@example.org');
    const outcomes = await Promise.all(
      Array.from({ length: 10 }, () => outcome(verify('once@example.org', code))),
    );
    assert.deepEqual(outcomes.sort(), ['ok', ...Array(9).fill('wrong_code')]);
  });

  test('a newer code voids the older, and one email cannot use the code of another', async () => {
    const older = await codeFor('newer@example.org');
    const newer = await codeFor('newer@example.org');
    await codeFor('other@example.org');
    assert.equal(await outcome(verify('newer@example.org', older)), 'wrong_code');
    assert.equal(await outcome(verify('other@example.org', newer)), 'wrong_code');
    assert.equal(await outcome(verify('newer@example.org', newer)), 'ok');
  });

  test('four wrong tries leave the code working, and five void it, also in parallel', async () => {
    for (const [tries, expected] of [
      [4, 'ok'],
      [5, 'wrong_code'],
      [19, 'wrong_code'],
    ]) {
      const email = `tries${tries}@example.org`;
      const code = await codeFor(email);
      const answers = await Promise.all(
        Array.from({ length: tries }, () => verify(email, otherThan(code))),
      );
      const unasked = await verify(`never${tries}@example.org`, code);
      for (const answer of answers) assert.deepEqual(answer, unasked);
      assert.equal(await outcome(verify(email, code)), expected);
    }
  });

  test('a late code says that it has expired, hours later too', async () => {
    const code = await codeFor('late@example.org');
    world.clock.advance(10 * MINUTE);
    assert.equal(await outcome(verify('late@example.org', code)), 'expired_code');
    world.clock.advance(2 * HOUR);
    await world.runJobs();
    assert.equal(await outcome(verify('late@example.org', code)), 'expired_code');
  });

  test('one email gets ten codes an hour, also in parallel', async () => {
    const outcomes = await Promise.all(
      Array.from({ length: 14 }, () => outcome(askCode('eager@example.org'))),
    );
    assert.deepEqual(outcomes.sort(), [...Array(10).fill('ok'), ...Array(4).fill('rate_limited')]);
    world.clock.advance(HOUR);
    assert.equal(await outcome(askCode('eager@example.org')), 'ok');
  });
});
