import { join } from 'node:path';
import { build, createServer, mergeConfig, preview } from 'vite';
import { PROJECT_DIRECTORY } from '../paths';
import { createDevRoutesPlugin } from './devRoutesPlugin';
import { createViteConfig } from './viteConfig';

const BUILD_DIRECTORY = join(PROJECT_DIRECTORY, 'build/preview');

/** The API sends no CORS headers, which a phone does not need, so the browser uses a proxy. */
function createServerConfig({ apiUrl, mailbox, port }) {
  return {
    plugins: [createDevRoutesPlugin(mailbox)],
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: { '/api/': { target: apiUrl, rewrite: (path) => path.slice('/api'.length) } },
    },
  };
}

function describeServer(server) {
  const url = `http://127.0.0.1:${server.httpServer.address().port}`;
  return { url, stop: () => server.close() };
}

/** Serves the preview from source. With `isLiveReload`, open pages reload after an edit. */
export async function startSourcePreview({ apiUrl, mailbox, port, isLiveReload }) {
  const config = mergeConfig(
    createViteConfig({ isProduction: false }),
    createServerConfig({ apiUrl, mailbox, port }),
  );
  const server = await createServer(mergeConfig(config, { server: { hmr: isLiveReload } }));
  return describeServer(await server.listen());
}

/** Bundles the preview. Without `isProduction` it keeps React's warnings. */
export async function buildPreview({
  outputDirectory = BUILD_DIRECTORY,
  isProduction = true,
} = {}) {
  // Vite keeps a NODE_ENV that is already set, as it is under vite-node and test runners.
  process.env.NODE_ENV = isProduction ? 'production' : 'development';
  const config = createViteConfig({ isProduction });
  await build(mergeConfig(config, { build: { outDir: outputDirectory, minify: isProduction } }));
}

/** Serves the result of `buildPreview` on a free port. */
export async function startBuiltPreview({ apiUrl, mailbox, outputDirectory = BUILD_DIRECTORY }) {
  const config = mergeConfig(
    createViteConfig({ isProduction: true }),
    createServerConfig({ apiUrl, mailbox }),
  );
  const overrides = { build: { outDir: outputDirectory }, preview: { port: 0 } };
  return describeServer(await preview(mergeConfig(config, overrides)));
}
