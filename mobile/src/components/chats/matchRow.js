import { View } from 'react-native';
import { t } from '../../language';
import { latestActivity } from '../../store';
import { radius, shadow, space, themedStyles } from '../../theme';
import { AppText } from '../common/appText';
import { Avatar } from '../common/avatar';
import { shortWhen } from '../common/chat/times';
import { textOf } from '../common/chat/words';
import { Tag } from '../common/chips';
import { useLargeText } from '../common/largeText';
import { Tappable } from '../common/tappable';

// Enough for two lines; a screen reader need not hear a thousand characters for each row.
const PREVIEW_LENGTH = 120;

function previewOf({ state, person, lastMessage, unread, blocked }, queued, draft) {
  if (blocked) return t('chats.preview.blocked');
  if (queued && !unread) {
    const text = queued.text ?? t('chats.preview.yourFarewell');
    return t(`chats.preview.unsent.${queued.status}`, { text });
  }
  if (draft && !unread && state !== 'closed') return t('chats.preview.draft', { text: draft });
  if (!lastMessage) return state === 'closed' ? t('chats.closed') : t('chats.preview.sayHello');
  const own = lastMessage.senderId !== person.id;
  if (lastMessage.kind === 'farewell')
    return own ? t('chats.preview.ownFarewell') : t('chats.preview.theirFarewell');
  const text = textOf(lastMessage);
  return own ? t('chats.preview.own', { text }) : text;
}

export function MatchRow({ match, queued, draft, today, onPress }) {
  const styles = useStyles();
  const { person, state, unread, waitingForReply } = match;
  const preview = [...previewOf(match, queued, draft).replace(/\s+/g, ' ')]
    .slice(0, PREVIEW_LENGTH)
    .join('');
  const when = shortWhen(latestActivity(match), today);
  const mode = t(`profile.modes.${match.mode}`);
  const closed = state === 'closed';
  const largeText = useLargeText();
  const lines = largeText ? 2 : 1;
  const spoken = [
    person.displayName,
    mode,
    closed && t('chats.preview.spokenClosed'),
    unread && t('chats.preview.spokenUnread'),
    waitingForReply && t('chats.preview.waitingForReply'),
    preview,
    when,
  ];
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, closed ? styles.closed : styles.open]}
    >
      {!largeText && <Avatar uri={person.photoUrl} size={56} ring={state === 'unstarted'} />}
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText bold numberOfLines={lines} tone={closed ? 'soft' : 'text'} style={styles.fill}>
            {person.displayName}
          </AppText>
          <AppText
            variant="caption"
            tone={unread ? 'brandDark' : 'muted'}
            bold={unread}
            maxFontSizeMultiplier={1.3}
          >
            {when}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="label"
            tone={unread ? 'text' : 'muted'}
            bold={unread}
            numberOfLines={lines}
            style={styles.fill}
          >
            {preview}
          </AppText>
          {unread && <View style={styles.dot} />}
        </View>
        <View style={styles.tags}>
          <AppText variant="caption" tone="muted">
            {mode}
          </AppText>
          {waitingForReply && (
            <Tag label={t('chats.preview.waitingForReply')} icon="time-outline" />
          )}
        </View>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  open: { backgroundColor: colors.card, ...shadow.card },
  closed: { borderWidth: 1, borderColor: colors.hairline },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.brand },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    marginTop: 2,
  },
}));
