import type { Bundle } from './exportBundles';

export interface BundleRules {
  /** The packages in `devDependencies`. */
  developmentPackages: string[];
  /** The fonts that the theme loads, by file name without extension. */
  fontNames: string[];
}

const DEVELOPMENT_PATH_PATTERN = /^(dev|pdf-extractor|plugins|scripts|tests)\/|^src\/.*\.test\.tsx?$/;
const FONT_PATTERN = /([^/]+)\.(?:otf|ttf)$/;
const ICON_PATTERN = /^node_modules\/lucide-react-native\/.*\/icons\//;
const EXTRACTOR_PATH = 'assets/generated/pdf-extractor.html';

/** The app imports its icons one by one. Lucide's index would bring more than a thousand. */
const MAX_ICON_COUNT = 200;

export function findBundleProblems({ platform, modulePaths }: Bundle, rules: BundleRules): string[] {
  const problems: string[] = [];
  for (const modulePath of modulePaths) {
    if (DEVELOPMENT_PATH_PATTERN.test(modulePath)) problems.push(`holds the development file ${modulePath}`);
    const fontName = FONT_PATTERN.exec(modulePath)?.[1];
    if (fontName && !rules.fontNames.includes(fontName)) problems.push(`holds the unused font ${modulePath}`);
  }
  for (const name of rules.developmentPackages) {
    const isBundled = modulePaths.some((modulePath) => modulePath.includes(`node_modules/${name}/`));
    if (isBundled) problems.push(`holds the development package ${name}`);
  }
  const iconCount = modulePaths.filter((modulePath) => ICON_PATTERN.test(modulePath)).length;
  if (iconCount > MAX_ICON_COUNT) problems.push(`holds ${iconCount} icons, more than ${MAX_ICON_COUNT}`);
  if (!modulePaths.includes(EXTRACTOR_PATH)) problems.push(`lacks ${EXTRACTOR_PATH}`);
  return problems.map((problem) => `${platform}: the bundle ${problem}`);
}
