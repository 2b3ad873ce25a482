import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch } from 'react-redux';
import { useAnnounce } from './src/components/common/announce';
import { BehindLock } from './src/components/common/behindLock';
import { useColumnWidth } from './src/components/common/columnWidth';
import { CrashBoundary } from './src/components/common/crashBoundary';
import { KeyboardProvider } from './src/components/common/keyboard';
import { OnlineContext } from './src/components/common/offlineBanner';
import { ToastHost } from './src/components/common/toast';
import { useChosenTheme } from './src/components/settings/chosenTheme';
import { Shield, useShield } from './src/components/settings/shield';
import { reportCrash } from './src/gateways/crash';
import { keepLanguage, t, useReader } from './src/language';
import { RootStack } from './src/navigation/rootStack';
import { appStore, dropCache, useOffline, useSession } from './src/store';
import { DISPLAY_FONT, ThemeContext, themedStyles, useTheme } from './src/theme';

preventAutoHideAsync();

function Shell() {
  const { dark } = useTheme();
  const styles = useStyles();
  // Without its fonts the app still works, in the system's.
  const [fontsLoaded, fontError] = useFonts({
    [DISPLAY_FONT]: Poppins_600SemiBold,
    ...Ionicons.font,
  });
  const dispatch = useDispatch();
  const { phase } = useSession();
  const offline = useOffline();
  const maxWidth = useColumnWidth();
  const worded = Boolean(useReader());
  const shielded = useShield(worded);
  const ready = worded && shielded && phase !== 'starting' && Boolean(fontsLoaded || fontError);

  useEffect(keepLanguage, []);
  useAnnounce(worded && offline ? t('states.offline') : null);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return (
    <OnlineContext value={!offline}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <View role="main" style={[styles.column, { maxWidth }]}>
        <BehindLock>
          <CrashBoundary onCrash={reportCrash} onRetry={() => dispatch(dropCache())}>
            {ready && <RootStack />}
          </CrashBoundary>
          <ToastHost />
        </BehindLock>
      </View>
      {ready && <Shield />}
    </OnlineContext>
  );
}

function Window() {
  const styles = useStyles();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.window}>
      <KeyboardProvider>
        <Shell />
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

export default function App({ store = appStore() }) {
  const theme = useChosenTheme();
  if (!theme) return null;
  return (
    <Provider store={store}>
      <ThemeContext value={theme}>
        <Window />
      </ThemeContext>
    </Provider>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { backgroundColor: colors.tint },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
}));
