// Names that the product uses for itself, which no member may wear.
import { APP_NAME, LANGUAGES } from '@left-leaning-dating/rules';
import { translatorFor } from '../../languages.js';
import * as profiles from '../../models/profiles.js';
import { hashToken } from '../common/hashes.js';
import { lookOf } from '../common/lookAlikes.js';

let reserved;

function reservedLooks() {
  const names = LANGUAGES.map(translatorFor).flatMap((t) => [
    ...t('profile.reservedNames').split(','),
    t('names.deleted'),
    t('names.member'),
    t('names.pastMatch'),
  ]);
  return new Set([APP_NAME, ...names].map(lookOf));
}

export function isReservedName(name) {
  reserved ??= reservedLooks();
  // An ornament such as | or ° may be a letter's look-alike, and some letters are one only as capitals.
  const readings = [name, name.replace(/[^\p{L}\p{N}]/gu, '')];
  return readings.flatMap((it) => [it, it.toUpperCase()]).some((it) => reserved.has(lookOf(it)));
}

/** Changes when the list does. */
export const reservedNamesMark = () => hashToken([...reservedLooks()].join());

/** Notes whether a stored name is reserved. Others then read a stand-in, and its owner keeps it. */
export async function judgeName({ db }, { userId, displayName, nameReserved }) {
  const verdict = Number(isReservedName(displayName));
  if (verdict !== nameReserved) await profiles.markName(db, userId, displayName, verdict);
}
