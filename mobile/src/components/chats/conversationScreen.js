import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { t } from '../../language';
import { useMatch, useThread } from '../../store';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { ChatView } from '../common/chat/chatView';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { QueryView } from '../common/stateView';
import { ConversationEnd } from './conversationEnd';
import { ConversationHeading } from './conversationHeading';
import { ConversationMenu } from './conversationMenu';
import { FirstWords } from './firstWords';

function Conversation({ match }) {
  const thread = useThread({ matchId: match.id }, useIsFocused());
  const name = match.person.displayName;
  const closed = match.state === 'closed';
  const closing = thread.entries.some(
    ({ kind, status }) => kind === 'farewell' && status !== 'refused',
  );
  const open = !closed && !closing;

  return (
    <Screen
      scroll={false}
      heading={<ConversationHeading match={match} />}
      actions={<ConversationMenu match={match} open={open} />}
    >
      <Notice style={styles.notice}>
        {/* Pinned, so at the largest text sizes it must still leave room for the messages. */}
        <AppText variant="caption" tone="soft" maxFontSizeMultiplier={1.4}>
          {t('chats.consentNotice')}
        </AppText>
      </Notice>
      <ChatView
        // With no message yet there is no history to wait for, also offline.
        thread={{ ...thread, loaded: thread.loaded || !match.lastMessage }}
        otherName={name}
        empty={
          open ? { content: <FirstWords match={match} /> } : { title: t('chats.empty.closed') }
        }
        ending={
          !open && (
            <ConversationEnd
              closed={closed}
              draft={thread.draft}
              onDiscard={() => thread.setDraft('')}
            />
          )
        }
      />
    </Screen>
  );
}

export default function ConversationScreen({ route }) {
  const query = useMatch(route.params.matchId);
  if (query.data) return <Conversation key={query.data.id} match={query.data} />;
  return (
    <Screen title={t('chats.conversation')}>
      <QueryView query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.lg, marginBottom: space.xs },
});
