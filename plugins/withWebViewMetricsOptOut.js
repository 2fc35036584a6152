const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Stops Android System WebView from uploading this app's usage statistics to Google.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withWebViewMetricsOptOut(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'android.webkit.WebView.MetricsOptOut',
      'true',
    );
    return modConfig;
  });
};
