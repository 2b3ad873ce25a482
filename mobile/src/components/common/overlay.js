import { useEffect } from 'react';
import { Modal } from 'react-native';
import { watched } from '../../deviceSettings';

const open = watched(0);

export const useIsOverlaid = () => open.useValue() > 0;

/** A clear layer over the whole window, the system's bars included. */
export function Overlay({ label, onClose, children }) {
  useEffect(() => {
    open.set(open.get() + 1);
    return () => open.set(open.get() - 1);
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
