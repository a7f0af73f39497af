import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@/domain/common/languages';
import { dependencies } from '@/package.json';

const { readAndroidManifestAsync, getMainActivityOrThrow, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;
type Manifest = AndroidConfig.Manifest.AndroidManifest;

const USE_BY_PERMISSION = {
  ACCESS_BACKGROUND_LOCATION: 'sharing the position on shift while the app is closed',
  ACCESS_COARSE_LOCATION: 'required beside ACCESS_FINE_LOCATION',
  ACCESS_FINE_LOCATION: 'pinning a job and sharing the position on shift',
  ACCESS_NETWORK_STATE: 'sending the outbox on reconnect',
  CAMERA: 'photos and invite codes',
  FOREGROUND_SERVICE: 'the position task',
  FOREGROUND_SERVICE_LOCATION: 'the position task',
  INTERNET: 'Firebase',
  RECEIVE_BOOT_COMPLETED: 'the persisted job that delivers a fix to the position task',
  RECORD_AUDIO: 'speech recognition',
  VIBRATE: 'haptic feedback',
  WRITE_EXTERNAL_STORAGE: 'the camera, up to Android 9',
};

function readLibraryManifests(): Promise<Manifest[]> {
  const manifestPaths = Object.keys(dependencies)
    .map((name) => path.join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map(readAndroidManifestAsync));
}

/** Merges as Gradle does. Manifests inside Maven artifacts are not available here. */
function mergePermissions(manifests: Manifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

function listLinkOrigins(manifest: Manifest): string[] {
  const filters = getMainActivityOrThrow(manifest)['intent-filter'] ?? [];
  const origins = filters
    .flatMap(({ data }) => data ?? [])
    .map(({ $ }) => `${$['android:scheme']}://${$['android:host'] ?? ''}`);
  return [...new Set(origins)];
}

export async function checkAndroidProject(directory: string, appHost: string): Promise<void> {
  const mainDirectory = path.join(directory, 'android/app/src/main');
  const manifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
  const application = getMainApplicationOrThrow(manifest).$;
  const localesXml = readFileSync(path.join(mainDirectory, 'res/xml/locales_config.xml'), 'utf8');
  const permissions = mergePermissions([manifest, ...(await readLibraryManifests())]);

  assert.deepEqual(
    {
      permissions,
      allowBackup: application['android:allowBackup'],
      supportsRtl: application['android:supportsRtl'],
      linkOrigins: listLinkOrigins(manifest),
      missingLanguages: LANGUAGES.filter((language) => !localesXml.includes(`"${language}"`)),
    },
    {
      permissions: Object.keys(USE_BY_PERMISSION),
      allowBackup: 'false',
      supportsRtl: 'true',
      linkOrigins: ['lugline://', `https://${appHost}`],
      missingLanguages: [],
    },
  );
  console.log(`android: asks for ${permissions.join(', ')}`);
}
