// The search by tiers and bands only starts in a pool of thousands, so these tests fill one directly.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { before, test } from 'node:test';
import { DAY, OPEN_FILTERS, dayNumber } from '@left-leaning-dating/rules';
import fc from 'fast-check';
import { findViewer } from '../app/models/deals.js';
import { markShown } from '../app/models/deckSearch.js';
import { nextInRotation } from '../app/services/deck/rotation.js';
import { deckRowsOf } from '../app/services/members/deckRows.js';
import { ok } from './support/client.js';
import { PLAIN_PROFILE } from './support/members.js';
import { NaiveDeck } from './support/naiveDeck.js';
import { onBothEngines } from './support/world.js';

const POOL = 6000;
const EQUALS = 40;
const SHOWINGS_EACH = 10;
const HOME = { lat: 45.52, lng: -122.68 };

const { constantFrom: oneOf, record } = fc;
const anyone = record({
  state: oneOf('OR', 'OR', 'WA', 'NY'),
  position: oneOf(null, HOME, { lat: 45.7, lng: -122.6 }, { lat: 47.6, lng: -122.3 }),
  daysAway: oneOf(0, 0, 0, 2, 3, 7, 8, 14, 15, 30, 31, 120),
  // Filters on these leave the search no short cut, and the rare ones take it through every tier.
  lifestyle: fc.oneof(
    { weight: 150, arbitrary: oneOf([]) },
    { weight: 1, arbitrary: oneOf(['vegan'], ['sober'], ['sober']) },
  ),
});

onBothEngines('the rotation', { now: '2027-01-06T12:00:00Z', frozen: true }, (world) => {
  let naive;

  function poolMember({ daysAway, ...facts }, index) {
    const id = createHash('md5').update(String(index)).digest('hex');
    const equal = index < EQUALS && { state: 'OR', lifestyle: ['pets'] };
    return {
      ...PLAIN_PROFILE,
      ...facts,
      ...equal,
      id,
      userId: id,
      photoId: id,
      geoLat: facts.position?.lat,
      geoLng: facts.position?.lng,
      seenDay: dayNumber(world.clock.now()) - (equal ? 0 : daysAway),
      birthDate: '1990-06-01',
      timeZone: 'UTC',
      modes: { dating: true },
      filters: { dating: OPEN_FILTERS },
    };
  }

  before(async () => {
    naive = new NaiveDeck(world.clock);
    naive.members = fc.sample(anyone, { seed: 1, numRuns: POOL, unbiased: true }).map(poolMember);
    const moment = { region: 'US', now: world.clock.now() - DAY };
    const rows = naive.members.flatMap((member) => deckRowsOf(member, moment));
    while (rows.length) await world.ctx.db.insert('deckRows', rows.splice(0, 500));
  });

  async function viewerWanting(wanted) {
    const member = await world.member({ hidden: true });
    await ok(member.put('/location', HOME));
    const filters = await ok(member.put('/filters?mode=dating', wanted));
    const viewer = await findViewer(world.ctx.db, member.id, 'dating');
    const facts = { ...PLAIN_PROFILE, ...member, timeZone: 'UTC', position: HOME };
    return [
      { ...viewer, now: world.clock.now() },
      { ...facts, filters: { dating: filters } },
    ];
  }

  test('equally present members of one state are each shown 0.3 to 2 times the mean', async () => {
    const [viewer] = await viewerWanting({ lifestyle: ['pets'] });
    const showings = new Map();
    for (let i = 0; i < EQUALS * SHOWINGS_EACH; i++) {
      const { personId } = await nextInRotation(world.ctx, viewer);
      await markShown(world.ctx.db, personId, 'dating', viewer.now + i);
      showings.set(personId, (showings.get(personId) ?? 0) + 1);
    }
    const shares = [...showings.values()].map((count) => count / SHOWINGS_EACH);
    const [least, most] = [Math.min(...shares), Math.max(...shares)];
    assert.equal(shares.length, EQUALS);
    assert.ok(least >= 0.3 && most <= 2, `${least} to ${most}`);
  });

  test('the few who fit among thousands all come, in the order of the rules', async () => {
    for (const place of [{}, { states: ['WA', 'NY'] }, { distanceKm: 25 }, { distanceKm: 250 }]) {
      const [viewer, self] = await viewerWanting({ ...place, lifestyle: ['vegan', 'sober'] });
      let waiting = naive.eligible(self, 'dating');
      assert.ok(waiting.length > 5);
      while (waiting.length) {
        const { personId: toId } = await nextInRotation(world.ctx, viewer);
        assert.ok(naive.foremost(self, waiting, 'dating').some(({ id }) => id === toId));
        const pass = { fromId: self.id, toId, mode: 'dating', action: 'pass', undone: 0 };
        await world.ctx.db.insert('swipes', {
          ...pass,
          id: self.id + toId,
          clientId: toId,
          createdAt: 0,
        });
        waiting = waiting.filter(({ id }) => id !== toId);
      }
      assert.equal(await nextInRotation(world.ctx, viewer), null);
    }
  });
});
