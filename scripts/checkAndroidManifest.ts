import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

/** Android 10 and older need WRITE_EXTERNAL_STORAGE to pick a photo and to save to the gallery. */
const EXPECTED_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'INTERNET', 'WRITE_EXTERNAL_STORAGE'].map(
  (name) => `android.permission.${name}`,
);

interface IntrospectedConfig {
  _internal: { modResults: { android: { manifest: AndroidManifest } } };
}

function readCommandJson<Output>(command: string): Output {
  return JSON.parse(execSync(command, { encoding: 'utf8', maxBuffer: Infinity })) as Output;
}

function generateAppManifest(): AndroidManifest {
  return readCommandJson<IntrospectedConfig>('npx expo config --type introspect --json')._internal.modResults
    .android.manifest;
}

/** Gradle merges these into the app's manifest. */
function readLibraryManifests(): Promise<AndroidManifest[]> {
  const manifestPaths = readCommandJson<{ path: string }[]>('npm query .prod')
    .map((dependency) => path.join(dependency.path, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

function findPermissionProblems(manifests: readonly AndroidManifest[]): string[] {
  const declarations = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((element) => element.$);
  const permissions = new Set(declarations.map((attributes) => attributes['android:name']));
  for (const attributes of declarations)
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  return [
    ...[...permissions]
      .filter((name) => !EXPECTED_PERMISSIONS.includes(name))
      .map((name) => `requests ${name}`),
    ...EXPECTED_PERMISSIONS.filter((name) => !permissions.has(name)).map((name) => `lacks ${name}`),
  ];
}

export async function findManifestProblems(): Promise<string[]> {
  const appManifest = generateAppManifest();
  const problems = findPermissionProblems([appManifest, ...(await readLibraryManifests())]);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest).$;
  if (application['android:allowBackup'] !== 'false') problems.push('android:allowBackup is not "false"');
  if (!application['android:dataExtractionRules']) problems.push('android:dataExtractionRules is not set');
  return problems.map((problem) => `AndroidManifest.xml: ${problem}`);
}
