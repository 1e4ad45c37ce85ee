// Adds a service worker to the exported web build, so that the app loads without a connection.
import { generateSW } from 'workbox-build';

const OUTPUT_DIRECTORY = 'dist/web';

const { count, warnings } = await generateSW({
  globDirectory: OUTPUT_DIRECTORY,
  swDest: `${OUTPUT_DIRECTORY}/service-worker.js`,
  globPatterns: ['**/*.{html,js,css,wasm,ttf,png,ico}'],
  // The default ignores node_modules, under which Expo exports the icon font.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//, /^\/socket\.io\//],
  // A new deployment takes over without waiting for every tab to close.
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

if (warnings.length > 0) throw new Error(`The service worker is incomplete: ${warnings.join(' ')}`);
console.log(`The service worker precaches ${count} files.`);
