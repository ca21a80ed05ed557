const shared = {
  preset: '@react-native/jest-preset',
  cacheDirectory: '<rootDir>/.cache/jest',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/scripts'],
  transform: { '^.+\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(jest-)?react-native|@react-native|@react-navigation|lucide-react-native|@shopify|@noble|mobx|standard-navigation)',
  ],
  // WatermelonDB's real SQLite adapter, on better-sqlite3 in place of the tablet's native module.
  moduleNameMapper: { '^\\./makeDispatcher$': '@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js' },
};

/** `*.test.tsx` and `*.native.test.ts` run once as iOS and once as Android. Other tests have no platform. */
const platform = (name) => ({
  ...shared,
  displayName: name,
  haste: { defaultPlatform: name, platforms: ['android', 'ios', 'native'] },
  testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
  setupFiles: ['<rootDir>/test/hermes.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts', '<rootDir>/test/nativeViews.tsx'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'core',
      testMatch: ['**/*.test.ts', '!**/*.native.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    },
    platform('ios'),
    platform('android'),
  ],
};
