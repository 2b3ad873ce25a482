import { Platform, Switch, View } from 'react-native';
import { themedStyles, useTheme } from '../../theme';
import { ListRow } from './listRow';

// The row is the control, so the whole of it can be tapped and a screen reader stops once.
export function SwitchRow({ label, hint, value, onChange, ...rest }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      text={hint}
      spoken={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      right={
        <View aria-hidden style={styles.inert}>
          <Knob on={value} />
        </View>
      }
      {...rest}
    />
  );
}

function Knob({ on }) {
  const { colors } = useTheme();
  const styles = useStyles();
  // The web's Switch is a second focusable input, which may not sit inside the row.
  if (Platform.OS === 'web') {
    return (
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    );
  }
  return (
    <Switch
      value={on}
      trackColor={{ true: colors.brand, false: colors.border }}
      thumbColor={colors.card}
      ios_backgroundColor={colors.border}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  inert: { pointerEvents: 'none' },
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.card },
}));
