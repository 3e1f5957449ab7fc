import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPreview } from '../../../dev/preview/previewServer';

/** Builds the preview once for all workers, which inherit the environment variable. */
export default async function buildSharedPreview() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'pluckscore-preview-'));
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
  await buildPreview({ outputDirectory });
  return () => rm(outputDirectory, { recursive: true });
}
