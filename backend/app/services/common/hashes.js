import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');

export const keyedHash = ({ config }, ...parts) =>
  createHmac('sha256', config.secret).update(parts.join('\n')).digest('base64url');

export const hashEmail = (ctx, email) => keyedHash(ctx, 'email', email);

export function sameHash(a, b) {
  const [left, right] = [Buffer.from(a), Buffer.from(b)];
  return left.length === right.length && timingSafeEqual(left, right);
}
