import { createMailChannel } from './mailChannel.js';
import { createPushChannel } from './pushChannel.js';

/** The channels that lease what they deliver. Banners go with their cause, and phones ask. */
export const createChannels = (ctx, { beforeMail }) => ({
  mail: createMailChannel(ctx, beforeMail),
  ...(ctx.push && { push: createPushChannel(ctx) }),
});
