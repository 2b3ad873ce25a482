// Blocks and "hide from" are about a mailbox. This file turns them into who may not see whom.
import * as blocks from '../../models/blocks.js';
import * as concealments from '../../models/concealments.js';
import * as hiddenFrom from '../../models/hiddenFrom.js';
import * as mailboxes from '../../models/mailboxes.js';
import { publish } from '../common/events.js';
import { hashAddress, hashEmail } from '../common/hashes.js';
import { likelySpellings } from '../common/mailbox.js';

/**
 * 1.0.0 hashed an address as it was spelt, and a hash cannot be read back. So its rows are moved
 * to the mailbox's hash when the address is next seen.
 */
export async function adoptOldHashes(ctx, email) {
  const old = likelySpellings(email).map((spelling) => hashAddress(ctx, spelling));
  const becomes = hashEmail(ctx, email);
  if (!old.length) return;
  await mailboxes.moveHashes(
    ctx.db,
    old.map((was) => ({ was, becomes })),
  );
  await mailboxes.mergeHolds(ctx.db, old, becomes);
}

/** Tells the viewers' sockets, on every node, whose room messages they now get. No frame goes out. */
export async function announceSight(ctx, pairs) {
  for (const { viewerId, personId } of pairs) {
    const unseen = await concealments.isUnseen(ctx.db, viewerId, personId);
    await publish(ctx, { sight: { viewerId, personId, unseen } });
  }
}

export const bothWays = (a, b) => [
  { viewerId: a, personId: b },
  { viewerId: b, personId: a },
];

export async function conceal(ctx, ownerId, sourceId, pairs) {
  const others = pairs.filter(({ viewerId, personId }) => viewerId !== personId);
  await concealments.insert(
    ctx.db,
    others.map((pair) => ({ ...pair, ownerId, sourceId })),
  );
  await announceSight(ctx, others);
}

export const reveal = async (ctx, ownerId, sourceId) =>
  announceSight(ctx, await concealments.dropFrom(ctx.db, ownerId, sourceId));

/** Locks the account's mailboxes and gives their hashes. A move that held one up may have added another. */
export async function lockMailboxesOf(ctx, userId) {
  for (let locked = []; ;) {
    const hashes = await mailboxes.hashesOf(ctx.db, userId);
    if (hashes.every((hash) => locked.includes(hash))) return hashes;
    await ctx.db.lock(...hashes);
    locked = hashes;
  }
}

/** The accounts that are in use at these mailboxes. None is opened or moved there until the commit. */
export async function livingAt(ctx, hashes) {
  await ctx.db.lock(...hashes);
  const holders = await mailboxes.holdersOf(ctx.db, hashes);
  return holders.filter(({ status }) => status !== 'deleted').map(({ id }) => id);
}

/**
 * Puts an account that has just come to a mailbox under whatever holds against it. Call with the
 * hash locked. Gives the members who block it now.
 */
export async function inherit(ctx, userId, emailHash) {
  for (const { id, userId: hiderId } of await hiddenFrom.naming(ctx.db, emailHash)) {
    await conceal(ctx, hiderId, id, [{ viewerId: userId, personId: hiderId }]);
  }
  const holders = await mailboxes.holdersOf(ctx.db, [emailHash]);
  const others = holders.map(({ id }) => id).filter((id) => id !== userId);
  const standing = others.length ? await blocks.against(ctx.db, others) : [];
  for (const { blockerId, blockedId } of standing) {
    await conceal(ctx, blockerId, blockedId, bothWays(blockerId, userId));
  }
  return standing.map(({ blockerId }) => blockerId).filter((id) => id !== userId);
}
