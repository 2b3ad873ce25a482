// Every screen, by route name. Each is the default export of its file.
import OpeningScreen from '../components/entry/openingScreen';
import SignInScreen from '../components/entry/signInScreen';
import WelcomeScreen from '../components/entry/welcomeScreen';
import { lazyScreen } from './lazyScreen';
import { withAccount } from './withAccount';

/** For whoever is not yet, or no longer, a member with a profile. */
export const entryScreens = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  Opening: OpeningScreen,
  AgeGate: lazyScreen(() => import('../components/entry/ageGateScreen')),
  Blocked: lazyScreen(() => import('../components/entry/blockedScreen')),
  Setup: withAccount(lazyScreen(() => import('../components/profile/setupScreen'))),
  Suspended: withAccount(lazyScreen(() => import('../components/settings/suspendedScreen'))),
};

/** Deck, Likes, Chats, Rooms and You. */
export const tabScreens = {
  Chats: lazyScreen(() => import('../components/chats/chatsScreen')),
  Rooms: lazyScreen(() => import('../components/rooms/roomsScreen')),

  Deck: lazyScreen(() => import('../components/deck/deckScreen')),
  Likes: lazyScreen(() => import('../components/likes/likesScreen')),
  You: withAccount(lazyScreen(() => import('../components/profile/youScreen'))),
};

/** Stacked above the tabs. */
export const memberScreens = {
  Conversation: lazyScreen(() => import('../components/chats/conversationScreen')),
  Room: lazyScreen(() => import('../components/rooms/roomScreen')),

  Filters: lazyScreen(() => import('../components/deck/filtersScreen')),
  Passes: lazyScreen(() => import('../components/deck/passesScreen')),
  LocationPrompt: lazyScreen(() => import('../components/deck/locationPromptScreen')),
  Person: lazyScreen(() => import('../components/likes/personScreen')),
  Safety: lazyScreen(() => import('../components/safety/safetyScreen')),
  Queue: lazyScreen(() => import('../components/moderation/queueScreen')),
  Case: lazyScreen(() => import('../components/moderation/caseScreen')),
  DecisionLog: lazyScreen(() => import('../components/moderation/decisionLogScreen')),
  EditProfile: withAccount(lazyScreen(() => import('../components/profile/editProfileScreen'))),
  OwnCard: lazyScreen(() => import('../components/profile/ownCardScreen')),
  Settings: withAccount(lazyScreen(() => import('../components/settings/settingsScreen'))),
  Blocks: lazyScreen(() => import('../components/settings/blocksScreen')),
  DeleteAccount: lazyScreen(() => import('../components/settings/deleteAccountScreen')),
};

/** Drawn over every member screen: `lazyScreen(() => import(...), { quiet: true })`. */
export const overlays = {
  PushBanner: lazyScreen(() => import('../components/chats/pushBanner'), { quiet: true }),

  MatchMoment: lazyScreen(() => import('../components/deck/matchMoment'), { quiet: true }),
  LocationWatch: lazyScreen(() => import('../components/deck/locationWatch'), { quiet: true }),
};
