import { ok } from './client.js';

/** Rows of every table that dealing and moving write, from hidden members whom nobody else meets. */
export async function addDeckTraces(world) {
  const [mover, leaver] = await world.members(2, { hidden: true });
  for (const lat of [45.52, 45.62]) await ok(mover.put('/location', { lat, lng: -122.68 }));
  await ok(mover.put('/filters?mode=dating', { heightMin: 230 }));
  for (const member of [mover, leaver]) await ok(member.get('/deck?mode=dating'));
  await ok(leaver.delete('/account', { confirm: 'DELETE' }));
}
