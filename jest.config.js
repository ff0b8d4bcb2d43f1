const SHARED_CONFIG = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
};

function createScreenProject(platform) {
  return {
    ...SHARED_CONFIG,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeMocks.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...SHARED_CONFIG,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,test,scripts}/**/*.test.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
