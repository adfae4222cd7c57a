import { runExpoTool } from './runExpoTool';

interface ReactNativeConfig {
  reactNativePath: string;
  dependencies: Record<string, { root: string }>;
}

/** Lists the directory of each package whose native code autolinking adds to the Android or iOS app. */
export function listNativePackageDirectories(): string[] {
  const directories = ['android', 'ios'].flatMap((platform) => {
    const query = (command: string): unknown =>
      JSON.parse(runExpoTool('autolinking', [command, '--platform', platform, '--json']));
    const expoModules = query('search') as Record<string, { path: string }>;
    const { reactNativePath, dependencies } = query('react-native-config') as ReactNativeConfig;
    return [
      reactNativePath,
      ...Object.values(expoModules).map((module) => module.path),
      ...Object.values(dependencies).map((dependency) => dependency.root),
    ];
  });
  return [...new Set(directories)];
}
