// Brings the addresses that 1.0.0 stored under the mailbox rule, once, when the server starts.
import { readEmail } from '@left-leaning-dating/rules';
import * as entry from '../../models/entry.js';
import * as installation from '../../models/installation.js';
import * as mailboxes from '../../models/mailboxes.js';
import * as users from '../../models/users.js';
import { hashEmail, keyedHash } from '../common/hashes.js';
import { mailboxOf } from '../common/mailbox.js';
import { transact } from '../common/transactions.js';
import { adoptOldHashes } from '../entry/mailboxes.js';
import { applyBans } from '../moderation/suspensions.js';
import { settleMailbox } from '../profile/moving.js';

const PAGE = 5000;

const adopt = (ctx, { id, email }) =>
  transact(ctx, async (ctx) => {
    const emailHash = hashEmail(ctx, email);
    await ctx.db.lock(emailHash);
    await adoptOldHashes(ctx, email);
    if (!id) return;
    // Nobody can type a curly apostrophe's account any more, since it is read as a straight one.
    const typed = readEmail(email);
    if (!(await users.findByEmail(ctx.db, typed))) await users.update(ctx.db, id, { email: typed });
    await settleMailbox(ctx, emailHash);
    if (await entry.firstBan(ctx.db, emailHash)) await applyBans(ctx, emailHash);
  });

export async function rehashMailboxes(ctx) {
  // Named by the secret, so that a start with a wrong one, which can match nothing, does not count.
  const done = `mailboxes ${keyedHash(ctx, 'mailboxes')}`;
  if (await installation.find(ctx.db, done)) return;
  for (const row of await mailboxes.emailsAtGate(ctx.db)) await adopt(ctx, row);
  for (let page = [{ id: '' }]; page.length;) {
    page = await mailboxes.emailsAfter(ctx.db, page.at(-1).id, PAGE);
    for (const row of page) if (mailboxOf(row.email) !== row.email) await adopt(ctx, row);
  }
  await installation.settle(ctx.db, done, 'hashed');
}
