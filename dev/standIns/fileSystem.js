export const CACHE_DIRECTORY = '/cache';
const DIRECTORY = 'directory';

const getParentPath = (path) => path.slice(0, path.lastIndexOf('/'));
const isWithin = (path, root) => path === root || path.startsWith(`${root}/`);

/**
 * A synchronous in-memory file system. `entries` maps a path to its bytes or to 'directory'.
 * `onChange(path, entry)` reports each change, with `entry` undefined for a removal.
 */
export function createFileSystem({ entries = new Map(), onChange = () => {} } = {}) {
  function setEntry(path, entry) {
    entries.set(path, entry);
    onChange(path, entry);
  }

  function listTree(root) {
    return [...entries].filter(([path]) => isWithin(path, root));
  }

  function assertParentExists(path) {
    const parentPath = getParentPath(path);
    if (parentPath !== '' && entries.get(parentPath) !== DIRECTORY) {
      throw new Error(`ENOENT: directory ${parentPath} does not exist`);
    }
  }

  function readFile(path) {
    const entry = entries.get(path);
    if (!entry || entry === DIRECTORY) throw new Error(`ENOENT: file ${path} does not exist`);
    return entry;
  }

  function writeFile(path, bytes) {
    assertParentExists(path);
    setEntry(path, bytes);
  }

  function makeDirectory(path) {
    if (path === '' || entries.has(path)) return;
    makeDirectory(getParentPath(path));
    setEntry(path, DIRECTORY);
  }

  function remove(root) {
    for (const [path] of listTree(root)) {
      entries.delete(path);
      onChange(path, undefined);
    }
  }

  function move(from, to) {
    if (!entries.has(from)) throw new Error(`ENOENT: ${from} does not exist`);
    assertParentExists(to);
    const tree = listTree(from);
    remove(from);
    remove(to);
    tree.forEach(([path, entry]) => setEntry(to + path.slice(from.length), entry));
  }

  return {
    exists: (path) => entries.has(path),
    listFiles: (root = '') =>
      listTree(root).flatMap(([path, entry]) => (entry === DIRECTORY ? [] : path)),
    listDirectory: (directory) =>
      [...entries.keys()]
        .filter((path) => getParentPath(path) === directory)
        .map((path) => path.slice(directory.length + 1)),
    readFile,
    writeFile,
    makeDirectory,
    remove,
    move,
  };
}
