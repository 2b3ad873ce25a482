import { WIDENABLE, narrows, widened } from '@left-leaning-dating/rules';
import { anyoneWithout } from '../../models/deckSearch.js';
import { addSighting } from '../../models/locations.js';
import { censusOf } from './census.js';
import { meterFor } from './effort.js';
import { byTraits, sidesOf } from './ranges.js';

/** For each filter. Past this, a filter that would help goes unnamed rather than slow the deck. */
const MOST_ROWS = 5000;

/** The viewer's filters whose clearing alone would give their empty deck a card. */
export async function filtersToWiden(ctx, viewer) {
  const census = await censusOf(ctx, viewer.mode);
  const read = meterFor(ctx, viewer);

  async function helps(name) {
    const wider = { ...viewer, filters: widened(viewer.filters, name) };
    const sides = Object.values(sidesOf(ctx.config, census, wider));
    const { ranges, cost } = census.cheapest([sides, [byTraits(wider)]]);
    await read(Math.min(cost, MOST_ROWS));
    const found = await anyoneWithout(ctx.db, viewer, name, ranges, MOST_ROWS);
    // The answer says that this person is within a distance, as their card would. Otherwise a viewer
    // could shut someone out by one filter, and move about to measure them unseen.
    if (found?.measured) await addSighting(ctx.db, viewer.userId, found.personId, viewer.moves);
    return Boolean(found);
  }

  const names = [];
  for (const name of WIDENABLE)
    if (narrows(viewer.filters, name) && (await helps(name))) names.push(name);
  return names;
}
