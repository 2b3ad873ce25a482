import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { t } from '../../language';
import { space, TOUCH } from '../../theme';
import { AppText } from '../common/appText';
import { Avatar } from '../common/avatar';
import { Tappable } from '../common/tappable';

/** Who the conversation is with. It opens their card for as long as the match is open. */
export function ConversationHeading({ match: { id, person, mode, state } }) {
  const navigation = useNavigation();
  const closed = state === 'closed';
  const content = (
    <>
      <Avatar uri={closed ? null : person.photoUrl} size={40} />
      <View style={styles.words}>
        {/* Closed, there is no card on which to read the rest of a long name. */}
        <AppText bold numberOfLines={closed ? undefined : 1} maxFontSizeMultiplier={1.3}>
          {person.displayName}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {[t(`profile.modes.${mode}`), closed ? t('chats.closed') : t('chats.viewProfile')].join(
            ' · ',
          )}
        </AppText>
      </View>
    </>
  );
  if (closed) return <View style={styles.heading}>{content}</View>;
  return (
    <Tappable
      aria-label={t('chats.viewProfileOf', { name: person.displayName })}
      onPress={() => navigation.navigate('Person', { id: person.id, mode, matchId: id })}
      style={styles.heading}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
