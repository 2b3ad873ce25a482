// A list's place is often a time that the reader may not know, such as when someone liked them. So it
// leaves the server encrypted, and comes back only from the same reader, to the same list.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { invalid } from '../errors.js';
import { keyedHash } from '../services/common/hashes.js';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG = { authTagLength: 16 };

function keyFor(ctx, { caller, routeOptions, query }) {
  const list = [routeOptions.url, query.mode];
  return Buffer.from(keyedHash(ctx, 'cursor', caller.id, ...list), 'base64url');
}

function seal(key, place) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce, TAG);
  const body = [cipher.update(JSON.stringify(place)), cipher.final()];
  return Buffer.concat([nonce, ...body, cipher.getAuthTag()]).toString('base64url');
}

function open(key, cursor) {
  const bytes = Buffer.from(cursor, 'base64url');
  try {
    const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, NONCE_BYTES), TAG);
    decipher.setAuthTag(bytes.subarray(-TAG.authTagLength));
    const body = decipher.update(bytes.subarray(NONCE_BYTES, -TAG.authTagLength));
    return JSON.parse(Buffer.concat([body, decipher.final()]));
  } catch {
    throw invalid({ cursor: 'fields.cursor' });
  }
}

/** `handle` gives a place as its page's `next`, and finds it in `query.cursor` when the next is asked for. */
export const withSealedCursors = (ctx, handle) => async (request, reply) => {
  const { query } = request;
  query.cursor &&= open(keyFor(ctx, request), query.cursor);
  const page = await handle(request, reply);
  return { ...page, next: page.next && seal(keyFor(ctx, request), page.next) };
};
