import { isAdultAge } from '@left-leaning-dating/rules';
import { AppError, notFound } from '../../errors.js';
import * as concealments from '../../models/concealments.js';
import * as deals from '../../models/deals.js';
import * as deckRows from '../../models/deckRows.js';
import * as deckSearch from '../../models/deckSearch.js';
import * as locations from '../../models/locations.js';
import * as profiles from '../../models/profiles.js';
import * as swipes from '../../models/swipes.js';
import { ageOf } from '../common/calendar.js';
import { personView, wasOffered } from '../members/cards.js';
import { orderedId, randomId } from '../common/ids.js';
import { formMatch, matchFor } from '../chats/matches.js';
import { noteSeen } from '../notifications/notifications.js';
import { notifySpaced } from '../notifications/scheduled.js';
import { listOf } from '../common/pagination.js';
import { markStale } from '../common/events.js';
import { withMembersLocked } from '../common/transactions.js';

async function refuseLike(ctx, memberId, mode) {
  const profile = await profiles.find(ctx.db, memberId);
  if (profile && !isAdultAge(ageOf(profile, ctx.clock.now()))) {
    throw new AppError('forbidden', 'swipes.errors.adultsOnly');
  }
  if (profile && !profile.modes[mode])
    throw new AppError('mode_off', `swipes.errors.modeOff.${mode}`);
  throw new AppError('photo_needed', 'swipes.errors.photoNeeded');
}

// With both members locked, two likes at the same instant are judged in turn and make one match.
export const swipe = (ctx, memberId, { clientId, toId, mode, action }) =>
  withMembersLocked(ctx, [memberId, toId], async (ctx) => {
    const { db } = ctx;
    const earlier = await swipes.findByClientId(db, memberId, clientId);
    if (earlier)
      return {
        id: earlier.id,
        match: earlier.matchId && (await matchFor(ctx, memberId, earlier.matchId)),
      };

    const relation = await swipes.relation(db, memberId, toId, mode);
    if (!wasOffered(relation)) throw notFound();
    if (relation.ownAction === action) return { id: relation.ownSwipeId, match: null };
    if (relation.ownAction) throw new AppError('already_decided', 'swipes.errors.decided');
    const liking = action === 'like';
    if (liking && !relation.takesPart) await refuseLike(ctx, memberId, mode);

    const createdAt = ctx.clock.now();
    // A card is withdrawn when its person stops being eligible, whether or not the deck was read since.
    if (liking && relation.unanswered && relation.theirAction !== 'like') {
      const viewer = { userId: memberId, mode, now: createdAt };
      if (!(await deckSearch.isEligible(db, viewer, toId))) throw notFound();
    }
    const id = orderedId(createdAt);
    const matchId = liking && relation.theirAction === 'like' ? randomId() : null;
    await swipes.insert(db, {
      id,
      fromId: memberId,
      toId,
      mode,
      action,
      clientId,
      matchId,
      createdAt,
    });
    await deals.markDecided(db, memberId, mode, toId);
    await swipes.dropLeads(db, memberId, mode, toId);
    if (liking) await locations.addSighting(db, toId, memberId);
    if (liking && !relation.theirAction) {
      await swipes.addLead(db, {
        viewerId: toId,
        mode,
        kind: 'liker',
        personId: memberId,
        createdAt,
      });
      // Word of a like that is not in the list would say that its sender hides from them.
      if (!(await concealments.isUnseen(db, toId, memberId))) {
        await markStale(ctx, [toId], 'likes');
        await notifySpaced(ctx, { userId: toId, kind: 'like', mode, causedAt: createdAt });
      }
    }
    const match =
      matchId && (await formMatch(ctx, { id: matchId, mode, memberId, personId: toId }));
    await markStale(ctx, [memberId], 'deck', 'likes', 'passes');
    return { id, match };
  });

/** A card can be passed and undone without end, at no cost in cards. */
const UNDONE_KEPT = 10;

export async function undoPass(ctx, memberId, swipeId) {
  const pass = await swipes.findOwn(ctx.db, swipeId, memberId);
  if (pass?.action !== 'pass') throw notFound();
  const { toId, mode } = pass;
  const outsideFilters = await withMembersLocked(ctx, [memberId, toId], async (ctx) => {
    const { db, clock } = ctx;
    if (!(await swipes.markUndone(db, pass.id))) return false;
    await swipes.dropOldUndone(db, pass, UNDONE_KEPT);
    const lead = { viewerId: memberId, mode, personId: toId, createdAt: clock.now() };
    await swipes.addLead(db, { ...lead, kind: 'undone' });
    const { theirAction } = await swipes.relation(db, memberId, toId, mode);
    if (theirAction === 'like') await swipes.addLead(db, { ...lead, kind: 'liker' });
    await markStale(ctx, [memberId], 'deck', 'likes', 'passes');
    // The member's own filters only: whatever else keeps the person out of the deck is private.
    return deckSearch.isOutsideFilters(db, { userId: memberId, mode, now: clock.now() }, toId);
  });
  return { ok: true, outsideFilters };
}

/** The other person is sent nothing: a frame at this moment would tell them that they were passed. */
export async function withdrawLike(ctx, memberId, swipeId) {
  const like = await swipes.findOwn(ctx.db, swipeId, memberId);
  if (!like) throw notFound();
  if (like.action === 'pass') return;
  const { toId, mode } = like;
  await withMembersLocked(ctx, [memberId, toId], async (ctx) => {
    const { db, clock } = ctx;
    if ((await swipes.relation(db, memberId, toId, mode)).matchState)
      throw new AppError('already_decided', 'swipes.errors.matched');
    if (!(await swipes.turnToPass(db, like.id, clock.now()))) return;
    await swipes.dropLiker(db, toId, mode, memberId);
    // A deck that ran dry left this member out as a liker.
    await deckRows.markChanged(db, memberId, clock.now());
    await markStale(ctx, [memberId], 'likes', 'passes');
  });
}

/** `peek` is for a count on a tab: the member has not opened the list. */
export async function listLikes(ctx, memberId, { mode, cursor, peek }) {
  if (!peek) await noteSeen(ctx, memberId, 'like', mode);
  return listOf(await swipes.likers(ctx.db, memberId, mode, cursor), (row) => personView(ctx, row));
}

export const listSent = async (ctx, memberId, action, { mode, cursor }) =>
  listOf(await swipes.sent(ctx.db, memberId, mode, action, cursor), (row) => ({
    id: row.id,
    person: personView(ctx, row),
  }));
