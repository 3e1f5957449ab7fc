import { loadStorageConfig } from '../config.js';
import { createPool } from '../database.js';
import { rotateEpoch } from '../services/epochService.js';
import { createStorage } from '../storage.js';

try {
  const { databaseUrl, storageDirectory } = loadStorageConfig();
  const pool = createPool(databaseUrl);
  const summary = await rotateEpoch({ pool, storage: createStorage(storageDirectory) });
  await pool.end();
  console.log(`New epoch: ${summary.epoch}. Every user must sign in again.`);
  console.log(`${summary.missingFileCount} of ${summary.photoCount} photos have no stored file.`);
} catch (error) {
  console.error(error.message || error.code);
  process.exit(1);
}
