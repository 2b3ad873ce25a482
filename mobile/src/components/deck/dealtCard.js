import { useNavigation } from '@react-navigation/native';
import { haptics } from '../../gateways/haptics';
import { t } from '../../language';
import { useDrawableCard } from '../../store';
import { useAnnounceInView } from '../common/announce';
import { flagParams } from '../common/card/flagParams';
import { SwipeTable } from '../common/card/swipeTable';
import { DayCounter } from './dayCounter';

export function DealtCard({ deck, hinted, onDecide }) {
  const navigation = useNavigation();
  const card = useDrawableCard(deck.card);
  useAnnounceInView(
    card &&
      t('deck.dealt', {
        name: card.displayName,
        age: card.age,
        shown: deck.shown,
        limit: deck.limit,
      }),
  );
  return (
    <SwipeTable
      card={card}
      haptics={haptics}
      hinted={hinted}
      between={<DayCounter shown={deck.shown} limit={deck.limit} />}
      onDecide={(action) => onDecide(deck.card, action)}
      onFlag={() => navigation.navigate('Safety', flagParams(card))}
    />
  );
}
