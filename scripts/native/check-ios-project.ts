import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@/domain/common/languages';

const PROMPT_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];
/** Never shown. App Store Connect rejects a build that links expo-location without it. */
const MOTION_KEY = 'NSMotionUsageDescription';

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(([, capture]) => capture ?? []).sort();
}

function readStringArray(plist: string, key: string): string[] {
  const [arrayXml = ''] = listCaptures(plist, new RegExp(`>${key}</key>(.*?)</array>`, 'gs'));
  return listCaptures(arrayXml, /<string>(.*?)<\/string>/g);
}

export function checkIosProject(directory: string, appHost: string): void {
  const readFile = (name: string): string =>
    readFileSync(path.join(directory, 'ios/Lugline', name), 'utf8');
  const infoPlist = readFile('Info.plist');
  const entitlements = readFile('Lugline.entitlements');

  assert.deepEqual(
    {
      usageKeys: listCaptures(infoPlist, /<key>(\w+UsageDescription)<\/key>/g),
      backgroundModes: readStringArray(infoPlist, 'UIBackgroundModes'),
      hasScheme: readStringArray(infoPlist, 'CFBundleURLSchemes').includes('lugline'),
      domains: readStringArray(entitlements, 'com.apple.developer.associated-domains'),
      resetsDirectionAtStart: infoPlist.includes('ExpoLocalization_'),
    },
    {
      usageKeys: [...PROMPT_KEYS, MOTION_KEY].sort(),
      backgroundModes: ['location'],
      hasScheme: true,
      domains: [`applinks:${appHost}`],
      resetsDirectionAtStart: false,
    },
  );

  for (const language of LANGUAGES) {
    // Prebuild does not escape a straight quote, so a prompt that holds one does not match.
    const strings = readFile(`Supporting/${language}.lproj/InfoPlist.strings`);
    const promptKeys = listCaptures(strings, /^(\w+) = "[^"]+";$/gm);
    assert.deepEqual({ language, promptKeys }, { language, promptKeys: PROMPT_KEYS });
  }
  console.log(`ios: ${PROMPT_KEYS.length} prompts in ${LANGUAGES.length} languages`);
}
