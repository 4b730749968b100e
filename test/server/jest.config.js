const nodeConfig = require('../support/jestNodeConfig');

module.exports = {
  ...nodeConfig,
  testMatch: ['<rootDir>/test/{server,simulation}/**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/closeAdminApps.ts'],
  // The tests mostly wait for the emulators, so workers may outnumber cores.
  maxWorkers: 3,
  // A call can queue behind the first call of every other function, which starts its process.
  testTimeout: 180_000,
};
