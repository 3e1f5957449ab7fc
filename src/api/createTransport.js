import createClient from 'openapi-fetch';
import queryString from 'query-string';
import { ApiError } from './ApiError';
import { classifyDownloadFailure, classifyFailure } from './classifyFailure';
import { runWithTimeout } from './runWithTimeout';

const NO_CONTENT = 204;

const isObject = (value) => typeof value === 'object' && value !== null;

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function serializeQuery(query) {
  return queryString.stringify(query, { arrayFormat: 'comma', skipNull: true });
}

/** Adds the headers to JSON requests and file transfers, and turns each failure into an ApiError. */
export function createTransport({ platform, getToken, getLanguage, onUnauthorized }) {
  const { apiUrl, deviceInfo, files, transfers } = platform;

  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({
    baseUrl: apiUrl,
    fetch: (request) => platform.fetch(request),
    querySerializer: serializeQuery,
  });

  async function createHeaders(token) {
    return {
      ...(token && { Authorization: `Bearer ${token}` }),
      'Accept-Language': getLanguage(),
      'X-App-Version': deviceInfo.getAppVersion(),
      'X-Device-Id': await deviceInfo.getDeviceId(),
    };
  }

  async function send(operation, signal) {
    const token = getToken();
    const headers = await createHeaders(token);
    try {
      return await operation(headers);
    } catch (cause) {
      if (!(cause instanceof ApiError)) {
        throw new ApiError(signal?.aborted ? 'aborted' : 'offline', { cause });
      }
      if (cause.kind === 'unauthorized' && token) onUnauthorized(token);
      throw cause;
    }
  }

  /** Sends a JSON request and resolves with the parsed body. `options` are openapi-fetch's. */
  function requestJson(method, path, { signal, ...options } = {}) {
    const sendRequest = async (headers, requestSignal) => {
      const { data, error, response } = await client.request(method, path, {
        ...options,
        headers: { ...headers, ...options.headers },
        signal: requestSignal,
      });
      if (response.status === NO_CONTENT || isObject(data)) return data;
      throw classifyFailure(response.status, error);
    };
    return runWithTimeout(
      (requestSignal) => send((headers) => sendRequest(headers, requestSignal), requestSignal),
      signal,
    );
  }

  // File transfers have no total timeout: a photo can need minutes, and the adapter detects a stall.
  function uploadJpeg(urlPath, filePath, { signal } = {}) {
    return send(async (headers) => {
      const { status, text } = await transfers.uploadFile({
        url: `${apiUrl}${urlPath}`,
        path: filePath,
        headers: { ...headers, 'Content-Type': 'image/jpeg' },
        signal,
      });
      const body = parseJsonOrNull(text);
      if (status < 300 && isObject(body)) return body;
      throw classifyFailure(status, body);
    }, signal);
  }

  function downloadToFile(urlPath, path, signal) {
    return send(async (headers) => {
      const url = `${apiUrl}${urlPath}`;
      const { status, contentType } = await transfers.downloadFile({ url, path, headers, signal });
      if (status !== 200 || !contentType?.startsWith('image/')) {
        throw classifyDownloadFailure(status, contentType);
      }
    }, signal);
  }

  /** `filePath` appears only once it holds a complete image. */
  async function downloadImage(urlPath, filePath, { signal } = {}) {
    // The system clears the cache directory, so a killed download leaves nothing for good.
    const partialPath = `${files.getCacheDirectory()}/${platform.createUuid()}.partial`;
    try {
      await downloadToFile(urlPath, partialPath, signal);
      await files.move(partialPath, filePath);
    } finally {
      await files.remove(partialPath);
    }
  }

  return { requestJson, uploadJpeg, downloadImage };
}
