module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/{src,test,scripts,plugins,modules}/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/e2e/', '<rootDir>/test/conformance/'],
  modulePathIgnorePatterns: ['/target/', '<rootDir>/android/', '<rootDir>/dist/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setUpJest.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|sonner-native|@shopify/flash-list))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // The first screen test of a run transforms every route module.
  testTimeout: 180_000,
};
