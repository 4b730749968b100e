import { deleteField } from 'firebase/firestore/lite';
import { LOCALES } from '../../domain';
import {
  buildDeviceTokenTarget,
  buildNotificationTarget,
  buildUserTarget,
} from './accessTable';
import { FOREIGN_ORG_ID, OWNER } from './people';

/** The owner adds `fields` to a write that is otherwise permitted. */
function defineCases(operation, target, { allowed = [], denied = [] }) {
  return [...allowed, ...denied].map((fields) => ({
    title: `${operation} on ${target.path} with ${JSON.stringify(fields).slice(0, 50)} is ${allowed.includes(fields) ? 'allowed' : 'denied'}`,
    operation,
    people: [OWNER],
    buildTarget: () =>
      operation === 'create'
        ? { ...target, data: { ...target.data, ...fields } }
        : { ...target, changes: { ...target.changes, ...fields } },
    expectedUids: allowed.includes(fields) ? [OWNER.uid] : [],
  }));
}

function defineFieldDeletions(target, fieldNames) {
  return defineCases('update', target, {
    denied: fieldNames.map((name) => ({ [name]: deleteField() })),
  });
}

const DEVICE_TOKEN_FIELDS = {
  allowed: [{ platform: 'android' }, { pushToken: 'a'.repeat(4096) }],
  denied: [
    { id: 'viewer_phone' },
    { userId: 'viewer' },
    { pushToken: '' },
    { pushToken: 'line\nbreak' },
    { pushToken: 'b'.repeat(4097) },
    { pushToken: ['token'] },
    { platform: 'web' },
    { lastSeen: 'today' },
    { roles: ['administrator'] },
  ],
};

const user = buildUserTarget(OWNER);
const notification = buildNotificationTarget(OWNER);
const deviceToken = buildDeviceTokenTarget(OWNER);

export const OWNER_WRITE_CASES = [
  ...defineCases('update', user, {
    allowed: [
      ...LOCALES.map((locale) => ({ locale })),
      { locale: null },
      { reportingCurrency: null },
    ],
    denied: [
      { roles: ['administrator'] },
      { status: 'suspended' },
      { orgId: FOREIGN_ORG_ID },
      { biometricEnabled: true },
      { displayName: 'Chief Executive' },
      { userId: 'another' },
      { signInProvider: 'password' },
      { credentialId: 'another' },
      { activatedAt: null },
      { unknownField: 1 },
      { locale: 'xx' },
      { locale: ['en'] },
      { notificationsEnabled: 'yes' },
      { reportingCurrency: 'eur' },
      { reportingCurrency: 'EURO' },
      { reportingCurrency: 978 },
    ],
  }),
  ...defineFieldDeletions(user, [
    'locale',
    'notificationsEnabled',
    'reportingCurrency',
    'status',
  ]),
  ...defineCases('update', notification, {
    allowed: [{ read: false }],
    denied: [
      { read: 'yes' },
      { userId: 'viewer' },
      { body: 'Other text' },
      { unknownField: 1 },
    ],
  }),
  ...defineFieldDeletions(notification, ['read']),
  ...defineCases('create', deviceToken, DEVICE_TOKEN_FIELDS),
  ...defineCases('update', deviceToken, DEVICE_TOKEN_FIELDS),
  ...defineFieldDeletions(deviceToken, Object.keys(deviceToken.data)),
  ...defineCases('create', buildDeviceTokenTarget(OWNER, 'another-device'), {
    denied: [{}],
  }),
];
