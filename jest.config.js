const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'rn-emoji-keyboard',
];

// Transforming takes half of a run with an empty cache, and a package's CommonJS build runs as it is.
const COMMONJS_BUILD_PATTERN = '/node_modules/.+/lib/commonjs/.+\\.js$';

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['<rootDir>/src'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/setupNativeModules.js'],
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`, COMMONJS_BUILD_PATTERN],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker's heap otherwise grows past 1 GB, and freeing it can take longer than the 500 ms that Jest allows for an exit.
  workerIdleMemoryLimit: '600MB',
  projects: [
    createProject('ios', ['**/*.test.js']),
    // The store, the realtime code and the utilities do not depend on the platform, so they run once.
    createProject('android', [
      '**/src/*.test.js',
      '**/src/{screens,components,hooks,services,notifications}/**/*.test.js',
    ]),
  ],
};
