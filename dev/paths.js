import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '..');
export const SERVER_DIRECTORY = join(PROJECT_DIRECTORY, 'server');
export const DEV_DATA_DIRECTORY = join(__dirname, '.data');
