import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { assertNoProblems, CatalogueError } from './CatalogueError.js';
import { formatEntryName, parseManifest } from './parseManifest.js';

const MEGABYTE = 1_000_000;
const MAXIMUM_MANIFEST_SIZE = 2 * MEGABYTE;
const MAXIMUM_IMAGE_SIZE = 30 * MEGABYTE;
const MAXIMUM_UNCONVERTED_SIZE = 0.3 * MEGABYTE;
const MAXIMUM_PIXEL_COUNT = 64_000_000;
const MAXIMUM_SIDE_LENGTH = 1200;
const IMAGE_FORMATS = ['jpeg', 'png', 'webp', 'tiff'];

async function readLimitedFile(filePath, maximumSize) {
  const { size } = await stat(filePath);
  if (size > maximumSize) throw new Error(`file is larger than ${maximumSize / MEGABYTE} MB`);
  return readFile(filePath);
}

/** Returns an upright WebP for a phone screen, without metadata such as a location. */
async function convertImage(source) {
  const image = sharp(source, { limitInputPixels: MAXIMUM_PIXEL_COUNT });
  const { format, width, height, exif, xmp } = await image.metadata();
  if (!IMAGE_FORMATS.includes(format)) {
    throw new Error(`format ${format} is not one of ${IMAGE_FORMATS.join(', ')}`);
  }
  const isSmall =
    Math.max(width, height) <= MAXIMUM_SIDE_LENGTH && source.length <= MAXIMUM_UNCONVERTED_SIZE;
  if (format === 'webp' && isSmall && !exif && !xmp) {
    // Encoding again would lose quality, so only check that the whole file decodes.
    await image.resize(1).raw().toBuffer();
    return source;
  }
  return image
    .autoOrient()
    .resize(MAXIMUM_SIDE_LENGTH, MAXIMUM_SIDE_LENGTH, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 82 })
    .toBuffer();
}

async function readImage({ file, ...image }, imageDirectory) {
  const source = await readLimitedFile(path.resolve(imageDirectory, file), MAXIMUM_IMAGE_SIZE);
  const content = await convertImage(source);
  const digest = createHash('sha256').update(content).digest('hex').slice(0, 32);
  return { image: { ...image, remoteKey: `${digest}.webp`, byteCount: content.length }, content };
}

async function readManifestText(manifestPath) {
  try {
    const bytes = await readLimitedFile(manifestPath, MAXIMUM_MANIFEST_SIZE);
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new CatalogueError([`manifest: ${error.message}`]);
  }
}

/**
 * Reads and checks a manifest and its files, and writes nothing.
 * Returns `{ images, removedIds, contentByKey }`, or throws a CatalogueError.
 */
export async function readCatalogue({ manifestPath, imageDirectory }) {
  const manifest = parseManifest(await readManifestText(manifestPath));
  const images = [];
  const contentByKey = new Map();
  const problems = [];
  // One file at a time bounds the memory that large photographs take.
  for (const [index, entry] of manifest.images.entries()) {
    try {
      const { image, content } = await readImage(entry, imageDirectory);
      images.push(image);
      contentByKey.set(image.remoteKey, content);
    } catch (error) {
      problems.push(`${formatEntryName(entry, index)}: ${error.message}`);
    }
  }
  assertNoProblems(problems);
  return { images, removedIds: manifest.removedIds, contentByKey };
}
