import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { colors, shadow, space } from '../../../theme';
import { AppText } from '../appText';
import { Button } from '../button';
import { IconButton } from '../iconButton';
import { Bubble } from './bubble';
import { dayName, daysBetween } from './times';
import { useChatScroll } from './useChatScroll';
import { senderOf } from './words';

// In a browser, a list must take the focus for the keyboard to scroll it.
const LIST_ACCESS = Platform.OS === 'web' && {
  role: 'region',
  'aria-label': 'Messages',
  tabIndex: 0,
};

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

export function MessageList({ thread, otherName, onOptions, ref }) {
  const { entries, hasOlder, retry, discard } = thread;
  const older = useOlderPages(thread);
  const { away, jumpToEnd, listProps } = useChatScroll({
    firstKey: entries[0]?.key,
    onNearStart: () => older.status === 'idle' && older.load(),
  });
  useImperativeHandle(ref, () => ({ jumpToEnd }));

  return (
    <View style={styles.fill}>
      <ScrollView
        testID="messages"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        contentContainerStyle={styles.content}
        {...LIST_ACCESS}
        {...listProps}
      >
        <View collapsable={false}>
          {hasOlder && (
            <Button
              compact
              kind="ghost"
              label={
                older.status === 'failed'
                  ? "Couldn't load more. Try again"
                  : 'Show earlier messages'
              }
              busy={older.status === 'loading'}
              onPress={older.load}
            />
          )}
        </View>
        {entries.map((entry, index) => {
          const before = entries[index - 1];
          const newDay = !before || daysBetween(before.sentAt, entry.sentAt) > 0;
          return (
            <View key={entry.key} collapsable={false}>
              {newDay && (
                <AppText variant="caption" tone="muted" bold center style={styles.day}>
                  {dayName(entry.sentAt)}
                </AppText>
              )}
              <Bubble
                entry={entry}
                sender={senderOf(entry, otherName)}
                continues={!newDay && (entry.own ? before.own : before.senderId === entry.senderId)}
                onOptions={onOptions}
                onRetry={retry}
                onDiscard={discard}
              />
            </View>
          );
        })}
      </ScrollView>
      {away && (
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

const styles = StyleSheet.create({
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
});
