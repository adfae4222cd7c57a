const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'sonner-native',
  'lucide-react-native',
  '@legendapp',
  '@streamparser',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/acceptance/**/*.test.tsx', '<rootDir>/src/device/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPhone.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first render of a cold run transforms the whole app.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,pdf-extractor,plugins,scripts,tests/integration}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/device/'],
      setupFiles: ['<rootDir>/tests/support/setupPropertyTests.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
