const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** ML Kit uploads through Google's data transport library, which drops every event when this service is missing. */
const TRANSPORT_DISCOVERY_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * Stops Android System WebView and expo-camera's ML Kit scanner from uploading usage metrics to Google.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutGoogleMetrics(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(modConfig.modResults));
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');

    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== TRANSPORT_DISCOVERY_SERVICE,
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': TRANSPORT_DISCOVERY_SERVICE, 'tools:node': 'remove' } },
    ];
    return modConfig;
  });
};
