// Every state of the deck that has no card, each with a way forward.
import { DAILY_LIMITS, MODE_LABELS } from '@left-leaning-dating/rules';
import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { useAccount, useChangeProfileMutation, useLikeCounts } from '../../store';
import { useTheme } from '../../theme';
import { useAnnounceInView } from '../common/announce';
import { Button } from '../common/button';
import { ErrorText } from '../common/field';
import { Failure, StateView } from '../common/stateView';
import { DayCounter } from './dayCounter';
import { PausedBanner } from './pausedBanner';

function Resting(props) {
  useAnnounceInView(props.title);
  return <StateView {...props} />;
}

function ModeOff({ mode }) {
  const { modes } = useAccount().data.profile;
  const [change, { isLoading, error }] = useChangeProfileMutation();
  return (
    <Resting
      icon={mode === 'dating' ? 'heart-outline' : 'people-outline'}
      title={`${MODE_LABELS[mode]} is off`}
      text={`No one sees you in ${mode}. It has its own deck, filters and daily cards.`}
      action={{
        label: `Turn on ${mode}`,
        busy: isLoading,
        onPress: () => change({ modes: { ...modes, [mode]: true } }),
      }}
    >
      <ErrorText>{error?.message}</ErrorText>
    </Resting>
  );
}

function PhotoNeeded({ go }) {
  const { colors } = useTheme();
  const waiting = useAccount().data.photos.filter(({ status }) => status !== 'rejected');
  const editing = (label) => ({ label, onPress: () => go('EditProfile') });
  if (waiting.some(({ held }) => !held)) {
    return (
      <Resting
        icon="shield-checkmark-outline"
        title="Checking your photo"
        text="This takes a moment. Your deck opens by itself when the photo is approved."
      >
        <ActivityIndicator aria-hidden color={colors.brand} />
      </Resting>
    );
  }
  if (waiting.length > 0) {
    return (
      <Resting
        icon="time-outline"
        title="Your photo is waiting for a moderator"
        text="Your deck opens as soon as one photo is approved. Another may be quicker."
        action={editing('Add another photo')}
      />
    );
  }
  return (
    <Resting
      icon="image-outline"
      title="Add a photo to start"
      text="Everyone in the deck has an approved photo, and you need one too."
      action={editing('Add a photo')}
    />
  );
}

function DayOver({ mode, deck, go }) {
  const likes = useLikeCounts()[mode];
  const seen = deck.limit === 1 ? 'profile' : 'profiles';
  return (
    <Resting
      icon="moon-outline"
      title="Come back tomorrow"
      text={`You've seen today's ${seen}. Your deck starts again at midnight.`}
      action={likes > 0 && { label: 'See who likes you', onPress: () => go('Likes') }}
    >
      <DayCounter shown={deck.shown} limit={deck.limit} />
      {deck.limit < DAILY_LIMITS.at(-1) ? (
        <Button kind="ghost" label="Change your daily limit" onPress={() => go('Filters')} />
      ) : (
        <Button kind="ghost" label="Visit the rooms" onPress={() => go('Rooms')} />
      )}
    </Resting>
  );
}

function Empty({ go, query }) {
  return (
    <Resting
      icon="search-outline"
      title="No one new right now"
      text="Filters work both ways. Widen yours, or look again later: it uses none of today's cards."
      action={{ label: 'Change filters', onPress: () => go('Filters') }}
    >
      <Button kind="ghost" label="Look again" busy={query.isFetching} onPress={query.refetch} />
    </Resting>
  );
}

function Waiting({ query }) {
  if (query.error && query.error.code !== 'offline') {
    return <Failure error={query.error} onRetry={query.refetch} />;
  }
  return (
    <Resting
      icon="cloud-offline-outline"
      title="Waiting for a connection"
      text="Your choice is safe. The next card comes by itself when we can reach the server."
    />
  );
}

const STATES = {
  mode_off: ModeOff,
  photo_needed: PhotoNeeded,
  paused: PausedBanner,
  limit: DayOver,
  empty: Empty,
  waiting: Waiting,
};

export function DeckAtRest({ mode, deck, query }) {
  const navigation = useNavigation();
  const State = STATES[deck.state];
  const go = (route) => navigation.navigate(route, { mode });
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <State mode={mode} deck={deck} query={query} go={go} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
