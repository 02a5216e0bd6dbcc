// Runs after `expo export`: moves the source maps out of web/dist and writes the service worker.
import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { listSourceMaps, WEB_OUTPUT_DIRECTORY, WEB_SOURCE_MAP_DIRECTORY } from './buildPaths';
import { writeServiceWorker } from './writeServiceWorker';

const SOURCE_MAP_COMMENT = /^\/\/# sourceMappingURL=.*$/m;

function moveSourceMaps(): void {
  rmSync(WEB_SOURCE_MAP_DIRECTORY, { recursive: true, force: true });
  mkdirSync(WEB_SOURCE_MAP_DIRECTORY, { recursive: true });
  for (const mapPath of listSourceMaps(WEB_OUTPUT_DIRECTORY)) {
    renameSync(mapPath, path.join(WEB_SOURCE_MAP_DIRECTORY, path.basename(mapPath)));
    const bundlePath = mapPath.replace(/\.map$/, '');
    writeFileSync(bundlePath, readFileSync(bundlePath, 'utf8').replace(SOURCE_MAP_COMMENT, ''));
  }
}

async function main(): Promise<void> {
  moveSourceMaps();
  const { count, size } = await writeServiceWorker(WEB_OUTPUT_DIRECTORY);
  console.log(`The service worker precaches ${count} files, ${size} bytes.`);
}

void main();
