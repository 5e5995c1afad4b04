import path from 'node:path';
import type { InlineConfig, PluginOption } from 'vite';
import { EMULATOR_HOST } from '../emulators/address';

const DEV_DIRECTORY = path.resolve(__dirname, '..');
const PAGES = ['index.html', 'harness.html', 'phone.html'];
// Libraries ship their browser code as .web.js. The app has no such file.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.jsx', '.json'];
// After a connection error Firestore requests an image from google.com. This policy keeps
// every request of the pages on this machine.
const CONTENT_SECURITY_POLICY = `img-src 'self' data:; connect-src 'self' http://${EMULATOR_HOST}:*`;

interface ViteOptions {
  port: number;
  isProduction: boolean;
  /** Takes the build and the dependency cache, so that concurrent runs share no file. */
  outputDirectory: string;
  plugins: PluginOption[];
}

export function createViteConfig({
  port,
  isProduction,
  outputDirectory,
  plugins,
}: ViteOptions): InlineConfig {
  const listenOptions = {
    port,
    strictPort: true,
    headers: { 'Content-Security-Policy': CONTENT_SECURITY_POLICY },
  };
  return {
    configFile: false,
    root: DEV_DIRECTORY,
    cacheDir: path.join(outputDirectory, 'node_modules/.vite'),
    logLevel: 'warn',
    clearScreen: false,
    plugins,
    define: { global: 'globalThis', __DEV__: String(!isProduction) },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      entries: PAGES,
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
      },
    },
    server: { ...listenOptions, warmup: { clientFiles: PAGES } },
    preview: listenOptions,
    build: {
      outDir: path.join(outputDirectory, 'build'),
      emptyOutDir: true,
      sourcemap: true,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: PAGES.map(page => path.join(DEV_DIRECTORY, page)),
        moduleTypes: { '.js': 'jsx' },
      },
    },
  };
}
