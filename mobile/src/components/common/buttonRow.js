import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

/** Buttons side by side, which wrap when large text leaves no room. */
export const ButtonRow = ({ style, children }) => (
  <View style={[styles.row, style]}>{children}</View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
