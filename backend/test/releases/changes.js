// What an upgrade changes on purpose, each with its reason. Any other difference fails the tests.

/** Stored values that a migration rewrites or drops, as `table.columnInCamelCase`. */
export const CHANGED_COLUMNS = {
  'decisions.removed': 'Each item gains how it stood before, for a reversal to go back to.',
  'decisions.note': 'A default reason becomes ids in `reasons`, worded for each reader.',
  'notices.note': 'As for decisions.',
  'matches.remindAt': 'An unstarted match gains the reminder that follows a day with no message.',
  'codes.emailHash': 'Renamed addressHash, since every other emailHash is now of a mailbox.',
  'media.eraseAt': 'A rejected photo is erased once no second look or case needs it.',
  'holds.expiresAt': "Moved from a minor's 18th birthday to the end of that month.",
  'filters.choices': 'A distance limit is rounded up to one of the eight that there are.',
  'deck_rows.minDot': 'The same limit, as the deck searches it.',
  'deck_rows.dryAt': 'A rounded limit may admit someone new.',
};

/** Tables whose rows a migration drops or moves. */
export const CHANGED_TABLES = {};

/** Each is a pattern for "person path.to.the.value" in what members read. */
export const CHANGED_READS = [
  // A default reason is now a whole sentence.
  /^(admirer \/account\.notices|moderator \/moderation\/decisions\.items)\.0\.note$/,
];
