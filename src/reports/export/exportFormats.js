import { writeJson } from './writeJson';
import { writeLongCsv } from './writeLongCsv';
import { writeWideCsv } from './writeWideCsv';

export const EXPORT_FORMATS = {
  longCsv: { fileSuffix: '_long.csv', mimeType: 'text/csv', writeContent: writeLongCsv },
  wideCsv: { fileSuffix: '_wide.csv', mimeType: 'text/csv', writeContent: writeWideCsv },
  json: { fileSuffix: '.json', mimeType: 'application/json', writeContent: writeJson },
};
