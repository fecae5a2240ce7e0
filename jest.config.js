const ES_MODULE_PACKAGES = [
  '@gorhom',
  '@notifee',
  '@op-engineering',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  'expo[^/]*',
  'lucide-react-native',
  'nanoevents',
  'react-native[^/]*',
  'standard-navigation',
];

function createProject(displayName, platform) {
  return {
    displayName,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/dev', '<rootDir>/libs', '<rootDir>/tools'],
    testEnvironment: '<rootDir>/dev/jest/environment.js',
    setupFilesAfterEnv: ['<rootDir>/dev/jest/failOnConsole.js'],
    transform: { '\\.(m?js|tsx?)$': ['babel-jest', { caller: { name: 'metro', platform } }] },
    transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  };
}

function createReactNativeProject(platform) {
  const project = createProject(platform, platform);
  return {
    ...project,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: '<rootDir>/dev/jest/resolver.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    // The package's entry for Metro. Jest does not read the `react-native` field.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
      '<rootDir>/dev/jest/mockNativeLibraries.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/setUpRendering.js', ...project.setupFilesAfterEnv],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // With an empty cache, the first test of a file also waits for Babel to transform React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...createProject('node', 'ios'),
      testMatch: ['**/*.test.ts', '!**/libs/mobile/native/**'],
    },
    {
      ...createReactNativeProject('ios'),
      testMatch: ['**/*.test.tsx', '!**/*.android.test.tsx', '**/libs/mobile/native/**/*.test.ts'],
    },
    {
      ...createReactNativeProject('android'),
      testMatch: ['**/*.acceptance.test.tsx', '**/*.android.test.tsx'],
    },
  ],
};
