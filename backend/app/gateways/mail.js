import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@left-leaning-dating/rules';
import { AppError } from '../errors.js';

// Nodemailer's own limits run to minutes.
const TIMEOUTS = {
  dnsTimeout: 5 * SECOND,
  connectionTimeout: 5 * SECOND,
  greetingTimeout: 15 * SECOND,
  socketTimeout: MINUTE / 2,
};

const POOL = { pool: true, maxConnections: 5, idleTimeout: 10 * SECOND };

/** Someone is waiting, so a server that says "try later" is asked again only a few times. */
const PAUSES = [SECOND / 2, 2 * SECOND, 5 * SECOND];

const isLoopback = (host) => /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(host);

/** The URL as nodemailer takes it, with its options in the query. The operator's own limits win. */
export function transportUrl(url, options) {
  const address = new URL(url);
  for (const [name, value] of Object.entries({ ...TIMEOUTS, ...options })) {
    if (!address.searchParams.has(name)) address.searchParams.set(name, value);
  }
  // Otherwise a server that offers no STARTTLS is sent the password and the codes in clear.
  if (!isLoopback(address.hostname)) address.searchParams.set('requireTLS', true);
  return address.href;
}

const openTransport = async (url) => (await import('nodemailer')).createTransport(url);

const saysTryLater = ({ responseCode }) => responseCode >= 400 && responseCode < 500;

async function persistently(send) {
  for (const pause of PAUSES) {
    try {
      return await send();
    } catch (error) {
      if (!saysTryLater(error)) throw error;
      await sleep(pause);
    }
  }
  return send();
}

function asAppError(error) {
  // A mail server's own words often quote the address, which must stay out of the log.
  const code = [error.code, error.command, error.responseCode].filter(Boolean).join(' ');
  // Any other refusal, such as that of our password or our sender, is the operator's to mend.
  const final = error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);
  return new AppError('mail_unavailable', 'notifications.mailUnavailable', {
    cause: { code, final },
  });
}

const unsubscribeHeaders = (url) => ({
  'List-Unsubscribe': { prepared: true, value: `<${url}>` },
  'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
});

/**
 * `send({to, subject, text, unsubscribeUrl?, background?, signal?})` resolves once the mail server has
 * accepted the mail. `background` mail shares a pool and is tried once. Any other has a connection of
 * its own, so it never waits behind a backlog. An error's `cause.final` says that trying again is useless.
 */
export function smtpMail({ url, from }) {
  let direct, pooled;
  return {
    async send({ to, subject, text, unsubscribeUrl, background, signal }) {
      const transport = await (background
        ? (pooled ??= openTransport(transportUrl(url, POOL)))
        : (direct ??= openTransport(transportUrl(url))));
      const headers = {
        'Auto-Submitted': 'auto-generated',
        ...(unsubscribeUrl && unsubscribeHeaders(unsubscribeUrl)),
      };
      // As an object the address is one mailbox, and is never parsed as a list.
      const send = () =>
        transport.sendMail({ from, to: { name: '', address: to }, subject, text, headers, signal });
      await (background ? send() : persistently(send)).catch((error) => {
        throw asAppError(error);
      });
    },
    async close() {
      for (const opening of [direct, pooled]) (await opening)?.close();
    },
  };
}

/** Connects and signs in, and sends nothing. */
export const verifySmtp = async ({ url }) => (await openTransport(transportUrl(url))).verify();

/** For a server with no SMTP set: mail is printed for whoever runs it. */
export const terminalMail = (output = process.stdout) => ({
  async send({ to, subject, text }) {
    output.write(`\nMail to ${to}: ${subject}\n${text}\n\n`);
  },
});
