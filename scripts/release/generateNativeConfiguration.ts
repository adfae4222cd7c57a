import { cpSync, globSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import type { NativeConfiguration } from './findPermissionProblems';
import { listNativePackageDirectories } from './listNativePackages';
import { PROJECT_DIRECTORY, runExpoTool } from './runExpoTool';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

async function readManifest(manifestPath: string) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
  return { path: manifestPath, permissions };
}

/** Runs `expo prebuild` on a copy of its inputs in `directory`, since it writes beside them. */
export async function generateNativeConfiguration(directory: string): Promise<NativeConfiguration> {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  const template = path.join(PROJECT_DIRECTORY, 'node_modules/expo/template.tgz');
  runExpoTool('cli', ['prebuild', '--no-install', '--template', template], directory);

  const manifestPaths = [
    ...globSync(`${directory}/android/app/src/release/AndroidManifest.xml`),
    `${directory}/android/app/src/main/AndroidManifest.xml`,
    ...listNativePackageDirectories().flatMap((packageDirectory) =>
      globSync(`${packageDirectory}/{android,ReactAndroid}/src/{main,release}/AndroidManifest*.xml`),
    ),
  ];
  const [infoPlistPath] = globSync(`${directory}/ios/*/Info.plist`);
  if (!infoPlistPath) throw new Error(`expo prebuild wrote no Info.plist in ${directory}`);
  return {
    androidManifests: await Promise.all(manifestPaths.map(readManifest)),
    infoPlistKeys: readFileSync(infoPlistPath, 'utf8').match(/(?<=<key>)[^<]+/g) ?? [],
  };
}
