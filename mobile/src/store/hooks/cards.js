import { useDispatch, useSelector } from 'react-redux';
import { takeBackSwipe } from '../api/deck';
import { queueSwipe } from '../outbox/outbox';
import { useLikes, useQueuedSwipes } from './deck';
import { useMode, usePreference } from './device';
import { useRemedies } from './outbox';
import { useAccount, useConfig } from './reads';

/** Gives a function from a state's code to its full name. */
export function useStateName() {
  const states = useConfig().data?.states;
  return (code) => states?.find((state) => state.code === code)?.name ?? code;
}

/** A card of the API as `Card` draws it: with its state's name, and the causes that the reader shares. */
export function useDrawableCard(card) {
  const stateName = useStateName();
  const reader = useAccount().data?.profile;
  if (!card) return card;
  // A card that an older app saved on the device has neither list.
  const { causes = [], answers = [] } = card;
  const isShared = (id) => card.id !== reader?.userId && reader?.causes?.includes(id);
  return {
    ...card,
    answers,
    stateName: stateName(card.state),
    sharedCauses: causes.filter(isShared),
    otherCauses: causes.filter((id) => !isShared(id)),
  };
}

/** Swiping in one mode, and the swipes that have not reached the server. `latest` can be taken back. */
export function useSwipes(mode) {
  const dispatch = useDispatch();
  const queued = useQueuedSwipes(mode);
  const [hasSwiped, setHasSwiped] = usePreference('hasSwiped', false);
  const decision = useSelector((state) => state.answers.decided.at(-1));
  return {
    latest: decision?.mode === mode && decision.swipeId && !decision.matched ? decision : null,
    takeBack: (swipe) => dispatch(takeBackSwipe(swipe)),
    isFirst: !hasSwiped,
    unsent: queued.filter(({ status }) => status !== 'sending'),
    swipe(person, action) {
      setHasSwiped(true);
      return dispatch(queueSwipe({ person, mode, action }));
    },
    ...useRemedies(),
  };
}

/** As `useMode`. Likes shows the deck's mode until one is chosen there, and never changes the deck's. */
export function useLikesMode() {
  const [deckMode, , modesOn] = useMode();
  const [chosen, choose] = usePreference('likesMode');
  return [modesOn.includes(chosen) ? chosen : deckMode, choose, modesOn];
}

/** How many likes wait in each mode and in all, counted up to a page for each. */
export function useLikeCounts() {
  const [, , modesOn] = useMode();
  const isOff = (mode) => !modesOn.includes(mode);
  const count = (mode, { items }) => (isOff(mode) ? 0 : items.length);
  const dating = count('dating', useLikes('dating', { skip: isOff('dating') }));
  const friendship = count('friendship', useLikes('friendship', { skip: isOff('friendship') }));
  return { dating, friendship, all: dating + friendship };
}
