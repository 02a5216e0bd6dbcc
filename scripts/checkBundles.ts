// Usage: checkBundles [webDirectory]. Checks what `build:web` and `build:phone` produced, and the manifest.
import { readFileSync } from 'node:fs';
import {
  listSourceMaps,
  PHONE_OUTPUT_DIRECTORY,
  WEB_OUTPUT_DIRECTORY,
  WEB_SOURCE_MAP_DIRECTORY,
} from './buildPaths';
import { findManifestProblems } from './checkAndroidManifest';

interface BundleRule {
  sourceMapDirectory: string;
  entryPoint: string;
  forbiddenPattern: RegExp;
}

const BUNDLE_RULES: BundleRule[] = [
  ...['android', 'ios'].map((platform) => ({
    sourceMapDirectory: `${PHONE_OUTPUT_DIRECTORY}/_expo/static/js/${platform}`,
    entryPoint: '/phone/index.ts',
    forbiddenPattern: /^\/(dev|test|web)\//,
  })),
  {
    sourceMapDirectory: WEB_SOURCE_MAP_DIRECTORY,
    entryPoint: '/web/index.ts',
    forbiddenPattern: /^\/(dev|test|phone)\//,
  },
];

function findBundleProblems({ sourceMapDirectory, entryPoint, forbiddenPattern }: BundleRule): string[] {
  const sources = listSourceMaps(sourceMapDirectory).flatMap(
    (mapPath) => (JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] }).sources,
  );
  // Also proves that paths have the form that `forbiddenPattern` expects.
  if (!sources.includes(entryPoint)) return [`${sourceMapDirectory}: no source map lists ${entryPoint}`];
  return sources
    .filter((source) => forbiddenPattern.test(source))
    .map((source) => `${sourceMapDirectory}: bundles ${source}`);
}

async function main(): Promise<void> {
  const webDirectory = process.argv[2] ?? WEB_OUTPUT_DIRECTORY;
  const problems = [
    ...BUNDLE_RULES.flatMap(findBundleProblems),
    ...listSourceMaps(webDirectory).map((mapPath) => `${mapPath}: source map would be published`),
    ...(await findManifestProblems()),
  ];
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exitCode = 1;
  } else {
    console.log('The Android, iOS and web bundles and the Android manifest pass.');
  }
}

void main();
