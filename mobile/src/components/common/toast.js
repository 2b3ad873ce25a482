import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, space, themedStyles } from '../../theme';
import { announce } from './announce';
import { AppText } from './appText';
import { useToastFloor } from './toastFloor';

const SHOWN_MS = 4000;
// Clear of the tab bar, or of the field under a conversation.
const ABOVE_BAR = 84;

const hosts = new Set();

export function showToast(text, { tone } = {}) {
  announce(text);
  for (const show of hosts) show({ text, tone });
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
  const floor = useToastFloor();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    hosts.add(setToast);
    return () => void hosts.delete(setToast);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const bottom = floor === null ? insets.bottom + ABOVE_BAR : height - floor + space.sm;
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
