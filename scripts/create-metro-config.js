const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const ROOT_DIRECTORY = path.dirname(__dirname);

/** Creates the same Metro configuration for the production and the dev entry. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // A production build inlines these values, and Metro's cache key does not include them.
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  config.cacheVersion += JSON.stringify(settings.sort());
  config.watchFolders = [ROOT_DIRECTORY];
  config.resolver.blockList = [
    config.resolver.blockList,
    /[\\/]build[\\/](bench|functions|functions-dev|emulators|web|web-dev)[\\/](?<!node_modules.*)/,
  ].flat();
  // With inline requires a module runs on first use, not at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(ROOT_DIRECTORY, 'global.css'),
    configPath: path.join(ROOT_DIRECTORY, 'tailwind.config.js'),
    disableTypeScriptGeneration: true,
    // NativeWind's default of 14 would make every size on a phone smaller than on the web.
    inlineRem: 16,
  });
}

module.exports = { createMetroConfig };
