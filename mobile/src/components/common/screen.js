import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../language';
import { space, themedStyles, TOUCH } from '../../theme';
import { useAnnounceTitle } from './announce';
import { AppText } from './appText';
import { IconButton } from './iconButton';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { useLargeText } from './largeText';
import { OfflineBanner } from './offlineBanner';
import { ToastFloor } from './toastFloor';
import { useHardwareBack } from './useHardwareBack';

// The bar never scrolls away, so its title leaves the room to the content, as the system's do.
const TITLE_SCALE = 1.5;
// Between Back and the bar's other buttons, a word must still fit half of a small phone.
const CROWDED_TITLE_SCALE = 1.1;

function Header({ title, heading, tab, back, onBack, actions }) {
  const styles = useStyles();
  const navigation = useNavigation();
  useHardwareBack(onBack);
  useAnnounceTitle(title);
  if (!title && !heading && !back && !actions) return null;
  return (
    <View style={[styles.header, !back && styles.headerWithoutBack]}>
      {back && (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.fill}>
        {heading ??
          (title && (
            <AppText
              variant={tab ? 'title' : 'heading'}
              aria-level={1}
              maxFontSizeMultiplier={actions && !tab ? CROWDED_TITLE_SCALE : TITLE_SCALE}
            >
              {title}
            </AppText>
          ))}
      </View>
      {actions}
    </View>
  );
}

/**
 * The frame of every screen: safe areas, header, offline banner, and room for the keyboard.
 * A screen with its own list passes `scroll={false}`. One with no control passes `onlyText`,
 * so that a keyboard can still reach it to scroll.
 */
export function Screen({
  tab,
  back = !tab,
  scroll = true,
  padded = scroll,
  footer,
  scrollRef,
  onlyText,
  children,
  ...header
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // With large text a pinned footer could leave no room for the rest, so it ends the page.
  const pinned = !useLargeText();
  // The tab bar already clears the home bar.
  const bottom = tab ? 0 : insets.bottom;
  const edges = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottom,
  };
  const Foot = pinned || !scroll ? ToastFloor : View;
  const foot = footer && (
    <Foot
      style={styles.footer}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </Foot>
  );
  return (
    <View style={[styles.screen, edges]}>
      <OfflineBanner />
      <Header tab={tab} back={back} {...header} />
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            tabIndex={onlyText ? 0 : undefined}
            bottomOffset={(pinned ? footerHeight : 0) + space.huge}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={[styles.content, padded && styles.padded]}>{children}</View>
            {!pinned && foot}
          </KeyboardAwareScrollView>
          {pinned && foot && (
            <KeyboardStickyView offset={{ opened: bottom }}>{foot}</KeyboardStickyView>
          )}
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.fill, padded && styles.padded]}>{children}</View>
          {foot}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: {
    minHeight: TOUCH + space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
  },
  headerWithoutBack: { paddingLeft: space.gutter },
  content: { flexGrow: 1 },
  padded: { gap: space.lg, padding: space.gutter, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
}));
