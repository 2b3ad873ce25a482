// How many codes and guesses there may be. One network's share, even of two windows, is below the
// email's whole, so a stranger at one network can never use up a member's.
import { AppError } from '../../errors.js';
import { hashAddress, hashEmail, keyedHash } from '../common/hashes.js';
import { refund, spend, spendEach } from '../common/rateLimits.js';

const shareOf = (ctx, what, { share }) => keyedHash(ctx, 'share', what, share);

/**
 * Counts against the asker's `shares`, which refuse, and then against the email's `whole`. Gives a
 * function that takes the counts back, or null where the whole is used up.
 */
async function count(ctx, email, asker, { shares, whole }) {
  const counted = Object.entries(shares).map(([name, what]) => [name, shareOf(ctx, what, asker)]);
  for (const [name, subject] of counted) await spend(ctx, name, subject);
  if (!asker.trusted) {
    const subject = hashAddress(ctx, email);
    if ((await spendEach(ctx, whole, [subject])).size) return null;
    counted.push([whole, subject]);
  }
  return async (ctx) => {
    for (const [name, subject] of counted) await refund(ctx, name, subject);
  };
}

/** Null means that no mail may go. It is not said, since it would show what others have asked. */
export const countMail = (ctx, email, asker) =>
  count(ctx, email, asker, {
    // The second keeps tags and dots from multiplying the mail that one mailbox gets.
    shares: { codesAnHour: email, mailboxCodesAnHour: hashEmail(ctx, email) },
    whole: 'codeMailsAnHour',
  });

export async function countGuess(ctx, email, asker) {
  // The first bounds the counters that guesses at ever new emails would make.
  const shares = { guessesInTenMinutes: 'any email', guessesADay: email };
  const caps = { shares, whole: 'emailGuessesADay' };
  const uncount = await count(ctx, email, asker, caps);
  if (uncount) return uncount;
  // With no time to wait, which would tell when someone else began.
  throw new AppError('rate_limited', 'signIn.tooManyGuesses');
}
