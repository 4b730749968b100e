import { LANGUAGES } from '../../../src/i18n/languages';
import { createUserRequest } from '../../support/accessRequests';
import {
  createAuthorizedPayment,
  createPendingPayment,
  PAYMENT_MEMBERS,
} from '../../support/payments';
import { createTeam } from '../../support/team';
import { expect } from '../support/fixtures';
import { suspendApp } from '../support/flows';
import { createFlaggedPayment } from '../support/payments';
import { IDLE_TIMEOUT_MS } from '../../../domain';
import { auditScreen } from './audit';

const LONGEST_NAME =
  'Internationale Donaudampfschifffahrtsgesellschaft für Kühltransporte '
    .repeat(3)
    .slice(0, 140);
const LARGEST_AMOUNT = '9999999999999.99';

/** An organization whose data is at the limits of length and size. */
export async function createExtremeTeam() {
  const team = await createTeam({
    ...PAYMENT_MEMBERS,
    treasurer: ['initiator', 'authorizer', 'releaser', 'administrator'],
  });
  await createFlaggedPayment(team, {
    beneficiaryName: LONGEST_NAME,
    amount: LARGEST_AMOUNT,
  });
  await createPendingPayment(team, {
    beneficiaryName: 'Brisa Packaging',
    amount: '12480.50',
  });
  await createPendingPayment(team, {
    beneficiaryName: 'Ashgrove Energy',
    amount: '8912.00',
    currency: 'GBP',
  });
  await createAuthorizedPayment(team, {
    beneficiaryName: 'Kitano Seiki',
    amount: '4350000',
    currency: 'JPY',
  });
  await team.addAccount({
    name: 'Reserve',
    balance: LARGEST_AMOUNT,
    movements: [
      { time: Date.now(), amount: '84250.00', description: LONGEST_NAME },
    ],
  });
  await createUserRequest(team, 'newcomer');
  return team;
}

/** Walks through the screens in one language, and audits each. */
export function createTour(app, team, locale, auditOptions) {
  const messages = require(`../../../src/i18n/locales/${locale}.json`);
  const { actions, common, signIn, tabs } = messages;
  const audit = (name) => auditScreen(app, name, auditOptions);

  async function visitScreen(name, openScreen) {
    await openScreen();
    await audit(name);
    await app.tapButton(name.endsWith('sheet') ? common.close : common.back);
  }

  async function submitLogin({ orgId, userId, password }) {
    await app.fillFields({
      [signIn.orgId]: orgId,
      [signIn.userId]: userId,
      [signIn.password]: password,
    });
    await app.tapButton(actions.signIn);
  }

  return {
    async visitAccessScreens() {
      await visitScreen('language-sheet', () =>
        app.tapButton(LANGUAGES[locale].name)
      );
      await visitScreen('forgot-password-sheet', () =>
        app.tapButton(signIn.forgotPassword)
      );
      await visitScreen('request-access', () =>
        app.tapButton(messages.access.request)
      );
      await visitScreen('activate', () =>
        app.tapButton(messages.access.activate)
      );
      await submitLogin(team.buildLogin('newcomer'));
      await app.expectText(messages.denied.title);
      await audit('access-denied');
      await app.tapButton(actions.signOut);
    },

    async visitSignInScreens() {
      await app.tapButton(actions.signIn);
      await app.expectText(messages.fieldErrors.required);
      await audit('sign-in');
      await submitLogin(team.treasurer.login);
      await app.expectText(messages.biometrics.offer);
      await audit('enrollment');
      await app.tapButton(messages.biometrics.enable);
      await app.answerPrompt();
      await app.expectHome();
      await audit('home');
    },

    async visitPaymentScreens() {
      await app.openTab(tabs.Payments);
      await visitScreen('filter-sheet', () =>
        app.tapButton(messages.filters.title)
      );
      await visitScreen('payment-form', () =>
        app.tapButton(messages.form.newPayment)
      );
      await app.tapRow('FLAGGED');
      await visitScreen('authorize-sheet', () =>
        app.tapButton(actions.authorize)
      );
      await visitScreen('reject-sheet', () => app.tapButton(actions.reject));
      await audit('payment-detail');
      await app.tapButton(common.back);
      await app.tapButton(messages.selection.start);
      await app.tapButton(messages.selection.all);
      await audit('selection');
      await visitScreen('batch-sheet', () =>
        app.tapButton(`${actions.authorize} (3)`)
      );
      await app.tapButton(messages.selection.end);
    },

    async visitCashScreens() {
      await app.openTab(tabs.Balances);
      await audit('balances');
      await visitScreen('intraday', () => app.tapRow('Reserve'));
      await visitScreen('inbox', () =>
        app.tapButton(new RegExp(`^${messages.inbox.title}`))
      );
      await visitScreen('search', async () => {
        await app.tapButton(messages.search.title);
        await app.fillFields({ [messages.search.label]: 'e' });
        await expect(app.getRow('Reserve')).toBeVisible();
      });
    },

    async visitUserScreens() {
      await app.openTab(tabs.Users);
      await audit('users');
      await visitScreen('user-request', () => app.tapRow('Name of newcomer'));
      await visitScreen('add-user', () => app.tapButton(messages.users.add));
      await app.tapRow('Name of admin');
      await visitScreen('roles-sheet', () =>
        app.tapRow(messages.users.action.setUserRoles.title)
      );
      await audit('user-detail');
      await app.tapButton(common.back);
    },

    async visitSettingsScreens() {
      await app.openTab(tabs.Settings);
      await audit('settings');
      await visitScreen('change-password', () =>
        app.tapRow(messages.settings.changePassword)
      );
      await visitScreen('devices', () => app.tapRow(messages.settings.devices));
      await app.setOffline(true);
      await app.openTab(tabs.Payments);
      await audit('offline');
      await suspendApp(app, IDLE_TIMEOUT_MS);
      await app.expectText(messages.lock.message);
      await audit('lock');
    },
  };
}
