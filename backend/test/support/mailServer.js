// A real SMTP server on loopback, whose answers a test can steer.
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { reservePort } from './ports.js';

const refusal = (responseCode, address) =>
  responseCode && Object.assign(new Error(`No mail for ${address}`), { responseCode });

function bodyOf(source) {
  const body = source.slice(source.indexOf('\r\n\r\n') + 4);
  if (!/^Content-Transfer-Encoding: quoted-printable/im.test(source)) return body;
  return decodeURIComponent(
    body
      .replaceAll('=\r\n', '')
      .replaceAll('%', '%25')
      .replace(/=([\dA-F]{2})/g, '%$1'),
  );
}

/**
 * `onRecipient(address)` may give a code to refuse with, or a promise of one. So may `onMail(mail)`,
 * which is asked before the mail joins `inbox`; `onAccepted(mail)` is awaited before the sender is told.
 */
export async function startMailServer({ password } = {}) {
  const port = await reservePort();
  let server;
  const self = {
    port,
    url: `smtp://127.0.0.1:${port}`,
    inbox: [],
    logins: 0,
    onRecipient() {},
    onMail() {},
    onAccepted() {},
    mailsTo: (address) => self.inbox.filter(({ to }) => to.includes(address)),
    async start() {
      server = new SMTPServer({
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        allowInsecureAuth: true,
        authOptional: !password,
        closeTimeout: 1,
        onAuth(given, session, done) {
          self.logins++;
          if (given.password === password) done(null, { user: given.username });
          else done(new Error('Wrong password'));
        },
        onRcptTo: async ({ address }, session, done) =>
          done(refusal(await self.onRecipient(address), address)),
        async onData(stream, { envelope }, done) {
          const to = envelope.rcptTo.map(({ address }) => address);
          // A sender that is killed halfway has sent nothing.
          const source = await text(stream).catch(() => null);
          if (source === null) return;
          const mail = { to, source, text: bodyOf(source) };
          const refused = refusal(await self.onMail(mail), to[0]);
          if (refused) return done(refused);
          self.inbox.push(mail);
          await self.onAccepted(mail);
          done();
        },
      });
      // A sender that is killed resets its connections.
      server.on('error', () => {});
      await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  await self.start();
  return self;
}
