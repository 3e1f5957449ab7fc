import { BYTE_ORDER_MARK, createCsvFormatter, getSpreadsheetDialect, LINE_END } from './csv';
import { SCORE_FIELDS } from './scoreFields';

const COLUMN_NAMES = [
  'farm',
  'date',
  'context',
  'assessor',
  'batchId',
  'pigNo',
  ...SCORE_FIELDS.map(({ organ, field }) => `${organ}_${field}`),
  'pig_notes',
  'sessionId',
  'pigId',
];

function listValues(session, pig) {
  const { farmName, date, context, authorName, batchId } = session;
  const scoreValues = SCORE_FIELDS.map(({ organ, getValue }) =>
    pig.scores[organ] === null ? null : getValue(pig.scores[organ]),
  );
  return [
    farmName,
    date,
    context,
    authorName,
    batchId,
    pig.pigNo,
    ...scoreValues,
    pig.notes,
    session.id,
    pig.id,
  ];
}

/** Writes one row per pig, with the list separator and decimal mark of `language`. */
export async function writeWideCsv({ sessions, forEachPigPage, write, language }) {
  const { formatCells } = createCsvFormatter(getSpreadsheetDialect(language));
  await write(BYTE_ORDER_MARK + formatCells(COLUMN_NAMES) + LINE_END);
  for (const session of sessions) {
    const formatPig = (pig) => formatCells(listValues(session, pig)) + LINE_END;
    await forEachPigPage(session, (pigs) => write(pigs.map(formatPig).join('')));
  }
}
