// Every screen, by route name. Each is the default export of its file.
import { lazyScreen } from './lazyScreen';

export const entryScreens = {};

/** Deck, Likes, Chats, Rooms and You. */
export const tabScreens = {
  Deck: lazyScreen(() => import('../components/deck/deckScreen')),
  Likes: lazyScreen(() => import('../components/likes/likesScreen')),
};

/** Stacked above the tabs. */
export const memberScreens = {
  Filters: lazyScreen(() => import('../components/deck/filtersScreen')),
  Passes: lazyScreen(() => import('../components/deck/passesScreen')),
  LocationPrompt: lazyScreen(() => import('../components/deck/locationPromptScreen')),
  Person: lazyScreen(() => import('../components/likes/personScreen')),
  Safety: lazyScreen(() => import('../components/safety/safetyScreen')),
  Queue: lazyScreen(() => import('../components/moderation/queueScreen')),
  Case: lazyScreen(() => import('../components/moderation/caseScreen')),
  DecisionLog: lazyScreen(() => import('../components/moderation/decisionLogScreen')),
};

/** Drawn over every member screen: `lazyScreen(() => import(...), { quiet: true })`. */
export const overlays = {
  MatchMoment: lazyScreen(() => import('../components/deck/matchMoment'), { quiet: true }),
  LocationWatch: lazyScreen(() => import('../components/deck/locationWatch'), { quiet: true }),
};
