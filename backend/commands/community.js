import { createApp } from '../app/index.js';
import * as operator from '../app/services/operator/operator.js';
import { closeGateways, openGateways } from '../app/wiring.js';
import { needSqlite } from './needs.js';

/** The server's own context, though nothing listens and no job runs. */
export const withContext =
  (work) =>
  async (config, ...words) => {
    if (!config.databaseUrl) needSqlite(config);
    const gateways = await openGateways(config);
    const app = await createApp({ config, gateways, logStream: process.stderr });
    try {
      return await work(app.ctx, ...words);
    } finally {
      await app.close();
      await closeGateways(gateways);
    }
  };

export const promote = withContext(async (ctx, email) => {
  await operator.setRole(ctx, email, 'moderator');
  return `${email} is now a moderator.`;
});

export const demote = withContext(async (ctx, email) => {
  await operator.setRole(ctx, email, 'member');
  return `${email} is now an ordinary member.`;
});

export const liftHold = withContext(async (ctx, email) => {
  await operator.liftHold(ctx, email);
  return `${email} can try the age gate again.`;
});

export const listRooms = withContext(async (ctx) => {
  const rooms = await operator.allRooms(ctx);
  const lines = rooms.map(({ id, theme, memberCount }) => `${id}\t${theme}\t${memberCount} joined`);
  return lines.join('\n') || 'No room is open.';
});

export const addRoom = withContext(
  async (ctx, theme, description) =>
    `Opened "${theme}", with the id ${await operator.addRoom(ctx, theme, description)}.`,
);

export const retireRoom = withContext(async (ctx, idOrTheme) => {
  await operator.retireRoom(ctx, idOrTheme);
  return `Retired "${idOrTheme}".`;
});
