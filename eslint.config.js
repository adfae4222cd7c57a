const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const HERMES_MESSAGE = 'Hermes does not implement this, and tests under Node would not notice.';

module.exports = defineConfig([
  globalIgnores(['android', 'ios', '**/dist', '**/.expo', '**/generated']),
  expoConfig,
  {
    // The type checker and dependency-cruiser already resolve every import.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...typescriptEslint.configs.recommendedTypeChecked.at(-1).rules,
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'WebAssembly', 'Buffer', 'document', 'window'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message: 'The app uses no network.' })),
        { name: '__DEV__', message: 'The entry point selects the services.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'fromBase64', 'toBase64'].map((property) => ({ property, message: HERMES_MESSAGE })),
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        { selector: "BinaryExpression > Literal[value='web']", message: 'A browser workaround belongs in dev/.' },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: [...TEST_FILES, 'src/components/Text.tsx', 'src/components/TextInput.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text', 'TextInput', 'Alert'], message: 'Use src/components.' },
        { name: 'lucide-react-native', allowTypeImports: true, message: 'Import each icon from its own module.' },
      ],
    },
  },
]);
