const FORMAT_VERSION = 1;

function formatSessionStart(session) {
  const json = JSON.stringify({
    id: session.id,
    farmId: session.farmId,
    farm: session.farmName,
    batchId: session.batchId,
    date: session.date,
    context: session.context,
    assessor: session.authorName,
    status: session.status,
    organs: session.organs,
    lungMethod: session.lungMethod,
    conclusion: session.conclusion,
  });
  return `${json.slice(0, -1)},"pigs":[`;
}

function formatPig({ id, pigNo, notes, scores }) {
  return JSON.stringify({ id, pigNo, notes, ...scores });
}

/** Returns a function that puts each element of a streamed array on its own line. */
function createElementSeparator() {
  let elementCount = 0;
  return (json) => (elementCount++ === 0 ? '\n' : ',\n') + json;
}

/** Writes `{ formatVersion, sessions: [{ ..., pigs }] }` without holding it in memory. */
export async function writeJson({ sessions, forEachPigPage, write }) {
  const separateSession = createElementSeparator();
  await write(`{"formatVersion":${FORMAT_VERSION},"sessions":[`);
  for (const session of sessions) {
    const separatePig = createElementSeparator();
    await write(separateSession(formatSessionStart(session)));
    await forEachPigPage(session, (pigs) => write(pigs.map(formatPig).map(separatePig).join('')));
    await write(']}');
  }
  await write(']}\n');
}
