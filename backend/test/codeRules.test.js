import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@left-leaning-dating/rules';
import { AppError } from '../app/errors.js';
import { clientOf, newClientId, ok, outcome } from './support/client.js';
import { startMailServer } from './support/mailServer.js';
import { onBothEngines, startWorld } from './support/world.js';

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, at) => make(at)));
const tally = (outcomes, code) => outcomes.filter((it) => it === code).length;
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

onBothEngines('the code rules', { limits: { addressCodesInTenMinutes: 150 } }, (world) => {
  let networks = 0;

  /** A device at an address of its own, unless one is given. `null` is an app that sends no id. */
  function device(
    email,
    { ip = `10.0.${++networks}.1`, clientId = newClientId(), language = 'en' } = {},
  ) {
    async function post(url, more) {
      const payload = { email, ...(clientId && { clientId }), ...more };
      const headers = { 'accept-language': language };
      const answer = await world.app.inject({
        method: 'POST',
        url,
        payload,
        headers,
        remoteAddress: ip,
      });
      return { status: answer.statusCode, body: answer.json() };
    }
    const ask = () => post('/auth/code');
    const verify = (code) => post('/auth/verify', { code });
    const code = async () => (await ok(ask())) && world.codeFor(email);
    return { ip, clientId, ask, verify, code, signIn: async () => verify(await code()) };
  }
  const mailsTo = (email) => world.mails.filter(({ to }) => to === email).length;

  test('a stranger at one address never locks a member out, with or without ids', async () => {
    for (const clientId of [undefined, null]) {
      const { email } = await world.member();
      const phone = device(email, { clientId });
      const ip = device(email).ip;
      for (let hour = 0; hour < 3; hour++) {
        world.clock.advance(55 * MINUTE);
        const code = await phone.code();
        await times(16, async () => {
          const stranger = device(email, { ip, clientId });
          await stranger.ask();
          await stranger.verify(otherThan(code));
        });
        assert.equal((await ok(phone.verify(code))).status, 'member');
        assert.equal((await ok(device(email).signIn())).status, 'member');
      }
    }
  });

  test('no answer shows what anyone else asked, and one email gets 30 mails an hour', async () => {
    const answersAbout = async (email) => {
      const stranger = device(email);
      const answers = [await stranger.verify('000000')];
      for (let asked = 0; asked < 11; asked++) answers.push(await stranger.ask());
      const { retryAfter, ...refusal } = answers.pop().body.error;
      assert.ok(retryAfter > 3500);
      return [answers, refusal];
    };
    const email = 'watched@example.org';
    const phone = device(email);
    await times(25, () => device(email).ask());
    world.clock.advance(20 * MINUTE);
    const code = await phone.code();
    assert.deepEqual(await answersAbout(email), await answersAbout('unwatched@example.org'));
    assert.equal(mailsTo(email), 30);
    await ok(phone.ask());
    await ok(phone.verify(code));
  });

  test("a code is its asker's own, and only an app with no id may change networks for it", async () => {
    const email = 'own@example.org';
    const phone = device(email);
    const code = await phone.code();
    for (const clientId of [undefined, null])
      assert.equal(
        await outcome(device(email, { ip: phone.ip, clientId }).verify(code)),
        'wrong_code',
      );
    await ok(device(email, { clientId: phone.clientId }).verify(code));
    const older = await device(email, { clientId: null }).code();
    await ok(device(email, { clientId: null }).verify(older));
  });

  test('wrong guesses stop at 20 a day from one network and 100 in all, except on a known device', async () => {
    const { email } = await world.member();
    const known = device(email);
    await ok(known.signIn());
    const guessFrom = (ipAt) =>
      times(25, (at) => outcome(device(email, { ip: ipAt(at) }).verify('000000')));
    assert.equal(tally(await guessFrom((at) => `2001:db8:0:1::${at + 1}`), 'wrong_code'), 20);
    const others = await times(4, (net) =>
      guessFrom(() => (net ? `2001:db8:0:${net + 1}::1` : known.ip)),
    );
    assert.equal(tally(others.flat(), 'wrong_code'), 80);

    const { body } = await device(email).signIn();
    assert.deepEqual([body.error.code, body.error.retryAfter], ['rate_limited', undefined]);
    await times(30, () => device(email).ask());
    await ok(known.signIn());
    world.clock.advance(DAY);
    await ok(device(email).signIn());
  });

  test('codes are counted by /64, by IPv4 address however it is written, and by mailbox', async () => {
    const asks = (count, emailAt, ipAt) =>
      times(count, (at) => outcome(device(emailAt(at), { ip: ipAt(at) }).ask()));
    const in64 = (net) => (at) => `2001:db8:${net}::${at + 1}`;
    assert.equal(tally(await asks(12, () => 'six@example.org', in64(1)), 'ok'), 10);
    const written = (at) => (at % 2 ? '10.9.9.9' : '::ffff:10.9.9.9');
    assert.equal(tally(await asks(12, () => 'four@example.org', written), 'ok'), 10);
    assert.equal(tally(await asks(32, (at) => `bomb+${at}@example.org`, in64(2)), 'ok'), 30);
    assert.equal(tally(await asks(152, (at) => `many${at}@example.org`, in64(3)), 'ok'), 150);
  });

  test('a repeat of a right code gives the same session, until that is ended or the code expires', async () => {
    const { email } = await world.member();
    const phone = device(email);
    const code = await phone.code();
    const answers = await times(3, () => ok(phone.verify(code)));
    assert.equal(new Set(answers.map(({ token }) => token)).size, 1);
    await ok(clientOf(world.url, answers[0].token).post('/auth/signout'));
    assert.equal(await outcome(phone.verify(code)), 'wrong_code');

    const newcomer = device('newcomer@example.org');
    const first = await newcomer.code();
    assert.deepEqual(await ok(newcomer.verify(first)), await ok(newcomer.verify(first)));
    world.clock.advance(HOUR);
    assert.equal(await outcome(newcomer.verify(first)), 'expired_code');
  });

  test('a mail that failed voids no code, and its own is good if it arrives after all', async (t) => {
    const [early, late] = [device('early@example.org'), device('late@example.org')];
    const earlier = await early.code();
    const slow = t.mock.method(world.ctx.mail, 'send', async (mail) => {
      world.mails.push(mail);
      throw new AppError('mail_unavailable', 'errors.internal');
    });
    assert.equal(await outcome(early.ask()), 'mail_unavailable');
    await ok(early.verify(earlier));

    const delayed = new Set();
    for (let tries = 0; tries < 12; tries++) {
      assert.equal(await outcome(late.ask()), 'mail_unavailable');
      delayed.add(world.codeFor('late@example.org'));
    }
    slow.mock.restore();
    assert.deepEqual([...delayed], [await late.code()]);
    await ok(late.verify([...delayed][0]));
  });

  test("the mail and the refusals are in the asker's language", async () => {
    for (const [language, mail, refusal] of [
      ['pt-BR', /^Seu código é \d{6}\n/, /não está certo/],
      ['es-MX', /^Tu código es \d{6}\n/, /no es correcto/],
    ]) {
      const phone = device(`${language}@example.org`, { language });
      const code = await phone.code();
      assert.match(world.mails.at(-1).text, mail);
      assert.match((await phone.verify(otherThan(code))).body.error.message, refusal);
    }
  });
});

test('a code that a mail server delivered, but never confirmed, signs in', async (t) => {
  const server = await startMailServer();
  const world = await startWorld({
    env: { SMTP_URL: `${server.url}?socketTimeout=300`, MAIL_FROM: 'codes@example.org' },
  });
  t.after(() => world.stop().then(server.stop));
  server.onAccepted = () => new Promise(() => {});
  const email = 'patient@example.org';
  assert.equal(await outcome(world.visitor.post('/auth/code', { email })), 'mail_unavailable');
  const [code] = /\d{6}/.exec(server.inbox[0].text);
  await ok(world.visitor.post('/auth/verify', { email, code }));
});
