import { DAY, LIFETIMES, MINUTE } from '@left-leaning-dating/rules';
import { translatorFor } from '../../languages.js';
import * as codes from '../../models/codes.js';
import * as entry from '../../models/entry.js';
import * as mailboxes from '../../models/mailboxes.js';
import * as users from '../../models/users.js';
import { hashAddress, hashEmail, hashToken, keyedHash } from '../common/hashes.js';
import { newToken } from '../common/ids.js';
import { guess, isRefusal, mailCode, spendCode, withGuesses, wrongCode } from './codes.js';
import { adoptOldHashes } from './mailboxes.js';
import { endIdleSessions, findSession, startSession } from './sessions.js';

const DEVICE_KNOWN_FOR = 365 * DAY;

/** With the email in it, so that the database does not link two accounts on one device. */
export const deviceAt = (ctx, email, clientId) => keyedHash(ctx, 'device', email, clientId);

async function askerOf(ctx, { email, clientId, network }) {
  if (!clientId)
    return { id: keyedHash(ctx, 'network', email, network), share: network, anonymous: true };
  const id = deviceAt(ctx, email, clientId);
  const trusted = await codes.isKnown(ctx.db, id);
  return { id, share: trusted ? id : network, trusted };
}

// Anyone may be looking at the inbox, so the mail names neither the app nor what it is for.
const codeMail = (t) => (code) => ({
  subject: t('signInMail.subject'),
  text: t('signInMail.text', { code, minutes: LIFETIMES.code / MINUTE }),
});

/** Never looks at who is a member, so its answer and its timing cannot tell. */
export async function sendCode(ctx, request) {
  const asker = await askerOf(ctx, request);
  await mailCode(ctx, { email: request.email, asker }, codeMail(translatorFor(request.language)));
}

/** `repeat` is of a code that was used: it gives again what still stands, and starts no session twice. */
async function enter(ctx, { email, token, device, repeat }) {
  const now = ctx.clock.now();
  const emailHash = hashEmail(ctx, email);
  const tokenHash = hashToken(token);
  await ctx.db.lock(emailHash);
  const user = await users.findByEmail(ctx.db, email);
  if (user && repeat)
    return (await findSession(ctx, token)) ? { status: 'member', token } : wrongCode();
  if (user) return startSession(ctx, user.id, token, device);

  await adoptOldHashes(ctx, email);
  if (await entry.isBarred(ctx.db, emailHash, now)) return { status: 'blocked' };
  const expiresAt = now + LIFETIMES.signUp;
  await entry.insertSignUp(ctx.db, { tokenHash, email, emailHash, ...device, expiresAt });
  return { status: 'new', token };
}

export async function verifyCode(ctx, request) {
  const { email, code, clientId, platform } = request;
  const asker = await askerOf(ctx, request);
  return withGuesses(ctx, async (ctx) => {
    const row = await guess(ctx, { email, asker }, code);
    if (isRefusal(row)) return row;
    await spendCode(ctx, row, { repeatable: Boolean(clientId) });
    // Made from what the device alone holds, so that a repeat gives the token whose answer was lost.
    const token = clientId ? keyedHash(ctx, 'token', row.id, clientId, code) : newToken();
    const device = { platform, asker: clientId && asker.id };
    return enter(ctx, { email, token, device, repeat: row.used });
  });
}

/** For an address that an account no longer has. */
export async function forgetAddress(ctx, { email, emailHash }) {
  await codes.dropFor(ctx.db, hashAddress(ctx, email));
  await entry.dropSpentSignUps(ctx.db, emailHash);
}

export async function clearExpiredEntry(ctx) {
  const now = ctx.clock.now();
  // A late code is told apart from a wrong one for a day.
  await codes.dropOld(ctx.db, { expiredBefore: now - DAY, signedInBefore: now - DEVICE_KNOWN_FOR });
  await entry.dropExpired(ctx.db, now);
  await mailboxes.forget(ctx.db, now - LIFETIMES.deletedEmailHash);
  await endIdleSessions(ctx);
}
