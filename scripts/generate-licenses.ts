/** Writes the About screen's list of the libraries, fonts and data that ship. Run it after changing a dependency. */
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import packageJson from '../package.json';
import { exportBundles } from './release/exportBundles';
import { listNativePackageDirectories } from './release/listNativePackages';
import { PROJECT_DIRECTORY } from './release/runExpoTool';

interface Library {
  name: string;
  license: string;
  copyright: string;
}

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/screens/about/licenses.json');
const FONT_PACKAGE_SCOPE = '@expo-google-fonts/';

const readPackageFile = (file: string) => readFileSync(path.join(PROJECT_DIRECTORY, 'node_modules', file), 'utf8');

function extractCopyright(text: string): string {
  const copyright = text.match(/^Copyright (?:\(c\)|\d).*\S/gm)?.join('\n');
  if (!copyright) throw new Error(`No copyright line in the text that starts "${text.slice(0, 40)}"`);
  return copyright;
}

/** Returns `text` from `firstWords` on, as paragraphs that a narrow screen can wrap. */
function extractLicenseText(text: string, firstWords: string): string {
  const paragraphs = text
    .slice(text.indexOf(firstWords))
    .replace(/-{5,}/g, '')
    .split(/\n\s*\n/);
  return paragraphs
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

const CMAP_LICENSE = readPackageFile('pdfjs-dist/cmaps/LICENSE').replace(/^%%Copyright: ?/gm, '');
const INTER_LICENSE = readPackageFile(`${FONT_PACKAGE_SCOPE}inter/LICENSE_FONT`);
const INCONSOLATA_LICENSE = readPackageFile(`${FONT_PACKAGE_SCOPE}inconsolata/LICENSE_FONT`);

const LICENSE_TEXTS = {
  'Apache-2.0': extractLicenseText(readPackageFile('pdfjs-dist/LICENSE'), 'Apache License'),
  'BSD-3-Clause': extractLicenseText(CMAP_LICENSE, 'Redistribution and use'),
  ISC: extractLicenseText(readPackageFile('@ungap/structured-clone/LICENSE'), 'Permission to use'),
  MIT: extractLicenseText(readPackageFile('react/LICENSE'), 'Permission is hereby granted'),
  'OFL-1.1': extractLicenseText(INTER_LICENSE, 'SIL OPEN FONT LICENSE'),
};

/** What ships inside another package, or inside the extractor page. */
const EMBEDDED_WORKS: Library[] = [
  { name: 'Adobe CMaps', license: 'BSD-3-Clause', copyright: extractCopyright(CMAP_LICENSE) },
  { name: 'core-js', license: 'MIT', copyright: 'Copyright 2014-2025 Denis Pushkarev, 2025 CoreJS Company' },
  { name: 'Feather icons', license: 'MIT', copyright: 'Copyright (c) 2013-present Cole Bemis' },
  { name: 'Inconsolata', license: 'OFL-1.1', copyright: extractCopyright(INCONSOLATA_LICENSE) },
  { name: 'Inter', license: 'OFL-1.1', copyright: extractCopyright(INTER_LICENSE) },
  { name: 'pdf.js', license: 'Apache-2.0', copyright: 'Copyright 2024 Mozilla Foundation' },
];

function listShippedPackageDirectories(): string[] {
  const exportDirectory = mkdtempSync(path.join(tmpdir(), 'generate-licenses-'));
  const modulePaths = exportBundles(exportDirectory).flatMap((bundle) => bundle.modulePaths);
  rmSync(exportDirectory, { recursive: true });
  const dependencyPaths = Object.keys(packageJson.dependencies).map((name) => `node_modules/${name}`);
  const directories = [...modulePaths, ...dependencyPaths, ...listNativePackageDirectories()]
    .flatMap((filePath) => /.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(filePath) ?? [])
    .map((directory) => path.resolve(PROJECT_DIRECTORY, directory));
  return [...new Set(directories)];
}

function describePackage(directory: string): Library {
  const readFile = (fileName: string) => readFileSync(path.join(directory, fileName), 'utf8');
  const manifest = JSON.parse(readFile('package.json')) as { name: string; license: string; author?: unknown };
  const { name, author } = manifest;
  // The fonts themselves are embedded works; their packages add only a loader.
  const license = name.startsWith(FONT_PACKAGE_SCOPE) ? 'MIT' : manifest.license;
  if (!(license in LICENSE_TEXTS)) throw new Error(`LICENSE_TEXTS lacks "${license}", the license of ${name}`);

  // React Native's own packages share its license file.
  if (name.startsWith('@react-native/')) {
    return { name, license, copyright: extractCopyright(readPackageFile('react-native/LICENSE')) };
  }
  const licenseFileName = readdirSync(directory).find((fileName) => /^licen[cs]e(\.\w+)?$/i.test(fileName));
  if (licenseFileName) return { name, license, copyright: extractCopyright(readFile(licenseFileName)) };
  if (typeof author !== 'string') throw new Error(`${name} has neither a license file nor an author`);
  return { name, license, copyright: `Copyright ${author}` };
}

async function writeLicenses(): Promise<void> {
  const allWorks = [...EMBEDDED_WORKS, ...listShippedPackageDirectories().map(describePackage)];
  const libraries = [...new Map(allWorks.map((work) => [work.name, work])).values()];
  libraries.sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const json = JSON.stringify({ libraries, licenseTexts: LICENSE_TEXTS });
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, await format(json, { ...(await resolveConfig(OUTPUT_PATH)), parser: 'json' }));
}

void writeLicenses();
