import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { joinRoom, leaveRoom, useRooms, useThread } from '../../store';
import { AppText } from '../common/appText';
import { BarButton } from '../common/barButton';
import { ChatView } from '../common/chat/chatView';
import { ErrorText } from '../common/field';
import { Screen } from '../common/screen';
import { Confirm } from '../common/sheet';
import { QueryView, StateView } from '../common/stateView';
import { memberCountOf } from './memberCount';

/** Runs a change of membership. The screen itself changes when it succeeds. */
function useChange(change, room) {
  const dispatch = useDispatch();
  const [{ busy, error }, setAttempt] = useState({});
  async function run() {
    setAttempt({ busy: true });
    setAttempt(await dispatch(change(room.id)));
  }
  return { run, busy, error: error?.message };
}

function Doorway({ room }) {
  const { run, busy, error } = useChange(joinRoom, room);
  return (
    <Screen title={room.theme}>
      <StateView
        icon="people-outline"
        title={memberCountOf(room)}
        text={room.description}
        action={{ label: 'Join room', busy, onPress: run }}
      >
        <ErrorText>{error}</ErrorText>
        <AppText variant="label" tone="muted" center>
          People here see your name and what you write, never your profile.
        </AppText>
      </StateView>
    </Screen>
  );
}

function LeaveButton({ room }) {
  const [asking, setAsking] = useState(false);
  const { run, ...progress } = useChange(leaveRoom, room);
  return (
    <>
      <BarButton label="Leave" onPress={() => setAsking(true)} />
      <Confirm
        visible={asking}
        title="Leave this room?"
        text="What you wrote stays. You can join again at any time."
        confirmLabel="Leave room"
        onConfirm={run}
        onClose={() => setAsking(false)}
        {...progress}
      />
    </>
  );
}

function RoomChat({ room }) {
  const navigation = useNavigation();
  const thread = useThread({ roomId: room.id }, useIsFocused());
  const openSafety = useCallback(
    ({ id, senderId, senderName }) =>
      navigation.navigate('Safety', {
        person: { id: senderId, displayName: senderName },
        context: 'room',
        refId: id,
      }),
    [navigation],
  );
  return (
    <Screen scroll={false} title={room.theme} actions={<LeaveButton room={room} />}>
      <ChatView
        thread={thread}
        empty={{ title: 'Start the conversation', text: room.description }}
        onOptions={openSafety}
      />
    </Screen>
  );
}

export default function RoomScreen({ route }) {
  const rooms = useRooms();
  const room = rooms.items.find(({ id }) => id === route.params.roomId);
  if (room) return room.joined ? <RoomChat room={room} /> : <Doorway room={room} />;
  return (
    <Screen title="Room">
      <QueryView query={rooms}>
        {() => (
          <StateView
            icon="people-outline"
            title="This room has closed"
            text="Go back to find another."
          />
        )}
      </QueryView>
    </Screen>
  );
}
