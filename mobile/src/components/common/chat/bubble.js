import { View } from 'react-native';
import { formatTime, t } from '../../../language';
import { radius, space, themedStyles, useTheme } from '../../../theme';
import { AppText } from '../appText';
import { IconButton } from '../iconButton';
import { useLargeText } from '../largeText';
import { Unsent } from './unsent';
import { statusOf, textOf } from './words';

/**
 * One message, which a screen reader hears as one stop. `continues` means that the same person
 * wrote the one before it. With `onOptions`, other people's messages get their name and a button.
 */
export function Bubble({ entry, sender, continues, onOptions, ...remedies }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { own, status, removed } = entry;
  const largeText = useLargeText();
  const unsent = status !== 'sent' && status !== 'sending';
  const filled = own && !unsent && !removed;
  const inGroup = Boolean(onOptions) && !own;
  const when = status === 'sent' ? formatTime(entry.sentAt) : null;
  const progress = own ? statusOf(entry) : null;
  const text = textOf(entry);
  const caption = [when, progress].filter(Boolean);
  return (
    <View style={[continues ? styles.close : styles.apart, own && styles.toRight]}>
      <View style={[styles.line, own && styles.ownLine]}>
        <View
          accessible
          role="article"
          aria-label={t('chats.message.spoken', { sender, text, caption: caption.join(', ') })}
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
            {text}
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
            label={t('chats.message.options', { name: sender })}
            size={18}
            color={colors.muted}
            onPress={() => onOptions(entry)}
          />
        )}
      </View>
      {unsent && <Unsent entry={entry} {...remedies} />}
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
}));
