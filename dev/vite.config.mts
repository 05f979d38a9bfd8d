import babel from '@rolldown/plugin-babel';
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

/** Compiles the worklets of the app and of the libraries that animate with Reanimated. */
const createWorkletsPlugin = () =>
  babel({
    exclude: [
      /node_modules[\\/](?!@gorhom|react-native-(gesture-handler|keyboard-controller|reanimated|worklets))/,
      /rolldown\/runtime\.js/,
    ],
    plugins: ['react-native-worklets/plugin'],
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
  build: { outDir: 'build' },
}));
