import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { isPositionDenied, readPosition } from '../../gateways/position';
import { useClearLocationMutation, useSetLocationMutation } from '../api/account';
import { useOffline } from './device';
import { useAccount } from './reads';

const DENIED = {
  code: 'denied',
  message:
    "Location is blocked for this app, so the distance filter stays off. You can allow it in your device's settings.",
};

const NO_FIX = {
  code: 'no_fix',
  message: "We couldn't find your position. Check that location services are on, then try again.",
};

const useHasPosition = () => typeof useAccount().data?.profile?.geoLat === 'number';

/** `turnOn` and `turnOff` resolve to whether they worked; if not, `problem` says why. */
export function useLocation() {
  const isOn = useHasPosition();
  const [save] = useSetLocationMutation();
  const [clear] = useClearLocationMutation();
  const [status, setStatus] = useState({ busy: false, problem: null });

  async function readAndSave() {
    const position = await readPosition();
    if (position) return save(position);
    if (isOn) await clear();
    return { error: DENIED };
  }

  async function attempt(job) {
    setStatus({ busy: true, problem: null });
    const { error = null } = await job().catch(() => ({ error: NO_FIX }));
    setStatus({ busy: false, problem: error });
    return !error;
  }

  return { isOn, ...status, turnOn: () => attempt(readAndSave), turnOff: () => attempt(clear) };
}

/** Erases the position once its permission is taken away, which happens outside the app. */
export function useLocationRevocation() {
  const isOn = useHasPosition();
  const inFront = useSelector((state) => state.connection.inFront);
  const offline = useOffline();
  const [clear] = useClearLocationMutation();
  useEffect(() => {
    if (isOn && inFront && !offline) isPositionDenied().then((denied) => denied && clear());
  }, [isOn, inFront, offline, clear]);
}
