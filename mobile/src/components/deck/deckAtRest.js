// Every state of the deck that has no card, each with a way forward.
import { DAILY_LIMITS } from '@left-leaning-dating/rules';
import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { t } from '../../language';
import { useAccount, useChangeProfileMutation, useLikeCounts, useLikesMode } from '../../store';
import { useTheme } from '../../theme';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ErrorText } from '../common/field';
import { Failure } from '../common/stateView';
import { CardlessView } from './cardlessView';
import { DayCounter } from './dayCounter';
import { EmptyDeck } from './emptyDeck';
import { PausedBanner } from './pausedBanner';

function ModeOff({ mode }) {
  const { modes } = useAccount().data.profile;
  const [change, { isLoading, error }] = useChangeProfileMutation();
  return (
    <CardlessView
      icon={mode === 'dating' ? 'heart-outline' : 'people-outline'}
      title={t(`deck.modeOff.${mode}.title`)}
      text={t(`deck.modeOff.${mode}.text`)}
      action={{
        label: t(`deck.modeOff.${mode}.turnOn`),
        busy: isLoading,
        onPress: () => change({ modes: { ...modes, [mode]: true } }),
      }}
    >
      <ErrorText>{error?.message}</ErrorText>
    </CardlessView>
  );
}

function PhotoNeeded({ go }) {
  const { colors } = useTheme();
  const waiting = useAccount().data.photos.filter(({ status }) => status !== 'rejected');
  if (waiting.some(({ held }) => !held)) {
    return (
      <CardlessView
        icon="shield-checkmark-outline"
        title={t('deck.photo.checking.title')}
        text={t('deck.photo.checking.text')}
      >
        <ActivityIndicator aria-hidden color={colors.brand} />
      </CardlessView>
    );
  }
  const standing = waiting.length ? 'held' : 'none';
  return (
    <CardlessView
      icon={waiting.length ? 'time-outline' : 'image-outline'}
      title={t(`deck.photo.${standing}.title`)}
      text={t(`deck.photo.${standing}.text`)}
      action={{ label: t(`deck.photo.${standing}.add`), onPress: () => go('EditProfile') }}
    />
  );
}

function DayOver({ mode, deck, go }) {
  const likes = useLikeCounts()[mode];
  const [, setLikesMode] = useLikesMode();
  const seeLikes = () => {
    setLikesMode(mode);
    go('Likes');
  };
  return (
    <CardlessView
      icon="moon-outline"
      title={t('deck.dayOver.title')}
      text={t('deck.dayOver.text', { count: deck.limit })}
      action={likes > 0 && { label: t('deck.dayOver.seeLikes'), onPress: seeLikes }}
    >
      <DayCounter shown={deck.shown} limit={deck.limit} />
      {deck.limit < DAILY_LIMITS.at(-1) ? (
        <Button kind="ghost" label={t('deck.dayOver.changeLimit')} onPress={() => go('Filters')} />
      ) : (
        <Button kind="ghost" label={t('deck.visitRooms')} onPress={() => go('Rooms')} />
      )}
      <AppText variant="caption" tone="muted" center style={styles.how}>
        {t('deck.howChosen')}
      </AppText>
    </CardlessView>
  );
}

const Waiting = () => (
  <CardlessView
    icon="cloud-offline-outline"
    title={t('deck.waiting.title')}
    text={t('deck.waiting.text')}
  />
);

const STATES = {
  mode_off: ModeOff,
  photo_needed: PhotoNeeded,
  paused: PausedBanner,
  limit: DayOver,
  empty: EmptyDeck,
  waiting: Waiting,
};

export function DeckAtRest({ mode, deck, query, onMode }) {
  const navigation = useNavigation();
  const State = STATES[deck.state];
  const go = (route) => navigation.navigate(route, { mode });
  // Offline, the banner says that this is the last known state. After any other failure nothing would.
  const failed = query.error && query.error.code !== 'offline';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {failed ? (
        <Failure error={query.error} onRetry={query.refetch} />
      ) : (
        <State mode={mode} deck={deck} query={query} go={go} onMode={onMode} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  how: { maxWidth: 320 },
});
