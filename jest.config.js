const createScreenProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setupNativeMocks.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setupScreenTests.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|nativewind|windows-1252))',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/emptyModule.js',
    // The fake network sends real requests, for which it needs the Node builds.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
    // The CommonJS build of this component logs a worklet warning.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
});

const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts'],
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: ['/node_modules/(?!(windows-1252|expo/virtual)/)'],
};

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which halves the speed on two.
  maxWorkers: '100%',
  projects: [logicProject, createScreenProject('android'), createScreenProject('ios')],
};
