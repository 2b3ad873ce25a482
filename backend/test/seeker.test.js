// A seeker who has been dealt a member uses every move of 30 days, and every oracle, to find their cell.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DAY,
  DISTANCE_LIMITS_KM,
  MODES,
  OPEN_FILTERS,
  distanceBand,
  kilometresBetween,
  radians,
  roundPosition,
} from '@left-leaning-dating/rules';
import fc from 'fast-check';
import { deal } from '../app/services/deck/deck.js';
import { saveFilters } from '../app/services/deck/filters.js';
import { clearPosition, setPosition } from '../app/services/deck/location.js';
import { swipe, undoPass } from '../app/services/deck/swipes.js';
import { openCard } from '../app/services/members/cards.js';
import { newClientId } from './support/client.js';
import { onBothEngines } from './support/world.js';

const TRIALS = { sqlite: 100, postgres: 8 };
const MOVES = 10;
const HOMES = [
  { lat: 0.03, lng: -51.07 },
  { lat: 25.76, lng: -80.19 },
  { lat: 45.52, lng: -122.68 },
  { lat: 61.22, lng: -149.9 },
];

const starts = (count) =>
  fc.sample(
    fc.record({
      home: fc.nat(HOMES.length - 1),
      km: fc.oneof(fc.nat(6), fc.nat(30)),
      bearing: fc.nat(359),
      sameState: fc.boolean(),
      placedFirst: fc.boolean(),
    }),
    { seed: 14, numRuns: count, unbiased: true },
  );

const stepFrom = ({ lat, lng }, km, bearing) =>
  roundPosition({
    lat: lat + (km / 111) * Math.cos(radians(bearing)),
    lng: lng + ((km / 111) * Math.sin(radians(bearing))) / Math.cos(radians(lat)),
  });

/** Keeps the cells that agree with all that it has measured, and stands where a band's edge halves them. */
class Seeker {
  constructor({ home, km, bearing, sameState }) {
    Object.assign(this, { bearing, sameState, position: stepFrom(HOMES[home], km, bearing) });
    const reach = Array.from({ length: 121 }, (_, at) => (at - 60) / 100);
    const { lat, lng } = this.position;
    this.cells = reach.flatMap((up) =>
      reach.map((right) => roundPosition({ lat: lat + up, lng: lng + right })),
    );
  }

  /** `band()` reads the card, and `admits(km, turn)` whether a distance limit lets the member in. */
  async measure({ band, admits }) {
    const shown = await band();
    const answers = [];
    for (let [low, high] = [0, DISTANCE_LIMITS_KM.length - 1]; low < high;) {
      const middle = (low + high) >> 1;
      const km = DISTANCE_LIMITS_KM[middle];
      const inside = await admits(km, answers.length);
      answers.push({ km, inside });
      [low, high] = inside ? [low, middle] : [middle + 1, high];
    }
    // What someone with no position would get says nothing of where they are.
    if (!shown && answers.every(({ inside }) => inside === this.sameState)) return;
    this.cells = this.cells.filter(
      (cell) =>
        (!shown || distanceBand(this.position, cell) === shown) &&
        answers.every(({ km, inside }) => kilometresBetween(this.position, cell) <= km === inside),
    );
  }

  move() {
    const middle = this.cells[this.cells.length >> 1];
    this.bearing += 97;
    this.position = stepFrom(middle, this.cells.length > 400 ? 25 : 10, this.bearing);
    return this.position;
  }
}

test('the seeker finds a member whose distance can be measured from anywhere', async () => {
  for (const start of starts(10)) {
    const [seeker, home] = [new Seeker(start), HOMES[start.home]];
    for (let move = 0; move <= MOVES; move++, seeker.move()) {
      await seeker.measure({
        band: () => null,
        admits: (km) => kilometresBetween(seeker.position, home) <= km,
      });
    }
    assert.ok(seeker.cells.length < 50, `${seeker.cells.length} cells`);
  }
});

onBothEngines('a seeker', { frozen: true }, (world, engine) => {
  function oraclesOf(ctx, { id }, target) {
    const wanting = (distanceKm) => ({ ...OPEN_FILTERS, ...target.only, distanceKm });
    return {
      async meet() {
        for (const mode of MODES) {
          await saveFilters(ctx, id, mode, wanting(null));
          assert.equal((await deal(ctx, id, mode)).card.id, target.id);
        }
      },
      async band() {
        const cards = await Promise.all(MODES.map((mode) => openCard(ctx, id, target.id, mode)));
        return cards[0].distanceBand ?? cards[1].distanceBand;
      },
      async admits(km, turn) {
        const mode = MODES[turn % MODES.length];
        await saveFilters(ctx, id, mode, wanting(km));
        const pass = { clientId: newClientId(), toId: target.id, mode, action: 'pass' };
        const { outsideFilters } = await undoPass(ctx, id, (await swipe(ctx, id, pass)).id);
        const { state } = await deal(ctx, id, mode);
        assert.equal(state, outsideFilters ? 'empty' : 'card');
        return !outsideFilters;
      },
    };
  }

  // One transaction for each day, since waiting for the disk would take most of the time.
  const eachOf = (trials, work) =>
    world.ctx.db.transaction(async (db) => {
      const ctx = { ...world.ctx, db };
      for (const trial of trials)
        await work(trial, ctx, oraclesOf(ctx, trial.member, trial.target));
    });

  test(`never narrows a member to fewer than 50 cells in ${TRIALS[engine]} trials`, async () => {
    const targets = [];
    for (const [at, home] of HOMES.entries()) {
      const member = await world.member({ heightCm: 200 + at });
      await setPosition(world.ctx, member.id, home);
      targets.push({ ...member, home, only: { heightMin: 200 + at, heightMax: 200 + at } });
    }
    const trials = [];
    for (const start of starts(TRIALS[engine])) {
      const member = await world.member({ hidden: true, state: start.sameState ? 'OR' : 'WA' });
      trials.push({ ...start, member, target: targets[start.home], seeker: new Seeker(start) });
    }

    await eachOf(trials, async ({ member, seeker, placedFirst }, ctx, oracles) => {
      if (!placedFirst) await oracles.meet();
      await setPosition(ctx, member.id, seeker.position);
      if (placedFirst) await oracles.meet();
      await seeker.measure(oracles);
    });
    for (let move = 0; move < MOVES; move++) {
      world.clock.advance(2.5 * DAY);
      await eachOf(trials, async ({ member, seeker }, ctx, oracles) => {
        if (move % 2) await clearPosition(ctx, member.id);
        await setPosition(ctx, member.id, seeker.move());
        await seeker.measure(oracles);
      });
    }

    for (const { member, seeker, target } of trials) {
      assert.equal((await member.put('/location', { lat: 1, lng: 1 })).status, 429);
      assert.ok(seeker.cells.some((cell) => kilometresBetween(cell, target.home) === 0));
      assert.ok(seeker.cells.length >= 50, `${seeker.cells.length} cells`);
    }
  });
});
