/** In characters. Each write is a native call, so small texts are collected first. */
const CHUNK_LENGTH = 256 * 1024;

async function writeInChunks(writer, writeContent) {
  let chunk = '';
  await writeContent(async (text) => {
    if (chunk.length >= CHUNK_LENGTH) {
      await writer.write(chunk);
      chunk = '';
    }
    chunk += text;
  });
  await writer.write(chunk);
}

/** Runs `writeContent(write)`. The file appears at `path` only if all of it was written. */
export async function writeFileAtomically(files, path, writeContent) {
  const partialPath = `${path}.partial`;
  try {
    const writer = await files.openWriter(partialPath);
    await writeInChunks(writer, writeContent).finally(() => writer.close());
    await files.move(partialPath, path);
  } catch (error) {
    await files.remove(partialPath);
    throw error;
  }
}
