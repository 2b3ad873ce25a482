import { PUSH_TEXTS, SECOND } from '@left-leaning-dating/rules';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { hideBanner, useBanner } from '../../store';
import { radius, shadow, space, themedStyles, TOUCH, useTheme } from '../../theme';
import { announce } from '../common/announce';
import { AppText } from '../common/appText';
import { Icon } from '../common/icon';
import { IconButton } from '../common/iconButton';
import { Tappable } from '../common/tappable';

const SHOWN_FOR = 6 * SECOND;

const ICONS = { match: 'sparkles', message: 'chatbubble', reminder: 'time' };

/** Whether a screen is stacked on the tabs. Outside the navigator, only its events tell. */
function useHasBack(navigation) {
  const subscribe = useCallback((told) => navigation.addListener('state', told), [navigation]);
  return useSyncExternalStore(subscribe, () => navigation.getState()?.index > 0);
}

export default function PushBanner() {
  const { colors } = useTheme();
  const styles = useStyles();
  const banner = useBanner();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasBack = useHasBack(navigation);
  const insets = useSafeAreaInsets();
  const text = PUSH_TEXTS[banner?.kind];
  const hide = () => dispatch(hideBanner());

  useEffect(() => {
    if (!text) return undefined;
    announce(text);
    const timer = setTimeout(() => dispatch(hideBanner()), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [banner, text, dispatch]);

  if (!text) return null;

  function open() {
    hide();
    navigation.navigate('Conversation', { matchId: banner.matchId }, { pop: true });
  }

  return (
    <View style={[styles.banner, hasBack && styles.besideBack, { top: insets.top + space.xs }]}>
      <Tappable aria-label={`${text} Open`} onPress={open} style={styles.open}>
        <Icon name={ICONS[banner.kind]} size={20} color={colors.onBrand} />
        <AppText variant="label" tone="onBrand" bold style={styles.text}>
          {text}
        </AppText>
      </Tappable>
      <IconButton icon="close" label="Dismiss" size={20} color={colors.onBrand} onPress={hide} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    ...shadow.dialog,
  },
  besideBack: { left: TOUCH + space.md },
  open: {
    flex: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
  },
  text: { flex: 1 },
}));
