import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Returns a bundled asset as a file. On Android, and in a debug build, that is expo-asset's copy in the cache. */
export async function loadAssetFile(assetId: number): Promise<File> {
  const { name, localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`Asset "${name}" has no localUri`);
  return new File(localUri);
}
