const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const ANDROID_9_SDK_VERSION = '28';

/** expo-image-picker needs WRITE_EXTERNAL_STORAGE to open the camera, but only up to Android 9. */
function withLegacyStorageLimit(config) {
  return withAndroidManifest(config, (mod) => {
    const permission = mod.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    permission.$['android:maxSdkVersion'] = ANDROID_9_SDK_VERSION;
    return mod;
  });
}

/** expo-task-manager always adds the `fetch` background mode, and only `location` is used. */
function removeBackgroundFetch(config) {
  return withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });
}

/** A config plugin for the restrictions that the app config has no field for. */
module.exports = (config) => withLegacyStorageLimit(removeBackgroundFetch(config));
