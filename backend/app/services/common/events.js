import { FRAMES } from '@left-leaning-dating/rules';

export const publish = (ctx, ...events) => ctx.events.publish(ctx.db, ...events);

export const sendFrame = (ctx, to, frame) => publish(ctx, { to, frame });

/** Has every device of these members read the topics again. */
export const markStale = (ctx, to, ...topics) => sendFrame(ctx, to, { type: FRAMES.stale, topics });
