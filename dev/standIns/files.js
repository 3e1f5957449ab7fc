import { strFromU8 } from 'fflate';
import { CACHE_DIRECTORY } from './fileSystem';

/** Stand-in for `platform.files` on a file system from `createFileSystem`. */
export function createFiles({ fileSystem, documentsDirectory }) {
  fileSystem.makeDirectory(documentsDirectory);
  fileSystem.makeDirectory(CACHE_DIRECTORY);

  async function openWriter(path) {
    const chunks = [];
    fileSystem.writeFile(path, new Uint8Array());
    return {
      write: async (text) => void chunks.push(text),
      close: async () => fileSystem.writeFile(path, new TextEncoder().encode(chunks.join(''))),
    };
  }

  return {
    getDocumentsDirectory: () => documentsDirectory,
    getCacheDirectory: () => CACHE_DIRECTORY,
    getUri: (path) => `file://${path}`,
    exists: async (path) => fileSystem.exists(path),
    getSize: async (path) => fileSystem.readFile(path).length,
    makeDirectory: async (path) => fileSystem.makeDirectory(path),
    listDirectory: async (path) => fileSystem.listDirectory(path),
    move: async (from, to) => fileSystem.move(from, to),
    remove: async (path) => fileSystem.remove(path),
    readBase64: async (path) => btoa(strFromU8(fileSystem.readFile(path), true)),
    openWriter,
  };
}
