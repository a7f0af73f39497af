const rootConfig = require('../app.config');

module.exports = {
  ...rootConfig,
  icon: '../assets/icon.png',
  android: { package: rootConfig.android.package },
  web: { ...rootConfig.web, favicon: require.resolve('../assets/icon.png') },
  // Config plugins act on native builds, which are made from the root project.
  plugins: [],
};
