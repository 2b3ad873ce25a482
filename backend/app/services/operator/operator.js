// What the operator's commands do. Each is safe while the server runs.
import { readEmail } from '@left-leaning-dating/rules';
import { SetupError } from '../../errors.js';
import * as entry from '../../models/entry.js';
import * as installation from '../../models/installation.js';
import * as rooms from '../../models/rooms.js';
import * as users from '../../models/users.js';
import { hashEmail } from '../common/hashes.js';
import { randomId } from '../common/ids.js';
import { markStale } from '../common/events.js';
import { adoptOldHashes } from '../entry/mailboxes.js';

/** Stored states are codes of one region, and would mean other places in another. */
export async function checkRegion({ db, config }) {
  const stored = await installation.settle(db, 'region', config.region);
  if (stored !== config.region) {
    throw new SetupError(`REGION is ${config.region}, but this database was set up for ${stored}.`);
  }
}

export const checkHealth = (ctx) => installation.ping(ctx.db);

export async function memberAt(ctx, email) {
  const user = await users.findByEmail(ctx.db, readEmail(email));
  if (!user) throw new SetupError(`No member has the email ${email}; they must sign up first.`);
  return user;
}

export async function setRole(ctx, email, role) {
  const user = await memberAt(ctx, email);
  await users.update(ctx.db, user.id, { role });
  await markStale(ctx, [user.id], 'account');
}

export async function liftHold(ctx, email) {
  await adoptOldHashes(ctx, readEmail(email));
  if (!(await entry.dropHold(ctx.db, hashEmail(ctx, readEmail(email))))) {
    throw new SetupError(`There is no hold on ${email}.`);
  }
}

export const allRooms = (ctx) => rooms.listFor(ctx.db, '');

async function openRoom(ctx, idOrTheme) {
  const wanted = idOrTheme.trim();
  return (await allRooms(ctx)).find(
    ({ id, theme }) => id === wanted || theme.toLowerCase() === wanted.toLowerCase(),
  );
}

export async function addRoom(ctx, theme, description = '') {
  if (!theme.trim()) throw new SetupError('A room needs a theme.');
  const twin = await openRoom(ctx, theme);
  if (twin) throw new SetupError(`The room "${twin.theme}" is open already.`);
  const id = randomId();
  await rooms.insert(ctx.db, { id, theme: theme.trim(), description: description.trim() });
  return id;
}

export async function retireRoom(ctx, idOrTheme) {
  const room = await openRoom(ctx, idOrTheme);
  if (!room) throw new SetupError(`No open room has the id or theme "${idOrTheme}".`);
  await rooms.retire(ctx.db, room.id);
}
