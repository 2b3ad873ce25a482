import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../language';
import { COLUMN_WIDTH, radius, shadow, space, themedStyles, useTheme } from '../../theme';
import { AppText } from './appText';
import { Button } from './button';
import { ErrorText } from './field';
import { IconButton } from './iconButton';
import { KeyboardAvoidingView } from './keyboard';
import { useLargeText } from './largeText';
import { Overlay } from './overlay';
import { isSecondTap } from './secondTap';

/** A sheet's scrim and card, for a route that is already a transparent modal. */
export function SheetFrame({ title, onClose, children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A large title scrolls away with the rest.
  const large = useLargeText();
  const header = (
    <View style={styles.header}>
      <AppText variant="heading" style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label={t('common.close')} color={colors.soft} onPress={onClose} />
    </View>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { paddingTop: insets.top + space.xxl }]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={(event) => isSecondTap(event) || onClose()}
        style={StyleSheet.absoluteFill}
      />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        {!large && header}
        <ScrollView keyboardShouldPersistTaps="handled">
          {large && header}
          <View style={styles.content}>{children}</View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

export function Sheet({ visible, ...frame }) {
  if (!visible) return null;
  return (
    <Overlay label={frame.title} onClose={frame.onClose}>
      <SheetFrame {...frame} />
    </Overlay>
  );
}

/** What a sheet holds when it asks before an action. */
export function Question({
  text,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  danger,
  busy,
  error,
  onConfirm,
  onClose,
  children,
}) {
  return (
    <>
      {text ? <AppText tone="soft">{text}</AppText> : null}
      {children}
      <ErrorText>{error}</ErrorText>
      <Button
        label={confirmLabel}
        kind={danger ? 'danger' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} kind="ghost" onPress={onClose} />
    </>
  );
}

export const Confirm = ({ visible, title, ...question }) => (
  <Sheet visible={visible} title={title} onClose={question.onClose}>
    <Question {...question} />
  </Sheet>
);

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.card,
    ...shadow.dialog,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.gutter, paddingTop: space.sm },
}));
