import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin, type ProxyOptions } from 'vite';

const {
  DEV_HOST = '127.0.0.1',
  API_PORT = '8000',
  CONTROL_PORT = '8001',
  PREVIEW_PORT = '5173',
} = process.env;
// Libraries ship .web files for react-native-web.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// This package is published as Flow source, which Metro reads and Vite does not.
const FLOW_PACKAGE = 'react-native-confetti-cannon';
const compileFlowPackage: Plugin = {
  name: 'compile-flow-package',
  enforce: 'pre',
  async transform(source, id) {
    if (!id.includes(`/node_modules/${FLOW_PACKAGE}/`)) {
      return null;
    }
    const presetOptions = {
      dev: false,
      disableImportExportTransform: true,
      enableBabelRuntime: false,
    };
    const result = await transformAsync(source, {
      filename: id.split('?')[0],
      configFile: false,
      presets: [['module:@react-native/babel-preset', presetOptions]],
    });
    return result?.code;
  },
};

function createProxy(target: string): ProxyOptions {
  return { target, ws: true, rewrite: path => path.replace(/^\/\w+/, '') };
}

export default defineConfig({
  root: import.meta.dirname,
  logLevel: 'warn',
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  plugins: [compileFlowPackage],
  optimizeDeps: {
    exclude: [FLOW_PACKAGE],
    include: ['react/jsx-runtime'],
    rolldownOptions: { resolve: { extensions } },
  },
  // The browser tests open a page each, and one bundle loads much faster than unbundled modules.
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    rolldownOptions: { input: `${import.meta.dirname}/phone.html` },
  },
  preview: { port: Number(PREVIEW_PORT) },
  server: {
    // Always loopback, because /control reveals sign-in codes.
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: {
      '/api/': createProxy(`http://${DEV_HOST}:${API_PORT}`),
      '/control/': createProxy(`http://127.0.0.1:${CONTROL_PORT}`),
    },
  },
});
