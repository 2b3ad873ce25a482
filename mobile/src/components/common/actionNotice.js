import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { useAnnounce } from './announce';
import { AppText } from './appText';
import { Button } from './button';
import { Notice } from './notice';

/** A notice with one thing to do about it, for the top of a screen that does not scroll. */
export function ActionNotice({ tone, text, label, onPress }) {
  useAnnounce(text);
  return (
    <Notice tone={tone} style={styles.notice}>
      <View style={styles.row}>
        <AppText variant="label" maxFontSizeMultiplier={1.4} style={styles.text}>
          {text}
        </AppText>
        <Button compact kind="ghost" label={label} maxScale={1.4} onPress={onPress} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: space.md,
    marginBottom: space.sm,
    paddingVertical: space.xs,
    paddingRight: 0,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  text: { flex: 1, minWidth: 150 },
});
