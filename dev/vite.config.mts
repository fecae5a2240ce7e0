import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin, type UserConfig } from 'vite';
import { preparePictureDirectory } from './samples/preparePictureDirectory.mjs';

// `.web.js` selects the libraries' own browser builds. The project has no such file.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// Vite reloads the page when it discovers a dependency, so these are bundled at startup.
const PREBUNDLED_DEPENDENCIES = [
  '@gorhom/bottom-sheet',
  '@gorhom/portal',
  '@hookform/resolvers/zod',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@shopify/flash-list',
  '@tanstack/react-query',
  'papaparse',
  'react-error-boundary',
  'react-hook-form',
  'react-i18next',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-modal',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
  'zustand/react/shallow',
];

/** Reanimated finds the shared values that a worklet reads in the closure that Babel adds. */
function createWorkletsPlugin(idPattern: RegExp): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: idPattern,
        code: /['"]worklet['"]|react-native-reanimated|react-native-gesture-handler/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

// React Native libraries publish JSX in `.js` files, and worklets that are not yet compiled.
const LIBRARY_OPTIONS = {
  moduleTypes: { '.js': 'jsx' } as const,
  plugins: [createWorkletsPlugin(/node_modules.*\.js$/)],
};

export default defineConfig(async ({ command }): Promise<UserConfig> => {
  const isBuild = command === 'build';
  const define = {
    global: 'globalThis',
    __DEV__: String(!isBuild),
    'process.env.JEST_WORKER_ID': 'undefined',
  };

  return {
    root: import.meta.dirname,
    cacheDir: '../node_modules/.vite',
    publicDir: await preparePictureDirectory(),
    plugins: [react(), createWorkletsPlugin(/\.tsx?$/)],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      include: PREBUNDLED_DEPENDENCIES,
      // The SQLite packages locate their worker and WebAssembly relative to their own files.
      exclude: [
        '@op-engineering/op-sqlite',
        '@sqlite.org/sqlite-wasm',
        'date-fns',
        'lucide-react-native',
      ],
      rolldownOptions: { ...LIBRARY_OPTIONS, resolve: { extensions: EXTENSIONS } },
    },
    // op-sqlite's worker requires this module only under Metro.
    worker: { format: 'es', rolldownOptions: { external: /opsqlite-web-wasm-asset/ } },
    build: {
      outDir: '../dist/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: LIBRARY_OPTIONS,
    },
  };
});
