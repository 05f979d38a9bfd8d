import babel, { defineRolldownBabelPreset } from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their browser implementations as .web.* files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// A worklet has the directive, or is a callback for Reanimated or Gesture Handler.
const WORKLET_SOURCE_PATTERN = /['"](worklet|react-native-(gesture-handler|reanimated))['"]/;

/**
 * Compiles the worklets of the app and of the libraries that animate with Reanimated. Reanimated's
 * own worklets run uncompiled in a browser.
 */
const createWorkletsPlugin = () =>
  babel({
    exclude: [
      /node_modules[\\/](?!@gorhom|react-native-(gesture-handler|keyboard-controller))/,
      /rolldown\/runtime\.js/,
    ],
    presets: [
      defineRolldownBabelPreset({
        preset: {
          plugins: [
            ['react-native-worklets/plugin', { disableSourceMaps: true, omitNativeOnlyData: true }],
          ],
        },
        rolldown: { filter: { code: WORKLET_SOURCE_PATTERN } },
      }),
    ],
  });

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react(), createWorkletsPlugin()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: { plugins: [createWorkletsPlugin()], resolve: { extensions: EXTENSIONS } },
  },
  server: { host: 'localhost' },
  build: {
    outDir: 'build',
    // The build is only served locally, where readable stack traces matter and size does not.
    minify: false,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
}));
