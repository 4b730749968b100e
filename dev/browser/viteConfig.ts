import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';
import { HOST, PORTS } from '../environment';

// Libraries ship their browser builds as `.web.js`. The app has no such files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// Some React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const;
const WORKLET_LIBRARIES =
  /node_modules\/react-native-(actions-sheet|gesture-handler|reanimated|worklets)\/.*\.js$/;

// Babel is slow, and most files in those libraries define no worklet.
const WORKLET_SYNTAX =
  /['"]worklet['"]|\b(use(Animated|Derived)\w+|with(Spring|Timing)|\w+OnUI\w*)\(/;

/** Runs the Babel plugin that Metro runs for Reanimated. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: WORKLET_LIBRARIES, code: WORKLET_SYNTAX },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return result?.code;
    },
  },
};

export function createViteConfig(
  mode: 'development' | 'production'
): InlineConfig {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  const server = { host: HOST, port: PORTS.preview, strictPort: true };
  return {
    configFile: false,
    mode,
    root: __dirname,
    logLevel: 'error',
    define,
    plugins: [workletsPlugin],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [workletsPlugin],
      },
    },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server,
    preview: server,
  };
}
