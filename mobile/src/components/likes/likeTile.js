import { t } from '../../language';
import { radius, space, themedStyles } from '../../theme';
import { AppText } from '../common/appText';
import { Shade } from '../common/card/shade';
import { CoverPhoto } from '../common/coverPhoto';
import { Tappable } from '../common/tappable';

export function LikeTile({ person, wide, onPress }) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={t('likes.from', { name: person.displayName })}
      onPress={onPress}
      style={[styles.tile, wide && styles.wide]}
    >
      <CoverPhoto uri={person.photoUrl} recyclingKey={person.id} />
      <Shade style={styles.caption}>
        <AppText tone="onPhoto" bold numberOfLines={3}>
          {person.displayName}
        </AppText>
      </Shade>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: '48.3%',
    aspectRatio: 3 / 4,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  wide: { width: '100%', aspectRatio: 1 },
  caption: { padding: space.md, paddingTop: 44 },
}));
