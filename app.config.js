const { readdirSync } = require('node:fs');
const path = require('node:path');
const linkedPaths = require('./app/navigation/linked-paths.json');
const { version } = require('./package.json');
const colors = require('./src/constants/colors.json');

const APP_ID = 'com.lugline.app';
const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');

const promptsByLanguage = Object.fromEntries(
  readdirSync(LOCALES_DIRECTORY, { recursive: true })
    .filter((filePath) => path.basename(filePath) === 'permissions.json')
    .map((filePath) => [path.dirname(filePath), require(path.join(LOCALES_DIRECTORY, filePath))]),
);

// Phones open a web address in the app only if it uses HTTPS.
const appUrl = process.env.EXPO_PUBLIC_APP_URL ?? '';
const linkedHosts = appUrl.startsWith('https://') ? [new URL(appUrl).hostname] : [];

/** Android words its own permission prompts, so these are for iOS alone. */
function getUsageDescriptions(language) {
  const prompts = promptsByLanguage[language];
  return {
    NSCameraUsageDescription: prompts.camera,
    NSLocationAlwaysAndWhenInUseUsageDescription: prompts.backgroundLocation,
    NSLocationWhenInUseUsageDescription: prompts.location,
    NSMicrophoneUsageDescription: prompts.microphone,
    NSPhotoLibraryUsageDescription: prompts.photos,
    NSSpeechRecognitionUsageDescription: prompts.speech,
  };
}

const languages = Object.keys(promptsByLanguage);

module.exports = {
  name: 'Lugline',
  slug: 'lugline',
  scheme: 'lugline',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    languages.map((language) => [language, { ios: getUsageDescriptions(language) }]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: getUsageDescriptions('en'),
    associatedDomains: linkedHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: colors.page },
    // The app's storage holds the session, and saved jobs with customers' contact details.
    allowBackup: false,
    // expo-task-manager schedules a persisted job for each background fix, which throws without it.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Gradle merges these two in from androidx.biometric, a dependency of expo-secure-store.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    intentFilters: linkedHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: linkedPaths.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    './scripts/native/with-minimal-permissions',
    '@rnmapbox/maps',
    'expo-camera',
    'expo-image-picker',
    // `supportsRTL` stays unset: on iOS it resets the direction to the device's at every start,
    // which would undo the one that DirectionView sets for the app's own language.
    ['expo-localization', { supportedLocales: languages }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        // Never shown. The library links Core Motion, so App Store Connect requires the text.
        motionUsagePermission: 'Lugline does not read your motion or fitness activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-speech-recognition', { androidSpeechServicePackages: ['com.google.android.as'] }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: colors.page },
    ],
  ],
};
