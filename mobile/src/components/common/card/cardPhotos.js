import { Image } from 'expo-image';
import { useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { t } from '../../../language';
import { radius, shade, space, themedStyles, useTheme } from '../../../theme';
import { announce } from '../announce';
import { Icon } from '../icon';

function Half({ label, onTap }) {
  const styles = useStyles();
  const props = { role: 'button', 'aria-label': label, style: styles.half };
  // The web's Pressable renders on hover and on press, and so at the start of every drag.
  if (Platform.OS === 'web') return <View {...props} onClick={onTap} />;
  return <Pressable {...props} onPress={onTap} />;
}

/** Fills its parent. A tap on either half turns to the photo on that side. */
export function CardPhotos({ photos, name }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [chosen, setChosen] = useState(0);
  const count = photos.length;
  // A photo may be taken down while it is on show.
  const shown = Math.min(chosen, count - 1);
  const labelOf = (index) => t('card.photo', { name, number: index + 1, total: count });

  function turn(step) {
    const next = (shown + step + count) % count;
    setChosen(next);
    announce(labelOf(next));
  }

  return (
    <View style={styles.frame}>
      <Icon name="person" size={96} color={colors.card} />
      {/* The next photo loads unseen, so that a tap shows it at once. */}
      {photos.slice(0, shown + 2).map((photo, index) => (
        <View
          key={photo.id}
          aria-hidden={index !== shown}
          style={[StyleSheet.absoluteFill, index !== shown && styles.unseen]}
        >
          <Image
            accessible
            accessibilityLabel={labelOf(index)}
            source={{ uri: photo.url, cacheKey: photo.id }}
            contentPosition={{ top: '30%', left: '50%' }}
            draggable={false}
            style={StyleSheet.absoluteFill}
          />
        </View>
      ))}
      {count > 1 && (
        <View style={styles.halves}>
          <Half label={t('card.previous')} onTap={() => turn(-1)} />
          <Half label={t('card.next')} onTap={() => turn(1)} />
          <View style={styles.marks}>
            {photos.map((photo, index) => (
              <View key={photo.id} style={[styles.mark, index === shown && styles.markShown]} />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  unseen: { opacity: 0 },
  halves: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  half: { flex: 1 },
  marks: {
    position: 'absolute',
    top: space.sm + 2,
    left: space.xl,
    right: space.xl,
    flexDirection: 'row',
    gap: space.xs,
    pointerEvents: 'none',
  },
  mark: {
    flex: 1,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: shade(0.3),
  },
  markShown: { backgroundColor: colors.onPhoto, boxShadow: `0 0 2px ${shade(0.6)}` },
}));
