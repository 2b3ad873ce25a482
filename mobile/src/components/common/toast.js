import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, space, themedStyles } from '../../theme';
import { announce } from './announce';
import { AppText } from './appText';

const SHOWN_MS = 4000;
// Clear of the tab bar or a form's button, and where they show, of Like and Pass above it.
const ABOVE_BAR = 84;
const ABOVE_SWIPE_BUTTONS = 140;

const hosts = new Set();

/** Lifts toasts until the function that it returns is called. */
export function liftToasts() {
  const lifted = [...hosts];
  for (const host of lifted) host.lift(1);
  return () => lifted.forEach((host) => host.lift(-1));
}

export function showToast(text, { tone } = {}) {
  announce(text);
  for (const host of hosts) host.show({ text, tone });
}

/** Waits for a store action, and toasts its error or else `done`. Resolves to whether it worked. */
export async function toastOutcome(action, done) {
  const { error } = await action;
  if (error) showToast(error.message, { tone: 'danger' });
  else if (done) showToast(done);
  return !error;
}

export function ToastHost() {
  const styles = useStyles();
  const [toast, setToast] = useState(null);
  const [lifts, setLifts] = useState(0);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const host = { show: setToast, lift: (by) => setLifts((count) => count + by) };
    hosts.add(host);
    return () => void hosts.delete(host);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const bottom = insets.bottom + (lifts > 0 ? ABOVE_SWIPE_BUTTONS : ABOVE_BAR);
  return (
    <View style={[styles.host, { bottom }]}>
      <View style={[styles.toast, toast.tone === 'danger' && styles.danger]}>
        <AppText variant="label" tone="onBrand" center>
          {toast.text}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.text,
    ...shadow.floating,
  },
  danger: { backgroundColor: colors.dangerDark },
}));
