import { APP_NAME } from '@left-leaning-dating/rules';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useIsLocked } from '../components/common/behindLock';
import { useAccount, useSession } from '../store';
import { useTheme } from '../theme';
import { followBrowserBack } from './browserBack';
import { loadLaterScreens } from './lazyScreen';
import { reworded } from './reworded';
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
  blocked: ['Blocked'],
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

export function RootStack() {
  const stage = useStage();
  const theme = useTheme();
  const locked = useIsLocked();
  const navigation = useNavigationContainerRef();

  useEffect(() => followBrowserBack(navigation), [navigation]);
  // On the web it is a download, which can run while the account is being read.
  useEffect(() => {
    if (stage === 'opening') loadLaterScreens();
  }, [stage]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme(theme)}
      documentTitle={{ formatter: () => APP_NAME }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={reworded}>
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
        Object.entries(overlays).map(([name, Overlay]) => <Overlay key={name} paused={locked} />)}
      {stage === 'suspended' && <overlays.UnseenWatch />}
    </NavigationContainer>
  );
}
