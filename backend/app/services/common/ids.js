import { randomBytes, randomUUID } from 'node:crypto';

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
