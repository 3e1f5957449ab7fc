import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { stringify } from 'yaml';

export function buildEntry(overrides) {
  return {
    file: 'spots.jpg',
    condition: 'milkSpots',
    trueValues: { milkSpotCount: 4 },
    label: 'Four spots',
    caption: 'Four scars on the left lobes.',
    ...overrides,
  };
}

export const formatManifest = (manifest) => stringify({ credit: 'Demo Practice', ...manifest });

let photoCount = 0;

/** Returns a sharp instance whose content differs from that of every earlier call. */
export function createPhoto({ width = 200 + photoCount++, height = 100 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'brown' } }).jpeg();
}

/** Writes a manifest and a photo per entry below `parentDirectory`. `files` overrides contents. */
export async function writeCatalogue(parentDirectory, manifest, files = {}) {
  const imageDirectory = await fs.mkdtemp(path.join(parentDirectory, 'import-'));
  for (const { file } of manifest.images ?? []) {
    const content = file in files ? files[file] : await createPhoto().toBuffer();
    if (content !== null) await fs.writeFile(path.join(imageDirectory, file), content);
  }
  const manifestPath = path.join(imageDirectory, 'manifest.yaml');
  await fs.writeFile(manifestPath, formatManifest(manifest));
  return { manifestPath, imageDirectory };
}
