import { expect } from '@playwright/test';

export const PHONE = { width: 390, height: 800 };
export const TABLET_LANDSCAPE = { width: 1218, height: 800 };
export const TABLET_PORTRAIT = { width: 800, height: 1218 };

/** Operates the app on one device, by the names that a user sees or hears. */
export class AppDriver {
  constructor(page) {
    this.page = page;
    this.gestureCount = 0;
    this.promptCount = 0;
  }

  /** Ignores screens that are mounted but covered. */
  getText(text) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();
  }

  /** The last match is the topmost: a sheet follows the screen under it. */
  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getField(name) {
    return this.getControl('textbox', name);
  }

  getRow(text) {
    return this.page
      .getByRole('button')
      .or(this.page.getByRole('checkbox'))
      .filter({ has: this.page.getByText(text, { exact: true }) })
      .first();
  }

  getTab(name) {
    return this.page.getByRole('tab', { name });
  }

  getSheet() {
    return this.page.locator('[role="dialog"][aria-label]');
  }

  async tap(locator) {
    this.gestureCount += 1;
    await locator.click();
  }

  tapButton(name) {
    return this.tap(this.getButton(name));
  }

  tapRow(text) {
    return this.tap(this.getRow(text));
  }

  openTab(name) {
    return this.tap(this.getTab(name));
  }

  selectOption(name) {
    return this.tap(this.getControl('radio', name));
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  async swipeRow(text, direction) {
    this.gestureCount += 1;
    await this.getRow(text).hover();
    const { x, y, width, height } = await this.getRow(text).boundingBox();
    // On a busy page the first move could arrive late enough to count as a long press.
    await this.page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve))
    );
    await this.page.mouse.down();
    await this.page.mouse.move(
      x + width / 2 + (direction === 'right' ? 140 : -140),
      y + height / 2,
      { steps: 4 }
    );
    await this.page.mouse.up();
  }

  expectText(text, options) {
    return expect(this.getText(text)).toBeVisible(options);
  }

  expectHome() {
    return expect(this.page.getByRole('tablist')).toBeVisible();
  }

  async answerPrompt(name = 'Match') {
    this.promptCount += 1;
    const prompt = this.page.getByRole('dialog', {
      name: 'Biometric stand-in',
    });
    await prompt.getByRole('button', { name, exact: true }).click();
    await expect(prompt).toHaveCount(0);
  }

  async submitLogin({ orgId, userId, password }) {
    await this.fillFields({
      'Organization ID': orgId,
      'User ID': userId,
      'Password': password,
    });
    await this.tapButton('Sign in');
  }

  /** A first sign-in in a market with biometrics. */
  async signIn(login, { isEnrolled = false } = {}) {
    await this.submitLogin(login);
    await this.tapButton(isEnrolled ? 'Enable' : 'Not now');
    if (isEnrolled) {
      await this.answerPrompt();
    }
    await this.expectHome();
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
    this.gestureCount = 0;
    this.promptCount = 0;
  }

  async signOut() {
    await this.openTab('Settings');
    await this.tapButton('Sign out');
  }

  async confirmWithPassword(buttonName, password) {
    await this.fillFields({ Password: password });
    await this.tapButton(buttonName);
  }

  async confirmWithFaceId(verb, answer) {
    await this.tapButton(`${verb} with Face ID`);
    await this.answerPrompt(answer);
  }

  async completeSso(subject, buttonName = 'Continue') {
    await this.tapButton('Use single sign-on');
    const provider = this.page.frameLocator('iframe');
    await provider.getByLabel('Company login').fill(subject);
    await provider.getByRole('button', { name: buttonName }).click();
  }

  /** Calls a method of `window.standIn`. */
  controlDevice(method, ...methodArguments) {
    return this.page.evaluate(
      ([name, values]) => window.standIn[name](...values),
      [method, methodArguments]
    );
  }

  readStorage(key) {
    return this.page.evaluate((name) => sessionStorage.getItem(name), key);
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
    // Chromium sends no event on a host that has no network to lose.
    await this.page.evaluate(
      (name) => dispatchEvent(new Event(name)),
      isOffline ? 'offline' : 'online'
    );
  }

  restartApp() {
    return this.page.reload();
  }
}
