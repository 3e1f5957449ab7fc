import Papa from 'papaparse';
import { writeExport } from '../../src/reports/export/writeExport';

export const EXPORT_PATH = '/cache/export';

/** Exports every session of `workspace`, and resolves to the text of the file. */
export async function exportText(workspace, options) {
  const { platform, exportRepository, sessionRepository } = workspace;
  await writeExport({
    files: platform.files,
    exportRepository,
    sessions: await sessionRepository.listSessions(),
    language: 'en',
    path: EXPORT_PATH,
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });
  return Buffer.from(platform.controls.fileSystem.readFile(EXPORT_PATH)).toString();
}

/** Returns an object of strings per row. Throws if a row does not match the header. */
export function parseCsv(text, delimiter = ',') {
  const options = { delimiter, newline: '\r\n', header: true, skipEmptyLines: true };
  const { data, errors } = Papa.parse(text, options);
  if (errors.length > 0) {
    throw new Error(`Invalid CSV in row ${errors[0].row}: ${errors[0].message}`);
  }
  return data;
}
