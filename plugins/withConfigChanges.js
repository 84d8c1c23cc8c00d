const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// `navigation` changes when a Bluetooth keyboard, or a gauge that emulates one, connects.
const HANDLED_CHANGES = ['navigation', 'fontScale', 'density', 'locale', 'layoutDirection'];

/** Android recreates the activity for any change missing from `android:configChanges`, which would end a recording. */
module.exports = function withConfigChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set([...attributes['android:configChanges'].split('|'), ...HANDLED_CHANGES]);
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });
};
