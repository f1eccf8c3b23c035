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
  'lucide-react-native',
  'rn-emoji-keyboard',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['<rootDir>/src'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/setupNativeModules.js'],
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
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
  projects: [
    createProject('ios', ['**/*.test.js']),
    // The store, the realtime code and the utilities do not depend on the platform, so they run once.
    createProject('android', [
      '**/src/*.test.js',
      '**/src/{screens,components,hooks,services,notifications}/**/*.test.js',
    ]),
  ],
};
