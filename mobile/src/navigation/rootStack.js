import { APP_NAME } from '@left-leaning-dating/rules';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useEffect } from 'react';
import { Platform } from 'react-native';
import { useReader } from '../language';
import { useAccount, useSession } from '../store';
import { useTheme } from '../theme';
import { followBrowserBack } from './browserBack';
import { loadLaterScreens } from './lazyScreen';
import { entryScreens, memberScreens, overlays } from './screens';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator();

const navigationTheme = ({ dark, colors }) => ({
  ...DefaultTheme,
  dark,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.hairline,
  },
});

const SCREENS = { ...entryScreens, Tabs, ...memberScreens };

/** The routes that exist at each stage. It opens on the first, and no other can be reached. */
const ROUTES = {
  visitor: ['Welcome', 'SignIn'],
  signUp: ['AgeGate'],
  underage: ['Blocked'],
  barred: ['Blocked'],
  opening: ['Opening'],
  suspended: ['Suspended', 'DeleteAccount'],
  setup: ['Setup', 'DeleteAccount'],
  member: ['Tabs', ...Object.keys(memberScreens)],
};

// From iOS 26 a drag to the right goes back from anywhere, which would take a pass or a slider.
const OWN_DRAGS = { fullScreenGestureEnabled: false };

const OPTIONS = {
  Person: OWN_DRAGS,
  Filters: OWN_DRAGS,
  Safety: {
    presentation: 'transparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: 'transparent' },
  },
};

function useStage() {
  const { phase } = useSession();
  const account = useAccount().data;
  if (phase !== 'member') return phase;
  if (!account) return 'opening';
  if (account.status === 'suspended') return 'suspended';
  return account.profile ? 'member' : 'setup';
}

const PRELOAD_AFTER_MS = 1000;

// In a browser, a screen whose code was never fetched could not open offline.
function preloadScreens() {
  const timer = setTimeout(() => loadLaterScreens().catch(() => {}), PRELOAD_AFTER_MS);
  return () => clearTimeout(timer);
}

export function RootStack() {
  const stage = useStage();
  const { language } = useReader();
  const theme = useTheme();
  const navigation = useNavigationContainerRef();

  useEffect(() => followBrowserBack(navigation), [navigation]);
  useEffect(
    () => (stage === 'member' && Platform.OS === 'web' ? preloadScreens() : undefined),
    [stage],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme(theme)}
      documentTitle={{ formatter: () => APP_NAME }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        // Screens read the language as they draw, so a new one draws them afresh.
        screenLayout={({ children }) => <Fragment key={language}>{children}</Fragment>}
      >
        {ROUTES[stage].map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            navigationKey={stage}
            component={SCREENS[name]}
            options={OPTIONS[name]}
          />
        ))}
      </Stack.Navigator>
      {stage === 'member' &&
        Object.entries(overlays).map(([name, Overlay]) => <Overlay key={name} />)}
      {stage === 'suspended' && <overlays.UnseenWatch />}
    </NavigationContainer>
  );
}
