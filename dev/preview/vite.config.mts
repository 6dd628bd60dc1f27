import path from 'node:path';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const projectRoot = path.resolve(import.meta.dirname, '../..');
const sourceRoot = path.join(projectRoot, 'src');

// Libraries ship their browser implementations as .web files.
const baseExtensions = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [
  ...baseExtensions.map((extension) => `.web${extension}`),
  ...baseExtensions,
];

// Some React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Reanimated finds an animation's dependencies only in code that this plugin has transformed. */
function transformWorklets(): Plugin {
  return {
    enforce: 'pre',
    name: 'transform-worklets',
    transform: {
      filter: {
        code: /react-native-(reanimated|gesture-handler|worklets)/,
        id: `${sourceRoot}/**/*.{ts,tsx}`,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          babelrc: false,
          configFile: false,
          filename,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
          retainLines: true,
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

export default defineConfig(({ command }) => ({
  build: {
    chunkSizeWarningLimit: Infinity,
    emptyOutDir: true,
    minify: false,
    outDir: path.join(projectRoot, 'build/preview'),
    reportCompressedSize: false,
    rolldownOptions: {
      checks: { bundlerTimings: false, moduleLevelDirective: false },
      moduleTypes,
    },
  },
  clearScreen: false,
  define: {
    __DEV__: String(command === 'serve'),
    __DEV_SERVER_URL__: JSON.stringify(
      `http://127.0.0.1:${process.env.PORT ?? 4000}`,
    ),
    global: 'globalThis',
  },
  optimizeDeps: {
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  oxc: { jsx: { runtime: 'automatic' } },
  plugins: [transformWorklets()],
  resolve: {
    alias: { '@': sourceRoot, 'react-native': 'react-native-web' },
    extensions,
  },
  root: import.meta.dirname,
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
  },
}));
