// Bans, holds and blocks are stored as hashes keyed by SERVER_SECRET, and under another match nobody.
import { SetupError } from '../../errors.js';
import * as installation from '../../models/installation.js';
import * as mailboxes from '../../models/mailboxes.js';
import { hashAddress, hashEmail, keyedHash } from '../common/hashes.js';
import { transact } from '../common/transactions.js';

const markOf = (ctx) => keyedHash(ctx, 'secret');

/** A database from 1.0.0 has no mark, but its newest member's email has a hash. */
async function fitsUnmarked(ctx) {
  const newest = await mailboxes.newest(ctx.db);
  return (
    !newest || [hashAddress, hashEmail].some((hash) => hash(ctx, newest.email) === newest.emailHash)
  );
}

/** Where there is no mark yet and the secret fits, `adopt(mark)` gives the one that is to count. */
async function requireMark(ctx, adopt) {
  const own = markOf(ctx);
  const stored = await installation.find(ctx.db, 'secret');
  const mark = stored?.value ?? ((await fitsUnmarked(ctx)) && (await adopt(own)));
  if (mark === own) return;
  throw new SetupError(
    'SERVER_SECRET is not the one that this database was used with, so bans, age holds and blocks would stop matching. ' +
      'Put the old one back (unset, it is kept in DATA_DIR/secret), or run the change-secret command to change it on purpose.',
  );
}

export const checkSecret = (ctx) => requireMark(ctx, (mark) => mark);

/** Of two first nodes with different secrets, the second fails. */
export const settleSecret = (ctx) =>
  requireMark(ctx, (mark) => installation.settle(ctx.db, 'secret', mark));

/** Carries over whatever concerns a mailbox that still has an account. No other hash can be read back. */
export const changeSecret = (ctx) =>
  transact(ctx, async (ctx) => {
    let accounts = 0;
    for await (const page of mailboxes.emailPages(ctx.db)) {
      const moves = page.map(({ email, emailHash }) => ({
        was: emailHash,
        becomes: hashEmail(ctx, email),
      }));
      await mailboxes.moveHashes(ctx.db, moves);
      accounts += page.length;
    }
    await installation.set(ctx.db, 'secret', markOf(ctx));
    return accounts;
  });
