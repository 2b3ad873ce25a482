import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';

export function Intro({ title, children }) {
  // A step takes the place of another within one screen, of which a screen reader says nothing.
  useAnnounce(title);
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
