import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { files } from './files';

// From this API level, writing to Downloads through MediaStore needs no storage permission.
const SCOPED_STORAGE_API_LEVEL = 29;

async function openSheet({ path, mimeType, ...options }) {
  try {
    const url = files.getUri(path);
    const { success } = await Share.open({ url, type: mimeType, failOnCancel: false, ...options });
    return success;
  } catch (error) {
    // The iOS document picker rejects on cancel despite failOnCancel.
    if (error.code === 'CANCELLED') {
      return false;
    }
    throw error;
  }
}

async function saveToDownloads({ path, mimeType }) {
  const name = path.split('/').pop();
  await BlobUtil.MediaCollection.copyToMediaStore(
    { name, parentFolder: '', mimeType },
    'Download',
    path,
  );
  return true;
}

/** `path` must be inside the cache directory. Both methods resolve to false when the user cancels. */
export const shareSheet = {
  get savesToDownloads() {
    return Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL;
  },

  shareFile: ({ path, mimeType, title }) => openSheet({ path, mimeType, title, subject: title }),

  /** Opens the Files picker on iOS, writes to Downloads on Android, and shares on Android 8 and 9. */
  saveFile({ path, mimeType }) {
    if (shareSheet.savesToDownloads) {
      return saveToDownloads({ path, mimeType });
    }
    return openSheet({ path, mimeType, saveToFiles: true });
  },
};
