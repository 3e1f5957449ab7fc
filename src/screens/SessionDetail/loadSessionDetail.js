export async function loadSessionDetail(workspace, sessionId) {
  const session = await workspace.sessionRepository.getSession(sessionId);
  if (session === null) {
    return null;
  }
  const [results, duplicates, photos] = await Promise.all([
    workspace.statisticsRepository.getSessionResults(session),
    workspace.pigRepository.listDuplicateNumbers(sessionId),
    workspace.photoRepository.listSessionPhotos(sessionId),
  ]);
  return { session, results, duplicates, photos };
}
