import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import { AppText } from '../common/appText';
import { SHADE } from '../common/card/card';
import { Tappable } from '../common/tappable';

export function LikeTile({ person, onPress }) {
  return (
    <Tappable aria-label={`${person.displayName} likes you`} onPress={onPress} style={styles.tile}>
      <Image
        source={person.photoUrl}
        accessibilityLabel=""
        recyclingKey={person.id}
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient colors={SHADE} style={styles.caption}>
        <AppText tone="onBrand" bold numberOfLines={3}>
          {person.displayName}
        </AppText>
      </LinearGradient>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '48.3%',
    aspectRatio: 3 / 4,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  caption: { padding: space.md, paddingTop: space.huge },
});
