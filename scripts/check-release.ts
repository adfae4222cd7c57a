/**
 * Builds the Hermes bundles and the native projects in a temporary directory, prints the bundle sizes, and exits with
 * status 1 if a release would hold development code or unused assets, or would ask for a permission.
 */
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import packageJson from '../package.json';
import { exportBundles } from './release/exportBundles';
import { findBundleProblems, type BundleRules } from './release/findBundleProblems';
import { findPermissionProblems } from './release/findPermissionProblems';
import { generateNativeConfiguration } from './release/generateNativeConfiguration';
import { PROJECT_DIRECTORY } from './release/runExpoTool';

const formatMegabytes = (byteCount: number) => `${(byteCount / 1e6).toFixed(2)} MB`;

function readBundleRules(): BundleRules {
  // Only Metro can import this module, since it imports font files.
  const fontAssetsSource = readFileSync(path.join(PROJECT_DIRECTORY, 'src/theme/fontAssets.ts'), 'utf8');
  return {
    developmentPackages: Object.keys(packageJson.devDependencies),
    fontNames: fontAssetsSource.match(/\w+_\d{3}\w+/g) ?? [],
  };
}

async function findReleaseProblems(outputDirectory: string): Promise<string[]> {
  const bundles = exportBundles(path.join(outputDirectory, 'export'));
  for (const { platform, bytecodeByteCount, assetByteCount } of bundles) {
    console.log(
      `${platform}: ${formatMegabytes(bytecodeByteCount)} of Hermes bytecode, ${formatMegabytes(assetByteCount)} of assets`,
    );
  }
  const configuration = await generateNativeConfiguration(path.join(outputDirectory, 'prebuild'));
  const rules = readBundleRules();
  return [...bundles.flatMap((bundle) => findBundleProblems(bundle, rules)), ...findPermissionProblems(configuration)];
}

async function checkRelease(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'check-release-'));
  try {
    const problems = await findReleaseProblems(outputDirectory);
    problems.forEach((problem) => console.error(problem));
    if (problems.length > 0) process.exitCode = 1;
    else console.log('The release holds no development code and asks for no permission.');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

void checkRelease();
