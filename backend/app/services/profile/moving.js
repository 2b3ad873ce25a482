// Moving an account to another address. Whatever stands against the person goes with them.
import * as codes from '../../models/codes.js';
import * as deals from '../../models/deals.js';
import * as emailChanges from '../../models/emailChanges.js';
import * as entry from '../../models/entry.js';
import * as mailboxes from '../../models/mailboxes.js';
import * as users from '../../models/users.js';
import { closeMatches } from '../chats/matches.js';
import { markStale } from '../common/events.js';
import { hashEmail } from '../common/hashes.js';
import { adoptOldHashes, inherit, livingAt } from '../entry/mailboxes.js';
import { forgetAddress } from '../entry/signIn.js';
import { takeBackNotices } from '../moderation/notices.js';
import { voidLinks } from '../notifications/unsubscribing.js';

/** False for a member's address, and for a held or banned mailbox. It stays so until the commit. */
export async function isFree(ctx, email) {
  const emailHash = hashEmail(ctx, email);
  await ctx.db.lock(emailHash);
  await adoptOldHashes(ctx, email);
  const taken = await users.findByEmail(ctx.db, email);
  return !taken && !(await entry.isBarred(ctx.db, emailHash, ctx.clock.now()));
}

/** Puts every account at a mailbox under the blocks and "hide from" entries of all of them. */
export async function settleMailbox(ctx, emailHash) {
  for (const id of await livingAt(ctx, [emailHash])) {
    for (const blockerId of await inherit(ctx, id, emailHash))
      await closeMatches(ctx, blockerId, id);
  }
}

export async function dropWaitingChange(ctx, userId) {
  const dropped = await emailChanges.drop(ctx.db, userId);
  if (dropped) await takeBackNotices(ctx, { id: userId }, dropped.id);
}

async function leaveMailbox({ db, clock }, user, emailHash) {
  const change = { from: user.emailHash, to: emailHash, now: clock.now() };
  await mailboxes.leave(db, user.id, change.from, change.now);
  await mailboxes.follow(db, user.id, change);
  await deals.copySpent(db, change);
}

/** The member must be locked, and the address free. */
export async function move(ctx, user, email) {
  const emailHash = hashEmail(ctx, email);
  await ctx.db.lock(user.emailHash);
  if (emailHash !== user.emailHash) await leaveMailbox(ctx, user, emailHash);
  await users.update(ctx.db, user.id, { email, emailHash });
  await entry.spendSignUps(ctx.db, { email });
  await forgetAddress(ctx, user);
  await voidLinks(ctx, user.id);
  await codes.forgetDevices(ctx.db, user.id);
  await settleMailbox(ctx, emailHash);
  await dropWaitingChange(ctx, user.id);
  await markStale(ctx, [user.id], 'account');
}
