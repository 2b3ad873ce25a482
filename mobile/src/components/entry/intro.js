import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from '../common/appText';

export function Intro({ title, children }) {
  return (
    <View style={styles.intro}>
      <AppText variant="title">{title}</AppText>
      <AppText tone="soft">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm, marginBottom: space.sm },
});
