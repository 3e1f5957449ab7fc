import { writeFileSync } from 'node:fs';
import { nativeBlobUtil, waitForRequest } from '../../test/nativeModules/blobUtil';
import { files } from './files';
import { transfers } from './transfers';

const url = 'https://api.pluckscore.example/photos/1';
const headers = { Authorization: 'Bearer token' };
const path = `${files.getCacheDirectory()}/photo.jpg`;

async function startTransfer(method, options) {
  const pendingRequest = waitForRequest();
  const result = transfers[method]({ url, path, headers, ...options });
  return { result, request: await pendingRequest };
}

beforeEach(() => {
  jest.useFakeTimers();
  writeFileSync(path, 'jpeg');
});

afterEach(() => jest.useRealTimers());

test('uploadFile sends the file as the body of a PUT request', async () => {
  const { request } = await startTransfer('uploadFile');
  expect(request.parameters).toEqual({
    method: 'PUT',
    url,
    headers,
    body: `ReactNativeBlobUtil-file://${path}`,
  });
});

test('uploadFile resolves with the status and body of an error response', async () => {
  const { result, request } = await startTransfer('uploadFile');
  request.respond({ status: 413, text: '{"code":"too_large"}' });
  expect(await result).toEqual({ status: 413, text: '{"code":"too_large"}' });
});

test('uploadFile rejects a missing file', async () => {
  await expect(transfers.uploadFile({ url, path: `${path}.missing`, headers })).rejects.toThrow(
    'does not exist',
  );
});

test.each(['Content-Type', 'content-type'])('downloadFile reads the header %s', async (name) => {
  const { result, request } = await startTransfer('downloadFile');
  request.respond({ status: 200, headers: { [name]: 'image/jpeg' }, text: 'image' });
  expect(await result).toEqual({ status: 200, contentType: 'image/jpeg' });
});

test('downloadFile rejects a file shorter than Content-Length', async () => {
  const { result, request } = await startTransfer('downloadFile');
  request.respond({ status: 200, headers: { 'Content-Length': '9' }, text: 'image' });
  await expect(result).rejects.toThrow('Downloaded 5 of 9 bytes');
});

test('downloadFile accepts a decompressed body of another length', async () => {
  const { result, request } = await startTransfer('downloadFile');
  request.respond({
    status: 200,
    headers: { 'Content-Length': '2', 'Content-Encoding': 'gzip' },
    text: 'image',
  });
  expect((await result).status).toBe(200);
});

describe.each([
  ['uploadFile', 60_000, 'ReactNativeBlobUtilProgress-upload'],
  ['downloadFile', 20_000, 'ReactNativeBlobUtilProgress'],
])('%s', (method, stallTimeoutMs, progressEvent) => {
  test('rejects on a network failure', async () => {
    const { result, request } = await startTransfer(method);
    request.fail('Connection reset');
    await expect(result).rejects.toThrow('Connection reset');
  });

  test('rejects when no byte moves for the stall timeout', async () => {
    const { result } = await startTransfer(method);
    jest.advanceTimersByTime(stallTimeoutMs);
    await expect(result).rejects.toThrow('stalled');
  });

  test('outlasts the stall timeout while bytes move', async () => {
    const { result, request } = await startTransfer(method);
    jest.advanceTimersByTime(stallTimeoutMs - 1);
    request.emitEvent(progressEvent);
    jest.advanceTimersByTime(stallTimeoutMs - 1);
    request.respond({ status: 200, text: '' });
    expect((await result).status).toBe(200);
  });

  test('cancels the native request on abort', async () => {
    const controller = new AbortController();
    const { result, request } = await startTransfer(method, { signal: controller.signal });
    controller.abort();
    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
    expect(nativeBlobUtil.cancelRequest).toHaveBeenCalledWith(request.taskId, expect.any(Function));
  });

  test('sends nothing when the signal is already aborted', async () => {
    const result = transfers[method]({ url, path, headers, signal: AbortSignal.abort() });
    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
    expect(nativeBlobUtil.fetchBlob).not.toHaveBeenCalled();
  });
});
