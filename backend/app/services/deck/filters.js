import { INTENTIONS, distanceLimit, phrase } from '@left-leaning-dating/rules';
import { invalid } from '../../errors.js';
import * as profiles from '../../models/profiles.js';
import { markStale } from '../common/events.js';
import { stateCodes } from '../common/regions.js';
import { positionOf } from '../members/positions.js';
import { asActiveMember, memberChanged } from '../members/members.js';

export const filtersOf = (ctx, memberId, mode) => profiles.findFilters(ctx.db, memberId, mode);

/**
 * Works before there is a profile, and for a mode that is off, so that set-up can ask first. The daily
 * limit shares the filters' screen, so it can be saved with them, all or nothing.
 */
export function saveFilters(ctx, memberId, mode, { dailyLimit, ...form }) {
  const code = form.states.find((state) => !stateCodes(ctx.config.region).includes(state));
  if (code) throw invalid({ states: phrase('filters.errors.unknownState', { code }) });
  const id = form.intentions.find((intention) => !INTENTIONS[mode].includes(intention));
  if (id) throw invalid({ intentions: phrase(`filters.errors.notOfMode.${mode}`, { id }) });
  return asActiveMember(ctx, memberId, async (ctx) => {
    const placed = positionOf(await profiles.find(ctx.db, memberId));
    const filters = { ...form, distanceKm: placed ? distanceLimit(form.distanceKm) : null };
    await profiles.saveFilters(ctx.db, memberId, mode, filters);
    if (dailyLimit) await profiles.update(ctx.db, memberId, { dailyLimit });
    await memberChanged(ctx, memberId);
    await markStale(ctx, [memberId], 'filters');
    return filters;
  });
}
