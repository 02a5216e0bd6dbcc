import path from 'node:path';
import { type BuildResult, generateSW } from 'workbox-build';

const MAX_PRECACHED_FILE_BYTES = 16 * 1024 * 1024;

/** Writes `sw.js`, which precaches every file in `siteDirectory`. */
export async function writeServiceWorker(siteDirectory: string): Promise<BuildResult> {
  const result = await generateSW({
    globDirectory: siteDirectory,
    globPatterns: ['**/*'],
    // Replaces Workbox's default, which would skip the assets that Expo puts in assets/node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: '/index.html',
    clientsClaim: true,
    // A new version waits until every tab of the old one has closed, so open tabs keep their chunks.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: path.join(siteDirectory, 'sw.js'),
  });
  if (result.warnings.length > 0) throw new Error(`Precache is incomplete: ${result.warnings.join('\n')}`);
  return result;
}
