const nodeConfig = require('../support/jestNodeConfig');

module.exports = {
  ...nodeConfig,
  testMatch: ['<rootDir>/test/rules/**/*.test.ts'],
};
