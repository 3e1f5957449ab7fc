import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';

const SEARCHED_SESSION_COUNT = 10;

async function findLastLungSession(sessionRepository, { farmId, sessionId }) {
  const sessions = farmId
    ? await sessionRepository.listSessions({ farmId, limit: SEARCHED_SESSION_COUNT })
    : [];
  return sessions.find((session) => session.lungMethod !== null && session.id !== sessionId);
}

/** Explains the method, and warns when the farm's last batch could not be compared with this one. */
export function LungMethodAdvice({ control, sessionId, lungMethod, onChange }) {
  const { t } = useTranslation();
  const { sessionRepository } = useWorkspace();
  const farmId = useWatch({ control, name: 'farmId' });
  const { data: lastSession } = useLiveQuery(
    useCallback(
      () => findLastLungSession(sessionRepository, { farmId, sessionId }),
      [sessionRepository, farmId, sessionId],
    ),
  );

  if (lastSession && lastSession.lungMethod !== lungMethod) {
    const method = t(`domain.lungMethod.${lastSession.lungMethod}`);
    return (
      <Banner
        tone="warning"
        message={t('sessionSetup.differentMethod', { farm: lastSession.farmName, method })}
        action={{
          label: t('sessionSetup.useSameMethod'),
          onPress: () => onChange(lastSession.lungMethod),
        }}
      />
    );
  }
  const sentences = [
    t(`sessionSetup.methodSummary.${lungMethod}`),
    lastSession && t('sessionSetup.sameMethod', { farm: lastSession.farmName }),
  ];
  return <Banner message={sentences.filter(Boolean).join(' ')} />;
}
