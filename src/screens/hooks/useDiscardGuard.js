import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { DiscardDialog } from '../../components/DiscardDialog';

/**
 * Asks before the user leaves a screen while `hasChanges`. Render `discardDialog`, and call
 * `disableGuard()` after a save, before navigating away. `texts` replaces the dialog's own.
 */
export function useDiscardGuard(hasChanges, texts) {
  const navigation = useNavigation();
  const isEnabledRef = useRef(true);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isEnabledRef.current) {
      setBlockedAction(data.action);
    } else {
      navigation.dispatch(data.action);
    }
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return {
    disableGuard: () => {
      isEnabledRef.current = false;
    },
    discardDialog: blockedAction && (
      <DiscardDialog
        {...texts}
        onDiscard={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
