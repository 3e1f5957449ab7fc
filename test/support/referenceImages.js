import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const PRINT_IMAGES_SCRIPT = `
  import { readFileSync } from 'node:fs';
  import { parseManifest } from './src/catalogue/parseManifest.js';
  console.log(JSON.stringify(parseManifest(readFileSync('catalogue/manifest.yaml', 'utf8')).images));
`;

/**
 * The metadata of the catalogue that the server ships. Its parser runs in a process of its own,
 * because the React Native preset would resolve the browser builds of the server's packages.
 */
export const SHIPPED_IMAGES = JSON.parse(
  execFileSync(process.execPath, ['--input-type=module', '--eval', PRINT_IMAGES_SCRIPT], {
    cwd: join(__dirname, '../../server'),
  }),
);

export const getShippedImage = (id) => SHIPPED_IMAGES.find((image) => image.id === id);
