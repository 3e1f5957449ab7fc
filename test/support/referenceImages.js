import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseManifest } from '../../server/src/catalogue/parseManifest';

const MANIFEST_PATH = join(__dirname, '../../server/catalogue/manifest.yaml');

/** The metadata of the catalogue that the server ships, as its own parser reads it. */
export const SHIPPED_IMAGES = parseManifest(readFileSync(MANIFEST_PATH, 'utf8')).images;

export const getShippedImage = (id) => SHIPPED_IMAGES.find((image) => image.id === id);
