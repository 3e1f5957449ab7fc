import { CACHE_DIRECTORY } from '../../dev/standIns/fileSystem';

/** The platform members that hand something to the user. Each call is appended to `records`. */
export function createTestOutputs({ fileSystem, records }) {
  async function recordShare(action, options) {
    const bytes = fileSystem.readFile(options.path);
    records.shares.push({ action, ...options, bytes, text: Buffer.from(bytes).toString() });
    return true;
  }

  async function createPdf({ html, fileName }) {
    const path = `${CACHE_DIRECTORY}/${fileName.replace(/\.pdf$/, '')}.pdf`;
    fileSystem.writeFile(path, new TextEncoder().encode('%PDF-1.4\n'));
    records.pdfs.push({ html, fileName, path });
    return path;
  }

  return {
    pdf: { createPdf },
    shareSheet: {
      shareFile: (options) => recordShare('share', options),
      saveFile: (options) => recordShare('save', options),
    },
    notifications: {
      requestPermission: async () => true,
      show: async (notification) => void records.notifications.push(notification),
    },
    browser: { openUrl: async (url) => void records.openedUrls.push(url) },
    haptics: { signalAdvance: () => void (records.hapticCount += 1) },
    keepAwake: {
      activate: async () => void (records.isKeptAwake = true),
      deactivate: async () => void (records.isKeptAwake = false),
    },
  };
}

export function createRecords() {
  return {
    shares: [],
    pdfs: [],
    notifications: [],
    openedUrls: [],
    hapticCount: 0,
    settingsOpenCount: 0,
    isKeptAwake: false,
  };
}
