import { createEmitter } from './emitter';
import { createFiles } from './files';
import { createNetwork } from './network';
import { createTransfers } from './transfers';

/** The platform members that the browser preview and Jest share, and the controls that drive them. */
export function createStandIns({
  fetch,
  fileSystem,
  documentsDirectory = '/documents',
  isAirplaneMode,
  initialUrl = null,
}) {
  const network = createNetwork({ fetch, isAirplaneMode });
  const foregroundChanges = createEmitter();
  const openedLinks = createEmitter();

  return {
    standIns: {
      fetch: network.fetch,
      connectivity: network.connectivity,
      files: createFiles({ fileSystem, documentsDirectory }),
      transfers: createTransfers({ fetch: network.fetch, fileSystem }),
      appState: { subscribe: foregroundChanges.subscribe },
      links: { getInitialUrl: async () => initialUrl, subscribe: openedLinks.subscribe },
      createUuid: () => crypto.randomUUID(),
    },
    controls: {
      setAirplaneMode: network.setAirplaneMode,
      setForeground: foregroundChanges.emit,
      openLink: openedLinks.emit,
    },
  };
}
