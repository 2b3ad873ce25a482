// Every screen, by route name. Each is the default export of its file.
import { lazyScreen } from './lazyScreen';

export const entryScreens = {};

/** Deck, Likes, Chats, Rooms and You. */
export const tabScreens = {};

/** Stacked above the tabs. */
export const memberScreens = {};

/** Drawn over every member screen: `lazyScreen(() => import(...), { quiet: true })`. */
export const overlays = {};
