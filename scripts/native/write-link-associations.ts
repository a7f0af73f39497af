import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import appConfig from '@/app.config';
import linkedPaths from '@/app/navigation/linked-paths.json';

/**
 * Writes the files that a phone fetches from the web app's host before it opens that host's links
 * in the app. A platform whose setting is absent gets no file, and its links open in the browser.
 */
export function writeLinkAssociations(
  webDirectory: string,
  { APPLE_TEAM_ID, ANDROID_CERTIFICATE_SHA256 }: Record<string, string | undefined>,
): void {
  function writeJson(name: string, content: unknown): void {
    const directory = path.join(webDirectory, '.well-known');
    mkdirSync(directory, { recursive: true });
    writeFileSync(path.join(directory, name), JSON.stringify(content));
  }

  if (APPLE_TEAM_ID) {
    const appIDs = [`${APPLE_TEAM_ID}.${appConfig.ios.bundleIdentifier}`];
    const components = linkedPaths.map((prefix) => ({ '/': `${prefix}*` }));
    writeJson('apple-app-site-association', { applinks: { details: [{ appIDs, components }] } });
  }
  if (ANDROID_CERTIFICATE_SHA256) {
    const target = {
      namespace: 'android_app',
      package_name: appConfig.android.package,
      sha256_cert_fingerprints: [ANDROID_CERTIFICATE_SHA256],
    };
    writeJson('assetlinks.json', [
      { relation: ['delegate_permission/common.handle_all_urls'], target },
    ]);
  }
}
