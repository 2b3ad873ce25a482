import { DEFAULT_DAILY_LIMIT, isAdultAge } from '@left-leaning-dating/rules';
import { AppError, signedOut } from '../../errors.js';
import * as deals from '../../models/deals.js';
import * as deckRows from '../../models/deckRows.js';
import * as matches from '../../models/matches.js';
import * as users from '../../models/users.js';
import { ageOf, dayEnd, localDate } from '../common/calendar.js';
import { cardOf } from '../members/cards.js';
import { markBirthdays, newTurn } from '../members/deckRows.js';
import { isoTime } from '../common/pagination.js';
import { nextInRotation } from './rotation.js';
import { transact } from '../common/transactions.js';

/** The viewer's day. It ends when both the zone it began in and the present zone say so. */
function dayOf({ last, timeZone }, now) {
  const endsAt = last && Math.max(last.dayEndsAt, dayEnd(timeZone, last.day));
  if (last && now < endsAt) return { day: last.day, dayEndsAt: endsAt, shown: last.shown };
  const day = localDate(timeZone, now);
  return { day, dayEndsAt: dayEnd(timeZone, day), shown: 0 };
}

/** The undecided card, unless its person has stopped being eligible: then it is withdrawn, and stays counted. */
async function cardInHand(ctx, viewer) {
  const { last } = viewer;
  if (!last?.undecided) return null;
  if (await deckRows.isEligible(ctx.db, viewer, last.personId)) return last;
  await deals.withdraw(ctx.db, viewer.userId, viewer.mode, last.seq);
  return null;
}

/** An undone pass first; then likers, but never two in a row while anyone else is eligible. */
async function nextPerson(ctx, viewer) {
  const undone = () => viewer.hasUndone && deckRows.firstLead(ctx.db, viewer, 'undone');
  const liker = () => viewer.hasLikers && deckRows.firstLead(ctx.db, viewer, 'liker');
  const stranger = () => nextInRotation(ctx, viewer);
  for (const search of viewer.last?.liker ? [undone, stranger, liker] : [undone, liker, stranger]) {
    const found = await search();
    if (found) return found;
  }
  return null;
}

/** Counts the card. False where a parallel request got there first. */
const record = (ctx, { userId, mode, last }, today, { personId, liker }) =>
  transact(ctx, async ({ db }) => {
    const seq = (last?.seq ?? 0) + 1;
    const deal = { ...today, viewerId: userId, mode, seq, personId, liker, shown: today.shown + 1 };
    if (!(await deals.insertNext(db, deal))) return false;
    await deckRows.setTurn(db, personId, mode, newTurn());
    return true;
  });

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
  if (!person) return { state: 'empty' };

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

export async function deal(ctx, memberId, mode) {
  for (;;) {
    const now = ctx.clock.now();
    const viewer =
      (await deals.findViewer(ctx.db, memberId, mode)) ??
      beforeSetup(await users.find(ctx.db, memberId));
    if (viewer.status === 'deleted') throw signedOut();
    if (!isAdultAge(ageOf(viewer, now)))
      throw new AppError('forbidden', 'The deck is for adults only.');
    if (viewer.nextBirthday && viewer.nextBirthday <= now) {
      await markBirthdays(ctx);
      continue;
    }
    const today = dayOf(viewer, now);
    const drawn = await draw(ctx, viewer, today);
    if (drawn) {
      const count = {
        shown: today.shown,
        limit: viewer.dailyLimit,
        resetsAt: isoTime(today.dayEndsAt),
      };
      return { card: null, unstarted: [], ...count, ...drawn };
    }
  }
}
