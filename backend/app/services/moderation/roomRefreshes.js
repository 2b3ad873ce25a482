import { FRAMES } from '@left-leaning-dating/rules';
import { publish } from '../common/events.js';

const isRefresh = ({ room, frame }) => room && frame?.type === FRAMES.stale;

/**
 * Runs `work`, and holds back its refreshes of rooms to send one for each room at the end. Every
 * refresh has all of a room's readers ask for its history, which forty suspensions must not do forty times.
 */
export async function refreshingRoomsOnce(ctx, work) {
  const held = new Map();
  const events = {
    async publish(db, ...all) {
      for (const event of all.filter(isRefresh)) held.set(JSON.stringify(event), event);
      const rest = all.filter((event) => !isRefresh(event));
      if (rest.length) await ctx.events.publish(db, ...rest);
    },
  };
  const result = await work({ ...ctx, events });
  if (held.size) await publish(ctx, ...held.values());
  return result;
}
