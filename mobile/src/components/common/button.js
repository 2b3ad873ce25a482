import { ActivityIndicator } from 'react-native';
import { radius, space, themedStyles, TOUCH, useTheme } from '../../theme';
import { AppText } from './appText';
import { Icon } from './icon';
import { useLargeText } from './largeText';
import { Tappable } from './tappable';

const TONES = { primary: 'onBrand', secondary: 'brandDark', ghost: 'brandDark', danger: 'onBrand' };

/** `spoken` replaces the label for screen readers, where the label alone would be unclear. */
export function Button({
  label,
  spoken,
  kind = 'primary',
  icon,
  busy,
  compact,
  maxScale,
  ...rest
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const tone = TONES[kind];
  // Large words need the icon's room, unless the button is compact.
  const roomy = !useLargeText() || compact;
  return (
    <Tappable
      aria-label={spoken ?? label}
      aria-busy={busy}
      {...rest}
      // A busy button is not disabled, which would take the screen reader's focus off it.
      onPress={() => busy || rest.onPress()}
      style={[styles.button, styles[kind], compact && styles.compact, rest.style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && roomy && !busy && <Icon name={icon} size={20} color={colors[tone]} />}
      <AppText
        variant={compact ? 'label' : 'body'}
        tone={tone}
        bold
        center
        maxFontSizeMultiplier={maxScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 50,
    minWidth: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: TOUCH, paddingHorizontal: space.md },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.tint },
  ghost: { backgroundColor: colors.clear },
  danger: { backgroundColor: colors.danger },
  label: { flexShrink: 1 },
}));
