import BlobUtil from 'react-native-blob-util';
import { files } from './files';

const DOWNLOAD_STALL_TIMEOUT_MS = 20_000;
// Upload progress ends when the socket buffer holds the file, which a slow link then has to drain.
const UPLOAD_STALL_TIMEOUT_MS = 60_000;

const createAbortError = () => Object.assign(new Error('Transfer aborted'), { name: 'AbortError' });

/**
 * Cancels the transfer when `signal` aborts or no byte moves for `stallTimeoutMs`.
 * The timer runs here because Android downloads have no read timeout.
 */
async function runTransfer(startTask, { signal, stallTimeoutMs }) {
  if (signal?.aborted) {
    throw createAbortError();
  }
  const task = startTask();
  let stallTimer;
  let cancelReason;

  function cancelTask(reason) {
    cancelReason = reason;
    task.cancel();
  }
  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(
      () => cancelTask(new Error(`Transfer stalled for ${stallTimeoutMs} ms`)),
      stallTimeoutMs,
    );
  }
  const handleAbort = () => cancelTask(createAbortError());

  restartStallTimer();
  task.progress(restartStallTimer).uploadProgress(restartStallTimer);
  signal?.addEventListener('abort', handleAbort);
  try {
    return await task;
  } catch (error) {
    throw cancelReason ?? error;
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', handleAbort);
  }
}

async function uploadFile({ url, path, headers, signal }) {
  // Both platforms would send an empty body for a missing file.
  if (!(await files.exists(path))) {
    throw new Error(`Cannot upload ${path}: the file does not exist`);
  }
  const response = await runTransfer(
    () => BlobUtil.fetch('PUT', url, headers, BlobUtil.wrap(path)),
    {
      signal,
      stallTimeoutMs: UPLOAD_STALL_TIMEOUT_MS,
    },
  );
  return { status: response.info().status, text: await response.text() };
}

/** Writes the response body to `path` whatever the status. */
async function downloadFile({ url, path, headers, signal }) {
  const response = await runTransfer(() => BlobUtil.config({ path }).fetch('GET', url, headers), {
    signal,
    stallTimeoutMs: DOWNLOAD_STALL_TIMEOUT_MS,
  });
  const { status, headers: headerValues } = response.info();
  const responseHeaders = new Headers(headerValues);
  await assertDownloadComplete(path, responseHeaders);
  return { status, contentType: responseHeaders.get('Content-Type') };
}

// iOS ignores write errors, so a full disk would leave a truncated file behind a 200 response.
async function assertDownloadComplete(path, responseHeaders) {
  if (!responseHeaders.has('Content-Length') || responseHeaders.has('Content-Encoding')) {
    return;
  }
  const expectedSize = Number(responseHeaders.get('Content-Length'));
  const size = await files.getSize(path);
  if (size !== expectedSize) {
    throw new Error(`Downloaded ${size} of ${expectedSize} bytes to ${path}`);
  }
}

export const transfers = { uploadFile, downloadFile };
