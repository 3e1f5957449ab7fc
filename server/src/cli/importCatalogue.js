import path from 'node:path';
import { CatalogueError } from '../catalogue/CatalogueError.js';
import { loadStorageConfig } from '../config.js';
import { createPool } from '../database.js';
import { importCatalogue, prepareCatalogue } from '../services/catalogueImportService.js';
import { createStorage } from '../storage.js';

const USAGE = `Usage: npm run import-catalogue -- <manifest> [image_directory]
image_directory defaults to the directory of the manifest.`;

function parseSource(commandArguments) {
  const [manifestPath, imageDirectory, ...extraArguments] = commandArguments;
  if (!manifestPath || manifestPath.startsWith('-') || extraArguments.length > 0) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the package's directory; INIT_CWD is where the command was typed.
  const resolvePath = (relativePath) => path.resolve(process.env.INIT_CWD ?? '.', relativePath);
  return {
    manifestPath: resolvePath(manifestPath),
    imageDirectory: resolvePath(imageDirectory ?? path.dirname(manifestPath)),
  };
}

function printSummary({ version, addedImages, replacedImages, removedIds }) {
  addedImages.forEach((image) => console.log(`Added ${image.id}`));
  replacedImages.forEach((image) => console.log(`Replaced ${image.id}`));
  removedIds.forEach((id) => console.log(`Removed ${id}`));
  console.log(
    `Catalogue version ${version}: ${addedImages.length} added, ` +
      `${replacedImages.length} replaced, ${removedIds.length} removed.`,
  );
}

try {
  const source = parseSource(process.argv.slice(2));
  const { databaseUrl, storageDirectory } = loadStorageConfig();
  const dependencies = { pool: createPool(databaseUrl), storage: createStorage(storageDirectory) };
  await prepareCatalogue(dependencies);
  printSummary(await importCatalogue(dependencies, source));
  await dependencies.pool.end();
} catch (error) {
  console.error(error.message || error.code);
  if (error instanceof CatalogueError) console.error('Nothing was changed.');
  process.exit(1);
}
