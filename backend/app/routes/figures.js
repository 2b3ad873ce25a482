import { z } from 'zod';
import { communityFigures, queueFigures, WEEKLY } from '../services/operator/figures.js';

/** Null stands for a group too small to show. */
const count = z.number().nullable();

const health = z.object({
  weeks: z.array(
    z.object({ start: z.string(), ...Object.fromEntries(WEEKLY.map((name) => [name, count])) }),
  ),
  emptyDecks: z.object({
    states: z.array(z.object({ state: z.string(), members: count })),
    elsewhere: count,
  }),
  queue: z.object({ open: z.number(), oldestAt: z.string().nullable() }),
});

export function figureRoutes(route, ctx) {
  let counting;
  route(
    'GET /moderation/health',
    { summary: "The community's figures", access: 'moderator', cost: 'bulk', gives: health },
    async ({ caller }) => ({
      // Whoever asks while they are being counted shares that count.
      ...(await (counting ??= communityFigures(ctx).finally(() => (counting = null)))),
      queue: await queueFigures(ctx, caller.id),
    }),
  );
}
