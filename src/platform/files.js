import { strFromU8 } from 'fflate';
import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

async function getSize(path) {
  const { size } = await fs.stat(path);
  return size;
}

async function makeDirectory(path) {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (!(await fs.isDir(path))) {
      throw error;
    }
  }
}

async function listDirectory(path) {
  return (await fs.exists(path)) ? fs.ls(path) : [];
}

async function remove(path) {
  try {
    await fs.unlink(path);
  } catch (error) {
    if (await fs.exists(path)) {
      throw error;
    }
  }
}

async function move(sourcePath, destinationPath) {
  if (!(await fs.exists(sourcePath))) {
    throw new Error(`Cannot move ${sourcePath}: the file does not exist`);
  }
  // iOS does not replace an existing destination.
  await remove(destinationPath);
  await fs.mv(sourcePath, destinationPath);
}

async function openWriter(path) {
  // Base64 keeps the bytes exact: a native string conversion can drop a byte order mark or a NUL.
  const stream = await fs.writeStream(path, 'base64');
  const encoder = new TextEncoder();
  let expectedSize = 0;

  return {
    async write(text) {
      const bytes = encoder.encode(text);
      expectedSize += bytes.length;
      await stream.write(btoa(strFromU8(bytes, true)));
    },

    // iOS only logs a failed write, so the file size is the sole evidence of a full disk.
    async close() {
      await stream.close();
      const size = await getSize(path);
      if (size !== expectedSize) {
        throw new Error(`Wrote ${size} of ${expectedSize} bytes to ${path}`);
      }
    },
  };
}

/** Paths are absolute and have no `file://` prefix. */
export const files = {
  getDocumentsDirectory: () => fs.dirs.DocumentDir,
  getCacheDirectory: () => fs.dirs.CacheDir,
  getUri: (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`,
  exists: (path) => fs.exists(path),
  readBase64: (path) => fs.readFile(path, 'base64'),
  getSize,
  makeDirectory,
  listDirectory,
  move,
  remove,
  openWriter,
};
