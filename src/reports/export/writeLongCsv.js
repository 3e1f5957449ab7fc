import { BYTE_ORDER_MARK, createCsvFormatter, LINE_END, STANDARD_DIALECT } from './csv';
import { SCORE_FIELDS } from './scoreFields';

const HEADER = 'sessionId,batchId,pigNo,organ,field,value,farm,date,context,assessor,pigId';

const { formatCell, formatCells } = createCsvFormatter(STANDARD_DIALECT);

// The cells that a session's rows share are formatted once, not once per row.
function createPigFormatter(session) {
  const leadingCells = formatCells([session.id, session.batchId]);
  const trailingCells = formatCells([
    session.farmName,
    session.date,
    session.context,
    session.authorName,
  ]);

  return function formatPig(pig) {
    const rowStart = `${leadingCells},${pig.pigNo}`;
    const rowEnd = `${trailingCells},${pig.id}${LINE_END}`;
    const formatRow = (organ, field, value) =>
      `${rowStart},${organ},${field},${formatCell(value)},${rowEnd}`;

    const rows = SCORE_FIELDS.filter(({ organ }) => pig.scores[organ] !== null).map(
      ({ organ, field, getValue }) => formatRow(organ, field, getValue(pig.scores[organ])),
    );
    if (pig.notes !== null) {
      rows.push(formatRow('pig', 'notes', pig.notes));
    }
    return rows.join('');
  };
}

/** Writes one row per pig, organ and field. The file is the same in every language. */
export async function writeLongCsv({ sessions, forEachPigPage, write }) {
  await write(BYTE_ORDER_MARK + HEADER + LINE_END);
  for (const session of sessions) {
    const formatPig = createPigFormatter(session);
    await forEachPigPage(session, (pigs) => write(pigs.map(formatPig).join('')));
  }
}
