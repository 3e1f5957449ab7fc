import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { createStylesHook } from '../styles';

/** The dimmed modal layer under a sheet or dialog. A tap on it, or Android's back, calls `onClose`. */
export function Overlay({ onClose, style, children }) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView behavior="padding" style={[styles.content, style]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
