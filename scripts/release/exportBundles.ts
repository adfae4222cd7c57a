import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, runExpoTool } from './runExpoTool';

export interface Bundle {
  platform: string;
  bytecodeByteCount: number;
  assetByteCount: number;
  /** The bundled modules and assets, relative to the project. */
  modulePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

type AssetMap = Record<string, { files: string[]; fileHashes: string[] }>;

/** Runs `expo export` for iOS and Android into `directory`. */
export function exportBundles(directory: string): Bundle[] {
  const options = ['--platform=ios', '--platform=android', '--source-maps', '--dump-assetmap'];
  runExpoTool('cli', ['export', ...options, '--output-dir', directory]);
  const readJson = (fileName: string): unknown => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
  const getByteCount = (fileName: string) => statSync(path.join(directory, fileName)).size;
  const allAssets = Object.values(readJson('assetmap.json') as AssetMap);

  const { fileMetadata } = readJson('metadata.json') as ExportMetadata;
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => {
    const { sources } = readJson(`${bundle}.map`) as { sources: string[] };
    // An exported asset is named after its hash.
    const hashes = assets.map((asset) => path.basename(asset.path));
    const platformAssets = allAssets.filter((asset) => asset.fileHashes.some((hash) => hashes.includes(hash)));
    return {
      platform,
      bytecodeByteCount: getByteCount(bundle),
      assetByteCount: assets.reduce((total, asset) => total + getByteCount(asset.path), 0),
      modulePaths: [
        ...sources.map((source) => source.replace(/^\//, '')),
        ...platformAssets.flatMap((asset) => asset.files).map((file) => path.relative(PROJECT_DIRECTORY, file)),
      ],
    };
  });
}
