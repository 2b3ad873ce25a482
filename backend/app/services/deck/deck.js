import { DEFAULT_DAILY_LIMIT, isAdultAge } from '@left-leaning-dating/rules';
import { AppError, signedOut } from '../../errors.js';
import * as deals from '../../models/deals.js';
import * as deckSearch from '../../models/deckSearch.js';
import * as locations from '../../models/locations.js';
import * as matches from '../../models/matches.js';
import * as users from '../../models/users.js';
import { ageOf } from '../common/calendar.js';
import { isoTime } from '../common/pagination.js';
import { transact } from '../common/transactions.js';
import { cardOf } from '../members/cards.js';
import { noteSeen } from '../notifications/notifications.js';
import { dayOf } from './day.js';
import { nextInRotation } from './rotation.js';
import { filtersToWiden } from './widen.js';

/** The undecided card, unless its person has stopped being eligible: then it is withdrawn, and stays counted. */
async function cardInHand(ctx, viewer) {
  const { last } = viewer;
  if (!last?.undecided) return null;
  if (await deckSearch.isEligible(ctx.db, viewer, last.personId)) return last;
  await deals.withdraw(ctx.db, viewer.userId, viewer.mode, last.seq);
  return null;
}

/** An undone pass first; then likers, but never two in a row while anyone else is eligible. */
async function nextPerson(ctx, viewer) {
  const undone = () => viewer.hasUndone && deckSearch.firstLead(ctx.db, viewer, 'undone');
  const liker = () => viewer.hasLikers && deckSearch.firstLead(ctx.db, viewer, 'liker');
  const stranger = () => nextInRotation(ctx, viewer);
  for (const search of viewer.last?.liker ? [undone, stranger, liker] : [undone, liker, stranger]) {
    const found = await search();
    if (found) return found;
  }
  return null;
}

/** Counts the card. False where a parallel request got there first. */
const record = (ctx, viewer, today, { personId, liker }) =>
  transact(ctx, async ({ db }) => {
    const { userId, mode, last, now } = viewer;
    const seq = (last?.seq ?? 0) + 1;
    const deal = { ...today, viewerId: userId, mode, seq, personId, liker, shown: today.shown + 1 };
    if (!(await deals.insertNext(db, deal))) return false;
    await deckSearch.markShown(db, personId, mode, now);
    await locations.addSighting(db, userId, personId, viewer.moves);
    if (viewer.wasEmpty) await deals.unmarkEmpty(db, viewer);
    return true;
  });

async function emptyDeck(ctx, viewer) {
  if (!viewer.wasEmpty) await deals.markEmpty(ctx.db, viewer, viewer.now);
  // Dealing a card needs no such word: only a deck that is marked as empty can have news.
  await noteSeen(ctx, viewer.userId, 'new_people', viewer.mode);
  return { state: 'empty', widen: await filtersToWiden(ctx, viewer) };
}

/** What the deck shows now, or null where it changed meanwhile and must be read again. */
async function draw(ctx, viewer, today) {
  if (!viewer.modeOn) return { state: 'mode_off' };
  if (viewer.turn === null) return { state: 'photo_needed' };
  if (viewer.paused) {
    const unstarted = await matches.unstartedIds(ctx.db, viewer.userId, viewer.mode);
    return unstarted.length ? { state: 'paused', unstarted } : null;
  }
  if (today.shown > viewer.dailyLimit) return { state: 'limit' };

  const inHand = await cardInHand(ctx, viewer);
  // Yesterday's undecided card is counted again, as the new day's first.
  const counted = inHand && today.shown > 0;
  if (!counted && today.shown === viewer.dailyLimit) return { state: 'limit' };
  const person = inHand ?? (await nextPerson(ctx, viewer));
  if (!person) return emptyDeck(ctx, viewer);

  const [card, recorded] = await Promise.all([
    cardOf(ctx, person.personId, viewer.mode, viewer),
    counted || record(ctx, viewer, today, person),
  ]);
  if (!card || !recorded) return null;
  return { state: 'card', card, shown: today.shown + (counted ? 0 : 1) };
}

/** A member who has not finished set-up has a deck that asks for a photo. */
const beforeSetup = (user) => ({
  ...user,
  modeOn: true,
  turn: null,
  dailyLimit: DEFAULT_DAILY_LIMIT,
});

async function viewerOf(ctx, memberId, mode) {
  const viewer =
    (await deals.findViewer(ctx.db, memberId, mode)) ??
    beforeSetup(await users.find(ctx.db, memberId));
  return { ...viewer, now: ctx.clock.now() };
}

/** Whether someone is there to be dealt to a deck that is not paused. It spends no card. */
export async function wouldDeal(ctx, memberId, mode) {
  const viewer = await viewerOf(ctx, memberId, mode);
  const found = viewer.turn !== null && !viewer.paused && (await nextPerson(ctx, viewer));
  // The member is told, so this measures the person as their card would.
  if (found && (await deckSearch.isMeasured(ctx.db, viewer, found.personId)))
    await locations.addSighting(ctx.db, memberId, found.personId, viewer.moves);
  return Boolean(found);
}

export async function deal(ctx, memberId, mode) {
  for (;;) {
    const viewer = await viewerOf(ctx, memberId, mode);
    if (viewer.status === 'deleted') throw signedOut();
    if (!isAdultAge(ageOf(viewer, viewer.now)))
      throw new AppError('forbidden', 'deck.errors.adultsOnly');
    const today = dayOf(viewer, viewer.now);
    const drawn = await draw(ctx, viewer, today);
    if (drawn) {
      const count = {
        shown: today.shown,
        limit: viewer.dailyLimit,
        resetsAt: isoTime(today.dayEndsAt),
      };
      return { card: null, unstarted: [], rested: Boolean(viewer.rested), ...count, ...drawn };
    }
  }
}
