import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useMatch } from '../../store';
import { space } from '../../theme';
import { useAnnounceInView } from '../common/announce';
import { AppText } from '../common/appText';
import { Avatar } from '../common/avatar';
import { Button } from '../common/button';
import { Panel } from '../common/panel';
import { StateView } from '../common/stateView';

const TITLE = 'Your deck is paused';

function UnstartedMatch({ matchId }) {
  const navigation = useNavigation();
  const person = useMatch(matchId).data?.person;
  const name = person?.displayName ?? 'Your match';
  return (
    <Panel style={styles.match}>
      <View style={styles.person}>
        <Avatar uri={person?.photoUrl} size={56} ring />
        <AppText bold style={styles.name}>
          {name}
        </AppText>
      </View>
      <Button
        compact
        label="Say hello"
        spoken={`Say hello to ${name}`}
        onPress={() => navigation.navigate('Conversation', { matchId })}
        style={styles.hello}
      />
    </Panel>
  );
}

export function PausedBanner({ deck: { unstarted } }) {
  useAnnounceInView(TITLE);
  const who = unstarted.length > 1 ? 'Each match comes' : 'Your match comes';
  return (
    <StateView
      icon="pause"
      title={TITLE}
      text={`${who} before new cards. A first message from either of you, or a polite farewell, starts the deck again.`}
    >
      <View style={styles.matches}>
        {unstarted.map((matchId) => (
          <UnstartedMatch key={matchId} matchId={matchId} />
        ))}
      </View>
    </StateView>
  );
}

const styles = StyleSheet.create({
  matches: { alignSelf: 'stretch', gap: space.md, marginTop: space.sm },
  match: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: space.md },
  person: { flex: 99, minWidth: 190, flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1, minWidth: 0 },
  hello: { flexGrow: 1 },
});
