import { StyleSheet, View } from 'react-native';
import { t } from '../../language';
import { useOpeners } from '../../store';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { Openers } from '../common/chat/openers';

/** Fills a conversation in which nobody has written yet. */
export function FirstWords({ match }) {
  return (
    <View style={styles.page}>
      <AppText variant="heading" center maxFontSizeMultiplier={1.4}>
        {t('chats.empty.title', { name: match.person.displayName })}
      </AppText>
      <AppText variant="label" tone="soft" center maxFontSizeMultiplier={1.4}>
        {t('chats.empty.paused')}
      </AppText>
      <Openers {...useOpeners(match)} style={styles.openers} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: space.xs, padding: space.lg },
  openers: { marginTop: space.md },
});
