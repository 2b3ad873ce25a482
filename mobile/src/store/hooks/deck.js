import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { DAY, MINUTE } from '@left-leaning-dating/rules';
import { selectAnswer } from '../api/savedReads';
import { deckApi, outdatedDeckKey } from '../api/deck';
import { selectQueued } from '../outbox/outbox';
import { useList, useRead } from './reads';

export function useQueuedSwipes(mode) {
  const queued = useSelector(selectQueued);
  return useMemo(
    () => queued.filter((it) => it.type === 'swipe' && it.mode === mode),
    [queued, mode],
  );
}

/** The people whom the last answer of `name` still lists, though they were swiped or blocked. */
function useDecidedIds(name, mode) {
  const swipes = useQueuedSwipes(mode);
  const decided = useSelector((state) => state.answers.decided);
  const askedAt = useSelector((state) => selectAnswer(state, name, mode)?.askedAt ?? 0);
  return useMemo(
    () => [
      ...swipes.filter(({ status }) => status !== 'refused').map(({ person }) => person.id),
      ...decided
        .filter((it) => (it.mode ?? mode) === mode && it.at > askedAt)
        .map(({ personId }) => personId),
    ],
    [swipes, decided, askedAt, mode],
  );
}

/**
 * Reading the deck deals a card and counts it, so it is read only while `active` and while the
 * app is in front. Between a swipe or new filters and the next card, the state is `waiting`.
 */
export function useDeck(mode, { active = true } = {}) {
  const inFront = useSelector((state) => state.connection.inFront);
  const skip = !active || !inFront;
  const read = useRead(deckApi.endpoints.deck, mode, { skip, refetchOnMountOrArgChange: true });
  const decidedIds = useDecidedIds('deck', mode);
  const { data: deck, refetch, isFetching } = read;

  const resetsAt = deck?.resetsAt;
  useEffect(() => {
    if (skip || isFetching || !resetsAt) return;
    // With a phone's clock ahead of the server's, midnight has "passed" and comes again later.
    const left = Date.parse(resetsAt) - Date.now();
    const timer = setTimeout(refetch, left > 0 ? Math.min(left, DAY) : MINUTE);
    return () => clearTimeout(timer);
  }, [skip, isFetching, resetsAt, refetch]);

  const refiltered = useSelector(
    (state) =>
      state.preferences[outdatedDeckKey(mode)] === selectAnswer(state, 'deck', mode)?.askedAt,
  );
  const waiting =
    (refiltered && ['card', 'empty'].includes(deck?.state)) ||
    (deck?.state === 'card' && decidedIds.includes(deck.card.id));
  const data = useMemo(
    () => (waiting ? { ...deck, state: 'waiting', card: null } : deck),
    [deck, waiting],
  );
  return { ...read, data };
}

export const useLikesSent = (mode) => useList(deckApi.endpoints.likesSent, mode);

export function useLikes(mode, options) {
  const list = useList(deckApi.endpoints.likes, mode, options);
  const decidedIds = useDecidedIds('likes', mode);
  const items = useMemo(
    () => list.items.filter(({ id }) => !decidedIds.includes(id)),
    [list.items, decidedIds],
  );
  return { ...list, items };
}
