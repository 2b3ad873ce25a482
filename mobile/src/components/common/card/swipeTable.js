import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { t } from '../../../language';
import { BAR_SCALE, radius, shadow, space, themedStyles } from '../../../theme';
import { Button } from '../button';
import { Logo } from '../logo';
import { ToastFloor } from '../toastFloor';
import { cardFrame } from './card';
import { SideHint } from './sideHint';
import { CARD_MARGIN, SwipeCard } from './swipeCard';

// Longer than a double tap, whose second half would otherwise land on the next person.
const REST_MS = 600;

/**
 * One card with its Like and Pass buttons, each on the side that its swipe goes to. While `card`
 * is null, the back of a card waits for the next. `between` goes between the buttons.
 */
export function SwipeTable({ card, between, hinted, ...swiping }) {
  const styles = useStyles();
  const top = useRef(null);
  const [resting, setResting] = useState(false);

  useEffect(() => {
    if (!resting) return undefined;
    const timer = setTimeout(() => setResting(false), REST_MS);
    return () => clearTimeout(timer);
  }, [resting]);

  function press(action) {
    if (resting || !top.current) return;
    setResting(true);
    top.current.send(action);
  }

  return (
    <GestureHandlerRootView style={styles.table}>
      <View style={styles.pile}>
        <View
          style={styles.back}
          {...(!card && { role: 'progressbar', 'aria-label': t('common.loading') })}
        >
          <Logo size={72} />
        </View>
        {card && <SwipeCard key={card.id} ref={top} card={card} {...swiping} />}
      </View>
      <ToastFloor>
        {hinted && <SideHint />}
        {/* Not `disabled`, which would take a keyboard's or a screen reader's focus away. */}
        <View style={[styles.buttons, (resting || !card) && styles.resting]}>
          <Button
            label={t('swipes.actions.like')}
            maxScale={BAR_SCALE}
            icon="heart"
            onPress={() => press('like')}
            style={styles.button}
          />
          {between}
          <Button
            label={t('swipes.actions.pass')}
            maxScale={BAR_SCALE}
            icon="close"
            kind="secondary"
            onPress={() => press('pass')}
            style={[styles.button, styles.pass]}
          />
        </View>
      </ToastFloor>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  table: { flex: 1, overflow: 'hidden', paddingTop: space.xs, paddingHorizontal: CARD_MARGIN },
  pile: { flex: 1, zIndex: 1 },
  back: {
    ...cardFrame(colors),
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
    transform: [{ scale: 0.96 }],
  },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  resting: { pointerEvents: 'none' },
  button: {
    flex: 1,
    minHeight: 54,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    ...shadow.floating,
  },
  pass: { backgroundColor: colors.card },
}));
