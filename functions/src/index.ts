import { initializeApp } from 'firebase-admin/app';
import { warn } from 'firebase-functions/logger';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { updateRatesFromUrl } from './bank/rates';
import { createCallable } from './core/callable';
import { createServerContext } from './core/context';
import type { Receipt } from './core/records';
import { writeNotifications } from './notifications/writeNotifications';
import { OPERATIONS } from './operations';
import { flushJournal } from './payments/releaseJournal';

// Must match the app's functions region setting.
setGlobalOptions({ region: 'europe-west1' });

const context = createServerContext(initializeApp());

const callables = Object.fromEntries(
  Object.entries(OPERATIONS).map(([name, operation]) => [
    name,
    createCallable(context, operation),
  ])
);

export const {
  getSignInOptions,
  createChallenge,
  openSession,
  requestAccess,
  activateAccount,
  closeSession,
  requestRoles,
  resolveRequest,
  unlockSession,
  refreshClaims,
  enrollDevice,
  disableBiometrics,
  changePassword,
  listDevices,
  removeDevice,
  savePayment,
  cancelPayment,
  decidePayments,
  approveUserRequest,
  rejectUserRequest,
  addUser,
  reissueActivationCode,
  setUserRoles,
  suspendUser,
  reinstateUser,
  signOutUser,
} = callables;

export const notifyOnReceipt = onDocumentCreated(
  { document: 'receipts/{receiptId}', retry: true },
  ({ data }) => data && writeNotifications(context, data.data() as Receipt)
);

// Hourly, so that a failed update is retried without knowing when the source publishes.
export const updateRates = onSchedule('15 * * * *', async () => {
  const url = process.env.RATES_URL;
  if (!url) {
    warn('RATES_URL is not set, so the rates were not updated');
    return;
  }
  await updateRatesFromUrl(context, url);
});

export const flushReleaseJournal = onDocumentCreated(
  { document: 'releaseJournals/{orgId}', retry: true },
  ({ params }) => flushJournal(context, params.orgId)
);
