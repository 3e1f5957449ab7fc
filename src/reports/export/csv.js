import Papa from 'papaparse';

export const BYTE_ORDER_MARK = '\uFEFF';
export const LINE_END = '\r\n';

// Papa Parse's own pattern misses text with a line break. Matching leading apostrophes too makes
// the escape reversible: a reader removes one apostrophe wherever the rest matches this pattern.
const FORMULA_START = /^['\s]*[=+\-@\t\r]/;

/**
 * Returns `formatCell(value)` and `formatCells(values)`. Null becomes an empty cell, a boolean 1 or
 * 0, and text that a spreadsheet would evaluate gets a leading apostrophe.
 */
export function createCsvFormatter({ delimiter, decimalMark }) {
  const options = { delimiter, escapeFormulae: FORMULA_START };

  function formatCell(value) {
    if (value === null) {
      return '';
    }
    if (typeof value === 'string') {
      return Papa.unparse([[value]], options);
    }
    return String(Number(value)).replace('.', decimalMark);
  }

  return { formatCell, formatCells: (values) => values.map(formatCell).join(delimiter) };
}

export const STANDARD_DIALECT = { delimiter: ',', decimalMark: '.' };

/** Spreadsheets expect semicolons between cells wherever the decimal mark is a comma. */
export function getSpreadsheetDialect(language) {
  const hasDecimalComma = new Intl.NumberFormat(language).format(0.5).includes(',');
  return hasDecimalComma ? { delimiter: ';', decimalMark: ',' } : STANDARD_DIALECT;
}
