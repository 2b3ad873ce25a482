// When the app locks, and what opens it.
import { MINUTE } from '@left-leaning-dating/rules';
import { AppState, Keyboard } from 'react-native';
import { deviceSetting } from '../../deviceSettings';
import { askForOwner } from '../../gateways/discretion';
import { lockState } from '../common/behindLock';

export const lockWanted = deviceSetting('lock', [true]);
export const coverRefused = deviceSetting('uncovered', [true]);

export async function unlock() {
  // Taking the passcode off a phone needs the passcode, and must not shut its owner out for good.
  if ((await askForOwner()) !== 'refused') lockState.set('open');
}

function lock() {
  lockState.set('locked');
  unlock();
}

/** The first clock can be set back, and the second may stand still while the phone sleeps. */
const clocks = () => [Date.now(), performance.now()];

/** Locks now if the member wants a lock, and after each minute away. Returns what stops it. */
export function startLock() {
  let leftAt = null;
  if (lockWanted.get()) lock();
  const subscription = AppState.addEventListener('change', (state) => {
    // Hidden as it leaves, so that the first frame after a long absence shows nothing.
    if (state === 'background' && lockWanted.get() && lockState.get() === 'open') {
      leftAt = clocks();
      lockState.set('away');
    } else if (state === 'active' && lockState.get() === 'away') {
      const long = clocks().some((now, at) => Math.abs(now - leftAt[at]) >= MINUTE);
      if (!long) return lockState.set('open');
      Keyboard.dismiss();
      lock();
    }
  });
  return () => {
    subscription.remove();
    lockState.set('open');
  };
}
