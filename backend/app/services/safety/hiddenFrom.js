// A member's list of mailboxes that never see them. It changes nothing of what the member sees,
// so it cannot be used to learn who has an account.
import { notFound } from '../../errors.js';
import * as hiddenFrom from '../../models/hiddenFrom.js';
import { markStale } from '../common/events.js';
import { hashEmail } from '../common/hashes.js';
import { orderedId } from '../common/ids.js';
import { requireSpace } from '../common/rateLimits.js';
import { conceal, livingAt, reveal } from '../entry/mailboxes.js';
import { syncDeckRows } from '../members/deckRows.js';
import { asActiveMember } from '../members/members.js';

export const listHiddenFrom = async (ctx, memberId) => ({
  items: await hiddenFrom.listFor(ctx.db, memberId),
  next: null,
});

async function add(ctx, memberId, list, { emailHash, label }) {
  const listed = list.get(emailHash);
  if (listed) {
    if (label) await hiddenFrom.relabel(ctx.db, listed.id, label);
    return { ...listed, label: label || listed.label };
  }
  requireSpace(ctx, 'hiddenFrom', list.size);
  const createdAt = ctx.clock.now();
  const entry = { id: orderedId(createdAt), userId: memberId, emailHash, label, createdAt };
  await hiddenFrom.insert(ctx.db, entry);
  const viewerIds = await livingAt(ctx, [emailHash]);
  const pairs = viewerIds.map((viewerId) => ({ viewerId, personId: memberId }));
  await conceal(ctx, memberId, entry.id, pairs);
  return entry;
}

/** Adds all of the people or none, and gives their entries. A mailbox that is listed keeps its entry. */
export const hideFrom = (ctx, memberId, people) =>
  asActiveMember(ctx, memberId, async (ctx) => {
    const rows = await hiddenFrom.listFor(ctx.db, memberId);
    const list = new Map(rows.map((row) => [row.emailHash, row]));
    const entries = [];
    for (const { email, label } of people) {
      const emailHash = hashEmail(ctx, email);
      entries.push(await add(ctx, memberId, list, { emailHash, label: label ?? '' }));
      list.set(emailHash, entries.at(-1));
    }
    await markStale(ctx, [memberId], 'hiddenFrom');
    return entries;
  });

export const stopHiding = (ctx, memberId, id) =>
  asActiveMember(ctx, memberId, async (ctx) => {
    const entry = await hiddenFrom.drop(ctx.db, memberId, id);
    if (!entry) throw notFound();
    await ctx.db.lock(entry.emailHash);
    await reveal(ctx, memberId, id);
    // A deck that ran dry looks again only at rows that changed since.
    await syncDeckRows(ctx, [memberId]);
    await markStale(ctx, [memberId], 'hiddenFrom');
  });
