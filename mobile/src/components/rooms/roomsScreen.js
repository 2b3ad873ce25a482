import { t } from '../../language';
import { useRooms, useStranded } from '../../store';
import { radius, shadow, space, themedStyles } from '../../theme';
import { AppText } from '../common/appText';
import { StrandedMessages } from '../common/chat/strandedMessages';
import { Tag, Tags } from '../common/chips';
import { PagedList } from '../common/pagedList';
import { Screen } from '../common/screen';
import { Tappable } from '../common/tappable';

function RoomRow({ room, onPress }) {
  const styles = useStyles();
  const members = t('rooms.members', { count: room.memberCount });
  const words = { theme: room.theme, members, description: room.description };
  const spoken = room.joined ? t('rooms.spokenJoined', words) : t('rooms.spoken', words);
  return (
    <Tappable aria-label={spoken} onPress={onPress} style={styles.room}>
      <AppText bold>{room.theme}</AppText>
      <AppText variant="label" tone="soft" style={styles.description}>
        {room.description}
      </AppText>
      <Tags>
        <Tag icon="people" label={members} tone="muted" />
        {room.joined && <Tag icon="checkmark" label={t('rooms.joined')} />}
      </Tags>
    </Tappable>
  );
}

export default function RoomsScreen({ navigation }) {
  const rooms = useRooms();
  const stranded = useStranded('roomId', rooms.data && rooms.items.filter(({ joined }) => joined));
  return (
    <Screen tab title={t('rooms.title')} scroll={false}>
      <PagedList
        query={rooms}
        ListHeaderComponent={stranded.items.length ? <StrandedMessages {...stranded} /> : null}
        renderItem={({ item }) => (
          <RoomRow room={item} onPress={() => navigation.navigate('Room', { roomId: item.id })} />
        )}
        empty={{
          icon: 'people-outline',
          title: t('rooms.none.title'),
          text: t('rooms.none.text'),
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
