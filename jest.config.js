const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phones/*.test.tsx'],
  modulePathIgnorePatterns: ['/\\.cache/', '<rootDir>/\\w+/dist/'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/phones/nativeModules.ts',
    '<rootDir>/test/phones/hermes.ts',
  ],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['expo/internal/babel-preset'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|gifted-charts-core|nanoid)',
    '/node_modules/react-native-reanimated/plugin/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], maxWorkers: 1, testTimeout: 180_000 };
