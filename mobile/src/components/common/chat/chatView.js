import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { t } from '../../../language';
import { Button } from '../button';
import { useOnline } from '../offlineBanner';
import { Failure, Loading, StateView } from '../stateView';
import { StuckNotice } from '../stuckNotice';
import { Composer } from './composer';
import { MessageList } from './messageList';
import { useChatAnnouncements } from './useChatAnnouncements';

function NoMessages({ thread, empty }) {
  if (thread.loaded) return empty.content ?? <StateView icon="chatbubbles-outline" {...empty} />;
  return thread.error ? <Failure error={thread.error} onRetry={thread.reload} /> : <Loading />;
}

/**
 * The history and the composer, for a conversation or a room. `thread` comes from the store's
 * useThread. `empty` has a StateView's words, or its own `content`. `ending` takes the composer's
 * place where nothing more can be written.
 */
export function ChatView({ thread, empty, ending, ...list }) {
  const messages = useRef(null);
  const online = useOnline();
  const shown = thread.entries.length > 0;
  const heldUp = Boolean(thread.stuck) && shown && thread.entries.at(-1).status !== 'sent';
  useChatAnnouncements(thread, list.otherName);

  function send() {
    messages.current?.jumpToEnd();
    return thread.send();
  }

  return (
    <>
      {shown ? (
        <MessageList ref={messages} thread={thread} {...list} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
          <NoMessages thread={thread} empty={empty} />
        </ScrollView>
      )}
      {shown && online && thread.error && (
        <Button
          compact
          kind="ghost"
          label={t('chats.history.missingTryAgain')}
          onPress={thread.reload}
        />
      )}
      {heldUp && <StuckNotice {...thread} />}
      {ending || <Composer value={thread.draft} onChange={thread.setDraft} onSend={send} />}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
