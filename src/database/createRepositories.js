import { createExportRepository } from './exportRepository';
import { createFarmRepository } from './farmRepository';
import { createPhotoRepository } from './photoRepository';
import { createPigRepository } from './pigRepository';
import { createSessionRepository } from './sessionRepository';
import { createStatisticsRepository } from './statisticsRepository';

/** The repositories that screens and stores use, on one user's `dependencies.database`. */
export function createRepositories(dependencies) {
  return {
    farmRepository: createFarmRepository(dependencies),
    sessionRepository: createSessionRepository(dependencies),
    pigRepository: createPigRepository(dependencies),
    photoRepository: createPhotoRepository(dependencies),
    statisticsRepository: createStatisticsRepository(dependencies),
    exportRepository: createExportRepository(dependencies),
  };
}
