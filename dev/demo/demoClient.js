import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createApiClient } from '../../src/api/createApiClient';
import { SERVER_DIRECTORY } from '../paths';
import { createStandIns } from '../standIns/createStandIns';
import { CACHE_DIRECTORY, createFileSystem } from '../standIns/fileSystem';
import { DEMO_PASSWORD } from './demoUsers';

const PHOTO_SOURCES = {
  lung: 'lung-pneumonia-5.webp',
  intestine: 'intestine-grade-3.webp',
  heart: 'heart-pericarditis-severe.webp',
  liver: 'liver-milk-spots-16.webp',
};

function createPhotoJpeg(organ) {
  const sharp = createRequire(join(SERVER_DIRECTORY, 'package.json'))('sharp');
  return sharp(join(SERVER_DIRECTORY, 'catalogue/images', PHOTO_SOURCES[organ]))
    .jpeg()
    .toBuffer();
}

/** Registers `profile` with the demo password, and returns the app's API client for that user. */
export async function registerDemoUser(apiUrl, profile) {
  const fileSystem = createFileSystem();
  const platform = {
    ...createStandIns({ fetch, fileSystem }).standIns,
    apiUrl,
    deviceInfo: { getDeviceId: async () => 'demo-data', getAppVersion: () => 'demo-data' },
  };
  const registration = { ...profile, password: DEMO_PASSWORD };
  const { token, user } = await createApiClient({ platform }).register(registration);
  const api = createApiClient({ platform, getToken: () => token });

  async function uploadPhoto({ id, organ }) {
    const path = `${CACHE_DIRECTORY}/${id}.jpg`;
    fileSystem.writeFile(path, await createPhotoJpeg(organ));
    await api.uploadPhoto(id, path);
  }

  return { ...registration, user, api, uploadPhoto };
}
