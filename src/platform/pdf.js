import { generatePDF } from 'react-native-html-to-pdf';
import { files } from './files';

const A4_SIZE_POINTS = { width: 595, height: 842 };
// Only iOS reads this option. Android takes the margins from the document's @page rule.
const PAGE_MARGIN_POINTS = 40;

let previousConversion = Promise.resolve();

async function convertHtml({ html, fileName }) {
  const { filePath } = await generatePDF({
    html,
    ...A4_SIZE_POINTS,
    padding: PAGE_MARGIN_POINTS,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  // The library's own fileName option gains a random suffix on Android.
  const path = `${files.getCacheDirectory()}/${fileName.replace(/\.pdf$/, '')}.pdf`;
  await files.move(filePath, path);
  return path;
}

export const pdf = {
  /** Conversions are queued: Android rejects a concurrent one, and iOS never settles the earlier one. */
  createPdf(options) {
    const conversion = previousConversion.then(() => convertHtml(options));
    previousConversion = conversion.catch(() => {});
    return conversion;
  },
};
