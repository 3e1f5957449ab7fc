import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { getApiUrl, getHelpUrl } from './addresses';
import { appState } from './appState';
import { browser } from './browser';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { databases } from './databases';
import { DatePicker } from './DatePicker';
import { deviceInfo } from './deviceInfo';
import { files } from './files';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { notifications } from './notifications';
import { pdf } from './pdf';
import { shareSheet } from './shareSheet';
import { transfers } from './transfers';

/** Everything that needs a phone, as `createApp` receives it. */
export function createPlatform() {
  return {
    apiUrl: getApiUrl(),
    helpUrl: getHelpUrl(),
    fetch,
    createUuid: randomUUID,
    keyValueStorage: AsyncStorage,
    appState,
    browser,
    camera,
    connectivity,
    databases,
    deviceInfo,
    files,
    haptics,
    keepAwake,
    links,
    notifications,
    pdf,
    shareSheet,
    transfers,
    DatePicker,
    Image,
  };
}
