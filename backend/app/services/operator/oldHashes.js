// Brings the addresses that 1.0.0 stored under the mailbox rule, once, when the server starts.
import { readEmail } from '@left-leaning-dating/rules';
import * as entry from '../../models/entry.js';
import * as installation from '../../models/installation.js';
import * as mailboxes from '../../models/mailboxes.js';
import * as users from '../../models/users.js';
import { hashAddress, hashEmail, keyedHash } from '../common/hashes.js';
import { mailboxOf } from '../common/mailbox.js';
import { transact } from '../common/transactions.js';
import { applyBans } from '../moderation/suspensions.js';
import { settleMailbox } from '../profile/moving.js';

/** An account with a curly apostrophe could no longer be reached, since one is read as straight. */
async function respell(ctx, { id, email }) {
  const typed = readEmail(email);
  if (id && typed !== email && !(await users.findByEmail(ctx.db, typed)))
    await users.update(ctx.db, id, { email: typed });
}

async function adopt(ctx, rows) {
  const moved = rows.filter(({ email }) => mailboxOf(email) !== email);
  if (!moved.length) return;
  const moves = moved.map(({ email }) => ({
    was: hashAddress(ctx, email),
    becomes: hashEmail(ctx, email),
  }));
  await transact(ctx, async (ctx) => {
    await ctx.db.lock('old hashes');
    await mailboxes.moveHashes(ctx.db, moves);
    for (const row of moved) await respell(ctx, row);
    for (const emailHash of await mailboxes.shared(
      ctx.db,
      moves.map(({ becomes }) => becomes),
    )) {
      await settleMailbox(ctx, emailHash);
      if (await entry.firstBan(ctx.db, emailHash)) await applyBans(ctx, emailHash);
    }
  });
}

export async function rehashMailboxes(ctx) {
  // Named by the secret, so that a start with a wrong one, which can match nothing, does not count.
  const done = `mailboxes ${keyedHash(ctx, 'mailboxes')}`;
  if (await installation.find(ctx.db, done)) return;
  await adopt(ctx, await mailboxes.emailsAtGate(ctx.db));
  for await (const page of mailboxes.emailPages(ctx.db)) await adopt(ctx, page);
  await installation.settle(ctx.db, done, 'hashed');
}
