import { findBundleProblems } from './findBundleProblems';

const RULES = { developmentPackages: ['pdfjs-dist'], fontNames: ['Inter_400Regular'] };
const CLEAN_PATHS = [
  'index.ts',
  'src/device/database.ts',
  'assets/generated/pdf-extractor.html',
  'node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
];

const findProblems = (modulePaths) => findBundleProblems({ platform: 'ios', modulePaths }, RULES);

test('a clean bundle has no problems', () => {
  expect(findProblems(CLEAN_PATHS)).toEqual([]);
});

test.each([
  ['dev/createMemoryFileStorage.ts', 'development file'],
  ['src/music/chord.test.ts', 'development file'],
  ['node_modules/pdfjs-dist/legacy/build/pdf.mjs', 'development package pdfjs-dist'],
  ['node_modules/@expo-google-fonts/inter/100Thin/Inter_100Thin.ttf', 'unused font'],
])('%s is reported', (modulePath, expectedText) => {
  expect(findProblems([...CLEAN_PATHS, modulePath])).toEqual([expect.stringContaining(expectedText)]);
});

test('the whole icon set is reported', () => {
  const iconPaths = Array.from({ length: 1500 }, (_, index) => `node_modules/lucide-react-native/dist/icons/${index}`);
  expect(findProblems([...CLEAN_PATHS, ...iconPaths])).toEqual([expect.stringContaining('1500 icons')]);
});

test('a missing extractor page is reported', () => {
  expect(findProblems(['index.ts'])).toEqual([expect.stringContaining('lacks assets/generated/pdf-extractor.html')]);
});
