import { useRooms } from '../../store';
import { radius, shadow, space, themedStyles } from '../../theme';
import { AppText } from '../common/appText';
import { Tag, Tags } from '../common/chips';
import { PagedList } from '../common/pagedList';
import { Screen } from '../common/screen';
import { Tappable } from '../common/tappable';
import { memberCountOf } from './memberCount';

function RoomRow({ room, onPress }) {
  const styles = useStyles();
  const spoken = [room.theme, memberCountOf(room), room.joined && 'joined', room.description];
  return (
    <Tappable aria-label={spoken.filter(Boolean).join(', ')} onPress={onPress} style={styles.room}>
      <AppText bold>{room.theme}</AppText>
      <AppText variant="label" tone="soft" style={styles.description}>
        {room.description}
      </AppText>
      <Tags>
        <Tag icon="people" label={memberCountOf(room)} tone="muted" />
        {room.joined && <Tag icon="checkmark" label="Joined" />}
      </Tags>
    </Tappable>
  );
}

export default function RoomsScreen({ navigation }) {
  return (
    <Screen tab title="Rooms" scroll={false}>
      <PagedList
        query={useRooms()}
        renderItem={({ item }) => (
          <RoomRow room={item} onPress={() => navigation.navigate('Room', { roomId: item.id })} />
        )}
        empty={{
          icon: 'people-outline',
          title: 'No rooms yet',
          text: 'Themed rooms will appear here when they open.',
        }}
      />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  room: {
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  description: { marginBottom: space.sm },
}));
