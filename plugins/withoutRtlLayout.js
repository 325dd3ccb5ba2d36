const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Keeps the English layout left-to-right on an Android phone set to Arabic or Hebrew. React Native
 * would mirror every row there, including the digits of the sign-in code and the reminder time.
 */
module.exports = function withoutRtlLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
