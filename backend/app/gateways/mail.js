import { SECOND } from '@left-leaning-dating/rules';
import { AppError } from '../errors.js';

// Someone is waiting at the sign-in screen; nodemailer's own limits run to minutes.
const TIMEOUTS = {
  dnsTimeout: 5 * SECOND,
  connectionTimeout: 5 * SECOND,
  greetingTimeout: 8 * SECOND,
  socketTimeout: 10 * SECOND,
};

async function openTransport(url) {
  // Given a URL, nodemailer takes its options from the query alone. The operator's own win.
  const address = new URL(url);
  for (const [name, ms] of Object.entries(TIMEOUTS)) {
    if (!address.searchParams.has(name)) address.searchParams.set(name, ms);
  }
  const { createTransport } = await import('nodemailer');
  return createTransport(address.href);
}

/** `send` resolves once the mail server has accepted the mail. */
export function smtpMail({ url, from }) {
  let opening;
  return {
    async send({ to, subject, text }) {
      try {
        const transport = await (opening ??= openTransport(url));
        // As an object the address is one mailbox, and is never parsed as a list.
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        // A mail server's own words often quote the address, which must stay out of the log.
        const facts = [error.code, error.command, error.responseCode].filter(Boolean);
        const message =
          'We could not send the email. Check the address, or try again in a few minutes.';
        throw new AppError('mail_unavailable', message, { cause: { code: facts.join(' ') } });
      }
    },
  };
}

/** For a server with no SMTP set: mail is printed for whoever runs it. */
export const terminalMail = (output = process.stdout) => ({
  async send({ to, subject, text }) {
    output.write(`\nMail to ${to}: ${subject}\n${text}\n\n`);
  },
});
