import type { AndroidConfig } from 'expo/config-plugins';

export interface NativeConfiguration {
  /** Highest merge priority first: the release variant, the app, then the libraries. */
  androidManifests: { path: string; permissions: AndroidConfig.Manifest.ManifestUsesPermission[] }[];
  infoPlistKeys: string[];
}

/** Declared by expo-audio. It is granted at installation and gives no access to the user's data. */
const ALLOWED_ANDROID_PERMISSIONS = ['android.permission.MODIFY_AUDIO_SETTINGS'];

/** iOS requires a usage description for each permission that an app may ask for. */
const FORBIDDEN_INFO_PLIST_KEY_PATTERN = /UsageDescription$|^UIBackgroundModes$/;

/** As in Android's manifest merger, `tools:node="remove"` drops a permission from the manifests of lower priority. */
export function findPermissionProblems({ androidManifests, infoPlistKeys }: NativeConfiguration): string[] {
  const problems: string[] = [];
  const removedNames = new Set<string>();
  for (const { path, permissions } of androidManifests) {
    for (const { $: attributes } of permissions) {
      const name = attributes['android:name'];
      if (attributes['tools:node'] === 'remove') removedNames.add(name);
      if (removedNames.has(name) || ALLOWED_ANDROID_PERMISSIONS.includes(name)) continue;
      problems.push(`android: ${path} asks for ${name}`);
    }
  }
  const forbiddenKeys = infoPlistKeys.filter((key) => FORBIDDEN_INFO_PLIST_KEY_PATTERN.test(key));
  return [...problems, ...forbiddenKeys.map((key) => `ios: Info.plist has ${key}`)];
}
