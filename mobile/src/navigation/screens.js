// Every screen, by route name. Each is the default export of its file. What a launch can open on
// is imported here, and the rest is listed in ./laterScreens.
import DeckScreen from '../components/deck/deckScreen';
import LocationWatch from '../components/deck/locationWatch';
import MatchMoment from '../components/deck/matchMoment';
import OpeningScreen from '../components/entry/openingScreen';
import SignInScreen from '../components/entry/signInScreen';
import WelcomeScreen from '../components/entry/welcomeScreen';
import OpenRequests from '../components/notifications/openRequests';
import PushBanner from '../components/notifications/pushBanner';
import NotificationQuestions from '../components/notifications/questions';
import UnseenWatch from '../components/notifications/unseenWatch';
import LanguageWatch from '../components/settings/languageWatch';
import { lazyScreen } from './lazyScreen';
import { withAccount } from './withAccount';

/** For whoever is not yet, or no longer, a member with a profile. */
export const entryScreens = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  Opening: OpeningScreen,
  AgeGate: lazyScreen('AgeGate'),
  Blocked: lazyScreen('Blocked'),
  Setup: withAccount(lazyScreen('Setup')),
  Suspended: withAccount(lazyScreen('Suspended')),
};

/** In the order of the tab bar. */
export const tabScreens = {
  Deck: DeckScreen,
  Likes: lazyScreen('Likes'),
  Chats: lazyScreen('Chats'),
  Rooms: lazyScreen('Rooms'),
  You: withAccount(lazyScreen('You')),
};

/** Stacked above the tabs. */
export const memberScreens = {
  Conversation: lazyScreen('Conversation'),
  MeetingUp: lazyScreen('MeetingUp'),
  Room: lazyScreen('Room'),
  Filters: lazyScreen('Filters'),
  Passes: lazyScreen('Passes'),
  LocationPrompt: lazyScreen('LocationPrompt'),
  Person: lazyScreen('Person'),
  Safety: lazyScreen('Safety'),
  Queue: lazyScreen('Queue'),
  Case: lazyScreen('Case'),
  DecisionLog: lazyScreen('DecisionLog'),
  EditProfile: withAccount(lazyScreen('EditProfile')),
  OwnCard: lazyScreen('OwnCard'),
  Settings: withAccount(lazyScreen('Settings')),
  Blocks: lazyScreen('Blocks'),
  DeleteAccount: lazyScreen('DeleteAccount'),
};

/** Drawn over every member screen. */
export const overlays = {
  PushBanner,
  MatchMoment,
  LocationWatch,
  OpenRequests,
  UnseenWatch,
  NotificationQuestions,
  LanguageWatch,
};
