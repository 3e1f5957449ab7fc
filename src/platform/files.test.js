import { readFileSync, writeFileSync } from 'node:fs';
import { nativeBlobUtil } from '../../test/nativeModules/blobUtil';
import { OPERATING_SYSTEMS, setOperatingSystem } from '../../test/nativeModules/operatingSystem';
import { files } from './files';

const getPath = (name) => `${files.getDocumentsDirectory()}/${name}`;

function createFile(name, text = name) {
  writeFileSync(getPath(name), text);
  return getPath(name);
}

describe.each(OPERATING_SYSTEMS)('files on %s', (operatingSystem) => {
  beforeEach(() => setOperatingSystem(operatingSystem));

  test('makeDirectory accepts a directory that exists', async () => {
    await Promise.all([files.makeDirectory(getPath('a/b')), files.makeDirectory(getPath('a/b'))]);
    expect(await files.listDirectory(getPath('a'))).toEqual(['b']);
  });

  test('makeDirectory rejects when a file has that path', async () => {
    await expect(files.makeDirectory(createFile('a'))).rejects.toThrow('already exists');
  });

  test('listDirectory returns no names for a missing directory', async () => {
    expect(await files.listDirectory(getPath('missing'))).toEqual([]);
  });

  test('remove accepts a missing path', async () => {
    await expect(files.remove(getPath('missing'))).resolves.toBeUndefined();
  });

  test('remove rejects when the file remains', async () => {
    nativeBlobUtil.unlink.mockImplementationOnce((_path, callback) =>
      callback('Permission denied'),
    );
    await expect(files.remove(createFile('a'))).rejects.toThrow('Permission denied');
  });

  test('move replaces the destination', async () => {
    await files.move(createFile('new'), createFile('old'));
    expect(readFileSync(getPath('old'), 'utf8')).toBe('new');
  });

  test('move keeps the destination when the source is missing', async () => {
    await expect(files.move(getPath('missing'), createFile('old'))).rejects.toThrow(
      'does not exist',
    );
    expect(await files.exists(getPath('old'))).toBe(true);
  });
});

test('getSize returns a number of bytes', async () => {
  expect(await files.getSize(createFile('a', 'Søren'))).toBe(6);
});

test('readBase64 encodes the content', async () => {
  expect(await files.readBase64(createFile('a', 'pig'))).toBe('cGln');
});

test('getUri escapes characters that a URL parser would interpret', () => {
  expect(files.getUri('/cache/Søren #1 50%?.pdf')).toBe(
    'file:///cache/S%C3%B8ren%20%231%2050%25%3F.pdf',
  );
});

test('a writer stores each chunk as exact UTF-8', async () => {
  const writer = await files.openWriter(getPath('export.csv'));
  await writer.write('\uFEFFfarm\r\n');
  await writer.write('Søren 🐖\0');
  await writer.close();
  expect(readFileSync(getPath('export.csv'), 'utf8')).toBe('\uFEFFfarm\r\nSøren 🐖\0');
});

test('a writer rejects on close when a write was silently dropped', async () => {
  nativeBlobUtil.writeChunk.mockImplementationOnce((_streamId, _data, callback) => callback());
  const writer = await files.openWriter(getPath('export.csv'));
  await writer.write('farm');
  await expect(writer.close()).rejects.toThrow('Wrote 0 of 4 bytes');
});
