const MAXIMUM_PART_LENGTH = 25;

// Letters and digits of any script are safe in a path, a file URI and an e-mail attachment name.
// The length limit keeps two parts of four-byte characters below the 255 bytes of a file name.
function sanitizePart(text) {
  const words = text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return Array.from(words.join('-')).slice(0, MAXIMUM_PART_LENGTH).join('').replace(/-$/, '');
}

function joinParts(parts) {
  return ['PluckScore', ...parts.map(sanitizePart)].filter(Boolean).join('_');
}

/** Returns a file name without extension that names the farm, batch and dates of `sessions`. */
export function getFileStem(sessions) {
  const [{ farmId, farmName, batchId, date }] = sessions;
  if (sessions.length === 1) {
    return joinParts([farmName, batchId, date]);
  }
  const dates = sessions.map((session) => session.date).sort();
  const isOneFarm = sessions.every((session) => session.farmId === farmId);
  return joinParts([isOneFarm ? farmName : '', ...new Set([dates[0], dates[dates.length - 1]])]);
}
