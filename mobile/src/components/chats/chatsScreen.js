import { StyleSheet } from 'react-native';
import { useMatchList, useUnsentByMatch } from '../../store';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { PagedList } from '../common/pagedList';
import { Screen } from '../common/screen';
import { MatchRow } from './matchRow';

const SECTIONS = { unstarted: 'New matches', active: 'Conversations', closed: 'Closed' };

export default function ChatsScreen({ navigation }) {
  const matches = useMatchList();
  const unsentFor = useUnsentByMatch();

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
          {SECTIONS[match.state]}
        </AppText>
      )}
      <MatchRow
        match={match}
        {...unsentFor(match.id)}
        onPress={() => navigation.navigate('Conversation', { matchId: match.id })}
      />
    </>
  );

  return (
    <Screen tab title="Chats" scroll={false}>
      <PagedList
        query={matches}
        renderItem={renderItem}
        contentContainerStyle={styles.list}
        empty={{
          icon: 'chatbubbles-outline',
          title: 'No chats yet',
          text: 'When you and someone else like each other, you can talk here.',
          action: { label: 'Go to the deck', onPress: () => navigation.navigate('Deck') },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingTop: 0 },
  section: { marginVertical: space.sm },
});
