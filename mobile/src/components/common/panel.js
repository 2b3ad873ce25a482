import { View } from 'react-native';
import { radius, shadow, space, themedStyles } from '../../theme';
import { AppText } from './appText';

export function Panel({ title, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]}>
      {title && <AppText variant="heading">{title}</AppText>}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadow.card,
  },
}));
