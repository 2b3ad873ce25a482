import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { t } from '../../../language';
import { radius, shadow, space, themedStyles } from '../../../theme';
import { Button } from '../button';
import { IconButton } from '../iconButton';
import { Divider, MessageRow, rowsOf } from './messageRow';
import { SteadyScrollView } from './steadyScrollView';
import { useToday } from './times';
import { useChatScroll } from './useChatScroll';
import { useWindow } from './useWindow';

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

/** Reports what the reader has reached, and counts what others wrote since they scrolled away. */
function useUnreadBelow({ entries, reachedEnd }, following) {
  const newest = entries.findLast(({ seq }) => seq)?.seq ?? 0;
  const [reached, setReached] = useState(newest);
  if (following && reached !== newest) setReached(newest);
  useEffect(() => {
    if (following) reachedEnd();
  }, [following, reachedEnd]);
  return following ? 0 : entries.filter(({ own, seq }) => !own && seq > reached).length;
}

function Jump({ unread, onPress }) {
  const styles = useStyles();
  return unread ? (
    <Button
      compact
      icon="arrow-down"
      label={t('chats.history.newBelow', { count: unread })}
      maxScale={1.4}
      onPress={onPress}
      style={[styles.jump, styles.news]}
    />
  ) : (
    <IconButton
      icon="chevron-down"
      label={t('chats.history.toLatest')}
      onPress={onPress}
      style={[styles.jump, styles.quiet]}
    />
  );
}

export function MessageList({ thread, otherName, onOptions, ref }) {
  const styles = useStyles();
  const { entries, hasOlder, completeTo, retry, cancel, discard } = thread;
  const older = useOlderPages(thread);
  const span = useWindow(entries);
  const { start, end } = span;
  const today = useToday();
  const unread = useUnreadBelow(thread, span.following);
  const rows = useMemo(
    () => rowsOf({ entries, hasOlder, completeTo }, start, end),
    [entries, hasOlder, completeTo, start, end],
  );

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
                  ? t('chats.history.earlierFailed')
                  : t('chats.history.earlier')
              }
              busy={older.status === 'loading'}
              onPress={showEarlier}
            />
          )}
        </View>
        {rows.map((row) => (
          <MessageRow
            key={row.entry.key}
            {...row}
            today={today}
            otherName={otherName}
            onOptions={onOptions}
            onRetry={retry}
            onCancel={cancel}
            onDiscard={discard}
          />
        ))}
        {span.hasLater && (
          <Button compact kind="ghost" label={t('chats.history.later')} onPress={span.moveDown} />
        )}
        {thread.mayHaveNewer && !span.hasLater && <Divider>{t('chats.history.offline')}</Divider>}
      </SteadyScrollView>
      {!span.following && <Jump unread={unread} onPress={jumpToEnd} />}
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
  jump: { position: 'absolute', right: space.md, bottom: space.md, ...shadow.floating },
  quiet: { backgroundColor: colors.card },
  news: { borderRadius: radius.round },
}));
