// Usage: buildWeb [outputDirectory]. Exports the web app, moves its source maps out and adds the service worker.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { listSourceMaps, WEB_OUTPUT_DIRECTORY, WEB_SOURCE_MAP_DIRECTORY } from './buildPaths';
import { writeServiceWorker } from './writeServiceWorker';

const SOURCE_MAP_COMMENT = /^\/\/# sourceMappingURL=.*$/m;

function exportApp(outputDirectory: string): void {
  const options = ['--platform', 'web', '--source-maps', '--output-dir', path.resolve(outputDirectory)];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: 'web',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

function moveSourceMaps(outputDirectory: string): void {
  rmSync(WEB_SOURCE_MAP_DIRECTORY, { recursive: true, force: true });
  mkdirSync(WEB_SOURCE_MAP_DIRECTORY, { recursive: true });
  for (const mapPath of listSourceMaps(outputDirectory)) {
    renameSync(mapPath, path.join(WEB_SOURCE_MAP_DIRECTORY, path.basename(mapPath)));
    const bundlePath = mapPath.replace(/\.map$/, '');
    writeFileSync(bundlePath, readFileSync(bundlePath, 'utf8').replace(SOURCE_MAP_COMMENT, ''));
  }
}

async function main(): Promise<void> {
  const outputDirectory = process.argv[2] ?? WEB_OUTPUT_DIRECTORY;
  exportApp(outputDirectory);
  moveSourceMaps(outputDirectory);
  const { count, size } = await writeServiceWorker(outputDirectory);
  console.log(`The service worker precaches ${count} files, ${size} bytes.`);
}

void main();
