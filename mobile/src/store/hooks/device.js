import { useCallback, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MODES } from '@left-leaning-dating/rules';
import { selectOffline } from '../session/connection';
import { setPreference } from '../api/preferences';
import { useAccount } from './reads';

export function useSession() {
  const phase = useSelector((state) => state.session.phase);
  const expired = useSelector((state) => state.session.expired);
  const hasUnsent = useSelector((state) => Boolean(state.session.unsent));
  const cause = useSelector((state) => state.session.cause);
  const trouble = useSelector((state) => state.session.trouble);
  return { phase, expired, hasUnsent, cause, trouble };
}

export const useOffline = () => useSelector(selectOffline);
export const useBanner = () => useSelector((state) => state.banner);

/** Like useState, but kept on the device until sign-out. Setting `undefined` removes the value. */
export function usePreference(key, fallback) {
  const dispatch = useDispatch();
  const [initial] = useState(fallback);
  const value = useSelector((state) => state.preferences[key]);
  const set = useCallback(
    (next) => dispatch(setPreference(key, next, initial)),
    [dispatch, key, initial],
  );
  return [value ?? initial, set];
}

/** `[mode, setMode, modesOn]`. The mode is always one that the member has on. */
export function useMode() {
  const modes = useAccount().data?.profile?.modes;
  const [chosen, choose] = usePreference('mode');
  const modesOn = useMemo(() => MODES.filter((mode) => modes?.[mode] ?? true), [modes]);
  return [modesOn.includes(chosen) ? chosen : modesOn[0], choose, modesOn];
}
