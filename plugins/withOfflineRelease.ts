import path from 'node:path';
import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

/** A debug build needs these for Metro and its error overlay, so `blockedPermissions` cannot remove them. */
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  // Declared by ExoPlayer, which expo-audio brings in from Maven. It plays local files without it.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': DEBUG_ONLY_PERMISSIONS.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  },
};

/** Writes the manifest of Android's release variant, which outranks the main manifest and those of the libraries. */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const manifestPath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await XML.writeXMLAsync({ path: manifestPath, xml: RELEASE_MANIFEST });
      return modConfig;
    },
  ]);

export default withOfflineRelease;
