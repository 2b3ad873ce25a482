// The search by bands only starts in a pool of some hundreds, so these tests fill one directly.
import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { DAY, OPEN_FILTERS } from '@left-leaning-dating/rules';
import { findViewer } from '../app/models/deals.js';
import { setTurn } from '../app/models/deckRows.js';
import { deckRowsOf, newTurn } from '../app/services/members/deckRows.js';
import { nextInRotation } from '../app/services/deck/rotation.js';
import { ok } from './support/client.js';
import { PLAIN_PROFILE } from './support/members.js';
import { onBothEngines } from './support/world.js';

const POOL = 1000;
const FITTING = 40;
const SHOWINGS_EACH = 100;

onBothEngines('the rotation', {}, (world) => {
  const rowFor = (index) =>
    deckRowsOf(
      {
        ...PLAIN_PROFILE,
        userId: `pool-${index}`,
        birthDate: '1990-06-01',
        timeZone: 'UTC',
        heightCm: index < FITTING ? 200 + Number(index === 0) : 170,
        modes: { dating: true },
        filters: { dating: OPEN_FILTERS },
      },
      { region: 'US', now: world.clock.now() - DAY },
    );

  before(async () => {
    const rows = Array.from({ length: POOL }, (_, index) => rowFor(index)).flat();
    while (rows.length) await world.ctx.db.insert('deckRows', rows.splice(0, 200));
  });

  async function viewerWanting(filters) {
    const member = await world.member();
    await ok(member.put('/filters?mode=dating', filters));
    return findViewer(world.ctx.db, member.id, 'dating');
  }

  test('among equally eligible members shown 100 times on average, nobody gets under 30 or over 200', async () => {
    const viewer = await viewerWanting({ heightMin: 200 });
    const showings = new Map();
    await world.ctx.db.transaction(async (db) => {
      for (let i = 0; i < FITTING * SHOWINGS_EACH; i++) {
        const { personId } = await nextInRotation({ ...world.ctx, db }, viewer);
        await setTurn(db, personId, 'dating', newTurn());
        showings.set(personId, (showings.get(personId) ?? 0) + 1);
      }
    });
    const counts = [...showings.values()];
    assert.equal(counts.length, FITTING);
    assert.ok(
      Math.min(...counts) >= 30 && Math.max(...counts) <= 200,
      `${Math.min(...counts)} to ${Math.max(...counts)}`,
    );
  });

  test('the only one in a thousand who fits is always found', async () => {
    for (const scope of [{}, { states: ['OR', 'WA'] }]) {
      const viewer = await viewerWanting({ ...scope, heightMin: 201 });
      for (let i = 0; i < 20; i++)
        assert.equal((await nextInRotation(world.ctx, viewer)).personId, 'pool-0');
    }
  });
});
