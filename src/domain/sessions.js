export const CONTEXTS = ['slaughter', 'postmortem', 'farm'];
export const STATUSES = ['draft', 'completed'];

export function isSessionEditable(session) {
  return session.status === 'draft' && session.isFarmAccessible;
}

export function getSessionTitle(session) {
  return `${session.farmName} · ${session.batchId}`;
}

export function countPigs(sessions) {
  return sessions.reduce((pigCount, session) => pigCount + session.pigCount, 0);
}
