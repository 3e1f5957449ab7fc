import { join } from 'node:path';
import { transformWithOxc } from 'vite';
import { PROJECT_DIRECTORY } from '../paths';

// The `.web.*` entries select the browser files of libraries. The project has none of its own.
const EXTENSIONS = ['.web.js', '.web.tsx', '.web.ts', '.mjs', '.js', '.tsx', '.ts', '.json'];

const PAGE_PATHS = ['index.html', 'device.html', 'storage.html'].map((name) =>
  join(__dirname, name),
);

function createJsxPlugin(isProduction) {
  const options = { lang: 'jsx', jsx: { runtime: 'automatic', development: !isProduction } };
  return {
    name: 'jsx-in-js-files',
    enforce: 'pre',
    transform: {
      filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
      handler: (code, id) => transformWithOxc(code, id, options),
    },
  };
}

export function createViteConfig({ isProduction }) {
  const moduleTypes = { '.js': 'jsx' };
  return {
    configFile: false,
    root: __dirname,
    cacheDir: join(PROJECT_DIRECTORY, 'node_modules/.vite/preview'),
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    plugins: [createJsxPlugin(isProduction)],
    define: { __DEV__: String(!isProduction), global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      // A dependency that is discovered after the start breaks open pages, so scan for all at start.
      force: true,
      include: ['sql.js', 'react/jsx-dev-runtime'],
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes },
    },
    worker: { format: 'es' },
    build: {
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: PAGE_PATHS,
        moduleTypes,
        checks: { moduleLevelDirective: false, pluginTimings: false },
      },
    },
  };
}
