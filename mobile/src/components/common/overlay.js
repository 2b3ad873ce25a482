import { Modal } from 'react-native';

/** A clear layer over the whole window, the system's bars included. */
export const Overlay = ({ label, onClose, children }) => (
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
