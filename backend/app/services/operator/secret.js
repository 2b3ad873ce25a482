// Bans, holds and blocks are stored as hashes keyed by SERVER_SECRET, and under another match nobody.
import { SetupError } from '../../errors.js';
import * as installation from '../../models/installation.js';
import * as mailboxes from '../../models/mailboxes.js';
import { hashAddress, hashEmail, keyedHash } from '../common/hashes.js';
import { transact } from '../common/transactions.js';

const PAGE = 5000;

const markOf = (ctx) => keyedHash(ctx, 'secret');

/** A database from 1.0.0 has no mark, but its newest member's email has a hash. */
async function fitsUnmarked(ctx) {
  const newest = await mailboxes.newest(ctx.db);
  return (
    !newest || [hashAddress, hashEmail].some((hash) => hash(ctx, newest.email) === newest.emailHash)
  );
}

export async function checkSecret(ctx) {
  const mark = await installation.find(ctx.db, 'secret');
  if (mark ? mark.value === markOf(ctx) : await fitsUnmarked(ctx)) return;
  throw new SetupError(
    'SERVER_SECRET is not the one that this database was used with, so bans, age holds and blocks would stop matching. ' +
      'Put the old one back (unset, it is kept in DATA_DIR/secret), or run the change-secret command to change it on purpose.',
  );
}

export async function settleSecret(ctx) {
  await checkSecret(ctx);
  // Of two first nodes with different secrets, the second now fails.
  if ((await installation.settle(ctx.db, 'secret', markOf(ctx))) !== markOf(ctx))
    await checkSecret(ctx);
}

/** Carries over whatever concerns a mailbox that still has an account. No other hash can be read back. */
export const changeSecret = (ctx) =>
  transact(ctx, async (ctx) => {
    let accounts = 0;
    for (let page = [{ id: '' }]; page.length;) {
      page = await mailboxes.emailsAfter(ctx.db, page.at(-1).id, PAGE);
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
