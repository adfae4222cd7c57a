import { AndroidConfig, withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Labels the icon with `name`, because a home screen truncates the app's full name. */
const withHomeScreenName: ConfigPlugin<string> = (config, name) => {
  config = withInfoPlist(config, (infoPlistConfig) => {
    infoPlistConfig.modResults.CFBundleDisplayName = name;
    return infoPlistConfig;
  });
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$['android:label'] = name;
    return manifestConfig;
  });
};

export default withHomeScreenName;
