import { z } from 'zod/v3';
import {
  activationCodeSchema,
  currencySchema,
  documentIdSchema as id,
  nameSchema,
  newPasswordSchema,
  nonEmptyRolesSchema,
  orgIdSchema,
  reasonSchema,
  rolesSchema,
  userIdSchema,
} from '../input/fieldSchemas';
import { MAX_BATCH_SIZE } from '../limits';
import type { Decimal } from '../money/amounts';
import { DECISIONS, type Payment } from '../records/payment';
import {
  idTokenSchema,
  proofSchema,
  signatureProofSchema,
  tokenProofSchema,
} from './proof';

// The server's guard decides when a missing proof is an error.
const proof = proofSchema.nullish();
const version = z.number().int().positive().safe();
const decimal = z.string().regex(/^\d{1,15}(\.\d{1,2})?$/);
// `validatePaymentFields` applies each field's own rules.
const fieldText = z.string().max(1000);

const paymentFields = z.strictObject({
  debitAccountId: id,
  beneficiaryName: fieldText,
  beneficiaryAccount: fieldText,
  bankCode: fieldText,
  amount: decimal,
  currency: currencySchema,
  valueDate: fieldText,
  reference: fieldText,
});

/** What the user reviewed. Any difference from the record is a conflict. */
const decisionItem = z.strictObject({
  paymentId: id,
  version,
  amount: decimal,
  currency: currencySchema,
  beneficiaryAccount: z.string().regex(/^[!-~]{1,34}$/),
  typedAmount: decimal.nullish(),
});

const decisionItems = z
  .array(decisionItem)
  .min(1)
  .max(MAX_BATCH_SIZE)
  .refine(
    (items) =>
      new Set(items.map((item) => item.paymentId)).size === items.length,
    'items must not repeat a paymentId'
  );

const userChange = z.strictObject({
  requestId: id,
  uid: id,
  reason: reasonSchema,
});

export const INPUT_SCHEMAS = {
  getSignInOptions: z.strictObject({ orgId: orgIdSchema, keyId: id.nullish() }),
  createChallenge: z.strictObject({ keyId: id }),
  openSession: z.strictObject({
    orgId: orgIdSchema,
    proof: z.discriminatedUnion('kind', [
      tokenProofSchema,
      signatureProofSchema.extend({ challenge: id }),
    ]),
    /** The key on this device, which is removed if it is another user's. */
    enrolledKeyId: id.nullish(),
    device: z.strictObject({
      id,
      name: nameSchema,
      platform: z.enum(['ios', 'android']),
      isTablet: z.boolean().optional(),
    }),
  }),
  requestAccess: z.strictObject({
    orgId: orgIdSchema,
    userId: userIdSchema,
    displayName: nameSchema,
    password: newPasswordSchema,
    roles: nonEmptyRolesSchema,
  }),
  activateAccount: z.strictObject({
    orgId: orgIdSchema,
    userId: userIdSchema,
    code: activationCodeSchema,
    credential: z.discriminatedUnion('kind', [
      z.strictObject({
        kind: z.literal('password'),
        password: newPasswordSchema,
      }),
      z.strictObject({ kind: z.literal('sso'), idToken: idTokenSchema }),
    ]),
  }),

  closeSession: z.strictObject({}),
  requestRoles: z.strictObject({
    requestId: id,
    roles: nonEmptyRolesSchema,
    /** Required from a single sign-on user who has no User record yet. */
    profile: z
      .strictObject({ userId: userIdSchema, displayName: nameSchema })
      .nullish(),
  }),

  unlockSession: z.strictObject({ requestId: id, proof }),
  refreshClaims: z.strictObject({}),
  resolveRequest: z.strictObject({ unresolvedRequestId: id }),
  enrollDevice: z.strictObject({
    publicKey: z.string().regex(/^[0-9a-f]{64}$/),
    /** From `openSession`. Without one, `proof` is required. */
    enrollmentTicket: id.nullish(),
    proof: tokenProofSchema.nullish(),
  }),
  disableBiometrics: z.strictObject({}),
  changePassword: z.strictObject({
    newPassword: newPasswordSchema,
    proof: tokenProofSchema.nullish(),
  }),
  listDevices: z.strictObject({}),
  removeDevice: z.strictObject({ deviceId: id }),

  savePayment: z.strictObject({
    requestId: id,
    /** Null creates a payment. */
    draft: z.strictObject({ paymentId: id, version }).nullable(),
    fields: paymentFields,
    submit: z.boolean(),
  }),
  cancelPayment: z.strictObject({ requestId: id, paymentId: id, version }),
  decidePayments: z
    .strictObject({
      requestId: id,
      action: z.enum(DECISIONS),
      items: decisionItems,
      reason: reasonSchema.nullish(),
      proof,
    })
    .refine(({ action, reason }) => (action === 'reject') === Boolean(reason), {
      path: ['reason'],
      message: 'reason is required with action=reject, and only then',
    }),

  approveUserRequest: z.strictObject({
    requestId: id,
    userRequestId: id,
    roles: nonEmptyRolesSchema,
    proof,
  }),
  rejectUserRequest: z.strictObject({
    requestId: id,
    userRequestId: id,
    reason: reasonSchema,
  }),
  addUser: z.strictObject({
    requestId: id,
    userId: userIdSchema,
    displayName: nameSchema,
    roles: nonEmptyRolesSchema,
    proof,
  }),
  reissueActivationCode: z.strictObject({ requestId: id, uid: id, proof }),
  setUserRoles: userChange.extend({ roles: rolesSchema, proof }),
  suspendUser: userChange,
  reinstateUser: userChange.extend({ proof }),
  signOutUser: userChange,
};

export type OperationName = keyof typeof INPUT_SCHEMAS;
export type OperationInput<Name extends OperationName> = z.infer<
  (typeof INPUT_SCHEMAS)[Name]
>;
export type DecisionItem = z.infer<typeof decisionItem>;

export function toDecisionItem(
  payment: Payment,
  typedAmount: Decimal | null
): DecisionItem {
  const { id: paymentId, amount, currency, beneficiaryAccount } = payment;
  return {
    paymentId,
    version: payment.version,
    amount,
    currency,
    beneficiaryAccount,
    typedAmount,
  };
}
