import { StyleSheet, View } from 'react-native';
import { colors, radius, shadow, space } from '../../theme';
import { AppText } from './appText';

export function Panel({ title, style, children }) {
  return (
    <View style={[styles.panel, style]}>
      {title && <AppText variant="heading">{title}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadow.card,
  },
});
