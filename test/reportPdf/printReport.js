import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { printPdf } from '../../dev/services/chromium';
import { ReportStore } from '../../src/stores/ReportStore';

/**
 * Shares the session's report as the app does, and prints its HTML with Chromium. Resolves to the
 * PDF's `pages` (`{ text, width, height, imageCount }`) and its whole `text`.
 */
export async function printReport(workspace, sessionId) {
  const store = new ReportStore(workspace);
  await store.deliverPdf({ report: await store.loadReport(sessionId), destination: 'share' });
  const input = await printPdf(workspace.platform.records.pdfs.at(-1).html);
  const output = execFileSync(process.execPath, [join(__dirname, 'extractPages.mjs')], { input });
  // PDF.js prints a warning about Node before the result.
  const pages = JSON.parse(output.toString().trim().split('\n').at(-1));
  return { pages, text: pages.map(({ text }) => text).join(' ') };
}
