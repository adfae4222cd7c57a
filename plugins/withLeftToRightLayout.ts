import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Android mirrors every row under a right-to-left system language, which would reverse the segments of a chord line
 * and the labels of the wheel. The interface is English, and a sheet sets the direction of each line itself.
 */
const withLeftToRightLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });

export default withLeftToRightLayout;
