const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Dependencies that are published as ES modules only, which Jest must transform.
const ES_MODULE_PACKAGES = ['supercluster', 'kdbush', 'suncalc', 'magvar', '@neaps', '@gorhom'];
const NODE_TESTS = ['domain', 'services', 'dev', 'scripts'].map(
  (directory) => `<rootDir>/test/${directory}/`,
);

const sharedConfig = {
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
  // This package's `exports` has no condition that `require` can resolve.
  moduleNameMapper: {
    '^@neaps/tide-predictor$': '<rootDir>/node_modules/@neaps/tide-predictor/dist/index.js',
  },
  modulePathIgnorePatterns: ['<rootDir>/server/.venv'],
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
    testPathIgnorePatterns: NODE_TESTS,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeMocks.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.m?jsx?$': 'babel-jest' },
      testMatch: NODE_TESTS.map((directory) => `${directory}**/*.test.js`),
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
