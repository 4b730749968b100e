import type { AlertPresenter } from '../../../src/services/device';
import {
  emitEvent,
  getSettings,
  subscribeToEvent,
  updateSettings,
} from './controls';

const ALERT_DURATION_MS = 6000;

export const alerts: AlertPresenter = {
  getPermission: async () => getSettings().alertPermission,
  async requestPermission() {
    updateSettings({ alertPermission: 'granted' });
    return 'granted';
  },
  // Plays a user who allows notifications there and comes back.
  async openSystemSettings() {
    updateSettings({ alertPermission: 'granted' });
    emitEvent('lifecycle', 'active');
  },
  async showAlert({ title, body, link }) {
    const banner = Object.assign(document.createElement('button'), {
      className: 'stand-in stand-in-alert',
      textContent: `${title}\n${body}`,
    });
    banner.onclick = () => {
      banner.remove();
      emitEvent('alertOpened', link);
    };
    document.body.append(banner);
    setTimeout(() => banner.remove(), ALERT_DURATION_MS);
  },
  async clearAlerts() {
    document
      .querySelectorAll('.stand-in-alert')
      .forEach((banner) => banner.remove());
  },
  onAlertOpened(listener) {
    const { launchAlertLink } = getSettings();
    if (launchAlertLink) {
      updateSettings({ launchAlertLink: null });
      listener(launchAlertLink);
    }
    return subscribeToEvent('alertOpened', listener);
  },
};
