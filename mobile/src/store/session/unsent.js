// When the server ends a session, the member did not choose to drop what they had yet to send. It
// is set aside, where no screen reads it, until the next account shows whether it is theirs.
import { createAction } from '@reduxjs/toolkit';
import { DAY } from '@left-leaning-dating/rules';

const KEPT_FOR = 30 * DAY;

/** Carries `{outbox, drafts}` back to the member who left them. */
export const unsentReturned = createAction('unsent/returned');

export const draftsIn = (preferences) =>
  Object.entries(preferences).filter(([key]) => /^draft:|Draft$/.test(key));

/** `{ownerId, until, outbox, drafts}`, or null where there is nothing to lose. */
export function setAside(outbox, preferences = {}) {
  const drafts = draftsIn(preferences);
  if (!preferences.ownerId || outbox.length + drafts.length === 0) return null;
  const until = Date.now() + KEPT_FOR;
  return { ownerId: preferences.ownerId, until, outbox, drafts: Object.fromEntries(drafts) };
}

export const stillKept = (unsent) => (unsent?.until > Date.now() ? unsent : null);
