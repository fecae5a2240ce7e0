import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin, type UserConfig } from 'vite';
import { prepareSampleImageDirectory } from './samples/prepareSampleImageDirectory.mjs';

// `.web.js` selects the libraries' own browser builds. The project has no such file.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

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
    publicDir: await prepareSampleImageDirectory(),
    plugins: [react(), createWorkletsPlugin(/\.tsx?$/)],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      // The SQLite packages locate their worker and WebAssembly relative to their own files.
      exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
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
