const ESM_PACKAGES = ['standard-navigation'];

const project = (platform) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    // These need no React Native, and run under vitest.
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/lib/'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      '^ws$': require.resolve('ws'),
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
    setupFiles: [
      ...preset.setupFiles,
      '<rootDir>/test/support/native-modules.tsx',
      '<rootDir>/test/support/network.ts',
      '<rootDir>/test/talks/native-notifications.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/each-test.ts'],
  };
};

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/start-fake.ts',
  globalTeardown: '<rootDir>/test/support/stop-fake.ts',
  testTimeout: 180_000,
  maxWorkers: 2,
};
