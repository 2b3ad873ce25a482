import { View } from 'react-native';
import { radius, shadow, space, themedStyles } from '../../theme';
import { Logo } from '../common/logo';

/** A small deck whose top card leans left, as a liked card does. */
export function WelcomeArt({ height }) {
  const styles = useStyles();
  const card = { height: height * 0.72, width: height * 0.54 };
  const lean = (degrees, across) => ({
    transform: [{ translateX: card.width * across }, { rotate: `${degrees}deg` }],
  });
  return (
    <View aria-hidden style={[styles.art, { height }]}>
      <View style={[styles.halo, { width: height, height }]} />
      <View style={[styles.card, card, styles.last, lean(12, 0.22)]} />
      <View style={[styles.card, card, styles.next, lean(1, 0.02)]} />
      <View style={[styles.card, card, styles.top, lean(-11, -0.22)]}>
        <Logo size={card.width * 0.66} />
        <View style={styles.line} />
        <View style={[styles.line, styles.shortLine]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  art: { alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radius.round, backgroundColor: colors.tint },
  card: { position: 'absolute', borderRadius: radius.card, ...shadow.card },
  last: { backgroundColor: colors.pink },
  next: { backgroundColor: colors.brand },
  top: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    backgroundColor: colors.card,
  },
  line: { width: '62%', height: '4.5%', borderRadius: radius.round, backgroundColor: colors.tint },
  shortLine: { width: '40%' },
}));
