import { View } from 'react-native';
import { radius, themedStyles, useTheme } from '../../theme';
import { CoverPhoto } from './coverPhoto';
import { Icon } from './icon';

/** A round photo, over a silhouette that shows while there is none. The name beside it labels it. */
export function Avatar({ uri, size = 48, ring, style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size }, ring && styles.ring, style]}
    >
      <Icon name="person" size={size / 2} color={colors.brand} />
      {uri ? <CoverPhoto uri={uri} /> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  ring: { borderWidth: 3, borderColor: colors.brand },
}));
