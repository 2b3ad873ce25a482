// For what is drawn over every screen, and so belongs to none.
import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/** Follows `read(navigation)`. Outside the navigator, only its events tell of a change. */
function useRootNavigation(read) {
  const navigation = useNavigation();
  const subscribe = useCallback((told) => navigation.addListener('state', told), [navigation]);
  return useSyncExternalStore(subscribe, () =>
    navigation.isReady() ? read(navigation) : undefined,
  );
}

export const useCurrentRoute = () =>
  useRootNavigation((navigation) => navigation.getCurrentRoute());

/** Whether a screen is stacked on the tabs. */
export const useIsStacked = () =>
  useRootNavigation((navigation) => navigation.getRootState().index > 0);
