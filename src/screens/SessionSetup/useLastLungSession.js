import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';

const SEARCHED_SESSION_COUNT = 10;

async function findLastLungSession(sessionRepository, { farmId, sessionId }) {
  const sessions = farmId
    ? await sessionRepository.listSessions({ farmId, limit: SEARCHED_SESSION_COUNT })
    : [];
  return sessions.find((session) => session.lungMethod !== null && session.id !== sessionId);
}

/** The latest session with lungs, other than `sessionId`, of the farm that the form has chosen. */
export function useLastLungSession({ control, sessionId }) {
  const { sessionRepository } = useWorkspace();
  const farmId = useWatch({ control, name: 'farmId' });
  return useLiveQuery(
    useCallback(
      () => findLastLungSession(sessionRepository, { farmId, sessionId }),
      [sessionRepository, farmId, sessionId],
    ),
  ).data;
}
