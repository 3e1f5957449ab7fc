import { createRepositories } from '../database/createRepositories';
import { openUserDatabase, removeUserDatabase } from '../database/openUserDatabase';
import { CatalogueStore } from './CatalogueStore';
import { createJsonStorage } from './jsonStorage';
import { PhotoStore } from './PhotoStore';
import { ScoringStore } from './ScoringStore';
import { SyncStore } from './SyncStore';

/**
 * Opens everything that belongs to one user on this phone: database, directories, repositories and
 * stores. `close()` keeps the data for the user's return; `erase()` removes it.
 */
export async function openWorkspace(dependencies) {
  const { platform, userId } = dependencies;
  const { files } = platform;
  const database = await openUserDatabase(platform, userId);
  const workspace = {
    ...dependencies,
    ...createRepositories({ ...dependencies, database }),
    database,
    userStorage: createJsonStorage(platform.keyValueStorage, `user:${userId}:`),
    photoDirectory: `photos/${userId}`,
    exportDirectory: `${files.getCacheDirectory()}/exports`,
  };
  workspace.syncStore = new SyncStore(workspace);
  workspace.photoStore = new PhotoStore(workspace);
  workspace.catalogueStore = new CatalogueStore(workspace);
  workspace.scoringStore = new ScoringStore(workspace);

  workspace.close = async () => {
    await Promise.all([workspace.syncStore.stop(), workspace.catalogueStore.stop()]);
    await database.close();
    await files.remove(workspace.exportDirectory);
  };
  workspace.erase = async () => {
    await workspace.close();
    await removeUserDatabase(platform, userId);
    await files.remove(`${files.getDocumentsDirectory()}/${workspace.photoDirectory}`);
    await workspace.userStorage.clear();
  };

  await workspace.scoringStore.restore();
  workspace.syncStore.start();
  workspace.catalogueStore.start();
  return workspace;
}
