const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** These are published only as ES modules, so Jest must transform them too. */
const ES_MODULES = '(?!/node_modules/(@exodus/bytes|p-limit|yocto-queue)/)';

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/screenSetup.ts'],
  transform: { '\\.pack$': '<rootDir>/test/assetTransformer.js' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) => ES_MODULES + pattern),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
});

module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 120_000 };
