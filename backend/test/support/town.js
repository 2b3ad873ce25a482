import { stateCodes } from '../../app/services/common/regions.js';
import { ok } from './client.js';

let founded = 0;

/** A viewer and `count` others in a state of their own, so that tests which share a world do not meet. */
export async function town(world, count, wishes) {
  const state = stateCodes('US')[founded++ % stateCodes('US').length];
  const viewer = await world.member({ state });
  const filter = (filters, mode = 'dating') =>
    ok(viewer.put(`/filters?mode=${mode}`, { states: [state], ...filters }));
  await filter({}, 'dating');
  await filter({}, 'friendship');
  const others = await world.members(count, { state, ...wishes });
  const deck = (mode = 'dating') => ok(viewer.get(`/deck?mode=${mode}`));
  const dealt = async () => {
    const { card } = await deck();
    return others.find(({ id }) => id === card.id);
  };
  return { state, viewer, others, filter, deck, dealt };
}
