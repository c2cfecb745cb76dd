const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const DISCOVERY = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
const BACKEND = 'backend:com.google.android.datatransport.cct.CctBackendFactory';

// ML Kit, which reads QR codes on Android, has no switch for its usage metrics. It hands them to a
// transport library that finds its one uploader in the manifest, so that entry is removed.
module.exports = (config) =>
  withAndroidManifest(config, (modded) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modded.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== DISCOVERY),
      {
        $: { 'android:name': DISCOVERY, 'android:exported': 'false' },
        'meta-data': [{ $: { 'android:name': BACKEND, 'tools:node': 'remove' } }],
      },
    ];
    return modded;
  });
