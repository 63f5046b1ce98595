// Name prefixes of the packages that are published as JSX or ES modules, which Babel must compile.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@formatjs',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  'expo',
  'fast-check',
  'pure-rand',
  'react-native',
  'standard-navigation',
  'toastify-react-native',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/*.test.js', '<rootDir>/{src,dev}/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/e2e/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['@rnmapbox/maps/setup-jest', '<rootDir>/jest.setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/react-native-worklets/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    // Metro resolves density suffixes and Jest does not. The map images exist only at @3x.
    moduleNameMapper: { '^(.+/assets/map/[\\w-]+)\\.png$': '$1@3x.png' },
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // React Native loads its components lazily, so with a cold cache the first test compiles them.
  testTimeout: 60_000,
};
