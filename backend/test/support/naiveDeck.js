// The deck's rules, read as plainly as possible: no masks, areas or caches. Tests hold the server to it.
import { DAY, INTENTIONS, distanceBand, kilometresBetween } from '@left-leaning-dating/rules';
import { wallAge, wallDate } from './wallClock.js';

const overlaps = (wanted, had) => !wanted.length || wanted.some((item) => had.includes(item));

const CLEARED = {
  age: { ageMin: 18, ageMax: 99 },
  height: { heightMin: null, heightMax: null },
  distance: { distanceKm: null },
  states: { states: [] },
  intentions: { intentions: [] },
  lifestyle: { lifestyle: [] },
};

export class NaiveDeck {
  members = [];
  swipes = [];
  matches = [];
  /** Each is two ids: of the one who acted or looked, then of the other. */
  blocks = new Set();
  hiddenFrom = new Set();
  shown = new Set();
  unplaced = new Set();

  constructor(clock) {
    this.clock = clock;
  }

  blocked = (a, b) => this.blocks.has(`${a.id} ${b.id}`) || this.blocks.has(`${b.id} ${a.id}`);

  maySee = (viewer, person) =>
    !this.blocked(viewer, person) && !this.hiddenFrom.has(`${person.id} ${viewer.id}`);

  today = () => Math.floor(this.clock.now() / DAY);

  daysAway = (person) => this.today() - person.seenDay;

  measured = (a, b) =>
    Boolean(a.position && b.position) &&
    !this.unplaced.has(`${a.id} ${b.id}`) &&
    !this.unplaced.has(`${b.id} ${a.id}`);

  band = (a, b) => (this.measured(a, b) ? distanceBand(a.position, b.position) : null);

  /** False where the member has moved too often. */
  place(member, position) {
    const { lastPosition, moves } = member;
    const now = this.clock.now();
    if (position && lastPosition && JSON.stringify(position) !== JSON.stringify(lastPosition)) {
      const within = (days) => moves.filter((at) => now - at < days * DAY).length;
      if (within(1) >= 3 || within(30) >= 10) return false;
      moves.push(now);
      for (const pair of this.shown) if (pair.startsWith(member.id)) this.unplaced.add(pair);
    }
    Object.assign(member, { position, lastPosition: position ?? lastPosition });
    return true;
  }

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

  admits(chooser, person, mode, cleared) {
    const wants = { ...chooser.filters[mode], ...CLEARED[cleared] };
    const age = wallAge(person, this.clock.now());
    const near = () =>
      this.measured(chooser, person)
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

  eligible = (viewer, mode, cleared) =>
    this.members.filter(
      (person) =>
        person !== viewer &&
        person.modes[mode] &&
        person.photoId &&
        !person.hidden &&
        this.daysAway(person) <= 30 &&
        this.maySee(viewer, person) &&
        !this.standingSwipe(viewer, person, mode) &&
        !this.matchesOf(viewer, mode).some((match) => match.pair.includes(person)) &&
        this.admits(viewer, person, mode, cleared) &&
        this.admits(person, viewer, mode),
    );

  /** Those who come first of people who do not like the viewer. */
  foremost(viewer, people, mode) {
    const place = (person) => {
      const away = this.daysAway(person);
      const passed = this.standingSwipe(person, viewer, mode)?.action === 'pass';
      return [passed, away > 14, person.state !== viewer.state, away > 7, away > 2]
        .map(Number)
        .join();
    };
    const [first] = people.map(place).sort();
    return people.filter((person) => place(person) === first);
  }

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
    const others = this.foremost(
      viewer,
      eligible.filter((person) => !likers.includes(person)),
      mode,
    );
    const among = [undone, ...(hand.liker ? [others, likers] : [likers, others])].find(
      (group) => group.length,
    );
    if (among) return { state: 'card', among, shown: shown + 1, costs: true };
    const widen = Object.keys(CLEARED).filter((name) => this.eligible(viewer, mode, name).length);
    return { state: 'empty', shown, widen };
  }

  dealt(viewer, mode, person, { shown, costs, carried }) {
    const hand = viewer.hands[mode];
    hand.card = person;
    this.shown.add(`${viewer.id} ${person.id}`);
    if (!carried) hand.liker = this.likes(person, viewer, mode);
    if (!costs) return;
    if (shown === 1) hand.day = { date: wallDate(viewer.timeZone, this.clock.now()), zones: [] };
    hand.day.zones.push(viewer.timeZone);
    hand.day.shown = shown;
  }
}
