import { existsSync, readdirSync } from 'node:fs';
import { ok } from './client.js';

/** What the checker reports for a picture with nothing wrong. */
export const HARMLESS_SIGNALS = {
  explicit: 0,
  suggestive: 0,
  youngestAge: null,
  qrCode: false,
};

export const photosOf = async (member) => (await ok(member.get('/account'))).photos;

/** Uploads a picture and gives the photo once its check has run. */
export async function uploadChecked(world, member, picture) {
  const { id } = await ok(member.upload(await picture));
  await world.runJobs();
  return (await photosOf(member)).find((photo) => photo.id === id);
}

export function storedFiles({ ctx: { config } }) {
  return existsSync(config.mediaDir) ? readdirSync(config.mediaDir).sort() : [];
}

export const linkStatuses = (world, ...urls) =>
  Promise.all(urls.map(async (url) => (await world.visitor.get(url)).status));
