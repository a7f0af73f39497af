const { version } = require('./package.json');
const colors = require('./src/constants/colors.json');
const permissions = require('./src/i18n/locales/en/permissions.json');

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
  ios: { bundleIdentifier: 'com.lugline.app', supportsTablet: true },
  android: {
    package: 'com.lugline.app',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: colors.page },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    '@rnmapbox/maps',
    ['expo-camera', { cameraPermission: permissions.camera }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: colors.page },
    ],
    [
      'expo-image-picker',
      { cameraPermission: permissions.camera, photosPermission: permissions.photos },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: permissions.microphone,
        speechRecognitionPermission: permissions.speech,
        androidSpeechServicePackages: ['com.google.android.as'],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissions.location,
        locationAlwaysAndWhenInUsePermission: permissions.backgroundLocation,
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
};
