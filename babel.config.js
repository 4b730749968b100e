const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Without a version, Babel copies its newer helpers into every module.
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: runtimeVersion },
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
};
