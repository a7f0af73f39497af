const colors = require('./src/constants/colors.json');
const { version } = require('./package.json');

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
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: colors.page },
    ],
  ],
};
