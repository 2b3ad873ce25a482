import { memo, useImperativeHandle, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { shadow, space, themedStyles } from '../../../theme';
import { AppText } from '../appText';
import { Button } from '../button';
import { IconButton } from '../iconButton';
import { Bubble } from './bubble';
import { SteadyScrollView } from './steadyScrollView';
import { dayName, daysBetween } from './times';
import { useChatScroll } from './useChatScroll';
import { useWindow } from './useWindow';
import { senderOf } from './words';

function useOlderPages({ hasOlder, loadOlder }) {
  const [status, setStatus] = useState('idle');
  const busy = useRef(false);
  async function load() {
    if (!hasOlder || busy.current) return;
    busy.current = true;
    setStatus('loading');
    const { error } = await loadOlder();
    busy.current = false;
    setStatus(error ? 'failed' : 'idle');
  }
  return { status, load };
}

/** `before` is the entry above: null at the very start, and undefined where it is not loaded. */
const Row = memo(function Row({ entry, before, otherName, ...handlers }) {
  const styles = useStyles();
  const newDay = before ? daysBetween(before.sentAt, entry.sentAt) > 0 : before === null;
  const sameSender = entry.own ? before?.own : before?.senderId === entry.senderId;
  return (
    <View collapsable={false}>
      {newDay && (
        <AppText variant="caption" tone="muted" bold center style={styles.day}>
          {dayName(entry.sentAt)}
        </AppText>
      )}
      <Bubble
        entry={entry}
        sender={senderOf(entry, otherName)}
        continues={!newDay && sameSender}
        {...handlers}
      />
    </View>
  );
});

export function MessageList({ thread, otherName, onOptions, ref }) {
  const styles = useStyles();
  const { entries, hasOlder, retry, discard } = thread;
  const older = useOlderPages(thread);
  const span = useWindow(entries);
  const { start, end } = span;

  function showEarlier() {
    span.moveUp();
    if (start === 0) older.load();
  }

  const hasEarlier = start > 0 || hasOlder;
  const { jumpToEnd, listProps } = useChatScroll(span, hasEarlier && showEarlier);
  useImperativeHandle(ref, () => ({ jumpToEnd }));

  return (
    <View style={styles.fill}>
      <SteadyScrollView
        testID="messages"
        firstKey={entries[start].key}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        contentContainerStyle={styles.content}
        {...listProps}
      >
        <View collapsable={false}>
          {hasEarlier && (
            <Button
              compact
              kind="ghost"
              label={
                older.status === 'failed'
                  ? "Couldn't load more. Try again"
                  : 'Show earlier messages'
              }
              busy={older.status === 'loading'}
              onPress={showEarlier}
            />
          )}
        </View>
        {entries.slice(start, end).map((entry, index) => (
          <Row
            key={entry.key}
            entry={entry}
            before={entries[start + index - 1] ?? (hasOlder ? undefined : null)}
            otherName={otherName}
            onOptions={onOptions}
            onRetry={retry}
            onDiscard={discard}
          />
        ))}
        {span.hasLater && (
          <Button compact kind="ghost" label="Show later messages" onPress={span.moveDown} />
        )}
      </SteadyScrollView>
      {!span.following && (
        <IconButton
          icon="chevron-down"
          label="Go to the latest message"
          onPress={jumpToEnd}
          style={styles.jump}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  day: { marginTop: space.lg },
  jump: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    backgroundColor: colors.card,
    ...shadow.floating,
  },
}));
