/** Reads what scoring shows. `pig` is null when `pigId` is undefined or that pig is deleted. */
export async function readScoringRecords({ sessionRepository, pigRepository }, sessionId, pigId) {
  const [session, pigNumbers, pig] = await Promise.all([
    sessionRepository.getSession(sessionId),
    pigRepository.listPigNumbers(sessionId),
    pigId ? pigRepository.getPig(pigId) : null,
  ]);
  return { session, pigNumbers, pig };
}
