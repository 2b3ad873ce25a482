import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { discardQueued, retryOutbox, selectStuck, skipStuck } from '../outbox/outbox';

/** What a member can do about unsent items. `skip` gives up on `stuck`, which holds up the rest. */
export function useRemedies() {
  const dispatch = useDispatch();
  const stuck = useSelector(selectStuck);
  const remedies = useMemo(
    () => ({
      retry: () => dispatch(retryOutbox()),
      discard: (clientId) => dispatch(discardQueued(clientId)),
      skip: () => dispatch(skipStuck()),
    }),
    [dispatch],
  );
  return { ...remedies, stuck };
}
