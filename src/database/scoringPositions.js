export function createPositionStatement({ sessionId, pigId, pigNo, skippedOrgans = [] }) {
  return [
    `INSERT OR REPLACE INTO ScoringPosition (sessionId, pigId, pigNo, skippedOrgans)
     VALUES (?, ?, ?, ?)`,
    [sessionId, pigId, pigNo, JSON.stringify(skippedOrgans)],
  ];
}

export function toPosition({ sessionId, pigId, pigNo, skippedOrgans }) {
  return { sessionId, pigId, pigNo, skippedOrgans: JSON.parse(skippedOrgans) };
}
