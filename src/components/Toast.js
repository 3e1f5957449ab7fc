import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, radius, spacing } from '../styles';
import { Text } from './Text';

const TOAST_DURATION_MS = 3500;
/** Clears a screen's footer and the tab bar. */
const BOTTOM_OFFSET = 140;

const ToastContext = createContext(null);

/** Returns `showToast(message)`, for a short confirmation. A failure belongs in a `Banner`. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message) => setToast({ message }), []);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <View style={styles.toast}>
            <Text variant="label" color="background">
              {toast.message}
            </Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  layer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
}));
