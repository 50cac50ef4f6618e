import { Modal } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ThemeScope } from '../theme/ThemeScope';
import { SheetFrame } from './SheetFrame';

/**
 * A bottom sheet that is open while mounted, and stays above the keyboard. It covers dialogs and
 * toasts, so close it before showing one.
 */
export function Sheet({ onClose, ...frameProps }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <SheetFrame onClose={onClose} {...frameProps} />
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
