import { readFileSync, writeFileSync } from 'node:fs';
import '../../test/nativeModules/blobUtil';
import { nativeHtmlToPdf } from '../../test/nativeModules/reactNativeModules';
import { files } from './files';
import { pdf } from './pdf';

let isConverting = false;

nativeHtmlToPdf.convert.mockImplementation(async ({ html }) => {
  if (isConverting) throw new Error('Another PDF conversion is currently in progress');
  isConverting = true;
  await new Promise(setImmediate);
  isConverting = false;
  const filePath = `${files.getCacheDirectory()}/PDF_123.pdf`;
  writeFileSync(filePath, html);
  return { filePath };
});

test.each(['Oak Hill', 'Oak Hill.pdf'])(
  'the fileName "%s" gives Oak Hill.pdf in the cache',
  async (fileName) => {
    expect(await pdf.createPdf({ html: 'a', fileName })).toBe(
      `${files.getCacheDirectory()}/Oak Hill.pdf`,
    );
  },
);

test('pages are white A4 with printed backgrounds', async () => {
  await pdf.createPdf({ html: 'a', fileName: 'a' });
  expect(nativeHtmlToPdf.convert).toHaveBeenCalledWith(
    expect.objectContaining({
      width: 595,
      height: 842,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    }),
  );
});

test('concurrent conversions each produce their own file', async () => {
  const paths = await Promise.all(
    ['a', 'b'].map((name) => pdf.createPdf({ html: name, fileName: name })),
  );
  expect(paths.map((path) => readFileSync(path, 'utf8'))).toEqual(['a', 'b']);
});

test('a failed conversion does not block the next one', async () => {
  nativeHtmlToPdf.convert.mockRejectedValueOnce(new Error('Layout failed'));
  await expect(pdf.createPdf({ html: 'a', fileName: 'a' })).rejects.toThrow('Layout failed');
  expect(await files.exists(await pdf.createPdf({ html: 'b', fileName: 'b' }))).toBe(true);
});
