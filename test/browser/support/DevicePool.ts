import { DEV_SSO_REDIRECT_URI, PREVIEW_URL } from '../../../dev/environment';
import { dropAbandonedListeners } from './abandonedListeners';
import { PHONE } from './AppDriver';

// An empty page on the app's origin, where its storage can be reset.
const BLANK_URL = DEV_SSO_REDIRECT_URI;

/**
 * Hands out pages with empty storage. It reuses them, because starting a
 * renderer and compiling the bundle cost more than most tests do.
 */
export class DevicePool {
  constructor(browser) {
    this.browser = browser;
    this.idleDevices = [];
  }

  async acquireDevice({
    settings = {},
    viewport = PHONE,
    locale = 'en-US',
  } = {}) {
    const device = this.idleDevices.pop() ?? (await this.createDevice());
    const { page, devTools } = device;
    await page.setViewportSize(viewport);
    await devTools.send('Emulation.setLocaleOverride', { locale });
    await page.evaluate(
      (standInSettings) => {
        sessionStorage.clear();
        sessionStorage.setItem('standIn', JSON.stringify(standInSettings));
      },
      { alertPermission: 'denied', ...settings }
    );
    await page.goto(PREVIEW_URL);
    return device;
  }

  /** Unloads every page first, so that none receives the cleanup's documents. */
  async releaseDevices(devices) {
    for (const { page } of devices) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().setOffline(false);
      page.removeAllListeners('request');
      page.removeAllListeners('pageerror');
      await page.goto(BLANK_URL);
    }
    for (const session of devices.flatMap(({ sessions }) =>
      sessions.splice(0)
    )) {
      await dropAbandonedListeners(session);
    }
    this.idleDevices.push(...devices);
  }

  async createDevice() {
    const context = await this.browser.newContext({
      // `acquireDevice` sets the locale, and Chromium allows one override at a time.
      locale: undefined,
      hasTouch: true,
      reducedMotion: 'reduce',
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    const page = await context.newPage();
    await page.goto(BLANK_URL);
    const sessions = [];
    page.on('response', async (response) => {
      if (response.ok() && response.url().endsWith('/openSession')) {
        const { result } = await response.json();
        sessions.push({
          ...result,
          orgId: response.request().postDataJSON().data.orgId,
        });
      }
    });
    return { page, sessions, devTools: await context.newCDPSession(page) };
  }
}
