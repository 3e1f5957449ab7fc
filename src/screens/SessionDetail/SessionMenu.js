import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../components/OverflowMenu';
import { getSessionTitle, isSessionEditable } from '../../domain/sessions';
import { ROUTES } from '../../navigation/routes';
import { useWorkspace } from '../hooks/useWorkspace';
import { ActionDialog } from '../common/ActionDialog';

export function SessionMenu({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sessionRepository } = useWorkspace();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteSession() {
    await sessionRepository.deleteSession(session.id);
    navigation.goBack();
  }

  const items = [
    isSessionEditable(session) && {
      label: t('results.detail.editSession'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate(ROUTES.SessionSetup, { sessionId: session.id }),
    },
    {
      label: t('results.detail.nextBatch'),
      icon: 'skip-next-outline',
      onPress: () => navigation.navigate(ROUTES.SessionSetup, { templateSessionId: session.id }),
    },
    {
      label: t('results.detail.deleteSession'),
      icon: 'trash-can-outline',
      isDanger: true,
      onPress: () => setIsConfirming(true),
    },
  ];

  return (
    <>
      <OverflowMenu items={items.filter(Boolean)} />
      {isConfirming && (
        <ActionDialog
          isDestructive
          confirmLabel={t('common.delete')}
          title={t('results.detail.deleteTitle', { title: getSessionTitle(session) })}
          message={
            session.pigCount === 0
              ? t('results.detail.deleteEmptyMessage')
              : t('results.detail.deleteMessage', { count: session.pigCount })
          }
          onConfirm={deleteSession}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
