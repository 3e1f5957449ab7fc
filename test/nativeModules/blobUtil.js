/** react-native-blob-util's native module, on a temporary directory. Import it before the library. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pluckscore-blob-util-'));
const directories = {
  DocumentDir: `${rootDirectory}/documents`,
  CacheDir: `${rootDirectory}/cache`,
};

function reportOutcome(callback, operation) {
  try {
    callback(null, operation());
  } catch (error) {
    callback(error.message);
  }
}

export const nativeBlobUtil = {
  getConstants: () => directories,
  addListener() {},
  removeListeners() {},

  exists: (filePath, callback) =>
    callback(
      fs.existsSync(filePath),
      fs.statSync(filePath, { throwIfNoEntry: false })?.isDirectory(),
    ),
  stat: (filePath, callback) =>
    reportOutcome(callback, () => ({ size: String(fs.statSync(filePath).size) })),
  ls: async (directory) => fs.readdirSync(directory),
  readFile: async (filePath, encoding) => fs.readFileSync(filePath, encoding),
  async mkdir(directory) {
    if (fs.existsSync(directory)) throw new Error(`'${directory}' already exists`);
    fs.mkdirSync(directory, { recursive: true });
  },
  // Only Android reports a missing path.
  unlink: jest.fn((filePath, callback) =>
    reportOutcome(callback, () =>
      fs.rmSync(filePath, { recursive: true, force: Platform.OS === 'ios' }),
    ),
  ),
  // Only Android replaces an existing destination.
  mv: (sourcePath, destinationPath, callback) =>
    reportOutcome(callback, () => {
      if (Platform.OS === 'ios' && fs.existsSync(destinationPath)) throw new Error('File exists');
      fs.renameSync(sourcePath, destinationPath);
    }),
  writeStream(filePath, encoding, _isAppending, callback) {
    fs.writeFileSync(filePath, '');
    callback(null, null, { filePath, encoding });
  },
  writeChunk: jest.fn(({ filePath, encoding }, data, callback) =>
    reportOutcome(callback, () => fs.appendFileSync(filePath, data, encoding)),
  ),
  closeStream: (_streamId, callback) => callback(),

  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),
  enableProgressReport() {},
  enableUploadProgressReport() {},
  cancelRequest: jest.fn(),
  copyToMediaStore: jest.fn(async () => 'content://media/external/downloads/1'),
};

NativeModules.ReactNativeBlobUtil = nativeBlobUtil;

/** Resolves when the library starts its next request, with the means to answer it. */
export function waitForRequest() {
  return new Promise((resolve) => {
    nativeBlobUtil.fetchBlob.mockImplementationOnce(
      (options, taskId, method, url, headers, body, callback) =>
        resolve({
          taskId,
          parameters: { method, url, headers, body },
          emitEvent: (name) => DeviceEventEmitter.emit(name, { taskId, written: 1, total: 2 }),
          fail: (message) => callback(message),
          respond({ status, headers: responseHeaders = {}, text }) {
            DeviceEventEmitter.emit('ReactNativeBlobUtilState', {
              taskId,
              status,
              headers: responseHeaders,
            });
            if (options.path) fs.writeFileSync(options.path, text);
            callback(null, options.path ? 'path' : 'utf8', options.path ?? text);
          },
        }),
    );
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.values(directories).forEach((directory) => fs.mkdirSync(directory, { recursive: true }));
});

afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));
