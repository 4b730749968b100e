const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@notifee',
  'standard-navigation',
  'lucide-react-native',
  '@noble',
  '@scure',
  '@?firebase',
  'react-error-boundary',
  'query-string',
  'decode-uri-component',
  'filter-obj',
  'split-on-first',
];

module.exports = {
  rootDir: '../..',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/unit/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};
