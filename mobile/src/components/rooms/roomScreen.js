import { ROOM_RULES, SECOND } from '@left-leaning-dating/rules';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { t } from '../../language';
import { joinRoom, leaveRoom, useAccount } from '../../store';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { BarButton } from '../common/barButton';
import { ChatView } from '../common/chat/chatView';
import { ErrorText } from '../common/field';
import { IconButton } from '../common/iconButton';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { Confirm } from '../common/sheet';
import { QueryView, StateView } from '../common/stateView';
import { CalmButton } from './calmButton';
import { useRoom } from './hooks/useRoom';
import { useRoomThread } from './hooks/useRoomThread';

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
        icon={room.closedToYou ? 'lock-closed-outline' : 'people-outline'}
        title={t('rooms.members', { count: room.memberCount })}
        text={room.description}
        action={room.closedToYou ? undefined : { label: t('rooms.join'), busy, onPress: run }}
      >
        <ErrorText>{error}</ErrorText>
        <AppText variant="label" tone="muted" center>
          {room.closedToYou ? t('rooms.closedToYou') : t('rooms.whatOthersSee')}
        </AppText>
      </StateView>
    </Screen>
  );
}

/** `asIcon` leaves the title its space where the bar has another button. */
function LeaveButton({ room, asIcon }) {
  const [asking, setAsking] = useState(false);
  const { run, ...progress } = useChange(leaveRoom, room);
  const button = { label: t('rooms.leave.button'), onPress: () => setAsking(true) };
  return (
    <>
      {asIcon ? <IconButton icon="exit-outline" {...button} /> : <BarButton {...button} />}
      <Confirm
        visible={asking}
        title={t('rooms.leave.title')}
        text={t('rooms.leave.text')}
        confirmLabel={t('rooms.leave.confirm')}
        onConfirm={run}
        onClose={() => setAsking(false)}
        {...progress}
      />
    </>
  );
}

function RoomChat({ room }) {
  const navigation = useNavigation();
  const isStaff = useAccount().data?.role === 'moderator';
  const thread = useRoomThread(room.id, Boolean(room.slowUntil) && !isStaff);
  const openSafety = useCallback(
    ({ id, senderId, senderName }) =>
      navigation.navigate('Safety', {
        person: { id: senderId, displayName: senderName },
        context: 'room',
        refId: id,
      }),
    [navigation],
  );
  const actions = (
    <>
      {isStaff && <CalmButton room={room} />}
      <LeaveButton room={room} asIcon={isStaff} />
    </>
  );
  const closed = (
    <Notice icon="lock-closed-outline" style={styles.closed}>
      {t('rooms.closedToYou')}
    </Notice>
  );
  return (
    <Screen scroll={false} title={room.theme} actions={actions}>
      {room.slowUntil && !room.closedToYou && (
        <AppText
          variant="caption"
          tone="soft"
          center
          maxFontSizeMultiplier={1.3}
          style={styles.slowed}
        >
          {t('rooms.slowed', { seconds: ROOM_RULES.slowGap / SECOND })}
        </AppText>
      )}
      <ChatView
        thread={thread}
        empty={{ title: t('rooms.start'), text: room.description }}
        ending={room.closedToYou && closed}
        onOptions={openSafety}
      />
    </Screen>
  );
}

export default function RoomScreen({ route }) {
  const { room, ...rooms } = useRoom(route.params.roomId);
  if (room) return room.joined ? <RoomChat room={room} /> : <Doorway room={room} />;
  return (
    <Screen title={t('rooms.room')}>
      <QueryView query={rooms}>
        {() => (
          <StateView
            icon="people-outline"
            title={t('rooms.gone.title')}
            text={t('rooms.gone.text')}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  slowed: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  closed: { margin: space.md },
});
