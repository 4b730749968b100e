import type { OperationName } from '../../domain';
import { requestAccess, requestRoles } from './access/accessRequests';
import { activateAccount } from './access/activation';
import {
  addUser,
  reinstateUser,
  reissueActivationCode,
  setUserRoles,
  signOutUser,
  suspendUser,
} from './access/administration';
import {
  disableBiometrics,
  enrollDevice,
  listDevices,
  removeDevice,
} from './access/deviceOperations';
import {
  approveUserRequest,
  rejectUserRequest,
} from './access/requestDecisions';
import {
  changePassword,
  closeSession,
  refreshClaims,
  resolveRequest,
  unlockSession,
} from './access/sessionOperations';
import {
  createChallenge,
  getSignInOptions,
  openSession,
} from './access/signIn';
import type { Operation } from './core/operation';
import { decidePayments } from './payments/decisions';
import { cancelPayment, savePayment } from './payments/drafts';

/** Every operation that the app can call. */
export const OPERATIONS: { [Name in OperationName]: Operation<Name> } = {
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
};
