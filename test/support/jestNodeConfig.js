/** Jest settings shared by the suites that run in plain Node. */
module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testTimeout: 60_000,
  transform: {
    '\\.(m?js|ts)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!(@noble|@scure)/)'],
};
