import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAsyncAction } from '../hooks/useAsyncAction';

/** A `ConfirmDialog` that closes once `onConfirm` has succeeded, and otherwise says why it failed. */
export function ActionDialog({ onConfirm, onClose, ...dialogProps }) {
  const action = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={action.isRunning}
      errorMessage={action.errorMessage}
      onConfirm={action.run}
      onCancel={onClose}
    />
  );
}
