import { View } from 'react-native';
import { radius, space, themedStyles, TOUCH, useTheme } from '../../../theme';
import { AppText } from '../appText';
import { Icon } from '../icon';
import { IconButton } from '../iconButton';
import { useLargeText } from '../largeText';
import { Tappable } from '../tappable';
import { useTextScale } from '../textScale';
import { clockTime } from './times';
import { STATUS_WORDS, textOf } from './words';

function Problem({ entry, onRetry, onDiscard }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const scale = useTextScale();
  const refused = entry.status === 'refused';
  return (
    <View style={styles.problem}>
      {refused && (
        <AppText variant="caption" tone="danger" style={styles.reason}>
          {`${STATUS_WORDS.refused}. ${entry.error.message}`}
        </AppText>
      )}
      <Tappable
        aria-label={refused ? 'Discard this message' : STATUS_WORDS.failed}
        onPress={() => (refused ? onDiscard(entry.clientId) : onRetry())}
        style={styles.remedy}
      >
        {!refused && <Icon name="refresh" size={14 * scale} color={colors.danger} />}
        <AppText variant="caption" tone={refused ? 'brandDark' : 'danger'} bold>
          {refused ? 'Discard' : STATUS_WORDS.failed}
        </AppText>
      </Tappable>
    </View>
  );
}

/**
 * One message, which a screen reader hears as one stop. `continues` means that the same person
 * wrote the one before it. With `onOptions`, other people's messages get their name and a button.
 */
export function Bubble({ entry, sender, continues, onOptions, ...remedies }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { own, status, removed } = entry;
  const largeText = useLargeText();
  const unsent = status === 'failed' || status === 'refused';
  const filled = own && !unsent && !removed;
  const inGroup = Boolean(onOptions) && !own;
  const when = status === 'sent' ? clockTime(entry.sentAt) : null;
  const progress = own ? STATUS_WORDS[status] : null;
  const caption = [when, progress].filter(Boolean);
  return (
    <View style={[continues ? styles.close : styles.apart, own && styles.toRight]}>
      <View style={[styles.line, own && styles.ownLine]}>
        <View
          accessible
          role="article"
          aria-label={`${sender}: ${textOf(entry)}. ${caption.join(', ')}`}
          style={[
            styles.bubble,
            largeText && styles.wide,
            own ? styles.own : styles.theirs,
            filled && styles.filled,
            unsent && styles.unsent,
          ]}
        >
          {inGroup && !continues && (
            <AppText variant="caption" tone="brandDark" bold>
              {sender}
            </AppText>
          )}
          <AppText selectable tone={filled ? 'onBrand' : 'text'} style={removed && styles.removed}>
            {textOf(entry)}
          </AppText>
          {!unsent && (
            <AppText variant="caption" tone={filled ? 'onBrand' : 'muted'} style={styles.caption}>
              {caption.join(' · ')}
            </AppText>
          )}
        </View>
        {inGroup && (
          <IconButton
            icon="ellipsis-horizontal"
            label={`Report or block ${sender}`}
            size={18}
            color={colors.muted}
            onPress={() => onOptions(entry)}
          />
        )}
      </View>
      {unsent && <Problem entry={entry} {...remedies} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  apart: { marginTop: space.md },
  close: { marginTop: space.xs },
  toRight: { alignItems: 'flex-end' },
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  ownLine: { justifyContent: 'flex-end' },
  bubble: {
    maxWidth: '75%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  wide: { maxWidth: '95%', flexShrink: 1 },
  own: { borderBottomRightRadius: space.xs },
  theirs: { borderBottomLeftRadius: space.xs },
  filled: { borderColor: colors.brand, backgroundColor: colors.brand },
  unsent: { borderColor: colors.brand, borderStyle: 'dashed', backgroundColor: colors.tint },
  removed: { fontStyle: 'italic', color: colors.muted },
  caption: { alignSelf: 'flex-end' },
  problem: { flexDirection: 'row', gap: space.md },
  reason: { flexShrink: 1, paddingTop: space.xs, textAlign: 'right' },
  remedy: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    flexDirection: 'row',
    gap: space.xs,
    // At the top of its target, so that it belongs to the bubble above and not the one below.
    paddingTop: space.xs,
  },
}));
