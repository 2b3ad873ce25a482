import { DAY, HOUR, MINUTE } from '@left-leaning-dating/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { t } from '../../language';
import { queueFarewell, useMatch, useUnsentByMatch } from '../../store';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { Avatar } from '../common/avatar';
import { Button } from '../common/button';
import { FarewellQuestion } from '../common/chat/farewellQuestion';
import { Panel } from '../common/panel';
import { Sheet } from '../common/sheet';
import { CardlessView } from './cardlessView';

function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return now;
}

function waitInWords(waited) {
  if (waited >= DAY) return t('deck.paused.days', { count: Math.floor(waited / DAY) });
  if (waited >= HOUR) return t('deck.paused.hours', { count: Math.floor(waited / HOUR) });
  return t('deck.paused.justMatched');
}

function UnstartedMatch({ matchId, first }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const match = useMatch(matchId).data;
  const now = useNow();
  const { queued } = useUnsentByMatch()(match ?? { id: matchId });
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const name = match?.person.displayName ?? t('deck.paused.yourMatch');
  const unsent = queued && queued.status !== 'refused' && (queued.kind ?? 'text');
  const standing = unsent
    ? t(`deck.paused.unsent.${unsent}`)
    : match && waitInWords(now - Date.parse(match.createdAt));

  return (
    <Panel style={styles.match}>
      <View style={styles.person}>
        <Avatar uri={match?.person.photoUrl} size={56} ring />
        <View style={styles.words}>
          <AppText bold>{name}</AppText>
          <AppText variant="label" tone="soft">
            {standing}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          compact
          kind={first && !unsent ? 'primary' : 'secondary'}
          label={unsent ? t('matchMoment.open') : t('deck.paused.hello')}
          spoken={unsent ? t('deck.paused.openWith', { name }) : t('deck.paused.helloTo', { name })}
          onPress={() => navigation.navigate('Conversation', { matchId })}
          style={styles.button}
        />
        {!unsent && (
          <Button
            compact
            kind="ghost"
            label={t('deck.paused.farewell')}
            spoken={t('deck.paused.farewellTo', { name })}
            onPress={() => setAsking(true)}
            style={styles.button}
          />
        )}
      </View>
      <Sheet visible={asking} title={t('chats.farewell.title')} onClose={close}>
        <FarewellQuestion
          name={name}
          onSend={() => dispatch(queueFarewell(matchId))}
          onClose={close}
        />
      </Sheet>
    </Panel>
  );
}

export const PausedBanner = ({ deck: { unstarted } }) => (
  <CardlessView
    icon="pause"
    title={t('deck.paused.title')}
    text={t('deck.paused.text', { count: unstarted.length })}
  >
    <View style={styles.matches}>
      {unstarted.map((matchId, at) => (
        <UnstartedMatch key={matchId} matchId={matchId} first={at === 0} />
      ))}
    </View>
  </CardlessView>
);

const styles = StyleSheet.create({
  matches: { alignSelf: 'stretch', gap: space.md, marginTop: space.sm },
  match: { padding: space.md },
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, minWidth: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  button: { flexGrow: 1 },
});
