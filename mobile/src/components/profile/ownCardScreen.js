import { MODE_LABELS } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { useDrawableCard, useMode, useOwnCard } from '../../store';
import { Card } from '../common/card/card';
import { optionsOf } from '../common/chips';
import { Screen } from '../common/screen';
import { Segmented } from '../common/segmented';
import { QueryView } from '../common/stateView';

/** The card that the server would deal, so it shows approved photos only. */
export default function OwnCardScreen() {
  const [deckMode, , modesOn] = useMode();
  const [mode, setMode] = useState(deckMode);
  const ownCard = useOwnCard(mode);
  const card = useDrawableCard(ownCard.data);
  return (
    <Screen title="How others see you" scroll={false} padded>
      {modesOn.length > 1 && (
        <Segmented label="Card" options={optionsOf(MODE_LABELS)} value={mode} onChange={setMode} />
      )}
      <QueryView query={ownCard}>{() => <Card own card={card} />}</QueryView>
    </Screen>
  );
}
