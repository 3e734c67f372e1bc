const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.output'],
};

/** Compiles as Metro does, React Compiler included, so that tests see the same renders. */
function createTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return { '\\.[jt]sx?$': ['babel-jest', { caller }] };
}

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transform: createTransform(platform),
    setupFilesAfterEnv: ['<rootDir>/testing/setupPhoneTests.ts'],
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      '^react-native-worklets$': 'react-native-worklets/src/mock',
      '^react-native-keyboard-controller$': 'react-native-keyboard-controller/jest',
    },
  };
}

module.exports = {
  // The first test of a run also compiles the app.
  testTimeout: 120_000,
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    { ...sharedConfig, displayName: 'node', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
  ],
};
