import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import { mailboxOf } from './mailbox.js';

export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');

export const keyedHash = ({ config }, ...parts) =>
  createHmac('sha256', config.secret).update(parts.join('\n')).digest('base64url');

/** Of an address exactly as it is spelt. */
export const hashAddress = (ctx, address) => keyedHash(ctx, 'email', address);

/** Of the mailbox, so the same however it is spelt. Every `email_hash` column holds this one. */
export const hashEmail = (ctx, email) => hashAddress(ctx, mailboxOf(email));

export function sameHash(a, b) {
  const [left, right] = [Buffer.from(a), Buffer.from(b)];
  return left.length === right.length && timingSafeEqual(left, right);
}
