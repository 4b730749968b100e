import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { DevicePool } from './DevicePool';

export { expect };

export const test = baseTest.extend({
  devicePool: [
    ({ browser }, provideFixture) => provideFixture(new DevicePool(browser)),
    { scope: 'worker' },
  ],

  /** Opens the app on a new device. An uncaught error on any device fails the test. */
  async openApp({ devicePool }, provideFixture) {
    const devices = [];
    const uncaughtErrors = [];
    await provideFixture(async (options) => {
      const device = await devicePool.acquireDevice(options);
      devices.push(device);
      device.page.on('pageerror', (error) =>
        uncaughtErrors.push(error.message)
      );
      return new AppDriver(device.page);
    });
    await devicePool.releaseDevices(devices);
    expect(uncaughtErrors).toEqual([]);
  },

  async signInAs({ openApp }, provideFixture) {
    await provideFixture(async ({ login }, { isEnrolled, ...options } = {}) => {
      const app = await openApp(options);
      await app.signIn(login, { isEnrolled });
      return app;
    });
  },
});
