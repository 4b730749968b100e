import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import type {
  Account,
  ApprovalAction,
  DeviceToken,
  Movement,
  Notification,
  Organization,
  Payment,
  Rates,
  User,
  UserChange,
  UserRequest,
} from '../../../domain';
import type {
  Activation,
  Challenge,
  DeviceKey,
  Instruction,
  MarketSettings,
  PayeeAccount,
  PayeeName,
  RateLimit,
  Receipt,
  ReleaseJournal,
  Session,
  SpentProof,
  UserIdReservation,
} from './records';

export interface Collections {
  organizations: CollectionReference<Organization>;
  users: CollectionReference<User>;
  userRequests: CollectionReference<UserRequest>;
  accounts: CollectionReference<Account>;
  payments: CollectionReference<Payment>;
  notifications: CollectionReference<Notification>;
  deviceTokens: CollectionReference<DeviceToken>;
  sessions: CollectionReference<Session>;
  deviceKeys: CollectionReference<DeviceKey>;
  challenges: CollectionReference<Challenge>;
  spentProofs: CollectionReference<SpentProof>;
  activations: CollectionReference<Activation>;
  rateLimits: CollectionReference<RateLimit>;
  userIds: CollectionReference<UserIdReservation>;
  receipts: CollectionReference<Receipt>;
  instructions: CollectionReference<Instruction>;
  payeeAccounts: CollectionReference<PayeeAccount>;
  payeeNames: CollectionReference<PayeeName>;
  releaseJournals: CollectionReference<ReleaseJournal>;
  latestRates: DocumentReference<Rates>;
  marketSettings: DocumentReference<MarketSettings>;
  getApprovals(paymentId: string): CollectionReference<ApprovalAction>;
  getMovements(accountId: string): CollectionReference<Movement>;
  getUserChanges(uid: string): CollectionReference<UserChange>;
}

export function getCollections(db: Firestore): Collections {
  function getCollection<T>(path: string): CollectionReference<T> {
    return db.collection(path) as CollectionReference<T>;
  }

  return {
    organizations: getCollection('organizations'),
    users: getCollection('users'),
    userRequests: getCollection('userRequests'),
    accounts: getCollection('accounts'),
    payments: getCollection('payments'),
    notifications: getCollection('notifications'),
    deviceTokens: getCollection('deviceTokens'),
    sessions: getCollection('sessions'),
    deviceKeys: getCollection('deviceKeys'),
    challenges: getCollection('challenges'),
    spentProofs: getCollection('spentProofs'),
    activations: getCollection('activations'),
    rateLimits: getCollection('rateLimits'),
    userIds: getCollection('userIds'),
    receipts: getCollection('receipts'),
    instructions: getCollection('instructions'),
    payeeAccounts: getCollection('payeeAccounts'),
    payeeNames: getCollection('payeeNames'),
    releaseJournals: getCollection('releaseJournals'),
    latestRates: getCollection<Rates>('rates').doc('latest'),
    marketSettings: getCollection<MarketSettings>('settings').doc('markets'),
    getApprovals: (paymentId) =>
      getCollection(`payments/${paymentId}/approvals`),
    getMovements: (accountId) =>
      getCollection(`accounts/${accountId}/movements`),
    getUserChanges: (uid) => getCollection(`users/${uid}/changes`),
  };
}
