// The deck's rules, read as plainly as possible: no masks, areas or caches. Tests hold the server to it.
import { INTENTIONS, kilometresBetween } from '@left-leaning-dating/rules';
import { wallAge, wallDate } from './wallClock.js';

const overlaps = (wanted, had) => !wanted.length || wanted.some((item) => had.includes(item));

export class NaiveDeck {
  members = [];
  swipes = [];
  matches = [];
  blocks = new Set();

  constructor(clock) {
    this.clock = clock;
  }

  blocked = (a, b) => this.blocks.has(`${a.id} ${b.id}`) || this.blocks.has(`${b.id} ${a.id}`);

  standingSwipe = (from, to, mode) =>
    this.swipes.find(
      (swipe) => swipe.from === from && swipe.to === to && swipe.mode === mode && !swipe.undone,
    );

  matchesOf = (member, mode) =>
    this.matches.filter((match) => match.pair.includes(member) && (!mode || match.mode === mode));

  likes = (from, to, mode) => this.standingSwipe(from, to, mode)?.action === 'like';

  wasUndone = (from, to, mode) =>
    this.swipes.some(
      (swipe) => swipe.from === from && swipe.to === to && swipe.mode === mode && swipe.undone,
    );

  admits(chooser, person, mode) {
    const wants = chooser.filters[mode];
    const age = wallAge(person, this.clock.now());
    const near = () =>
      chooser.position && person.position
        ? kilometresBetween(chooser.position, person.position) <= wants.distanceKm
        : chooser.state === person.state;
    return (
      age >= wants.ageMin &&
      age <= wants.ageMax &&
      person.heightCm >= (wants.heightMin ?? 0) &&
      person.heightCm <= (wants.heightMax ?? Infinity) &&
      overlaps(wants.genders, [person.gender]) &&
      overlaps(wants.states, [person.state]) &&
      overlaps(wants.lifestyle, person.lifestyle) &&
      overlaps(
        wants.intentions,
        person.intentions.filter((id) => INTENTIONS[mode].includes(id)),
      ) &&
      (!wants.distanceKm || near())
    );
  }

  eligible = (viewer, mode) =>
    this.members.filter(
      (person) =>
        person !== viewer &&
        person.modes[mode] &&
        person.photoId &&
        !person.hidden &&
        !this.blocked(viewer, person) &&
        !this.standingSwipe(viewer, person, mode) &&
        !this.matchesOf(viewer, mode).some((match) => match.pair.includes(person)) &&
        this.admits(viewer, person, mode) &&
        this.admits(person, viewer, mode),
    );

  /** A day lasts until its date has passed in every zone that a card was dealt in, and in the present one. */
  shownToday(viewer, mode) {
    const { day } = viewer.hands[mode];
    const lasts = (zone) => wallDate(zone, this.clock.now()) <= day.date;
    return day && [...day.zones, viewer.timeZone].some(lasts) ? day.shown : 0;
  }

  /** The state that the deck must be in and, for a card, who it may be and whether it costs one. */
  expected(viewer, mode) {
    const hand = viewer.hands[mode];
    const shown = this.shownToday(viewer, mode);
    if (!viewer.modes[mode]) return { state: 'mode_off', shown };
    if (!viewer.photoId) return { state: 'photo_needed', shown };
    if (this.matchesOf(viewer, mode).some((match) => match.state === 'unstarted'))
      return { state: 'paused', shown };
    if (shown > viewer.dailyLimit) return { state: 'limit', shown };
    const eligible = this.eligible(viewer, mode);
    if (!eligible.includes(hand.card)) hand.card = null;
    if (hand.card)
      return { state: 'card', among: [hand.card], shown: shown || 1, costs: !shown, carried: true };
    if (shown === viewer.dailyLimit) return { state: 'limit', shown };

    const undone = eligible.filter((person) => this.wasUndone(viewer, person, mode));
    const likers = eligible.filter((person) => this.likes(person, viewer, mode));
    const others = eligible.filter((person) => !likers.includes(person));
    const among = [undone, ...(hand.liker ? [others, likers] : [likers, others])].find(
      (group) => group.length,
    );
    return among
      ? { state: 'card', among, shown: shown + 1, costs: true }
      : { state: 'empty', shown };
  }

  dealt(viewer, mode, person, { shown, costs, carried }) {
    const hand = viewer.hands[mode];
    hand.card = person;
    if (!carried) hand.liker = this.likes(person, viewer, mode);
    if (!costs) return;
    if (shown === 1) hand.day = { date: wallDate(viewer.timeZone, this.clock.now()), zones: [] };
    hand.day.zones.push(viewer.timeZone);
    hand.day.shown = shown;
  }
}
