import { MODE_LABELS } from '@left-leaning-dating/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDeck, useMode, usePreference, useSwipes } from '../../store';
import { space } from '../../theme';
import { UnsentSwipes } from '../common/card/unsentSwipes';
import { optionsOf } from '../common/chips';
import { IconButton } from '../common/iconButton';
import { Screen } from '../common/screen';
import { Segmented } from '../common/segmented';
import { QueryView } from '../common/stateView';
import { DealtCard } from './dealtCard';
import { DeckAtRest } from './deckAtRest';

/** A mode that is off can still be looked at here, where the deck offers to turn it on. */
function useDeckMode() {
  const [mode, setMode, modesOn] = useMode();
  const [tapped, setTapped] = useState(null);
  const isOff = tapped !== null && !modesOn.includes(tapped);
  const choose = (next) => {
    setTapped(modesOn.includes(next) ? null : next);
    setMode(next);
  };
  return [isOff ? tapped : mode, choose];
}

/** Opens the Location prompt over a new member's first deck, once. */
function useLocationOffer(navigation) {
  const [due, setDue] = usePreference('offerLocation');
  useEffect(() => {
    if (!due) return;
    setDue(undefined);
    navigation.navigate('LocationPrompt');
  }, [due, setDue, navigation]);
}

function ModeDeck({ mode }) {
  const query = useDeck(mode, { active: useIsFocused() });
  const swipes = useSwipes(mode);
  const stuck = swipes.unsent.some(({ status }) => status === 'failed') || Boolean(query.error);
  return (
    <>
      <UnsentSwipes swipes={swipes} />
      <QueryView query={query}>
        {(deck) =>
          deck.state === 'card' || (deck.state === 'waiting' && !stuck) ? (
            <DealtCard deck={deck} swipes={swipes} />
          ) : (
            <DeckAtRest mode={mode} deck={deck} query={query} />
          )
        }
      </QueryView>
    </>
  );
}

export default function DeckScreen({ navigation }) {
  const [mode, choose] = useDeckMode();
  useLocationOffer(navigation);
  return (
    <Screen
      tab
      scroll={false}
      heading={
        <Segmented
          label="Deck"
          options={optionsOf(MODE_LABELS)}
          value={mode}
          onChange={choose}
          maxScale={1.3}
          style={styles.modes}
        />
      }
      actions={
        <>
          <IconButton
            icon="arrow-undo-outline"
            label="Undo passes"
            onPress={() => navigation.navigate('Passes', { mode })}
          />
          <IconButton
            icon="options-outline"
            label="Filters"
            onPress={() => navigation.navigate('Filters', { mode })}
          />
        </>
      }
    >
      <ModeDeck key={mode} mode={mode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Lines up with the card, which is wider than other screens' content.
  modes: { marginLeft: space.md - space.gutter, maxWidth: 260 },
});
