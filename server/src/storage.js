import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

function ignoreMissingFile(error) {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** The only module that touches stored files. A key is a relative path such as `photos/ab/ab12.jpg`. */
export function createStorage(directory) {
  const rootDirectory = path.resolve(directory);

  function resolvePath(key) {
    const filePath = path.resolve(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep)) {
      throw new Error(`Storage key "${key}" resolves outside the storage directory`);
    }
    return filePath;
  }

  return {
    /** Creates the directory if needed, and rejects if it is not writable. */
    async prepareDirectory() {
      await fs.mkdir(rootDirectory, { recursive: true });
      await fs.access(rootDirectory, fs.constants.W_OK);
    },

    /** Atomic: a reader sees the whole file or none of it. */
    async writeFile(key, content) {
      const filePath = resolvePath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await fs.mkdir(path.dirname(filePath), { recursive: true });
      try {
        await fs.writeFile(temporaryPath, content, { flush: true });
        await fs.rename(temporaryPath, filePath);
      } finally {
        await fs.rm(temporaryPath, { force: true });
      }
    },

    /** Resolves to the content, or null if the file does not exist. */
    async readFile(key) {
      return fs.readFile(resolvePath(key)).catch(ignoreMissingFile);
    },

    async hasFile(key) {
      return (await fs.stat(resolvePath(key)).catch(ignoreMissingFile)) !== null;
    },

    async removeFiles(keys) {
      await Promise.all(keys.map((key) => fs.rm(resolvePath(key), { force: true })));
    },
  };
}
