import { Modal } from 'react-native';

/**
 * An edge-to-edge native modal, transparent by default. Android's Back calls `onClose`.
 * @param {import('react-native').ModalProps & {
 *   isVisible: boolean,
 *   onClose: () => void,
 *   label: string,
 * }} props
 */
export default function ModalWindow({ isVisible, onClose, label, ...props }) {
  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      aria-label={label}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      {...props}
    />
  );
}
