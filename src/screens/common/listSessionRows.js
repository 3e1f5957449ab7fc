/** Returns `{ session, headline }` for each session that matches `filters`, newest first. */
export async function listSessionRows({ sessionRepository, statisticsRepository }, filters) {
  const sessions = await sessionRepository.listSessions(filters);
  const headlines = await statisticsRepository.listHeadlines(sessions);
  return sessions.map((session) => ({ session, headline: headlines[session.id] }));
}
