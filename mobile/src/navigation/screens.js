// Every screen, by route name. Each is the default export of its file. What a visitor opens on is
// imported here, and the rest is listed in ./laterScreens.
import OpeningScreen from '../components/entry/openingScreen';
import SignInScreen from '../components/entry/signInScreen';
import WelcomeScreen from '../components/entry/welcomeScreen';
import { lazyOverlay, lazyScreen, preloading } from './lazyScreen';
import { withAccount } from './withAccount';

/** For whoever is not yet, or no longer, a member with a profile. */
export const entryScreens = {
  Welcome: WelcomeScreen,
  SignIn: preloading(SignInScreen),
  Opening: OpeningScreen,
  AgeGate: lazyScreen('AgeGate'),
  Blocked: lazyScreen('Blocked'),
  Setup: withAccount(lazyScreen('Setup')),
  Suspended: withAccount(lazyScreen('Suspended')),
};

/** In the order of the tab bar. */
export const tabScreens = {
  Deck: lazyScreen('Deck'),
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
  LikesSent: lazyScreen('LikesSent'),
  LocationPrompt: lazyScreen('LocationPrompt'),
  Person: lazyScreen('Person'),
  Safety: lazyScreen('Safety'),
  Queue: lazyScreen('Queue'),
  Case: lazyScreen('Case'),
  Health: lazyScreen('Health'),
  DecisionLog: lazyScreen('DecisionLog'),
  EditProfile: withAccount(lazyScreen('EditProfile')),
  OwnCard: lazyScreen('OwnCard'),
  Settings: withAccount(lazyScreen('Settings')),
  Blocks: lazyScreen('Blocks'),
  HideFrom: lazyScreen('HideFrom'),
  ChangeEmail: withAccount(lazyScreen('ChangeEmail')),
  Devices: lazyScreen('Devices'),
  About: lazyScreen('About'),
  DeleteAccount: lazyScreen('DeleteAccount'),
};

/** Drawn over every member screen. */
export const overlays = {
  PushBanner: lazyOverlay('PushBanner'),
  MatchMoment: lazyOverlay('MatchMoment'),
  LocationWatch: lazyOverlay('LocationWatch'),
  OpenRequests: lazyOverlay('OpenRequests'),
  UnseenWatch: lazyOverlay('UnseenWatch'),
  NotificationQuestions: lazyOverlay('NotificationQuestions'),
  LanguageWatch: lazyOverlay('LanguageWatch'),
  EmailChangeWatch: lazyOverlay('EmailChangeWatch'),
};
