function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/nativeModuleMocks.ts', '<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      // Metro bundles this package's source. Babel finds no gesture worklets in its CommonJS build.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      // nock intercepts the http module, which only the Node build of axios uses.
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: [
      'node_modules/(?!(@react-native|react-native|@react-navigation|expo|@expo|standard-navigation))',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With an empty cache, the first render of a file also waits for Babel to compile React Native.
  testTimeout: 120_000,
};
