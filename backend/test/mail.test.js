import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { smtpMail, terminalMail } from '../app/gateways/mail.js';
import { ok, outcome } from './support/client.js';
import { reservePort } from './support/ports.js';
import { startWorld } from './support/world.js';

const PASSWORD = 'p@ss/word';
const port = await reservePort();
const urlWith = (password) => `smtp://mailer:${encodeURIComponent(password)}@127.0.0.1:${port}`;
const inbox = [];

async function startMailServer() {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, session, done) =>
      password === PASSWORD ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, session, done) =>
      done(address.startsWith('unknown') ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      done();
    },
  });
  await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
  return { stop: () => new Promise((resolve) => server.close(resolve)) };
}

let mailServer = await startMailServer();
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
  mailServer = await startMailServer();
  await ok(askCode('ben@example.org'));
  assert.deepEqual(inbox.at(-1).to, ['ben@example.org']);
});

const MAIL = { to: 'ana@example.org', subject: 'Your sign-in code', text: 'Your code is 123456' };

test('a wrong password fails the mail', () =>
  assert.rejects(smtpMail({ url: urlWith('wrong'), from: 'codes@example.org' }).send(MAIL), {
    code: 'mail_unavailable',
  }));

test('without SMTP the mail is printed', async () => {
  let printed = '';
  await terminalMail({ write: (part) => (printed += part) }).send(MAIL);
  assert.match(printed, /ana@example.org[^]*123456/);
});
