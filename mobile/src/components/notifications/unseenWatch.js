import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { localNotifications } from '../../gateways/localNotifications';
import {
  markSeen,
  useAccount,
  useInFront,
  useLikesMode,
  useMode,
  usePhonePermission,
  useUnseen,
} from '../../store';
import { useCurrentRoute } from '../common/rootNavigation';
import { shows } from './places';

// The system may refuse any of these, and the app works without them.
const tryTo = (work) => void work.catch(() => {});

function useBackgroundChecks() {
  const [permission] = usePhonePermission();
  const wanted = useAccount().data?.profile?.notifications;
  useEffect(() => {
    if (!permission) return;
    const on = wanted && permission === 'granted';
    tryTo(on ? localNotifications.startChecks() : localNotifications.stopChecks());
  }, [wanted, permission]);
}

/**
 * Draws nothing. It tells the server of each notification whose screen is in view, and keeps the
 * icon's badge true. While it is `paused`, as behind a lock, no screen is in view.
 */
export default function UnseenWatch({ paused = false }) {
  const dispatch = useDispatch();
  const { data, refetch } = useUnseen();
  const route = useCurrentRoute();
  const [[deckMode], [likesMode]] = [useMode(), useLikesMode()];
  const mode = route?.name === 'Likes' ? likesMode : deckMode;
  const inFront = useInFront();
  const unseen = data?.items;
  const inView = (inFront && !paused && unseen?.filter((it) => shows(route, mode, it))) || [];
  const ids = inView.map(({ id }) => id).join();

  useBackgroundChecks();

  useEffect(() => {
    if (ids) dispatch(markSeen(ids.split(',')));
  }, [ids, dispatch]);

  // Messages are read, and matches seen, without a word to this list.
  useEffect(() => {
    if (!inFront) refetch();
  }, [inFront, refetch]);

  const count = unseen?.length;
  useEffect(() => {
    if (count !== undefined) tryTo(localNotifications.showCount(count));
  }, [count]);

  return null;
}
