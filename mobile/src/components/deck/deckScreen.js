import { MODES } from '@left-leaning-dating/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../language';
import { useDeck, useMode, usePreference, useSwipes } from '../../store';
import { space } from '../../theme';
import { UnsentSwipes } from '../common/card/unsentSwipes';
import { useSwipeUndo } from '../common/card/useSwipeUndo';
import { IconButton } from '../common/iconButton';
import { Screen } from '../common/screen';
import { Segmented } from '../common/segmented';
import { QueryView } from '../common/stateView';
import { DealtCard } from './dealtCard';
import { DeckAtRest } from './deckAtRest';
import { RestedNote } from './restedNote';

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

/**
 * Undo puts the card back on top of whatever was dealt next. Left undecided, it is an undone pass like
 * any other, which the server deals again.
 */
function useReturningCard(swipes, inView) {
  const last = useRef(null);
  const [returned, setReturned] = useState(null);
  if (returned && !inView) setReturned(null);
  useSwipeUndo(swipes, (id) => id === last.current?.id && setReturned(last.current));

  async function decide(card, action) {
    last.current = card;
    const result = await swipes.swipe(card, action);
    if (!result.error) setReturned(null);
    return result;
  }

  return [returned, decide];
}

function ModeDeck({ mode, onMode }) {
  const inView = useIsFocused();
  const query = useDeck(mode, { active: inView });
  const swipes = useSwipes(mode);
  const [returned, decide] = useReturningCard(swipes, inView);
  const held = swipes.unsent.some(({ status }) => status !== 'refused') || Boolean(query.error);

  function draw(deck) {
    const card = (deck.state !== 'paused' && returned) || deck.card;
    if (card || (deck.state === 'waiting' && !held))
      return <DealtCard deck={{ ...deck, card }} hinted={swipes.isFirst} onDecide={decide} />;
    return <DeckAtRest mode={mode} deck={deck} query={query} onMode={onMode} />;
  }

  return (
    <RestedNote deck={query.data}>
      <UnsentSwipes swipes={swipes} />
      <QueryView query={query}>{draw}</QueryView>
    </RestedNote>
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
          label={t('navigation.tabs.Deck')}
          options={MODES.map((value) => ({ value, label: t(`profile.modes.${value}`) }))}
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
            label={t('passes.title')}
            onPress={() => navigation.navigate('Passes', { mode })}
          />
          <IconButton
            icon="options-outline"
            label={t('deck.filters')}
            onPress={() => navigation.navigate('Filters', { mode })}
          />
        </>
      }
    >
      <ModeDeck key={mode} mode={mode} onMode={choose} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Lines up with the card, which is wider than other screens' content.
  modes: { marginLeft: space.md - space.gutter, maxWidth: 260 },
});
