// A member's sessions, as they may see them: with no address and no place, since none is stored.
import { LIFETIMES } from '@left-leaning-dating/rules';
import { notFound } from '../../errors.js';
import * as emailChanges from '../../models/emailChanges.js';
import * as sessions from '../../models/sessions.js';
import { hashToken } from '../common/hashes.js';
import { isoTime } from '../common/pagination.js';
import { withMembersLocked } from '../common/transactions.js';
import { endSessions } from '../entry/sessions.js';
import { dropWaitingChange } from './moving.js';

/** Not the token's own hash, which ends a session without signing in. */
const idOf = ({ tokenHash }) => hashToken(tokenHash);

const standing = (ctx, userId) =>
  sessions.listFor(ctx.db, userId, ctx.clock.now() - LIFETIMES.idleSession);

export async function listSessions(ctx, caller) {
  const items = (await standing(ctx, caller.id)).map((session) => ({
    id: idOf(session),
    current: session.tokenHash === caller.tokenHash,
    platform: session.platform,
    lastUsedAt: isoTime(session.usedAt),
  }));
  return { items: items.sort((a, b) => b.current - a.current), next: null };
}

/** A change of email that another device began ends with its session: that device may be a thief's. */
export const endSessionOf = (ctx, caller, id) =>
  withMembersLocked(ctx, [caller.id], async (ctx) => {
    const session = (await standing(ctx, caller.id)).find((it) => idOf(it) === id);
    if (!session) throw notFound();
    const { tokenHash } = session;
    await endSessions(ctx, [tokenHash]);
    const change = await emailChanges.find(ctx.db, caller.id);
    if (tokenHash !== caller.tokenHash && change?.tokenHash === tokenHash)
      await dropWaitingChange(ctx, caller.id);
  });
