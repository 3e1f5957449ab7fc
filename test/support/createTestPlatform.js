import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createCameraPermission } from '../../dev/standIns/cameraPermission';
import { createStandIns } from '../../dev/standIns/createStandIns';
import { CACHE_DIRECTORY, createFileSystem } from '../../dev/standIns/fileSystem';
import { createKeyValueStorage } from '../../dev/standIns/keyValueStorage';
import { createTestCameraView, TestDatePicker, TestImage } from './testComponents';
import { createTestDatabases } from './testDatabases';
import { createRecords, createTestOutputs } from './testOutputs';
import { createTestProcess } from './testProcess';

const TEST_API_URL = 'https://api.pluckscore.example';
const TEST_JPEG = new Uint8Array(readFileSync(join(__dirname, '../../assets/organs/lung.jpg')));

const ASYNC_FILE_METHODS = ['exists', 'makeDirectory', 'move', 'remove', 'openWriter'];

async function rejectRequest() {
  throw new TypeError('Network request failed');
}

/**
 * Returns the `platform` of a new phone, plus `controls` that act on the phone and `records` of
 * what the app handed to the user. Without the `fetch` option every request fails.
 */
export function createTestPlatform({ initialUrl, ...options } = {}) {
  const device = {
    fetch: rejectRequest,
    apiUrl: TEST_API_URL,
    helpUrl: null,
    locale: 'en-GB',
    isAirplaneMode: false,
    cameraPermission: 'granted',
    deviceId: randomUUID(),
    documentsDirectory: '/documents',
    databasesByName: new Map(),
    storedItems: new Map(),
    fileSystem: createFileSystem(),
    records: createRecords(),
    ...options,
  };
  return launchProcess(device, initialUrl);
}

function launchProcess(device, initialUrl) {
  const testProcess = createTestProcess();
  const { standIns, controls } = createStandIns({ ...device, initialUrl });
  const databases = createTestDatabases(device.databasesByName);
  const openDatabase = async (name) => testProcess.bindMethods(await databases.open(name));

  return {
    ...standIns,
    ...createTestOutputs(device),
    apiUrl: device.apiUrl,
    helpUrl: device.helpUrl,
    fetch: testProcess.bind(standIns.fetch),
    transfers: testProcess.bindMethods(standIns.transfers),
    files: testProcess.bindMethods(standIns.files, ASYNC_FILE_METHODS),
    databases: testProcess.bindMethods({ ...databases, open: openDatabase }),
    keyValueStorage: testProcess.bindMethods(createKeyValueStorage(device.storedItems)),
    camera: createCamera(device),
    deviceInfo: {
      getDeviceId: async () => device.deviceId,
      getAppVersion: () => '1.0.0',
      getLocale: () => device.locale,
    },
    DatePicker: TestDatePicker,
    Image: TestImage,
    records: device.records,
    controls: { ...controls, ...createDeviceControls({ device, controls, testProcess }) },
  };
}

function createTemporaryPhoto(fileSystem) {
  const path = `${CACHE_DIRECTORY}/${randomUUID()}.jpg`;
  fileSystem.writeFile(path, TEST_JPEG);
  return path;
}

function createCamera(device) {
  return {
    ...createCameraPermission({
      getStatus: () => device.cameraPermission,
      setStatus: (status) => (device.cameraPermission = status),
    }),
    openSettings: async () => void (device.records.settingsOpenCount += 1),
    CameraView: createTestCameraView(async () => createTemporaryPhoto(device.fileSystem)),
  };
}

function createDeviceControls({ device, controls, testProcess }) {
  const { fileSystem } = device;
  return {
    fileSystem,
    createTemporaryPhoto: () => createTemporaryPhoto(fileSystem),
    listDatabases: () => [...device.databasesByName.keys()],
    setCameraPermission: (status) => void (device.cameraPermission = status),
    setAirplaneMode(isEnabled) {
      device.isAirplaneMode = isEnabled;
      controls.setAirplaneMode(isEnabled);
    },
    kill: testProcess.kill,
    /** Kills this process and returns the platform of a new one on the same phone. */
    restart({ initialUrl, documentsDirectory = device.documentsDirectory } = {}) {
      testProcess.kill();
      fileSystem.move(device.documentsDirectory, documentsDirectory);
      device.documentsDirectory = documentsDirectory;
      return launchProcess(device, initialUrl);
    },
  };
}
