/** Packages that ship only ES modules or untranspiled source. */
const TRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'iconsax-react-nativejs',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'color',
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/nativeMocks.js'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { testTimeout: 180_000, projects: ['ios', 'android'].map(projectFor) };
