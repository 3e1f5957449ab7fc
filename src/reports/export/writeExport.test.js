import { EXPORT_PATH, exportText } from '../../../test/support/exports';
import { createPigs, createSession } from '../../../test/support/factories';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';

let workspace;

beforeEach(async () => {
  workspace = await openTestWorkspace();
  await createPigs(workspace, await createSession(workspace), Array(1200).fill({}));
});

const listFiles = () => workspace.platform.controls.fileSystem.listFiles('/cache');

/** Replaces methods of the next file writer. */
function overrideWriter(getOverrides) {
  const { files } = workspace.platform;
  const { openWriter } = files;
  jest.spyOn(files, 'openWriter').mockImplementationOnce(async (path) => {
    const writer = await openWriter(path);
    return { ...writer, ...getOverrides(writer) };
  });
}

test('leaves only the finished file', async () => {
  await exportText(workspace, { format: 'longCsv' });

  expect(listFiles()).toEqual([EXPORT_PATH]);
});

test('reports the number of pigs written after each page', async () => {
  const onProgress = jest.fn();

  await exportText(workspace, { format: 'longCsv', onProgress });

  expect(onProgress.mock.calls).toEqual([[500], [1000], [1200]]);
});

test('starts writing before it has read the last page', async () => {
  const events = [];
  overrideWriter(() => ({ write: async () => events.push('write') }));

  await exportText(workspace, { format: 'longCsv', onProgress: (count) => events.push(count) });

  expect(events.indexOf('write')).toBeLessThan(events.indexOf(1000));
});

test('joins the pages of a session into one JSON array', async () => {
  const { sessions } = JSON.parse(await exportText(workspace, { format: 'json' }));

  expect(sessions[0].pigs).toHaveLength(1200);
});

test('stops at the next page and leaves no file when aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const result = exportText(workspace, { format: 'json', signal: controller.signal, onProgress });

  await expect(result).rejects.toThrow('aborted');
  expect(onProgress).toHaveBeenCalledTimes(1);
  expect(listFiles()).toEqual([]);
});

test.each(['write', 'close'])('leaves no file when %s fails', async (methodName) => {
  overrideWriter(() => ({ [methodName]: () => Promise.reject(new Error('Disk full')) }));

  await expect(exportText(workspace, { format: 'longCsv' })).rejects.toThrow('Disk full');
  expect(listFiles()).toEqual([]);
});
