import { createHash } from 'node:crypto';
import { clientOf } from '../support/client.js';

const inEachMode = (path) => [`${path}?mode=dating`, `${path}?mode=friendship`];

const LISTS = [
  '/account',
  '/matches',
  '/rooms',
  '/rooms/books/messages',
  '/blocks',
  '/ideas',
  '/moderation/cases',
  '/moderation/decisions',
  ...['/filters', '/likes', '/passes', '/profile/card'].flatMap(inEachMode),
];

const OPENS = {
  '/matches': (id) => `/matches/${id}/messages`,
  '/moderation/cases': (id) => `/moderation/cases/${id}`,
};

/** A media link is signed anew each day, so it stands for the bytes that it leads to. */
async function withFiles(world, value) {
  if (typeof value === 'string' && value.startsWith('/media/')) {
    const response = await fetch(world.url + value);
    const bytes = Buffer.from(await response.arrayBuffer());
    return response.ok ? createHash('sha256').update(bytes).digest('base64url') : response.status;
  }
  if (!value || typeof value !== 'object') return value;
  for (const [key, inner] of Object.entries(value)) value[key] = await withFiles(world, inner);
  return value;
}

/** Everything that each of `people` can read, by "person path". */
export async function readAll(world, { people }) {
  const reads = {};
  for (const [name, { token }] of Object.entries(people)) {
    const paths = [...LISTS];
    for (const path of paths) {
      const { status, body } = await clientOf(world.url, token).get(path);
      reads[`${name} ${path}`] = status === 200 ? await withFiles(world, body) : status;
      if (status === 200 && OPENS[path]) paths.push(...body.items.map(({ id }) => OPENS[path](id)));
    }
  }
  return reads;
}
