import { useNavigation } from '@react-navigation/native';
import { haptics } from '../../gateways/haptics';
import { useDrawableCard } from '../../store';
import { useAnnounceInView } from '../common/announce';
import { flagParams } from '../common/card/flagParams';
import { SwipeTable } from '../common/card/swipeTable';
import { DayCounter } from './dayCounter';

export function DealtCard({ deck, swipes }) {
  const navigation = useNavigation();
  const card = useDrawableCard(deck.card);
  useAnnounceInView(
    card && `${card.displayName}, ${card.age}. Card ${deck.shown} of ${deck.limit}.`,
  );
  return (
    <SwipeTable
      card={card}
      haptics={haptics}
      hinted={swipes.isFirst}
      between={<DayCounter shown={deck.shown} limit={deck.limit} />}
      onDecide={(action) => swipes.swipe(card, action)}
      onFlag={() => navigation.navigate('Safety', flagParams(card))}
    />
  );
}
