import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

const EXTENSIONS = ['.web.js', '.web.mjs', '.mjs', '.js', '.jsx', '.ts', '.tsx', '.json'];
const PAGES = ['index', 'phone', 'gallery'];

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// Libraries ship JSX in .js files. Charts never reach the gradient import: see preview/browser.js.
const dependencyOptions = {
  moduleTypes: { '.js': 'jsx' },
  external: ['react-native-linear-gradient', 'expo-linear-gradient'],
};

/** Compiles the JSX and the Reanimated worklets of the project's own files, as Metro does. */
function createBabelPlugin() {
  return {
    name: 'stridehold-babel',
    enforce: 'pre',
    async transform(source, id) {
      if (!id.endsWith('.js') || id.includes('/node_modules/') || id.startsWith('\0')) {
        return null;
      }
      const { code, map } = await transformAsync(source, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
          'react-native-worklets/plugin',
        ],
      });
      return { code, map };
    },
  };
}

export default defineConfig({
  root: resolvePath('preview'),
  plugins: [createBabelPlugin()],
  // Builds keep React's development checks, so that the browser tests see its warnings.
  define: { __DEV__: 'true', global: 'globalThis', 'process.env.NODE_ENV': '"development"' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: { ...dependencyOptions, resolve: { extensions: EXTENSIONS } },
  },
  server: { host: '127.0.0.1', strictPort: true },
  preview: { host: '127.0.0.1' },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      ...dependencyOptions,
      input: PAGES.map(page => resolvePath(`preview/${page}.html`)),
    },
  },
});
