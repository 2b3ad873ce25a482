/** Raise this when a cached shape changes: older cache rows are then dropped unread. */
const CACHE_VERSION = 1;

/** The names of the rows on the device; those ending in a dot are prefixes. See docs/chat.md. */
export const ROWS = {
  session: 'session',
  preferences: 'preferences',
  outbox: 'outbox.',
  unsent: 'unsent',
  drafting: 'drafting',
  anyCache: 'cache.',
  answers: `cache.${CACHE_VERSION}.answers`,
  matches: `cache.${CACHE_VERSION}.matches`,
  thread: `cache.${CACHE_VERSION}.thread.`,
};

/** For device work that the app can do without. Resolves to undefined where it failed. */
export const ignoreFailure = (promise) => promise.catch(() => undefined);
