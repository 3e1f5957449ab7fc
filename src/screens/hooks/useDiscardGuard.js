import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { DiscardDialog } from '../../components/DiscardDialog';

/**
 * Asks before the user leaves a screen while `hasChanges`. Render `discardDialog`, and call
 * `disableGuard()` after a save, before navigating away.
 */
export function useDiscardGuard(hasChanges) {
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
      <DiscardDialog onDiscard={discardChanges} onCancel={() => setBlockedAction(null)} />
    ),
  };
}
