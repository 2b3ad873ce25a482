import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { watched } from '../../deviceSettings';
import { radius, shadow, space, themedStyles, TOUCH } from '../../theme';
import { announce } from './announce';
import { AppText } from './appText';
import { Tappable } from './tappable';
import { useToastFloor } from './toastFloor';

const SHOWN_MS = 4000;
const OFFERED_MS = 6000;
// Clear of the tab bar, or of the field under a conversation.
const ABOVE_BAR = 84;

const hosts = new Set();

const offering = watched(false);

/** Whether a toast with an action is up. */
export const useIsOffering = offering.useValue;

const toastHeight = watched(0);

/** How far above the window's foot a toast lies. */
function useToastBottom() {
  const floor = useToastFloor();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return floor === null ? insets.bottom + ABOVE_BAR : height - floor + space.sm;
}

/** The same for something else that floats there, and makes way while a toast is up. */
export function useAboveToast() {
  const taken = toastHeight.useValue();
  return useToastBottom() + (taken && taken + space.sm);
}

/** `action`, as `{label, onPress}`, adds a button. */
export function showToast(text, { tone, action } = {}) {
  announce(text);
  for (const show of hosts) show({ text, tone, action });
  offering.set(Boolean(action));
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
  const bottom = useToastBottom();

  useEffect(() => {
    hosts.add(setToast);
    return () => void hosts.delete(setToast);
  }, []);

  useEffect(() => {
    offering.set(Boolean(toast?.action));
    if (!toast) return void toastHeight.set(0);
    const timer = setTimeout(() => setToast(null), toast.action ? OFFERED_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      style={[styles.host, { bottom }]}
      onLayout={({ nativeEvent }) => toastHeight.set(nativeEvent.layout.height)}
    >
      <View style={[styles.toast, toast.tone === 'danger' && styles.danger]}>
        <AppText
          variant="label"
          tone="onBrand"
          center={!toast.action}
          maxFontSizeMultiplier={toast.action && 1.4}
          style={styles.text}
        >
          {toast.text}
        </AppText>
        {toast.action && (
          <Tappable
            onPress={() => {
              setToast(null);
              toast.action.onPress();
            }}
            style={styles.action}
          >
            <AppText
              variant="label"
              tone="onBrand"
              bold
              maxFontSizeMultiplier={1.4}
              style={styles.actionText}
            >
              {toast.action.label}
            </AppText>
          </Tappable>
        )}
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
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.text,
    ...shadow.floating,
  },
  text: { flexShrink: 1, pointerEvents: 'none' },
  action: {
    minHeight: TOUCH,
    justifyContent: 'center',
    marginVertical: -space.md,
    marginRight: -space.lg,
    paddingHorizontal: space.lg,
  },
  actionText: { textDecorationLine: 'underline' },
  danger: { backgroundColor: colors.dangerDark },
}));
