import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  cancelQueued,
  discardQueued,
  retryOutbox,
  selectQueued,
  selectStuck,
  skipStuck,
} from '../outbox/outbox';

/** What a member can do about unsent items. `skip` gives up on `stuck`, which holds up the rest. */
export function useRemedies() {
  const dispatch = useDispatch();
  const stuck = useSelector(selectStuck);
  const remedies = useMemo(
    () => ({
      retry: () => dispatch(retryOutbox()),
      cancel: (clientId) => dispatch(cancelQueued(clientId)),
      discard: (clientId) => dispatch(discardQueued(clientId)),
      skip: () => dispatch(skipStuck()),
    }),
    [dispatch],
  );
  return { ...remedies, stuck };
}

/**
 * Refused messages that no thread will show, since their room or conversation is gone. `field` is
 * `roomId` or `matchId`, and `reachable` lists those that can be opened, or is undefined until known.
 */
export function useStranded(field, reachable) {
  const { discard } = useRemedies();
  const isStranded = ({ status, target }) =>
    status === 'refused' && target?.[field] && reachable?.every(({ id }) => id !== target[field]);
  return { items: useSelector(selectQueued).filter(isStranded), discard };
}
