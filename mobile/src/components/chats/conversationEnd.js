import { ScrollView, View } from 'react-native';
import { t } from '../../language';
import { space, themedStyles } from '../../theme';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Button } from '../common/button';

/** Takes the composer's place. A draft that the closing overtook stays, to be copied. */
export function ConversationEnd({ closed, draft, onDiscard }) {
  const styles = useStyles();
  const words = closed ? t('chats.errors.closed') : t('chats.farewell.onItsWay');
  useAnnounce(words);
  return (
    <View style={styles.end}>
      <AppText variant="label" tone="soft" bold center>
        {words}
      </AppText>
      {draft.trim() !== '' && (
        <ScrollView style={styles.draft}>
          <AppText variant="label" tone="muted" selectable center>
            {t('chats.unsentDraft', { text: draft })}
          </AppText>
          <Button compact kind="ghost" label={t('chats.discardDraft')} onPress={onDiscard} />
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  end: { gap: space.sm, padding: space.lg, borderTopWidth: 1, borderTopColor: colors.hairline },
  draft: { maxHeight: 132, flexGrow: 0 },
}));
