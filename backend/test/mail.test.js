import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { smtpMail, terminalMail, transportUrl } from '../app/gateways/mail.js';
import { ok, outcome } from './support/client.js';
import { startMailServer } from './support/mailServer.js';
import { startWorld } from './support/world.js';

const PASSWORD = 'p@ss/word';
const mailServer = await startMailServer({ password: PASSWORD });
const { inbox, port } = mailServer;
const urlWith = (password) => `smtp://mailer:${encodeURIComponent(password)}@127.0.0.1:${port}`;
beforeEach(() => {
  mailServer.onRecipient = (address) => (address.startsWith('unknown') ? 550 : null);
});

const world = await startWorld({
  env: { SMTP_URL: urlWith(PASSWORD), MAIL_FROM: 'codes@example.org' },
});
after(() => Promise.all([world.stop(), mailServer.stop()]));

const askCode = (email) => world.visitor.post('/auth/code', { email });

test('a code arrives over SMTP in a neutral mail, and signs in', async () => {
  const email = ' Ana.Silva+app@Example.ORG ';
  await ok(askCode(email));
  const { to, source } = inbox.at(-1);
  assert.deepEqual(to, ['ana.silva+app@example.org']);
  assert.match(source, /^From: codes@example.org/m);
  assert.doesNotMatch(source, /dating|left|lean|politic/i);
  const [, code] = /code is (\d{6})/.exec(source);
  assert.equal((await ok(world.visitor.post('/auth/verify', { email, code }))).status, 'new');
});

test('an address with accents or an apostrophe reaches its one mailbox', async () => {
  for (const email of ['josé@example.org', "o'neil@example.org", 'ana@exämple.org']) {
    await ok(askCode(email));
    assert.deepEqual(inbox.at(-1).to, [email]);
  }
});

test('a refused address gives a clear error, and stays out of the log', async () => {
  const { status, body } = await askCode('unknown.person@example.org');
  assert.deepEqual([status, body.error.code], [503, 'mail_unavailable']);
  assert.match(world.logs.join(), /EENVELOPE RCPT TO 550/);
  assert.doesNotMatch(world.logs.join(), /unknown\.person/);
});

test('a mail server that is down gives a clear error, and mail resumes when it is back', async () => {
  await mailServer.stop();
  assert.equal(await outcome(askCode('ben@example.org')), 'mail_unavailable');
  await mailServer.start();
  await ok(askCode('ben@example.org'));
  assert.deepEqual(inbox.at(-1).to, ['ben@example.org']);
});

const MAIL = { to: 'ana@example.org', subject: 'Your sign-in code', text: 'Your code is 123456' };

test('a wrong password fails the mail', () =>
  assert.rejects(smtpMail({ url: urlWith('wrong'), from: 'codes@example.org' }).send(MAIL), {
    code: 'mail_unavailable',
  }));

test('a 451 is tried again, and the code arrives once', async () => {
  const answers = [451];
  mailServer.onRecipient = () => answers.shift();
  await ok(askCode('grey@example.org'));
  assert.equal(mailServer.mailsTo('grey@example.org').length, 1);
});

test('TLS is required except on loopback, whatever the URL says', async () => {
  const requiresTls = (url) => new URL(transportUrl(url)).searchParams.get('requireTLS') === 'true';
  for (const host of ['mail.example.org', '10.0.0.5:25', '127.0.0.1.example.org', 'localhost.org'])
    assert.ok(requiresTls(`smtp://${host}?requireTLS=false&ignoreTLS=true`), host);
  for (const host of ['localhost', 'LOCALHOST:25', '127.0.0.1:2525', '[::1]'])
    assert.ok(!requiresTls(`smtp://${host}`), host);

  // With the options that another host gets, a server that offers no STARTTLS is told nothing.
  const { search } = new URL(transportUrl('smtp://mail.example.org?ignoreTLS=true'));
  const before = [mailServer.logins, inbox.length];
  await assert.rejects(
    smtpMail({ url: urlWith(PASSWORD) + search, from: 'a@example.org' }).send(MAIL),
    {
      code: 'mail_unavailable',
    },
  );
  assert.deepEqual([mailServer.logins, inbox.length], before);
});

test('a code goes at once while every pooled connection hangs', async () => {
  const gateway = smtpMail({ url: urlWith(PASSWORD), from: 'a@example.org' });
  mailServer.onRecipient = (address) => (address === MAIL.to ? null : new Promise(() => {}));
  const giveUp = new AbortController();
  const backlog = Array.from({ length: 8 }, () =>
    gateway.send({ ...MAIL, to: 'slow@example.org', background: true, signal: giveUp.signal }),
  );
  await gateway.send(MAIL);
  giveUp.abort();
  for (const { reason } of await Promise.allSettled(backlog))
    assert.deepEqual([reason.code, reason.cause.final], ['mail_unavailable', false]);
  await gateway.close();
});

test('without SMTP the mail is printed', async () => {
  let printed = '';
  await terminalMail({ write: (part) => (printed += part) }).send(MAIL);
  assert.match(printed, /ana@example.org[^]*123456/);
});
