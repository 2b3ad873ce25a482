import { StyleSheet } from 'react-native';
import { t } from '../../language';
import { useMatchList, useStranded, useUnsentByMatch } from '../../store';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { StrandedMessages } from '../common/chat/strandedMessages';
import { useToday } from '../common/chat/times';
import { PagedList } from '../common/pagedList';
import { Screen } from '../common/screen';
import { MatchRow } from './matchRow';

export default function ChatsScreen({ navigation }) {
  const matches = useMatchList();
  const unsentFor = useUnsentByMatch();
  const stranded = useStranded('matchId', matches.data);
  const today = useToday();

  const renderItem = ({ item: match, index }) => (
    <>
      {match.state !== matches.items[index - 1]?.state && (
        <AppText
          role="heading"
          aria-level={2}
          variant="label"
          tone="soft"
          bold
          style={styles.section}
        >
          {t(`chats.list.sections.${match.state}`)}
        </AppText>
      )}
      <MatchRow
        match={match}
        today={today}
        {...unsentFor(match)}
        onPress={() => navigation.navigate('Conversation', { matchId: match.id })}
      />
    </>
  );

  return (
    <Screen tab title={t('chats.list.title')} scroll={false}>
      <PagedList
        query={matches}
        renderItem={renderItem}
        ListHeaderComponent={stranded.items.length ? <StrandedMessages {...stranded} /> : null}
        contentContainerStyle={styles.list}
        empty={{
          icon: 'chatbubbles-outline',
          title: t('chats.list.emptyTitle'),
          text: t('chats.list.emptyText'),
          action: { label: t('chats.list.toDeck'), onPress: () => navigation.navigate('Deck') },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingTop: 0 },
  section: { marginVertical: space.sm },
});
