import { StyleSheet, View } from 'react-native';
import { t } from '../../../language';
import { space, useTheme } from '../../../theme';
import { AppText } from '../appText';
import { Icon } from '../icon';
import { useLargeText } from '../largeText';

/** Most people expect the opposite sides. It grows little, and leaves the room to the card. */
export function SideHint() {
  const { colors } = useTheme();
  const large = useLargeText();
  const arrow = (name) => !large && <Icon name={name} size={18} color={colors.brandDark} />;
  return (
    <View style={styles.hint}>
      {arrow('arrow-back')}
      <AppText
        variant="label"
        tone="brandDark"
        bold
        center
        maxFontSizeMultiplier={1.3}
        style={styles.hintText}
      >
        {t('swipes.hint')}
      </AppText>
      {arrow('arrow-forward')}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: space.md,
  },
  hintText: { flexShrink: 1 },
});
