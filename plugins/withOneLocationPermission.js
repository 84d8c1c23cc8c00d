const { withAndroidManifest } = require('expo/config-plugins');

/**
 * The Bluetooth plugin declares the location permissions a second time with another SDK limit, which Google Play
 * rejects. Manifest changes run in reverse order, so this plugin is listed before that one.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    delete mod.modResults.manifest['uses-permission-sdk-23'];
    return mod;
  });
