// Reads a PDF from standard input and prints each page's text, size and image count as JSON.
// It runs as its own process because PDF.js loads ES modules at run time, which Jest cannot.
import { buffer } from 'node:stream/consumers';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';

const pdf = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), { verbosity: 0 });
const { text: pageTexts } = await extractText(pdf);

async function describePage(text, index) {
  const { width, height } = (await pdf.getPage(index + 1)).getViewport({ scale: 1 });
  const images = await extractImages(pdf, index + 1);
  return { text: text.replace(/\s+/g, ' '), width, height, imageCount: images.length };
}

console.log(JSON.stringify(await Promise.all(pageTexts.map(describePage))));
