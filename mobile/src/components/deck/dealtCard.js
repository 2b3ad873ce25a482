import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { haptics } from '../../gateways/haptics';
import { useDrawableCard, usePreference } from '../../store';
import { colors, space } from '../../theme';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { flagParams } from '../common/card/flagParams';
import { SwipeTable } from '../common/card/swipeTable';
import { Icon } from '../common/icon';
import { DayCounter } from './dayCounter';

function SideHint() {
  return (
    <View style={styles.hint}>
      <Icon name="arrow-back" size={18} color={colors.brandDark} />
      <AppText variant="label" tone="brandDark" bold center style={styles.hintText}>
        Swipe left to like, right to pass
      </AppText>
      <Icon name="arrow-forward" size={18} color={colors.brandDark} />
    </View>
  );
}

export function DealtCard({ deck, onSwipe }) {
  const navigation = useNavigation();
  const card = useDrawableCard(deck.card);
  const [hasSwiped, setHasSwiped] = usePreference('hasSwiped', false);
  useAnnounce(card && `${card.displayName}, ${card.age}. Card ${deck.shown} of ${deck.limit}.`);

  function decide(action) {
    setHasSwiped(true);
    return onSwipe(card, action);
  }

  return (
    <SwipeTable
      card={card}
      haptics={haptics}
      hint={!hasSwiped && <SideHint />}
      between={<DayCounter shown={deck.shown} limit={deck.limit} />}
      onDecide={decide}
      onFlag={() => navigation.navigate('Safety', flagParams(card))}
    />
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: space.md,
  },
  hintText: { flexShrink: 1 },
});
