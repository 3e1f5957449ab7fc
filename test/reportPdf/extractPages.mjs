// Reads a PDF from standard input and prints each page's text, size and image count as JSON.
// It runs as its own process because PDF.js loads ES modules at run time, which Jest cannot.
import { buffer } from 'node:stream/consumers';
import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';

const { OPS } = await getResolvedPDFJS();
const pdf = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), {
  stopAtErrors: true,
  verbosity: 0,
});
const { text: pageTexts } = await extractText(pdf);

async function describePage(text, index) {
  const page = await pdf.getPage(index + 1);
  const { width, height } = page.getViewport({ scale: 1 });
  const { fnArray: operators } = await page.getOperatorList();
  const imageCount = operators.filter((operator) => operator === OPS.paintImageXObject).length;
  return { text: text.replace(/\s+/g, ' '), width, height, imageCount };
}

console.log(JSON.stringify(await Promise.all(pageTexts.map(describePage))));
