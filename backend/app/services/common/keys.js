import { createHash, createHmac, randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';

/** Says nothing of when it was made: for people, matches and media. */
export const randomId = () => randomUUID().replaceAll('-', '');

let made = 0;

/** Sorts by time, then by order of making, so that new rows land at the end of an index. */
export function orderedId(now) {
  made = (made + 1) % 36 ** 4;
  return (
    now.toString(36).padStart(9, '0') + made.toString(36).padStart(4, '0') + randomUUID().slice(-12)
  );
}

export const newToken = () => randomBytes(32).toString('base64url');

export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');

export const keyedHash = ({ config }, ...parts) =>
  createHmac('sha256', config.secret).update(parts.join('\n')).digest('base64url');

export const hashEmail = (ctx, email) => keyedHash(ctx, 'email', email);

export function sameHash(a, b) {
  const [left, right] = [Buffer.from(a), Buffer.from(b)];
  return left.length === right.length && timingSafeEqual(left, right);
}
