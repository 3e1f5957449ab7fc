import { nativeBlobUtil } from '../../test/nativeModules/blobUtil';
import { OPERATING_SYSTEMS, setOperatingSystem } from '../../test/nativeModules/operatingSystem';
import { nativeShare } from '../../test/nativeModules/reactNativeModules';
import { shareSheet } from './shareSheet';

const file = { path: '/cache/Oak Hill.pdf', mimeType: 'application/pdf' };
const uri = 'file:///cache/Oak%20Hill.pdf';

beforeEach(() => nativeShare.open.mockResolvedValue({ success: true }));

test.each([
  ['ios', { urls: [uri] }],
  ['android', { url: uri, type: 'application/pdf' }],
])('shareFile passes the file URI on %s', async (operatingSystem, expectedOptions) => {
  setOperatingSystem(operatingSystem);
  expect(await shareSheet.shareFile(file)).toBe(true);
  expect(nativeShare.open).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
});

test.each(OPERATING_SYSTEMS)(
  'shareFile resolves to false on cancel on %s',
  async (operatingSystem) => {
    setOperatingSystem(operatingSystem);
    nativeShare.open.mockResolvedValue({ success: false });
    expect(await shareSheet.shareFile(file)).toBe(false);
  },
);

test('shareFile rejects when the sheet fails', async () => {
  nativeShare.open.mockRejectedValue(new Error('activityError'));
  await expect(shareSheet.shareFile(file)).rejects.toThrow('activityError');
});

test('saveFile opens the Files picker on iOS', async () => {
  await shareSheet.saveFile(file);
  expect(nativeShare.open).toHaveBeenCalledWith(expect.objectContaining({ saveToFiles: true }));
});

test('saveFile resolves to false when the Files picker is cancelled', async () => {
  nativeShare.open.mockRejectedValue(Object.assign(new Error('CANCELLED'), { code: 'CANCELLED' }));
  expect(await shareSheet.saveFile(file)).toBe(false);
});

test('saveFile copies to Downloads on Android 10', async () => {
  setOperatingSystem('android', 29);
  await shareSheet.saveFile(file);
  expect(nativeBlobUtil.copyToMediaStore).toHaveBeenCalledWith(
    { name: 'Oak Hill.pdf', parentFolder: '', mimeType: 'application/pdf' },
    'Download',
    file.path,
  );
});

test('saveFile opens the share sheet on Android 9', async () => {
  setOperatingSystem('android', 28);
  await shareSheet.saveFile(file);
  expect(nativeShare.open).toHaveBeenCalledWith(expect.objectContaining({ url: uri }));
});
