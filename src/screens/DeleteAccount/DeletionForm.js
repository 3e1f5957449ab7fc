import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useApiForm } from '../hooks/useApiForm';
import { useRootStore } from '../hooks/useRootStore';
import { useWorkspace } from '../hooks/useWorkspace';
import { CurrentPasswordField } from '../common/accountFields';
import { ApiFormScreen } from '../common/ApiFormScreen';
import { DeletionSummary } from './DeletionSummary';
import { SharedFarms } from './SharedFarms';
import { SharedSessionsChoice } from './SharedSessionsChoice';

export function DeletionForm({ preview, onPreviewStale }) {
  const { t } = useTranslation();
  const { authStore } = useRootStore();
  const { email } = useWorkspace().getUser();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAccount({ password, anonymizeSharedSessions }) {
    try {
      await authStore.deleteAccount({ password, anonymizeSharedSessions });
    } catch (error) {
      if (error.code === 'shared_sessions_choice_required') onPreviewStale();
      throw error;
    }
  }

  const form = useApiForm({
    defaultValues: { password: '' },
    onSubmit: deleteAccount,
    fieldsByErrorCode: { wrong_password: 'password' },
  });
  const requestConfirmation = () => form.handleSubmit(() => setIsConfirming(true))();

  function confirmDeletion() {
    setIsConfirming(false);
    form.submit();
  }

  return (
    <ApiFormScreen
      title={t('account.delete.title')}
      form={form}
      submitButton={{
        label: t('account.delete.submit'),
        variant: 'danger',
        onPress: requestConfirmation,
      }}
    >
      <DeletionSummary preview={preview} />
      {preview.sharedFarms.length > 0 && (
        <SharedFarms farms={preview.sharedFarms} onTransferred={onPreviewStale} />
      )}
      {preview.sharedSessionCount > 0 && (
        <SharedSessionsChoice control={form.control} sessionCount={preview.sharedSessionCount} />
      )}
      <CurrentPasswordField
        {...form.getFieldProps('password')}
        hint={t('account.delete.passwordHint')}
        onSubmitEditing={requestConfirmation}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('account.delete.confirmTitle')}
          message={t('account.delete.confirmMessage', { email })}
          confirmLabel={t('account.delete.confirm')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ApiFormScreen>
  );
}
