import { NOTIFICATION_KINDS, SECOND } from '@left-leaning-dating/rules';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { t } from '../../language';
import { hideBanner, useBanner } from '../../store';
import { BAR_SCALE, radius, shadow, space, themedStyles, TOUCH, useTheme } from '../../theme';
import { announce } from '../common/announce';
import { AppText } from '../common/appText';
import { Icon } from '../common/icon';
import { IconButton } from '../common/iconButton';
import { Tappable } from '../common/tappable';
import { useCurrentRoute, useIsStacked } from '../common/rootNavigation';
import { useAboveToast } from '../common/toast';
import { requestOpen } from './openRequests';
import { shows } from './places';

const SHOWN_FOR = 6 * SECOND;

const ICONS = {
  message: 'chatbubble',
  reminder: 'time',
  unstarted: 'time',
  notice: 'shield',
  queue: 'shield',
};

export default function PushBanner() {
  const { colors } = useTheme();
  const styles = useStyles();
  const banner = useBanner();
  const dispatch = useDispatch();
  const stacked = useIsStacked();
  const insets = useSafeAreaInsets();
  const bottom = useAboveToast();
  // A tab's bar is full of controls. Elsewhere a keyboard may hide the foot of the screen.
  const place = stacked ? [styles.betweenButtons, { top: insets.top + space.xs }] : { bottom };
  const text =
    NOTIFICATION_KINDS.includes(banner?.kind) && t(`notifications.banner.${banner.kind}`);
  const hide = () => dispatch(hideBanner());

  useEffect(() => {
    if (!text) return undefined;
    announce(text);
    const timer = setTimeout(() => dispatch(hideBanner()), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [banner, text, dispatch]);

  // Once the member has gone to what it is about, it would only be in the way.
  const route = useCurrentRoute();
  const onArrival = useEffectEvent(() => banner && shows(route, banner.mode, banner) && hide());
  useEffect(() => void onArrival(), [route?.key]);

  if (!text) return null;

  function open() {
    hide();
    requestOpen(banner);
  }

  return (
    <View testID="banner" style={[styles.banner, place]}>
      <Tappable aria-label={t('notifications.open', { text })} onPress={open} style={styles.open}>
        {!stacked && (
          <Icon name={ICONS[banner.kind] ?? 'sparkles'} size={20} color={colors.onBrand} />
        )}
        <AppText
          variant="label"
          tone="onBrand"
          bold
          maxFontSizeMultiplier={BAR_SCALE}
          style={styles.text}
        >
          {text}
        </AppText>
      </Tappable>
      <IconButton
        icon="close"
        label={t('notifications.dismiss')}
        size={20}
        color={colors.onBrand}
        onPress={hide}
      />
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
  // Back is on one side, and on the other the menu with Report and Block.
  betweenButtons: { left: TOUCH + space.md, right: TOUCH + space.md },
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
