import { readdirSync } from 'node:fs';
import path from 'node:path';

export const PHONE_OUTPUT_DIRECTORY = 'dist';
export const WEB_OUTPUT_DIRECTORY = 'web/dist';
export const WEB_SOURCE_MAP_DIRECTORY = 'output/web-source-maps';

export function listSourceMaps(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.map'))
    .map((relativePath) => path.join(directory, relativePath));
}
