import { readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';

const TILES_PER_SHEET = 4;
const STYLE = `
  body { display: inline-flex; align-items: flex-start; gap: 16px; margin: 0; padding: 16px; background: #c9d3d0; }
  figure { margin: 0; font: bold 14px/2 sans-serif; }
  img { display: block; max-width: 410px; }`;

async function createTile(path, outputDirectory) {
  const source = `data:image/png;base64,${await readFile(path, 'base64')}`;
  return `<figure><figcaption>${relative(outputDirectory, path)}</figcaption><img src="${source}"></figure>`;
}

/** Tiles the PNG files at `paths` into sheets, and returns the paths of the sheets. */
export async function writeContactSheets({ browser, paths, outputDirectory, name }) {
  const page = await browser.newPage();
  const sheetPaths = [];
  for (let index = 0; index < paths.length; index += TILES_PER_SHEET) {
    const tiles = paths
      .slice(index, index + TILES_PER_SHEET)
      .map((path) => createTile(path, outputDirectory));
    await page.setContent(`<style>${STYLE}</style>${(await Promise.all(tiles)).join('')}`);
    sheetPaths.push(join(outputDirectory, 'sheets', `${name}-${sheetPaths.length + 1}.png`));
    await page.locator('body').screenshot({ path: sheetPaths.at(-1) });
  }
  await page.close();
  return sheetPaths;
}
