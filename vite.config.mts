import path from 'node:path';
import { defineConfig } from 'vite';
import { createDeskApiPlugin } from './dev/desk/server/deskApiPlugin';
import { LOOPBACK_HOST } from './dev/emulators/addresses';
import { ROOT_DIRECTORY } from './dev/emulators/paths';
import { portBase, ports } from './dev/ports';

const PAGES_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/browser');
const OUTPUT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  `.local/preview/${portBase}`,
);

// React Native libraries publish `.web.*` variants, and JSX in `.js` files.
const BASE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [
  ...BASE_EXTENSIONS.map(extension => `.web${extension}`),
  ...BASE_EXTENSIONS,
];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: PAGES_DIRECTORY,
  appType: 'mpa',
  clearScreen: false,
  cacheDir: path.join(OUTPUT_DIRECTORY, 'cache'),
  plugins: [createDeskApiPlugin()],
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    'import.meta.env.PORT_BASE': portBase,
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: path.join(OUTPUT_DIRECTORY, 'build'),
    emptyOutDir: true,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(page =>
        path.join(PAGES_DIRECTORY, page),
      ),
      moduleTypes,
    },
  },
  server: { host: LOOPBACK_HOST, port: ports.preview, strictPort: true },
  preview: { host: LOOPBACK_HOST, port: ports.testPreview, strictPort: true },
}));
