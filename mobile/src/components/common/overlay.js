import { useEffect, useState } from 'react';
import { Modal } from 'react-native';
import { watched } from '../../deviceSettings';
import { BehindLock, useIsLocked } from './behindLock';

const open = watched(0);

export const useIsOverlaid = () => open.useValue() > 0;

/** A clear layer over the whole window, the system's bars included. */
export function Overlay({ label, onClose, children }) {
  useEffect(() => {
    open.set(open.get() + 1);
    return () => open.set(open.get() - 1);
  }, []);
  // One that opened behind the lock would lie over it, so it waits.
  const locked = useIsLocked();
  const [waiting, setWaiting] = useState(locked);
  if (waiting && !locked) setWaiting(false);
  if (waiting) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <BehindLock>{children}</BehindLock>
    </Modal>
  );
}
