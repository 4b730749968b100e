import { IDLE_TIMEOUT_MS } from '../../../domain';
import { buildIban } from '../../support/team';
import { expect } from './fixtures';

export const CHANGED_MESSAGE = 'This payment changed; review again.';
export const UNREACHABLE_MESSAGE = 'Countersign cannot be reached.';
export const LAST_UPDATED = /Last updated \d\d:\d\d/;

export async function fillPaymentForm(app, overrides = {}) {
  await app.tapButton('New payment');
  await app.fillFields({
    'Beneficiary name': 'Brisa Packaging',
    'Beneficiary account or IBAN': buildIban(9001),
    'Amount': '500.00',
    'Reference': 'PO-1',
    ...overrides,
  });
}

/** Sends the app to the background for `durationMs`. */
export async function suspendApp(app, durationMs) {
  await app.controlDevice('emitEvent', 'lifecycle', 'background');
  await app.controlDevice('advanceClock', durationMs);
  await app.controlDevice('emitEvent', 'lifecycle', 'active');
}

export async function lockApp(app) {
  await suspendApp(app, IDLE_TIMEOUT_MS);
  await expectLocked(app);
}

export function expectLocked(app) {
  return expect(app.getControl('heading', 'Locked')).toBeVisible();
}

export function waitForCache(app) {
  return expect.poll(() => app.readStorage('storage:cache')).not.toBeNull();
}

export async function expectStatus(team, payment, status) {
  expect(await team.readPayment(payment.id)).toMatchObject({ status });
}
