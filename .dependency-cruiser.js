/** The directories of src/, highest first. Each may import only from those after it. */
const LAYERS = [
  'app',
  'screens',
  'components',
  'theme',
  'hooks',
  'storage',
  'services',
  'backup',
  'import',
  'export',
  'song',
  'music',
];
const TEST_PATTERN = String.raw`\.test\.tsx?$`;

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-only-lower-layers`,
  from: { path: `^src/${layer}/`, pathNot: TEST_PATTERN },
  to: { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  ...layerRules,
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'screens-are-independent',
    from: { path: '^src/screens/([^/]+)/' },
    to: { path: '^src/screens/', pathNot: '^src/screens/$1/' },
  },
  {
    name: 'only-the-phone-entry-point-imports-device',
    from: { pathNot: ['^index.ts$', '^src/device/'] },
    to: { path: '^src/device/' },
  },
  {
    name: 'domain-is-pure-typescript',
    from: { path: '^src/(music|song|import|export|backup|storage)/', pathNot: TEST_PATTERN },
    to: { path: 'node_modules/(react|@react|expo|@expo)' },
  },
  {
    name: 'app-holds-no-development-code',
    from: { path: '^(src/|index.ts$)', pathNot: TEST_PATTERN },
    to: { path: ['^(dev|scripts|tests)/', 'node_modules/(chordsheetjs|tonal|pdfjs-dist)/'] },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '/generated/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
