import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { writeLinkAssociations } from './write-link-associations';

let webDirectory;

beforeEach(() => {
  webDirectory = mkdtempSync(path.join(tmpdir(), 'lugline-web-'));
});
afterEach(() => rmSync(webDirectory, { recursive: true }));

function readJson(name) {
  return JSON.parse(readFileSync(path.join(webDirectory, '.well-known', name), 'utf8'));
}

test('associates booking links with the iOS app', () => {
  writeLinkAssociations(webDirectory, { APPLE_TEAM_ID: 'TEAM123456' });
  expect(readJson('apple-app-site-association').applinks.details).toEqual([
    {
      appIDs: ['TEAM123456.com.lugline.app'],
      components: expect.arrayContaining([{ '/': '/bookings/*' }]),
    },
  ]);
});

test('associates the host with the Android signing certificate', () => {
  writeLinkAssociations(webDirectory, { ANDROID_CERTIFICATE_SHA256: 'AB:CD' });
  expect(readJson('assetlinks.json')).toMatchObject([
    { target: { package_name: 'com.lugline.app', sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});

test('writes nothing without the settings', () => {
  writeLinkAssociations(webDirectory, {});
  expect(readdirSync(webDirectory)).toEqual([]);
});
