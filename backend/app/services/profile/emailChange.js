// A member's own change of email: at once with a code from each address, or else after a wait.
import { LIFETIMES, MINUTE } from '@left-leaning-dating/rules';
import { AppError, invalid } from '../../errors.js';
import { translatorFor } from '../../languages.js';
import * as users from '../../models/users.js';
import { logFailure } from '../common/failures.js';
import { keyedHash } from '../common/hashes.js';
import { spend } from '../common/rateLimits.js';
import { transact } from '../common/transactions.js';
import { guess, isRefusal, mailCode, spendCode, withGuesses } from '../entry/codes.js';
import { deviceAt } from '../entry/signIn.js';
import { asActiveMember } from '../members/members.js';
import { isFree } from './moving.js';
import { complete, startWaiting, tellOldAddresses, waitingChange } from './waitingChanges.js';

/** Neither code signs in, and the old address's allows a move to this one address only. */
function codesFor(ctx, user, { email, network }) {
  const id = keyedHash(ctx, 'change', user.id, email);
  return {
    fresh: { email, asker: { id, share: network } },
    current: { email: user.email, asker: { id, share: user.id, trusted: true } },
  };
}

const MINUTES = LIFETIMES.code / MINUTE;

/** Only the new mailbox's reader learns that it cannot be used, as they would by signing in with it. */
export async function askToChangeEmail(ctx, memberId, request) {
  const user = await users.find(ctx.db, memberId);
  if (request.email === user.email) throw invalid({ email: 'emailChange.same' });
  await spend(ctx, 'codesAnHour', memberId);
  const t = translatorFor(request.language);
  const free = await transact(ctx, (ctx) => isFree(ctx, request.email));
  const { fresh, current } = codesFor(ctx, user, request);
  await Promise.all([
    mailCode(ctx, fresh, (code) => ({
      subject: t('accountMail.fresh.subject'),
      text: t(free ? 'accountMail.fresh.text' : 'accountMail.fresh.unusable', {
        code,
        minutes: MINUTES,
      }),
    })),
    // The old mailbox may be gone, which is the very reason for the change.
    mailCode(ctx, current, (code) => ({
      subject: t('accountMail.current.subject'),
      text: t('accountMail.current.text', { code, minutes: MINUTES }),
    })).catch(logFailure(ctx, 'code for the old address')),
  ]);
}

const beside = (field, { code, phrase, extra }) =>
  new AppError(code, phrase, { ...extra, fields: { [field]: phrase } });

async function judge(ctx, caller, request) {
  const { email, code, currentCode, clientId } = request;
  const user = await users.find(ctx.db, caller.id);
  const waiting = await waitingChange(ctx, user.id);
  // A repeat, whose first answer was lost.
  if (user.email === email) return { status: 'changed', dueAt: null };
  if (waiting?.email === email && !currentCode) return { status: 'waiting', dueAt: waiting.dueAt };

  const { fresh, current } = codesFor(ctx, user, request);
  const freshRow = await guess(ctx, fresh, code);
  if (isRefusal(freshRow)) return beside('code', freshRow);
  const currentRow = currentCode && (await guess(ctx, current, currentCode));
  if (isRefusal(currentRow)) return beside('currentCode', currentRow);
  if (!(await isFree(ctx, email))) return invalid({ email: 'emailChange.unusable' });

  await spendCode(ctx, freshRow);
  const asker = clientId ? deviceAt(ctx, email, clientId) : null;
  const change = { email, tokenHash: caller.tokenHash, asker };
  if (!currentRow) return { status: 'waiting', dueAt: await startWaiting(ctx, user, change) };
  await complete(ctx, user, change);
  return { status: 'changed', dueAt: null };
}

export async function verifyEmailChange(ctx, caller, request) {
  const outcome = await withGuesses(ctx, (ctx) =>
    asActiveMember(ctx, caller.id, (ctx) => judge(ctx, caller, request)),
  );
  if (outcome.dueAt) await tellOldAddresses(ctx, caller.id);
  return outcome;
}
