import path from 'node:path';
import { generateSW } from 'workbox-build';

/** Adds the service worker to Expo's export. It has a list of the app's own files and no other route, so it keeps no reply of the API. */
export async function addServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'service-worker.js'),
    globDirectory: folder,
    // Not the scanner's engine, which is large and of no use while nothing can be saved.
    globPatterns: ['index.html', '_expo/**/*.js', 'assets/**/*.ttf', 'assets/assets/*'],
    globIgnores: [],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^[^?]*\.\w+$/],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  // A file that is left out would show only on a start with no signal.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
