import { StyleSheet } from 'react-native';
import { space, useTheme } from '../../theme';
import { Icon } from './icon';
import { useLargeText } from './largeText';
import { ListRow } from './listRow';

export function CheckRow({ label, value, onChange }) {
  const { colors } = useTheme();
  const large = useLargeText();
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      title={label}
      left={
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={26}
          color={value ? colors.brand : colors.border}
          style={large && styles.byFirstLine}
        />
      }
      right={null}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  // A large label can be taller than the screen, and its middle out of sight.
  byFirstLine: { alignSelf: 'flex-start', marginTop: space.sm },
});
