import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fakeServer';
import { press } from './interactions';
import { SHIPPED_IMAGES } from './referenceImages';
import { renderApp } from './renderApp';

export function createCatalogueServer(images = SHIPPED_IMAGES) {
  const server = createFakeServer();
  server.publishReferenceImages({ images });
  return server;
}

/** Mounts the app on the Catalogue tab, once the shipped catalogue has downloaded. */
export async function renderCatalogue(options) {
  const app = await renderApp({ server: createCatalogueServer(), ...options });
  await app.workspace.catalogueStore.refresh();
  await press('Catalogue', 'tab');
  await screen.findByText('Available offline');
  return app;
}
