import { useState } from 'react';
import { t } from '../../language';
import { useDrawableCard, useMode, useOwnCard } from '../../store';
import { Card } from '../common/card/card';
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
    <Screen title={t('you.ownCard.title')} scroll={false} padded>
      {modesOn.length > 1 && (
        <Segmented
          label={t('you.ownCard.mode')}
          options={modesOn.map((value) => ({ value, label: t(`profile.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
      <QueryView query={ownCard}>{() => <Card own card={card} />}</QueryView>
    </Screen>
  );
}
