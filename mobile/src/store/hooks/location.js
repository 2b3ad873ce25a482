import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { positionPermission, readPosition } from '../../gateways/position';
import { localError } from '../../language';
import { useClearLocationMutation, useSetLocationMutation } from '../api/account';
import { useOffline, usePreference } from './device';
import { useAccount } from './reads';

const DENIED = localError('denied', 'location.denied');
const DENIED_HERE = localError('denied', 'location.deniedHere');
const NO_FIX = localError('no_fix', 'location.noFix');

const cellOf = (profile) =>
  typeof profile?.geoLat === 'number' ? `${profile.geoLat},${profile.geoLng}` : null;

/** The account's position, and the last one that this device gave. */
function useCells() {
  const [given, setGiven] = usePreference('givenPosition');
  return { cell: cellOf(useAccount().data?.profile), given, setGiven };
}

/** `turnOn` and `turnOff` resolve to whether they worked; if not, `problem` says why. */
export function useLocation() {
  const { cell, given, setGiven } = useCells();
  const [save] = useSetLocationMutation();
  const [clear] = useClearLocationMutation();
  const [status, setStatus] = useState({ busy: false, problem: null });

  async function readAndSave() {
    const position = await readPosition();
    if (!position && cell && cell !== given) return { error: DENIED_HERE };
    if (!position) {
      if (cell) await clear();
      return { error: DENIED };
    }
    const answer = await save(position);
    if (answer.data) setGiven(cellOf(answer.data));
    return answer;
  }

  async function attempt(job) {
    setStatus({ busy: true, problem: null });
    const { error = null } = await job().catch(() => ({ error: NO_FIX }));
    setStatus({ busy: false, problem: error });
    return !error;
  }

  return {
    isOn: Boolean(cell),
    ...status,
    turnOn: () => attempt(readAndSave),
    turnOff: () => attempt(clear),
  };
}

/** Erases the position that this device gave once its permission is taken away, outside the app. */
export function useLocationRevocation() {
  const { cell, given, setGiven } = useCells();
  const inFront = useSelector((state) => state.connection.inFront);
  // The device's copy of the account may name a position that another device has since replaced.
  const { isSuccess, isFetching } = useAccount();
  const offline = useOffline();
  const current = inFront && !offline && isSuccess && !isFetching;
  const [clear] = useClearLocationMutation();
  useEffect(() => {
    if (!cell || !current) return;
    positionPermission().then((permission) => {
      // The app asks for the permission only to give a position. So a device that has it and no record,
      // as after an update or a new sign-in, is the one that gave it.
      if (permission === 'granted' && !given) setGiven(cell);
      if (permission === 'denied' && given === cell) clear();
    });
  }, [cell, given, current, setGiven, clear]);
}
